import { createAlertScenario } from '../support/alert-fixture';
import { setUpTestServer } from '../support/test-server';
import { createSealedProduct } from '../support/vault-fixture';

const server = setUpTestServer();

test.each([
  { direction: 'both', thresholdPct: 10, price: 110, expectedCount: 1 },
  { direction: 'both', thresholdPct: 10, price: 109.99, expectedCount: 0 },
  { direction: 'both', thresholdPct: 10, price: 90, expectedCount: 1 },
  { direction: 'both', thresholdPct: 10, price: 90.01, expectedCount: 0 },
  { direction: 'up', thresholdPct: 1.1, price: 101.1, expectedCount: 1 },
  { direction: 'up', thresholdPct: 10, price: 50, expectedCount: 0 },
  { direction: 'down', thresholdPct: 10, price: 50, expectedCount: 1 },
  { direction: 'down', thresholdPct: 10, price: 150, expectedCount: 0 },
])(
  '$thresholdPct% $direction from €100 to €$price gives $expectedCount alerts',
  async ({ price, expectedCount, ...rule }) => {
    const scenario = await createAlertScenario(server, { rule });

    await scenario.loadPrice('2026-08-23T10:00Z', price);

    expect(await scenario.listAlerts()).toHaveLength(expectedCount);
  },
);

test('small daily moves add up to an alert', async () => {
  const scenario = await createAlertScenario(server);

  await scenario.loadPrice('2026-08-23T10:00Z', 106);
  await scenario.loadPrice('2026-08-24T10:00Z', 112);

  expect(await scenario.listAlerts()).toMatchObject([
    {
      entry: { refId: scenario.refId },
      basePriceEur: '100.00',
      price: { valueEur: '112.00', date: '2026-08-24' },
      changePercent: 12,
    },
  ]);
});

test('a load of several days is checked against the newest only', async () => {
  const { refId, ...scenario } = await createAlertScenario(server);

  await scenario.loadAndCheck('2026-08-24T10:00Z', {
    prices: [{ refId, trend: { '2026-08-23': 150, '2026-08-24': 101 } }],
  });

  expect(await scenario.listAlerts()).toEqual([]);
});

test('a sealed product fires like a card', async () => {
  const refId = await createSealedProduct(server, { 0: 200 });
  const scenario = await createAlertScenario(server, { refId });

  await scenario.loadPrice('2026-08-23T10:00Z', 150);

  expect(await scenario.listAlerts()).toMatchObject([
    { tier: 'sealed', changePercent: -25 },
  ]);
});

describe('cooldown', () => {
  async function createHeldScenario() {
    const scenario = await createAlertScenario(server);
    await scenario.loadPrice('2026-08-23T10:00Z', 112);
    await scenario.loadPrice('2026-08-24T09:00Z', 125.44);
    return scenario;
  }

  test('a second move does not fire before the cooldown ends', async () => {
    const scenario = await createHeldScenario();

    await scenario.runReleaseJob('2026-08-24T09:59Z');

    expect(await scenario.listAlerts()).toHaveLength(1);
  });

  test('a held move fires from the new base when the cooldown ends', async () => {
    const scenario = await createHeldScenario();

    await scenario.runReleaseJob('2026-08-24T10:01Z');

    expect(await scenario.listAlerts()).toMatchObject([
      { basePriceEur: '112.00', changePercent: 12 },
      { basePriceEur: '100.00', changePercent: 12 },
    ]);
  });

  test('a held move that reverses before the cooldown ends does not fire', async () => {
    const scenario = await createHeldScenario();
    await scenario.saveRule({ cooldownHours: 72 });
    await scenario.loadPrice('2026-08-25T09:00Z', 113);

    await scenario.runReleaseJob('2026-08-26T10:01Z');

    expect(await scenario.listAlerts()).toHaveLength(1);
  });

  test('shortening the cooldown releases a held move', async () => {
    const scenario = await createHeldScenario();

    await scenario.saveRule({ cooldownHours: 12 });
    await scenario.runReleaseJob('2026-08-24T09:05Z');

    expect(await scenario.listAlerts()).toHaveLength(2);
  });

  test('disabling the rule drops a held move', async () => {
    const scenario = await createHeldScenario();

    await scenario.saveRule({ enabled: false });
    await scenario.runReleaseJob('2026-08-24T10:01Z');

    expect(await scenario.listAlerts()).toHaveLength(1);
  });
});
