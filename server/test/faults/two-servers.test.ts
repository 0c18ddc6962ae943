import type supertest from 'supertest';
import { renderSamplePhoto } from '../../../dev/sample-market/photo/sample-photo';
import { AlertJobService } from '../../src/alerts/alert-job.service';
import { indexSampleCatalog } from '../recognition/support/sample-catalog';
import { loadMarket } from '../support/market-fixture';
import {
  createCard,
  createItemBody,
  createVault,
  type VaultClient,
} from '../support/vault-fixture';
import { waitForEmptyQueue } from './support/jobs';
import { acquireProfileLock } from './support/locks';
import {
  setUpFaultServer,
  startProductionProcess,
  type ProductionProcess,
} from './support/processes';
import { createPriceRiseScenario, listMail } from './support/scenarios';
import { waitUntil } from './support/wait-until';

const server = setUpFaultServer();
let processes: ProductionProcess[] = [];
let vault: VaultClient;
let clients: supertest.Agent[];

beforeAll(async () => {
  processes = await Promise.all([
    startProductionProcess(server),
    startProductionProcess(server),
  ]);
});

beforeEach(async () => {
  vault = await createVault(server);
  clients = await Promise.all(
    processes.map(({ createClient }) => createClient(vault.id)),
  );
});

afterAll(() =>
  Promise.all(processes.map(serverProcess => serverProcess.stop('SIGKILL'))),
);

/** Sends `requestCount` requests at once, half of them to each server. */
function sendToBothServers(
  requestCount: number,
  createRequest: (api: supertest.Agent) => supertest.Test,
) {
  return Promise.all(
    Array.from({ length: requestCount }, (_, index) =>
      createRequest(clients[index % 2]),
    ),
  );
}

function listStatuses(responses: supertest.Response[]) {
  return responses.map(response => response.status).sort();
}

async function countBusyWorkerPools() {
  const [{ count }] = await server.database.query<{ count: number }>(
    'SELECT count(DISTINCT locked_by) FROM graphile_worker.jobs',
  );
  return count;
}

test('the vault limit holds', async () => {
  const body = createItemBody(await createCard(server), { quantity: 100 });

  const responses = await sendToBothServers(6, api =>
    api.post('/vault/items').send(body),
  );

  expect(listStatuses(responses)).toEqual([201, 201, 201, 403, 403, 403]);
});

test("the day's last scan gives one result", async () => {
  await indexSampleCatalog(server, ['fw01-003']);
  const photo = await renderSamplePhoto('en:fw01-003');
  await server.database.query(
    "UPDATE profiles SET scans_today = 19, scan_day_ends_at = now() + interval '1 hour' WHERE id = $1",
    [vault.id],
  );

  const responses = await sendToBothServers(4, api =>
    api.post('/scans').attach('image', photo, 'frame.jpg'),
  );

  expect(listStatuses(responses)).toEqual([200, 403, 403, 403]);
});

test('the limit of sign-in codes holds', async () => {
  const responses = await sendToBothServers(8, api =>
    api.post('/auth/code').send({ email: vault.email }),
  );

  expect(listStatuses(responses)).toEqual([
    204, 204, 204, 204, 204, 429, 429, 429,
  ]);
});

test('writes with one Idempotency-Key act once', async () => {
  const body = createItemBody(await createCard(server));

  const responses = await sendToBothServers(4, api =>
    api.post('/vault/items').set('Idempotency-Key', 'add').send(body),
  );

  expect(listStatuses(responses)).toEqual([201, 201, 201, 201]);
  expect(await vault.listItems()).toHaveLength(1);
});

test("each server shows the other's write at once", async () => {
  const body = createItemBody(await createCard(server, { raw_NM: { 0: 12 } }));
  await clients[1].get('/vault/summary').expect(200);

  await clients[0].post('/vault/items').send(body).expect(201);

  const { body: summary } = await clients[1].get('/vault/summary');
  expect(summary.totalEur).toBe('12.00');
});

test('each sign-in request sends one mail', async () => {
  const addresses = Array.from(
    { length: 20 },
    (_, index) => `user${index}@example.com`,
  );

  await Promise.all(
    addresses.map((email, index) =>
      clients[index % 2].post('/auth/code').send({ email }).expect(204),
    ),
  );
  await waitForEmptyQueue(server);

  expect(
    addresses.filter(address => listMail(server, address).length !== 1),
  ).toEqual([]);
});

test('a rule that both workers check at once gives one alert and one mail', async () => {
  const scenario = await createPriceRiseScenario(server);
  const lock = await acquireProfileLock(server, scenario.id);
  await loadMarket(server, scenario.nextMarket);
  // With the load's own check, these are more jobs than one process can take.
  for (let index = 0; index < server.settings.JOB_CONCURRENCY; index++) {
    await server.app.get(AlertJobService).enqueueCheckJobs();
  }
  await waitUntil(
    'both processes run a job',
    async () => (await countBusyWorkerPools()) === 2,
  );

  await lock.release();
  await waitForEmptyQueue(server);

  expect(await scenario.listAlerts()).toHaveLength(1);
  expect(scenario.listMail()).toHaveLength(1);
});
