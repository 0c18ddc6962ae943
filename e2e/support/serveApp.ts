// Serves the built app and the API for one worker, and sends the app's URL to it.
import { preview } from 'vite';
import { findFreePort } from '../../dev/free-port';
import { startDevServer } from '../../dev/server/dev-server';
import {
  createViteConfig,
  createViteServerOptions,
} from '../../dev/vite-config';
import { exitWithError } from '../../server/src/common/error-message';
import { E2E_TODAY } from './constants';

async function main([databaseUrl, mediaDirectory, outDir]: string[]) {
  const server = await startDevServer({
    databaseUrl,
    mediaDirectory,
    port: 0,
    today: E2E_TODAY,
  });
  const vite = await preview({
    ...createViteConfig(),
    build: { outDir },
    preview: createViteServerOptions(await findFreePort(), server.url),
  });
  process.on('disconnect', () => process.kill(process.pid, 'SIGKILL'));
  process.send!(vite.resolvedUrls!.local[0]);
}

main(process.argv.slice(2)).catch(exitWithError);
