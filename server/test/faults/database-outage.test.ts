import {
  createCard,
  createItemBody,
  createVault,
} from '../support/vault-fixture';
import {
  runDuringOutage,
  terminateConnections,
} from './support/database-faults';
import {
  expireHeartbeats,
  isQueueEmpty,
  skipRetryDelays,
} from './support/jobs';
import { acquireLock } from './support/locks';
import { setUpProcessTests } from './support/processes';
import { listMail, sendRequest } from './support/scenarios';
import { waitUntil } from './support/wait-until';

const TERMINATION_COUNT = 4;

const { server, startProcess } = setUpProcessTests();

function waitForJobRetries() {
  return waitUntil('every job has succeeded', async () => {
    await expireHeartbeats(server);
    await skipRetryDelays(server);
    return isQueueEmpty(server);
  });
}

test('requests and jobs continue after the idle connections are terminated', async () => {
  const email = 'idle@example.com';
  const { anonymous } = await startProcess();

  await terminateConnections(server);
  await anonymous.post('/auth/code').send({ email }).expect(204);
  await waitUntil('the mail arrives', () => listMail(server, email).length > 0);

  expect(listMail(server, email)).toHaveLength(1);
});

test('a write that loses its connection mid-transaction is stored once on a retry', async () => {
  const body = createItemBody(await createCard(server));
  const vault = await createVault(server);
  const addItem = () =>
    vault.api.post('/vault/items').set('Idempotency-Key', 'add').send(body);
  // The key is inserted after the item.
  const lock = await acquireLock(
    server,
    'LOCK TABLE idempotency_keys IN EXCLUSIVE MODE',
  );
  const firstStatus = sendRequest(addItem());
  await lock.waitForBlockedStatement();

  await terminateConnections(server);
  await lock.release();

  expect(await firstStatus).toBe(500);
  await addItem().expect(201);
  expect(await vault.listItems()).toHaveLength(1);
});

test('the health check fails during an outage', async () => {
  const { status } = await runDuringOutage(server, () =>
    server.anonymous.get('/health'),
  );

  expect(status).toBe(503);
});

test('an outage signs nobody out', async () => {
  const { api } = await server.createUser();

  const { status } = await runDuringOutage(server, () => api.get('/me'));

  expect(status).toBe(500);
  await api.get('/me').expect(200);
});

test('a process finishes the job that an outage interrupted', async () => {
  const email = 'outage@example.com';
  await server.anonymous.post('/auth/code').send({ email }).expect(204);
  const lock = await acquireLock(
    server,
    'SELECT 1 FROM sign_in_codes FOR UPDATE',
  );
  const { anonymous } = await startProcess();
  await lock.waitForBlockedStatement();

  await runDuringOutage(server, () => anonymous.get('/health').expect(503));
  await lock.release();
  await waitForJobRetries();

  expect(listMail(server, email)).toHaveLength(1);
});

test('busy workers that repeatedly lose their connections send each mail once', async () => {
  const addresses = Array.from(
    { length: 100 },
    (_, index) => `user${index}@example.com`,
  );
  const listUnmailedAddresses = () =>
    addresses.filter(address => listMail(server, address).length === 0);
  for (const email of addresses) {
    await server.anonymous.post('/auth/code').send({ email }).expect(204);
  }
  await startProcess();

  for (let index = 0; index < TERMINATION_COUNT; index++) {
    const targetCount = Math.max(0, listUnmailedAddresses().length - 10);
    await waitUntil(
      'ten more mails arrive',
      () => listUnmailedAddresses().length <= targetCount,
    );
    await terminateConnections(server);
  }
  await waitForJobRetries();

  expect(
    addresses.filter(address => listMail(server, address).length !== 1),
  ).toEqual([]);
});
