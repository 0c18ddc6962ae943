import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { MarketLoadService } from '../../src/market-load/market-load.service';
import { listAllRows } from '../support/database-rows';
import { writeMarketDirectory } from '../support/market-directory';
import { runOperator } from '../support/operator';
import { acquireLock } from './support/locks';
import { setUpFaultServer } from './support/processes';
import { createPriceRiseScenario } from './support/scenarios';

// A load raises the price revision after it has written the prices.
const BEFORE_COMMIT_LOCK = 'LOCK TABLE price_revisions IN EXCLUSIVE MODE';
// A load reads the rules after its commit, to queue their checks.
const AFTER_COMMIT_LOCK = 'LOCK TABLE alert_rules';

const server = setUpFaultServer();
let marketDirectory: string;
let scenario: Awaited<ReturnType<typeof createPriceRiseScenario>>;

beforeEach(async () => {
  scenario = await createPriceRiseScenario(server);
  await server.runJobs();
  marketDirectory = await mkdtemp(path.join(tmpdir(), 'foilworth-market-'));
  await writeMarketDirectory(marketDirectory, scenario.nextMarket);
});

afterEach(() => rm(marketDirectory, { recursive: true }));

async function killLoad(lockStatement: string) {
  const lock = await acquireLock(server, lockStatement);
  const load = runOperator(server, 'load', marketDirectory);
  await lock.waitForBlockedStatement();
  load.child.kill('SIGKILL');
  await expect(load).rejects.toMatchObject({ signal: 'SIGKILL' });
  await lock.release();
}

test('a load that is killed before its commit changes no row', async () => {
  const rowsBeforeLoad = await listAllRows(server);

  await killLoad(BEFORE_COMMIT_LOCK);

  expect(await listAllRows(server)).toEqual(rowsBeforeLoad);
});

test.each([
  ['before', BEFORE_COMMIT_LOCK],
  ['after', AFTER_COMMIT_LOCK],
])(
  'the next load completes one that was killed %s its commit',
  async (_, lockStatement) => {
    await killLoad(lockStatement);

    await server.app.get(MarketLoadService).loadDirectory(marketDirectory);
    await server.runJobs();

    expect(await scenario.getSummary()).toMatchObject({ totalEur: '150.00' });
    expect(await scenario.listAlerts()).toHaveLength(1);
    expect(scenario.listMail()).toHaveLength(1);
  },
);
