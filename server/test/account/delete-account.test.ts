import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { SessionService } from '../../src/auth/session.service';
import { UserFileStore } from '../../src/media/user-file-store';
import {
  listAllRows,
  listUserTables,
  subtractRows,
} from '../support/database-rows';
import {
  createPopulatedAccount,
  type PopulatedAccount,
} from '../support/populated-account';
import { setUpTestServer } from '../support/test-server';
import { createCard } from '../support/vault-fixture';

const server = setUpTestServer({ environment: { LOG_LEVEL: 'silent' } });
let account: PopulatedAccount;
let earlierFiles: string[];

const deleteAccount = () =>
  account.api.delete('/me').set('Idempotency-Key', randomUUID());

async function listFiles() {
  const entries = await readdir(server.settings.MEDIA_DIR, {
    recursive: true,
    withFileTypes: true,
  });
  return entries.filter(entry => entry.isFile()).map(entry => entry.name);
}

async function listAccountJobs() {
  const rows = await listAllRows(server, 'graphile_worker');
  return rows.filter(
    ({ json }) => json.includes(account.id) || json.includes(account.email),
  );
}

beforeAll(async () => {
  // The first market load writes files that belong to no user.
  await createCard(server);
});

beforeEach(async () => {
  earlierFiles = await listFiles();
  account = await createPopulatedAccount(server);
});

afterEach(() => account.api.delete('/me'));

test('the test account has a row in every user table', async () => {
  const populatedTables = account.rows.map(row => row.table);

  const userTables = await listUserTables(server);

  expect(userTables.filter(table => !populatedTables.includes(table))).toEqual(
    [],
  );
});

test('no row of the user remains in any table', async () => {
  await deleteAccount().expect(204);

  expect(subtractRows(await listAllRows(server), account.earlierRows)).toEqual(
    [],
  );
});

test('every other row stays as it was', async () => {
  await deleteAccount().expect(204);

  expect(subtractRows(account.earlierRows, await listAllRows(server))).toEqual(
    [],
  );
});

test('no job of the user remains', async () => {
  expect(await listAccountJobs()).not.toEqual([]);

  await deleteAccount();

  expect(await listAccountJobs()).toEqual([]);
});

test('no file of the user remains', async () => {
  expect(await listFiles()).not.toEqual(earlierFiles);

  await deleteAccount();

  expect(await listFiles()).toEqual(earlierFiles);
});

test('a job deletes the files if the request could not', async () => {
  jest
    .spyOn(server.app.get(UserFileStore), 'deleteAllFiles')
    .mockRejectedValueOnce(new Error('EIO'));
  await deleteAccount().expect(500);

  await server.database.query(
    `SELECT 1 FROM graphile_worker.reschedule_jobs(ARRAY(SELECT id FROM graphile_worker.jobs), now())`,
  );
  await server.runJobs();

  expect(await listFiles()).toEqual(earlierFiles);
});

test('the access token ends at once', async () => {
  await deleteAccount();

  await account.api.get('/me').expect(401);
});

test('the refresh token of another device ends at once', async () => {
  const { refreshToken } = await server.app
    .get(SessionService)
    .createSession(account.id);

  await deleteAccount();

  await server.anonymous
    .post('/auth/refresh')
    .send({ refreshToken })
    .expect(401);
});

test('the address and the handle are free again', async () => {
  await deleteAccount();
  const newUser = await server.createUser({ email: account.email });

  const { body } = await newUser.api
    .patch('/me')
    .send({ handle: account.handle })
    .expect(200);

  expect(body.id).not.toBe(account.id);
});
