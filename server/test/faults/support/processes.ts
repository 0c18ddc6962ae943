import supertest from 'supertest';
import { startServerProcess } from '../../../../dev/server/server-process';
import { SessionService } from '../../../src/auth/session.service';
import { setUpTestServer, type TestServer } from '../../support/test-server';
import { TYPESCRIPT_EXEC_ARGV } from '../../support/worker-hook.module';

// A test starts up to two processes, each of which compiles the server and loads the OCR models.
const PROCESS_TEST_TIMEOUT_MS = 180_000;

export type ProductionProcess = Awaited<
  ReturnType<typeof startProductionProcess>
>;

/** Runs the production entry point with the database and the settings of `server`. */
export async function startProductionProcess(server: TestServer) {
  const serverProcess = await startServerProcess(
    [...TYPESCRIPT_EXEC_ARGV, require.resolve('../../../src/main')],
    { ...server.environment, RATE_LIMIT_FACTOR: '1', SCAN_WORKER_COUNT: '1' },
  );
  return {
    ...serverProcess,
    anonymous: supertest.agent(serverProcess.url),
    async createClient(profileId: string) {
      const { accessToken } = await server.app
        .get(SessionService)
        .createSession(profileId);
      return supertest
        .agent(serverProcess.url)
        .auth(accessToken, { type: 'bearer' });
    },
  };
}

/** An in-process server that creates a test's data and reads the outcome. It has no job workers. */
export function setUpFaultServer() {
  jest.setTimeout(PROCESS_TEST_TIMEOUT_MS);
  const server = setUpTestServer({ environment: { LOG_LEVEL: 'silent' } });
  // A production process verifies tokens against the system clock.
  beforeEach(() => server.clock.setTime(new Date()));
  return server;
}

/** A process from `startProcess` is killed when its test ends. */
export function setUpProcessTests() {
  const server = setUpFaultServer();
  const processes: ProductionProcess[] = [];
  afterEach(() =>
    Promise.all(
      processes.splice(0).map(serverProcess => serverProcess.stop('SIGKILL')),
    ),
  );

  async function startProcess() {
    const serverProcess = await startProductionProcess(server);
    processes.push(serverProcess);
    return serverProcess;
  }

  return { server, startProcess };
}
