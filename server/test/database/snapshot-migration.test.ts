import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { Client } from 'pg';
import {
  createTemporaryDatabase,
  dropDatabase,
} from '../../../dev/server/databases';
import { migrateDatabase } from '../../src/database/migrate';
import { decodeSnapshot } from '../../src/valuation/snapshot-encoding';
import { acquireLock } from '../faults/support/locks';
import { restoreDump } from '../support/test-server';
import { RELEASE_DIRECTORY } from './release-fixture';

let databaseUrl: string;
let client: Client;

beforeEach(async () => {
  databaseUrl = await createTemporaryDatabase();
  await restoreDump(
    databaseUrl,
    await readFile(path.join(RELEASE_DIRECTORY, '1.1.0.sql'), 'utf8'),
  );
  client = new Client(databaseUrl);
  await client.connect();
});

afterEach(async () => {
  await client.end();
  await dropDatabase(databaseUrl);
});

async function listMigratedSnapshots() {
  const { rows } = await client.query(
    'SELECT snapshots FROM snapshot_segments ORDER BY owner_id, segment',
  );
  return rows.flatMap(row => row.snapshots).map(decodeSnapshot);
}

test('every figure of every day is converted', async () => {
  const { rows } = await client.query(
    `SELECT json_build_object('day', date - DATE 'epoch', 'totalCents', total_cents,
       'costCents', cost_cents, 'marketMoveCents', market_move_cents, 'moveBaseCents', move_base_cents,
       'addedCents', added_cents, 'removedCents', removed_cents, 'newlyPricedCents', newly_priced_cents,
       'unitCount', unit_count, 'addedUnitCount', added_unit_count, 'removedUnitCount', removed_unit_count
     ) AS snapshot FROM value_snapshots ORDER BY owner_id, date`,
  );

  await migrateDatabase(databaseUrl);

  expect(rows).not.toEqual([]);
  expect(await listMigratedSnapshots()).toEqual(rows.map(row => row.snapshot));
});

test('a write that is open when the migration starts is converted too', async () => {
  const write = await acquireLock(
    { settings: { DATABASE_URL: databaseUrl } },
    'SELECT FROM profiles FOR NO KEY UPDATE; UPDATE value_snapshots SET total_cents = 4321',
  );
  const migration = migrateDatabase(databaseUrl);
  await write.waitForBlockedStatement();

  await write.commit();
  await migration;

  const snapshots = await listMigratedSnapshots();
  expect(new Set(snapshots.map(snapshot => snapshot.totalCents))).toEqual(
    new Set([4321]),
  );
});
