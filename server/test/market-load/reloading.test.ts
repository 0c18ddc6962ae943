import { AsyncResource } from 'node:async_hooks';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import {
  type LoadOptions,
  MarketLoadService,
} from '../../src/market-load/market-load.service';
import { RevisionService } from '../../src/revisions/revision.service';
import {
  type FixtureMarket,
  formatGuide,
  writeMarketDirectory,
} from '../support/market-directory';
import { loadMarket } from '../support/market-fixture';
import { setUpMarketServer } from '../support/market-queries';

const { server, getQuote, getValue, listSteps } = setUpMarketServer();

const refId = 'en:tst-1';
const otherRefId = 'en:tst-2';
let directory: string;

/** Overwrites files in the test's directory, as an operator's daily download does, and loads it. */
async function updateDirectory(market: FixtureMarket, options?: LoadOptions) {
  await writeMarketDirectory(directory, market);
  return server.app.get(MarketLoadService).loadDirectory(directory, options);
}

function createGuide(date: string, trend: number) {
  return { guides: { [date]: [{ idProduct: 1, trend }] } };
}

beforeEach(async () => {
  directory = await mkdtemp(path.join(tmpdir(), 'foilworth-market-'));
  await updateDirectory({
    cards: [{ refId, productId: 1 }, { refId: otherRefId }],
  });
});
afterEach(() => rm(directory, { recursive: true }));

describe('loading again', () => {
  const market = {
    ...createGuide('2026-08-22', 10),
    prices: [{ refId, tier: 'PSA_10', trend: { '2026-08-22': 80 } }],
    sales: [{ refId, date: '2026-08-22', price: 9 }],
  };

  test('skips unchanged files', async () => {
    await updateDirectory(market);

    const report = await updateDirectory({});

    expect(report.files.map(file => file.status)).toEqual(
      Array(4).fill('unchanged'),
    );
  });

  test('from a copy of the files leaves the revision as it is', async () => {
    await updateDirectory(market);
    const state = await server.app.get(RevisionService).getRevisions();

    await loadMarket(server, market);

    expect(await server.app.get(RevisionService).getRevisions()).toEqual(state);
  });
});

describe('a guide', () => {
  test('is dated by its German creation time, not by its name', async () => {
    const guide = formatGuide('2026-08-21', [
      { idProduct: 1, trend: 10 },
    ]).replace('02:45', '00:30');

    await updateDirectory({
      files: { 'prices/price_guide_6_2026-08-22.json': guide },
    });

    expect(await getQuote(refId)).toMatchObject({ date: '2026-08-21' });
  });

  test('that arrives late takes its place in history', async () => {
    await updateDirectory(createGuide('2026-08-01', 10));
    await updateDirectory(createGuide('2026-08-22', 10));

    await updateDirectory(createGuide('2026-08-05', 12));

    expect(await listSteps(refId)).toEqual([
      '2026-08-01 10.00 new',
      '2026-08-05 12.00',
      '2026-08-22 10.00',
    ]);
  });

  test('that is corrected replaces its day', async () => {
    await updateDirectory(createGuide('2026-08-21', 99));
    await updateDirectory(createGuide('2026-08-22', 10));

    await updateDirectory(createGuide('2026-08-21', 10));

    expect(await listSteps(refId)).toEqual(['2026-08-21 10.00 new']);
  });
});

