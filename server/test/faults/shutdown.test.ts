import { Agent } from 'node:http';
import { acquireLock, acquireProfileLock } from './support/locks';
import { type ProductionProcess, setUpProcessTests } from './support/processes';
import { listMail, NO_RESPONSE, sendRequest } from './support/scenarios';
import { waitUntil } from './support/wait-until';

const { server, startProcess } = setUpProcessTests();

function waitForClosedPort({ anonymous }: ProductionProcess) {
  return waitUntil(
    'the port is closed',
    async () => (await sendRequest(anonymous.get('/health'))) === NO_RESPONSE,
  );
}

test('SIGTERM finishes a request in flight, and then closes its connection', async () => {
  const user = await server.createUser();
  const serverProcess = await startProcess();
  const api = await serverProcess.createClient(user.id);
  // A proxy keeps its connections open, and would otherwise keep the process running.
  const keepAliveAgent = new Agent({ keepAlive: true });
  const lock = await acquireProfileLock(server, user.id);
  const status = sendRequest(
    api.patch('/me').agent(keepAliveAgent).send({ bio: 'Saved' }),
  );
  await lock.waitForBlockedStatement();

  const exit = serverProcess.stop('SIGTERM');
  await waitForClosedPort(serverProcess);
  await lock.release();

  expect(await status).toBe(200);
  expect(await sendRequest(api.get('/me').agent(keepAliveAgent))).toBe(
    NO_RESPONSE,
  );
  await exit;
  expect(serverProcess.child.exitCode).toBe(0);
});

test('SIGTERM finishes a running job, which does not run again', async () => {
  const email = 'shutdown@example.com';
  await server.anonymous.post('/auth/code').send({ email }).expect(204);
  const lock = await acquireLock(
    server,
    'SELECT 1 FROM sign_in_codes FOR UPDATE',
  );
  const serverProcess = await startProcess();
  await lock.waitForBlockedStatement();

  const exit = serverProcess.stop('SIGTERM');
  await lock.release();
  await exit;

  expect(listMail(server, email)).toHaveLength(1);
  expect(
    await server.database.query(
      "SELECT id FROM graphile_worker.jobs WHERE task_identifier = 'send_sign_in_code'",
    ),
  ).toEqual([]);
});
