import { addCalendarDays } from '../../src/common/calendar';
import { loadMarket } from '../support/market-fixture';
import {
  setUpTestServer,
  TEST_START_TIME,
  TEST_TODAY,
} from '../support/test-server';
import {
  createCard,
  createVault,
  getDateDaysAgo,
  getTotals,
  toPriceRows,
} from '../support/vault-fixture';

const server = setUpTestServer();

afterEach(() => server.setTime(TEST_START_TIME));

/** One card worth €10, whose 100 days of history span several segments. */
async function createPurchase() {
  const vault = await createVault(server, { plan: 'pro' });
  const refId = await createCard(server, { raw_NM: { 400: 10 } });
  const { id } = await vault.addItem(refId, { acquiredAt: getDateDaysAgo(99) });
  return { vault, refId, id };
}

function repeatTotal(totalEur: string, dayCount: number) {
  return Array(dayCount).fill(totalEur);
}

test('a purchase keeps the snapshots before its date', async () => {
  const { vault, refId } = await createPurchase();

  await vault.addItem(refId, { acquiredAt: getDateDaysAgo(39) });

  expect(await getTotals(vault, '1y')).toEqual([
    ...repeatTotal('10.00', 60),
    ...repeatTotal('20.00', 40),
  ]);
});

test('an earlier purchase extends the history backwards', async () => {
  const { vault, refId } = await createPurchase();

  await vault.addItem(refId, { acquiredAt: getDateDaysAgo(380) });

  expect(await getTotals(vault, '1y')).toEqual([
    ...repeatTotal('10.00', 265),
    ...repeatTotal('20.00', 100),
  ]);
});

test('deleting the only item empties every segment', async () => {
  const { vault, id } = await createPurchase();

  await vault.deleteItem(id);

  expect(await getTotals(vault, '1y')).toEqual([]);
});

test('a late price keeps the snapshots before its date', async () => {
  const { vault, refId } = await createPurchase();

  await loadMarket(server, {
    prices: toPriceRows(refId, { raw_NM: { 39: 12 } }),
  });

  expect(await getTotals(vault, '1y')).toEqual([
    ...repeatTotal('10.00', 60),
    ...repeatTotal('12.00', 40),
  ]);
});

test('the total is carried over months without a load or a read', async () => {
  const { vault } = await createPurchase();

  await server.setTime(`${addCalendarDays(TEST_TODAY, 70)}T12:00:00Z`);

  expect(await getTotals(vault, '1y')).toEqual(repeatTotal('10.00', 170));
});
