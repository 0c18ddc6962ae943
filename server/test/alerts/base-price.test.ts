import { createAlertScenario } from '../support/alert-fixture';
import { loadMarket } from '../support/market-fixture';
import { setUpTestServer, TEST_TODAY } from '../support/test-server';
import { createCard } from '../support/vault-fixture';

const server = setUpTestServer();

describe('the base resets without an alert', () => {
  async function expectSilentReset(
    scenario: Awaited<ReturnType<typeof createAlertScenario>>,
    basePriceEur: string,
  ) {
    expect(await scenario.listAlerts()).toEqual([]);
    expect(await scenario.listRules()).toMatchObject([{ basePriceEur }]);
  }

  test('on a first price', async () => {
    const scenario = await createAlertScenario(server, {
      refId: await createCard(server),
    });

    await scenario.loadPrice('2026-08-23T10:00Z', 50);

    await expectSilentReset(scenario, '50.00');
  });

  test('when a grade that was estimated from raw gets its own price', async () => {
    const scenario = await createAlertScenario(server, {
      item: { grader: 'PSA', grade: 10 },
    });

    await scenario.loadPrice('2026-08-23T10:00Z', 800, { tier: 'PSA_10' });

    await expectSilentReset(scenario, '800.00');
  });

  test('on a step to another source', async () => {
    const scenario = await createAlertScenario(server);

    await scenario.loadPrice('2026-08-23T10:00Z', 150, {
      source: 'Another shop',
    });

    await expectSilentReset(scenario, '150.00');
  });

  test('after more than 30 days without a price', async () => {
    const scenario = await createAlertScenario(server);

    await scenario.loadPrice('2026-09-25T10:00Z', 150);

    await expectSilentReset(scenario, '150.00');
  });

  test('when another source replaces the price of the base day', async () => {
    const refId = 'en:late-1';
    await loadMarket(server, {
      cards: [{ refId, productId: 11 }],
      guides: { '2026-08-21': [{ idProduct: 11, trend: 100 }] },
    });
    const scenario = await createAlertScenario(server, { refId });

    await scenario.loadAndCheck('2026-08-22T11:00Z', {
      prices: [{ refId, trend: { '2026-08-21': 150 } }],
    });

    await expectSilentReset(scenario, '150.00');
  });

  test('when the operator links another product', async () => {
    const refId = 'en:link-1';
    await loadMarket(server, {
      cards: [{ refId, productId: 1 }],
      guides: {
        [TEST_TODAY]: [
          { idProduct: 1, trend: 100 },
          { idProduct: 2, trend: 300 },
        ],
      },
    });
    const scenario = await createAlertScenario(server, { refId });

    await scenario.loadAndCheck('2026-08-22T11:00Z', {
      links: [{ refId, productId: 2 }],
    });

    await expectSilentReset(scenario, '300.00');
  });

  test('when the item is regraded', async () => {
    const refId = await createCard(server, {
      raw_NM: { 0: 100 },
      PSA_10: { 0: 800 },
    });
    const scenario = await createAlertScenario(server, { refId, item: {} });

    await scenario.updateItem(scenario.targetId, { grader: 'PSA', grade: 10 });
    await scenario.loadPrice('2026-08-23T10:00Z', 150);

    await expectSilentReset(scenario, '800.00');
  });

  test('when the item becomes another card', async () => {
    const scenario = await createAlertScenario(server, { item: {} });
    const refId = await createCard(server, { raw_NM: { 0: 5 } });

    await scenario.updateItem(scenario.targetId, { refId });
    await scenario.loadPrice('2026-08-23T10:00Z', 150);

    await expectSilentReset(scenario, '5.00');
  });

  test('when a disabled rule is enabled again', async () => {
    const scenario = await createAlertScenario(server, {
      rule: { enabled: false },
    });
    await scenario.loadPrice('2026-08-23T10:00Z', 150);

    await scenario.saveRule({ enabled: true });

    await expectSilentReset(scenario, '150.00');
  });
});

test('firing moves the base to the current price', async () => {
  const scenario = await createAlertScenario(server);

  await scenario.loadPrice('2026-08-23T10:00Z', 112);

  expect(await scenario.listRules()).toMatchObject([
    { basePriceEur: '112.00' },
  ]);
});

test('editing the threshold keeps the base', async () => {
  const scenario = await createAlertScenario(server);
  await scenario.loadPrice('2026-08-23T10:00Z', 105);

  const { body } = await scenario.saveRule({ thresholdPct: 20 });

  expect(body).toMatchObject({
    id: scenario.rule.id,
    thresholdPct: 20,
    basePriceEur: '100.00',
  });
});

test('older history that arrives with a move does not suppress its alert', async () => {
  const { refId, ...scenario } = await createAlertScenario(server);

  await scenario.loadAndCheck('2026-08-23T10:00Z', {
    prices: [{ refId, trend: { '2026-08-10': 60, '2026-08-23': 112 } }],
  });

  expect(await scenario.listAlerts()).toMatchObject([{ changePercent: 12 }]);
});

test("a card's first PriceCharting link does not hide a Cardmarket move", async () => {
  const refId = 'en:guide-4';
  await loadMarket(server, {
    cards: [{ refId, productId: 40, tcgplayerId: 400 }],
    guides: { [TEST_TODAY]: [{ idProduct: 40, trend: 100 }] },
  });
  const scenario = await createAlertScenario(server, { refId });

  await scenario.loadAndCheck('2026-08-23T10:00Z', {
    guides: { '2026-08-23': [{ idProduct: 40, trend: 120 }] },
    rates: { '2026-08-21': { USD: 2 } },
    files: {
      'prices/pricecharting_2026-08-23.csv':
        'id,tcg-id,console-name,product-name,loose-price\n77,400,Ember Skies,Emberfox #4,$6.00\n',
    },
  });

  expect(await scenario.listAlerts()).toMatchObject([{ changePercent: 20 }]);
});
