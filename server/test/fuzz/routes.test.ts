import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import fc from 'fast-check';
import {
  type LocalIdentityProvider,
  startIdentityProvider,
} from '../../../dev/server/identity-provider';
import { SessionService } from '../../src/auth/session.service';
import { CATALOG_IMAGE_DIRECTORY } from '../../src/catalog/catalog-image.entity';
import { storeSampleCatalog } from '../recognition/support/sample-catalog';
import { createImage } from '../support/image-fixture';
import { createPopulatedAccount } from '../support/populated-account';
import { createPublicUser, requestFollow } from '../support/social-fixture';
import {
  startTestServer,
  TEST_START_TIME,
  type TestServer,
} from '../support/test-server';
import {
  createSealedProduct,
  createVaultClient,
} from '../support/vault-fixture';
import { replaceOneValue } from './support/invalid-values';
import {
  generateRequestValues,
  type Operation,
  OPERATIONS,
} from './support/operations';
import {
  encodeRequest,
  generateMalformedRequest,
  type RawRequest,
  sendRawRequest,
} from './support/raw-requests';
import {
  getRunParameters,
  PROPERTY_TIMEOUT_MS,
} from './support/run-parameters';

const RUN_COUNT = 60;
// No generated request has a valid secret, so these refusals show that a handler was reached.
const SECRET_REFUSAL =
  /code_invalid|refreshToken is invalid|social_sign_in_failed|billing_unavailable/;

type Caller = Awaited<ReturnType<typeof createCaller>>;

let provider: LocalIdentityProvider;
let server: TestServer;
let reader: Caller;
let sealedRefId: string;

async function createCaller() {
  const account = await createPopulatedAccount(server);
  const sealedItem = await createVaultClient(account).addItem(sealedRefId, {
    quantity: 5,
  });
  const pendingFollower = await createPublicUser(server);
  await requestFollow(pendingFollower, account).expect(201);
  const { accessToken } = await server.app
    .get(SessionService)
    .createSession(account.id);
  // Path ids come from `rows`, and only a sealed item can be opened.
  account.rows.push({ table: 'vault_items', json: JSON.stringify(sealedItem) });
  return { account, otherHandle: pendingFollower.handle, accessToken };
}

async function generateRequests(
  operation: Operation,
  { account, otherHandle }: Caller,
) {
  const validValues = generateRequestValues(operation, account, {
    handle: [otherHandle, account.handle],
    fileName: await readdir(
      path.join(server.settings.MEDIA_DIR, CATALOG_IMAGE_DIRECTORY),
    ),
  });
  const file = fc.constantFrom(
    await createImage().jpeg().toBuffer(),
    Buffer.from(`card_id\n${account.refId}\n`),
  );
  const toRequests = (values: typeof validValues) =>
    fc.tuple(values, file).map(parts => encodeRequest(operation, ...parts));
  return fc.oneof(
    toRequests(validValues),
    toRequests(replaceOneValue(validValues)),
    toRequests(validValues).chain(generateMalformedRequest),
  );
}

function sendAsCaller({ accessToken }: Caller, request: RawRequest) {
  return sendRawRequest(server.url, {
    ...request,
    headers: {
      authorization: `Bearer ${accessToken}`,
      'idempotency-key': randomUUID(),
      ...request.headers,
    },
  });
}

beforeAll(async () => {
  provider = await startIdentityProvider('http://127.0.0.1');
  server = await startTestServer({
    environment: {
      ...provider.environment,
      LOG_LEVEL: 'error',
      SCAN_WORKER_COUNT: '1',
    },
  });
  await storeSampleCatalog(server, ['fw01-003']);
  sealedRefId = await createSealedProduct(server, { 0: 140 });
  reader = await createCaller();
}, PROPERTY_TIMEOUT_MS);

beforeEach(() => server.clock.setTime(TEST_START_TIME));

afterAll(async () => {
  await server.close();
  await provider.close();
});

test.each(OPERATIONS)(
  '$name answers no generated request with a 5xx',
  async operation => {
    // A write can delete the caller's rows or end its session, so each gets a new caller.
    const caller = operation.method === 'GET' ? reader : await createCaller();
    let isHandlerReached = false;

    await fc.assert(
      fc.asyncProperty(
        await generateRequests(operation, caller),
        async request => {
          const { status, text } = await sendAsCaller(caller, request);
          isHandlerReached ||= status < 400 || SECRET_REFUSAL.test(text);
          expect(status).toBeLessThan(500);
        },
      ),
      getRunParameters(RUN_COUNT),
    );

    // If every request was refused, add the route's fields to `listKnownValues`.
    expect(isHandlerReached).toBe(true);
  },
  PROPERTY_TIMEOUT_MS,
);
