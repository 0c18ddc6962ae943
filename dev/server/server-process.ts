import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { findFreePort } from '../free-port';

const HEALTH_POLL_INTERVAL_MS = 100;

export interface ServerProcess {
  url: string;
  child: ChildProcess;
  stop(signal?: NodeJS.Signals): Promise<void>;
}

function isHealthy(url: string): Promise<boolean> {
  return fetch(`${url}/health`).then(
    response => response.ok,
    () => false,
  );
}

/** Runs the production entry point with `nodeArguments` on a free port, and waits until it is healthy. */
export async function startServerProcess(
  nodeArguments: string[],
  environment: NodeJS.ProcessEnv,
): Promise<ServerProcess> {
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const child = spawn(process.execPath, nodeArguments, {
    env: {
      ...process.env,
      ...environment,
      HOST: '127.0.0.1',
      PORT: String(port),
    },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const exit = once(child, 'exit');
  while (!(await isHealthy(url))) {
    if (child.exitCode !== null || child.signalCode !== null) {
      throw new Error(
        `The server exited during start-up with ${child.exitCode ?? child.signalCode}.`,
      );
    }
    await sleep(HEALTH_POLL_INTERVAL_MS);
  }
  return {
    url,
    child,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      await exit;
    },
  };
}
