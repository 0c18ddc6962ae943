import { loadMarket } from '../support/market-fixture';
import { setUpTestServer, TEST_TODAY } from '../support/test-server';
import {
  createCard,
  createVault,
  getDateDaysAgo,
} from '../support/vault-fixture';

const server = setUpTestServer();

const acquiredAt = getDateDaysAgo(60);

test('with flat prices, adding a €500 card raises the total by €500 and the change by €0', async () => {
  const vault = await createVault(server);
  await vault.addItem(await createCard(server, { raw_NM: { 9: 20, 0: 20 } }), {
    acquiredAt,
  });

  await vault.addItem(await createCard(server, { raw_NM: { 9: 500, 0: 500 } }));

  expect(await vault.getSummary()).toMatchObject({
    totalEur: '520.00',
    changeTodayEur: '0.00',
    change7dEur: '0.00',
  });
});

test('a card bought three days ago gives three days to the 7-day change', async () => {
  const vault = await createVault(server);
  const refId = await createCard(server, {
    raw_NM: { 7: 10, 6: 11, 5: 12, 4: 13, 3: 14, 2: 15, 1: 16, 0: 17 },
  });

  await vault.addItem(refId, { acquiredAt: getDateDaysAgo(3) });

  expect(await vault.getSummary()).toMatchObject({
    changeTodayEur: '1.00',
    change7dEur: '3.00',
  });
});

test('a rise in the week before the purchase is not in the 7-day change', async () => {
  const vault = await createVault(server);

  await vault.addItem(await createCard(server, { raw_NM: { 7: 10, 0: 12 } }));

  expect((await vault.getSummary()).change7dEur).toBe('0.00');
});

test('a first price is no gain', async () => {
  const vault = await createVault(server);

  await vault.addItem(await createCard(server, { raw_NM: { 0: 40 } }), {
    acquiredAt,
  });

  expect((await vault.getHistory()).points.at(-1)).toMatchObject({
    newlyPricedEur: '40.00',
    marketMoveEur: '0.00',
  });
});

test('a step from the raw price to the graded price is no gain', async () => {
  const vault = await createVault(server);
  const refId = await createCard(server, {
    raw_NM: { 5: 10 },
    PSA_10: { 0: 80 },
  });

  await vault.addItem(refId, { acquiredAt, grader: 'PSA', grade: 10 });

  expect((await vault.getHistory()).points.at(-1)).toMatchObject({
    newlyPricedEur: '70.00',
    marketMoveEur: '0.00',
  });
});

test('a step to another source is no gain', async () => {
  const vault = await createVault(server);
  const refId = await createCard(server, { raw_NM: { 1: 10 } });
  await vault.addItem(refId, { acquiredAt });

  await loadMarket(server, {
    prices: [{ refId, source: 'Other shop', trend: { [TEST_TODAY]: 14 } }],
  });

  expect((await vault.getHistory()).points.at(-1)).toMatchObject({
    newlyPricedEur: '4.00',
    marketMoveEur: '0.00',
  });
});

test('the first price after more than 30 days without one is no gain', async () => {
  const vault = await createVault(server);

  await vault.addItem(await createCard(server, { raw_NM: { 40: 10, 0: 25 } }), {
    acquiredAt,
  });

  expect((await vault.getHistory()).points.at(-1)).toMatchObject({
    newlyPricedEur: '15.00',
    marketMoveEur: '0.00',
  });
});

test("a period's parts sum to its change in total", async () => {
  const vault = await createVault(server);
  const { id } = await vault.addItem(
    await createCard(server, { raw_NM: { 35: 10, 10: 13 } }),
    { acquiredAt, quantity: 2 },
  );
  await vault.sellItem(id, {
    disposedAt: getDateDaysAgo(5),
    salePriceEur: '99',
  });
  await vault.addItem(await createCard(server, { raw_NM: { 3: 7 } }), {
    acquiredAt,
  });
  await vault.addItem(await createCard(server, { raw_NM: { 0: 100 } }));

  expect((await vault.getHistory()).period).toMatchObject({
    startTotalEur: '20.00',
    marketMoveEur: '6.00',
    addedEur: '100.00',
    removedEur: '13.00',
    newlyPricedEur: '7.00',
    endTotalEur: '120.00',
  });
});

test("a period's percentage compounds each day's move over the previous day's value of the same items", async () => {
  const vault = await createVault(server);
  await vault.addItem(
    await createCard(server, { raw_NM: { 9: 100, 3: 110, 0: 121 } }),
    { acquiredAt },
  );

  await vault.addItem(
    await createCard(server, { raw_NM: { 9: 900, 0: 990 } }),
    { acquiredAt: getDateDaysAgo(3) },
  );

  // 10 / 100, then 101 / 1010.
  expect(await vault.getSummary()).toMatchObject({
    change7dEur: '111.00',
    change7dPercent: 21,
  });
});

test('movers are ranked by euros, not by percent', async () => {
  const vault = await createVault(server);
  await vault.addItem(await createCard(server, { raw_NM: { 9: 1, 0: 3 } }), {
    acquiredAt,
    quantity: 2,
  });
  await vault.addItem(
    await createCard(server, { raw_NM: { 9: 100, 0: 105 } }),
    { acquiredAt },
  );
  await vault.addItem(await createCard(server, { raw_NM: { 9: 50, 0: 40 } }), {
    acquiredAt,
  });
  await vault.addItem(await createCard(server, { raw_NM: { 9: 50, 0: 50 } }), {
    acquiredAt,
  });

  expect(await vault.getMovers()).toMatchObject({
    up: [
      { changeEur: '5.00', changePercent: 5 },
      { changeEur: '4.00', changePercent: 200 },
    ],
    down: [{ changeEur: '-10.00', changePercent: -20 }],
  });
});

test('a mover was owned for the whole period', async () => {
  const vault = await createVault(server);
  const refId = await createCard(server, { raw_NM: { 9: 10, 2: 20, 0: 20 } });
  const { id } = await vault.addItem(refId, { acquiredAt: getDateDaysAgo(7) });
  await vault.addItem(refId, { acquiredAt: getDateDaysAgo(6) });
  await vault.sellItem((await vault.addItem(refId, { acquiredAt })).id);
  await vault.deleteItem((await vault.addItem(refId, { acquiredAt })).id);

  expect((await vault.getMovers()).up).toMatchObject([{ item: { id } }]);
});
