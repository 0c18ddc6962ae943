import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import {
  createTemporaryDatabase,
  dropDatabase,
} from '../../dev/server/databases';
import { forkScript } from './forkScript';

export default async function prepareTemplate() {
  const databaseUrl = await createTemporaryDatabase();
  const directory = await mkdtemp(path.join(tmpdir(), 'foilworth-e2e-'));
  process.env.E2E_TEMPLATE_DATABASE_URL = databaseUrl;
  process.env.E2E_TEMPLATE_DIRECTORY = directory;

  async function removeTemplate() {
    await dropDatabase(databaseUrl);
    await rm(directory, { recursive: true, force: true });
  }

  const [exitCode] = await once(
    forkScript('buildTemplate.ts', [databaseUrl, directory]),
    'exit',
  );
  if (exitCode !== 0) {
    await removeTemplate();
    throw new Error(`buildTemplate.ts exited with code ${exitCode}.`);
  }
  return removeTemplate;
}
