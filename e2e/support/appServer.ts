import { cp, mkdtemp } from 'node:fs/promises';
import path from 'node:path';
import {
  createTemporaryDatabase,
  dropDatabase,
} from '../../dev/server/databases';
import { forkScript } from './forkScript';

/** Runs `operation` with the URL of a new server that has its own copy of the sample market. */
export async function withAppServer(operation: (url: string) => Promise<void>) {
  const templateDirectory = process.env.E2E_TEMPLATE_DIRECTORY!;
  const databaseUrl = await createTemporaryDatabase(
    process.env.E2E_TEMPLATE_DATABASE_URL,
  );
  const mediaDirectory = await mkdtemp(path.join(templateDirectory, 'media-'));
  await cp(path.join(templateDirectory, 'media'), mediaDirectory, {
    recursive: true,
  });
  const serverProcess = forkScript('serveApp.ts', [
    databaseUrl,
    mediaDirectory,
    path.join(templateDirectory, 'app'),
  ]);
  try {
    const url = await new Promise<string>((resolve, reject) => {
      serverProcess.once('message', resolve);
      serverProcess.once('exit', exitCode =>
        reject(new Error(`serveApp.ts exited with code ${exitCode}.`)),
      );
    });
    await operation(url);
  } finally {
    serverProcess.kill('SIGKILL');
    await dropDatabase(databaseUrl);
  }
}
