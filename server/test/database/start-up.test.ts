import { tmpdir } from 'node:os';
import path from 'node:path';
import {
  createTemporaryDatabase,
  dropDatabase,
} from '../../../dev/server/databases';
import { SystemClock } from '../../src/common/clock';
import { parseSettings } from '../../src/config/settings';
import { startServer } from '../../src/server';
import { runOperator } from '../support/operator';

let databaseUrl: string;

beforeEach(async () => {
  databaseUrl = await createTemporaryDatabase();
});

afterEach(() => dropDatabase(databaseUrl));

function startOnEmptyDatabase(mediaDirectory: string) {
  const settings = parseSettings({
    DATABASE_URL: databaseUrl,
    SMTP_URL: 'smtp://mail.foilworth.test',
    MAIL_FROM: 'mail@foilworth.test',
    JWT_SECRET: '0123456789abcdef0123456789abcdef',
    MEDIA_DIR: mediaDirectory,
    LOG_LEVEL: 'silent',
  });
  return startServer({ settings, clock: new SystemClock() });
}

test('migrate needs no setting but DATABASE_URL', async () => {
  const { stdout } = await runOperator(
    { environment: { DATABASE_URL: databaseUrl } },
    'migrate',
  );

  expect(stdout).toContain('The database is up to date.');
});

test('the server does not start with pending migrations', async () => {
  await expect(startOnEmptyDatabase(tmpdir())).rejects.toThrow(
    'pending migrations',
  );
});

test('the server does not start with a MEDIA_DIR that it cannot create', async () => {
  const pathBelowFile = path.join(__filename, 'media');

  await expect(startOnEmptyDatabase(pathBelowFile)).rejects.toThrow(
    'Cannot write to MEDIA_DIR',
  );
});
