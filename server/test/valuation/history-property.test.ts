import fc from 'fast-check';
import { loadMarket } from '../support/market-fixture';
import { startTestServer } from '../support/test-server';
import { createVault } from '../support/vault-fixture';
import {
  formatCents,
  formatDay,
  getRealizedProfit,
  getWeekChange,
  listWeekMoves,
  valueDay,
} from './reference-valuation';
import { CARDS, GRADINGS, VaultSimulation } from './vault-simulation';

const SEED = 20260822;
const RUN_COUNT = 8;
const TIMEOUT_MS = 600_000;

const OPERATIONS = [
  'addItem',
  'addItem',
  'editItem',
  'sellItem',
  'undoSale',
  'toggleDeletion',
  'loadPriceCsv',
  'loadPriceCsv',
  'loadGuide',
  'advanceClock',
] as const;

const operationArbitrary = fc.record({
  name: fc.constantFrom(...OPERATIONS),
  // Unchecked operations let stale state build up between reads.
  isChecked: fc.boolean(),
  runsJobs: fc.boolean(),
  refId: fc.constantFrom(...CARDS.map(card => card.refId)),
  tier: fc.constantFrom(...Object.keys(GRADINGS)),
  itemIndex: fc.nat(100),
  quantity: fc.integer({ min: 1, max: 5 }),
  // The last week, gaps of about 30 days, and the start of the one-year chart.
  daysAgo: fc.oneof(
    fc.constant(0),
    fc.nat(9),
    fc.nat(80),
    fc.integer({ min: 350, max: 375 }),
  ),
  typedCents: fc.option(fc.nat(50_000), { freq: 2 }),
  priceCents: fc
    .array(fc.option(fc.integer({ min: 1, max: 50_000 })), {
      minLength: CARDS.length,
      maxLength: CARDS.length,
    })
    .filter(prices => prices.some(Boolean)),
});

async function expectReferenceHistory({
  vault,
  items,
  prices,
  today,
}: VaultSimulation) {
  const { points } = await vault.getHistory('1y');
  const days = Array.from({ length: 365 }, (_, index) => today - 364 + index);
  const expectedPoints = days.map(day => {
    const sums = valueDay(items, prices, day);
    return {
      date: formatDay(day),
      totalEur: formatCents(sums.total),
      costEur: formatCents(sums.cost),
      marketMoveEur: formatCents(sums.marketMove),
      addedEur: formatCents(sums.added),
      removedEur: formatCents(sums.removed),
      newlyPricedEur: formatCents(sums.newlyPriced),
    };
  });
  const firstDay = Math.min(
    ...items
      .filter(
        item =>
          item.quantity > 0 &&
          !item.isDeleted &&
          (item.disposedDay ?? today) >= days[0],
      )
      .map(item => item.acquiredDay),
  );
  expect(points).toMatchObject(
    expectedPoints.filter((_, index) => days[index] >= firstDay),
  );
}

async function expectReferenceFigures({
  vault,
  items,
  prices,
  today,
}: VaultSimulation) {
  const marketDay =
    prices.length > 0 ? Math.max(...prices.map(price => price.day)) : today;
  const { total, cost } = valueDay(items, prices, today);
  const weekChange = getWeekChange(items, prices, marketDay);
  const summary = await vault.getSummary();
  expect(summary).toMatchObject({
    totalEur: formatCents(total),
    costEur: formatCents(cost),
    profitEur: formatCents(total - cost),
    change7dEur: formatCents(weekChange.move),
    realizedProfitEur: formatCents(getRealizedProfit(items, prices)),
  });
  expect(summary.change7dPercent ?? 0).toBeCloseTo(weekChange.percent, 1);

  const { up, down } = await vault.getMovers({ limit: 20 });
  expect([...up, ...down.reverse()].map(mover => mover.changeEur)).toEqual(
    listWeekMoves(items, prices, marketDay).map(formatCents),
  );
}

test(
  'after random writes, price gaps and late files, stored history equals a day-by-day calculation',
  async () => {
    const operationsArbitrary = fc.array(operationArbitrary, {
      minLength: 50,
      maxLength: 50,
    });
    const property = fc.asyncProperty(operationsArbitrary, async operations => {
      const server = await startTestServer();
      try {
        await loadMarket(server, { cards: CARDS });
        const simulation = new VaultSimulation(
          server,
          await createVault(server),
        );
        for (const operation of operations) {
          await simulation[operation.name](operation);
          if (operation.runsJobs && operation.name.startsWith('load')) {
            await server.runJobs();
          }
          if (operation.isChecked || operation === operations.at(-1)) {
            await expectReferenceHistory(simulation);
            await expectReferenceFigures(simulation);
          }
        }
      } finally {
        await server.close();
      }
    });

    await fc.assert(property, {
      seed: SEED,
      numRuns: RUN_COUNT,
      unbiased: true,
      endOnFailure: true,
    });
  },
  TIMEOUT_MS,
);
