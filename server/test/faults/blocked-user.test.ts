import { SessionService } from '../../src/auth/session.service';
import { setUpTestServer } from '../support/test-server';
import { acquireProfileLock } from './support/locks';
import { sendRequest } from './support/scenarios';
import { waitUntil } from './support/wait-until';

const WRITE_COUNT = 4;
const RESPONSE_TIMEOUT_MS = 20_000;

const server = setUpTestServer({ environment: { DATABASE_POOL_SIZE: '2' } });

test("one user's waiting writes do not exhaust the connection pool", async () => {
  const blockedUser = await server.createUser();
  const otherUser = await server.createUser();
  const lock = await acquireProfileLock(server, blockedUser.id);
  const { mock: authentications } = jest.spyOn(
    server.app.get(SessionService),
    'findSessionProfile',
  );
  const writeStatuses = Array.from({ length: WRITE_COUNT }, () =>
    sendRequest(blockedUser.api.patch('/me').send({ bio: 'Saved' })),
  );
  await waitUntil(
    'every write has arrived',
    () => authentications.results.length === WRITE_COUNT,
  );
  await lock.waitForBlockedStatement();

  const readStatus = await sendRequest(
    otherUser.api.get('/vault/items').timeout(RESPONSE_TIMEOUT_MS),
  );
  await lock.release();

  expect(readStatus).toBe(200);
  expect(await Promise.all(writeStatuses)).toEqual(
    Array(WRITE_COUNT).fill(200),
  );
});
