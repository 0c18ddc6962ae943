// `npm run dev`: the server with its stand-ins, a loaded market, and the app in a browser page.
import { createHash } from 'node:crypto';
import path from 'node:path';
import { createServer as createViteServer } from 'vite';
import { exitWithError } from '../server/src/common/error-message';
import { dateInputSchema } from '../server/src/common/schemas';
import { CACHE_DIRECTORY } from './paths';
import { ensureDatabase, getDatabaseUrl } from './server/databases';
import { startDevServer } from './server/dev-server';
import { loadMarket, loadSampleMarket } from './server/load-market';
import { seedTestAccounts } from './server/seed-test-accounts';
import { seedTestAlerts } from './server/seed-test-alerts';
import { seedTestPosts } from './server/seed-test-posts';
import { createViteConfig, createViteServerOptions } from './vite-config';

const DEFAULT_API_PORT = 3000;

function hashText(text: string): string {
  return createHash('sha256').update(text).digest('hex').slice(0, 8);
}

/** Each real market, and the sample market of each DEV_TODAY, has a database of its own. */
function getDatabaseSuffix(marketDirectory?: string, today?: string): string {
  if (marketDirectory) {
    return `_market_${hashText(path.resolve(marketDirectory))}`;
  }
  return today ? `_${today.replaceAll('-', '')}` : '';
}

async function main(): Promise<void> {
  const { MARKET_DIR: marketDirectory, DEV_TODAY: today } = process.env;
  if (today && !dateInputSchema.safeParse(today).success) {
    throw new Error(
      `DEV_TODAY must be a date as YYYY-MM-DD; received "${today}".`,
    );
  }
  const port = Number(process.env.PORT || DEFAULT_API_PORT);
  const databaseUrl = getDatabaseUrl(getDatabaseSuffix(marketDirectory, today));
  const dataDirectory = path.join(
    CACHE_DIRECTORY,
    'dev',
    hashText(databaseUrl),
  );
  await ensureDatabase(databaseUrl);

  const server = await startDevServer({
    databaseUrl,
    mediaDirectory: path.join(dataDirectory, 'media'),
    port,
    today,
    onMail: mail => console.log(`Mail to ${mail.to}: ${mail.subject}`),
  });
  console.log(`Loading ${marketDirectory || 'the sample market'}…`);
  if (marketDirectory) {
    await loadMarket(server.app, marketDirectory, console.log);
  } else {
    await loadSampleMarket(server.app, path.join(dataDirectory, 'market'));
  }
  await seedTestAccounts(server.app);
  await seedTestAlerts(server.app);
  await seedTestPosts(server.app);

  const vite = await createViteServer({
    ...createViteConfig(),
    cacheDir: path.join(dataDirectory, 'node_modules/.vite'),
    server: createViteServerOptions(port + 1, server.url),
  });
  await vite.listen();
  server.app.enableShutdownHooks(['SIGINT', 'SIGTERM']);
  console.log(
    `\nFoilworth is running.\n  App: ${vite.resolvedUrls?.local[0]}\n  API: ${server.url}\n`,
  );
}

main().catch(exitWithError);