describe('an overwritten CSV', () => {
  const firstPrice = { refId, trend: { '2026-08-21': 10 } };
  const secondPrice = { refId: otherRefId, trend: { '2026-08-21': 20 } };

  beforeEach(() => updateDirectory({ prices: [firstPrice, secondPrice] }));

  test('corrects a price', async () => {
    await updateDirectory({
      prices: [{ refId, trend: { '2026-08-21': 11 } }, secondPrice],
    });

    expect(await listSteps(refId)).toEqual(['2026-08-21 11.00 new']);
  });

  test('with the next day keeps the earlier day', async () => {
    await updateDirectory({ prices: [{ refId, trend: { '2026-08-22': 11 } }] });

    expect(await listSteps(refId)).toEqual([
      '2026-08-21 10.00 new',
      '2026-08-22 11.00',
    ]);
  });

  test('withdraws a row that was removed from it', async () => {
    await updateDirectory({ prices: [secondPrice] });

    expect(await getValue(refId)).toBeNull();
  });

  test('that is truncated after a whole line withdraws nothing', async () => {
    await updateDirectory({ prices: [firstPrice] });

    expect(await getValue(otherRefId)).toBe('20.00');
  });

  test('withdraws a price whose cells are empty', async () => {
    await updateDirectory({
      prices: [
        firstPrice,
        { refId: otherRefId, trend: { '2026-08-21': null } },
      ],
    });

    expect(await getValue(otherRefId)).toBeNull();
  });

  test('corrects a sale that has no id', async () => {
    const sale = { refId, tier: 'PSA_10', date: '2026-08-21' };
    await updateDirectory({ sales: [{ ...sale, price: 800 }] });

    await updateDirectory({ sales: [{ ...sale, price: 80 }] });

    expect(await getValue(refId, { tier: 'PSA_10' })).toBe('80.00');
  });
});

describe('a later exchange rate', () => {
  const prices = [{ refId, currency: 'USD', trend: { '2026-08-21': 20 } }];

  test('converts the rows that had none', async () => {
    await updateDirectory({ prices });

    await updateDirectory({ rates: { '2026-08-21': { USD: 2 } } });

    expect(await getValue(refId)).toBe('10.00');
  });

  test('changes no stored amount, even if its file is read again', async () => {
    await updateDirectory({ prices, rates: { '2026-08-20': { USD: 2 } } });

    await updateDirectory({ prices, rates: { '2026-08-21': { USD: 4 } } });

    expect(await getValue(refId)).toBe('10.00');
  });
});

describe('a dry run', () => {
  test('reports what would change', async () => {
    const report = await updateDirectory(createGuide('2026-08-22', 10), {
      isDryRun: true,
    });

    expect(report).toMatchObject({
      newestMarketDate: '2026-08-22',
      files: [{ status: 'unchanged' }, { changedRowCount: 1 }],
    });
  });

  test('stores nothing', async () => {
    await updateDirectory(createGuide('2026-08-22', 10), { isDryRun: true });

    expect(await getValue(refId)).toBeNull();
  });
});

describe('a load in progress', () => {
  beforeEach(() => updateDirectory(createGuide('2026-08-20', 10)));

  test('neither blocks readers nor shows them its prices', async () => {
    // Bound here, the function runs outside the load's transaction.
    const readValue = AsyncResource.bind(() => getValue(refId));

    const valueDuringLoad = await server.database.runInTransaction(async () => {
      await writeMarketDirectory(directory, createGuide('2026-08-20', 11));
      await server.app.get(MarketLoadService).loadFiles(directory);
      return readValue();
    });

    expect(valueDuringLoad).toBe('10.00');
  });

  test('stores nothing if it is interrupted after its files', async () => {
    const onProgress = (message: string) => {
      if (message.startsWith('Updating')) {
        throw new Error('Interrupted');
      }
    };

    await expect(
      updateDirectory(createGuide('2026-08-21', 11), { onProgress }),
    ).rejects.toThrow('Interrupted');

    expect(
      await server.database.query('SELECT DISTINCT date FROM guide_points'),
    ).toEqual([{ date: '2026-08-20' }]);
  });

  test('and a second one both take effect', async () => {
    await Promise.all([
      loadMarket(server, createGuide('2026-08-22', 12)),
      loadMarket(server, createGuide('2026-08-21', 11)),
    ]);

    expect(await listSteps(refId)).toEqual([
      '2026-08-20 10.00 new',
      '2026-08-21 11.00',
      '2026-08-22 12.00',
    ]);
  });
});
