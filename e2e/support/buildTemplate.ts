// Builds the app, and loads the sample market into the database that each worker copies.
import path from 'node:path';
import { build } from 'vite';
import { startDevServer } from '../../dev/server/dev-server';
import { loadSampleMarket } from '../../dev/server/load-market';
import { createViteConfig } from '../../dev/vite-config';
import { exitWithError } from '../../server/src/common/error-message';
import { E2E_TODAY } from './constants';

async function main([databaseUrl, templateDirectory]: string[]) {
  await build({
    ...createViteConfig(),
    build: { outDir: path.join(templateDirectory, 'app') },
  });
  const server = await startDevServer({
    databaseUrl,
    mediaDirectory: path.join(templateDirectory, 'media'),
    port: 0,
    today: E2E_TODAY,
  });
  await loadSampleMarket(server.app, path.join(templateDirectory, 'market'));
  await server.close();
}

main(process.argv.slice(2)).catch(exitWithError);
