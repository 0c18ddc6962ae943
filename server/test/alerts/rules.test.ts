import { createAlertScenario } from '../support/alert-fixture';
import { setUpTestServer } from '../support/test-server';

const server = setUpTestServer();

test.each(['sellItem', 'deleteItem'] as const)(
  'a rule does not fire after %s',
  async methodName => {
    const scenario = await createAlertScenario(server, { item: {} });

    await scenario[methodName](scenario.targetId);
    await scenario.loadPrice('2026-08-23T10:00Z', 150);

    expect(await scenario.listAlerts()).toEqual([]);
  },
);

test('the rule of a sold item returns when the sale is undone', async () => {
  const scenario = await createAlertScenario(server, { item: {} });
  await scenario.sellItem(scenario.targetId);
  expect(await scenario.listRules()).toEqual([]);

  await scenario.undoDisposal(scenario.targetId);

  expect(await scenario.listRules()).toMatchObject([{ id: scenario.rule.id }]);
});

test('after a partial sale the rule follows the unit price of the rest', async () => {
  const scenario = await createAlertScenario(server, { item: { quantity: 3 } });

  await scenario.sellItem(scenario.targetId);
  await scenario.loadPrice('2026-08-23T10:00Z', 112);

  expect(await scenario.listAlerts()).toMatchObject([
    { price: { valueEur: '112.00' }, changePercent: 12 },
  ]);
});

test('an alert on an estimated price says so', async () => {
  const scenario = await createAlertScenario(server, {
    item: { grader: 'PSA', grade: 9 },
  });

  await scenario.loadPrice('2026-08-23T10:00Z', 112);

  expect(await scenario.listAlerts()).toMatchObject([
    { tier: 'PSA_9', price: { estimateReason: 'estimated_from_raw' } },
  ]);
});

test('a sold item cannot get a rule', async () => {
  const scenario = await createAlertScenario(server, { item: {} });
  await scenario.sellItem(scenario.targetId);

  const { body } = await scenario.saveRule();

  expect(body).toMatchObject({ statusCode: 409, code: 'item_not_owned' });
});

test.each([
  { thresholdPct: 0.9 },
  { thresholdPct: 100.1 },
  { thresholdPct: 5.55 },
  { cooldownHours: 0 },
  { cooldownHours: 169 },
  { direction: 'sideways' },
  { targetId: 'abc' },
  { basePriceEur: '1.00' },
])('a rule with %j is refused', async changes => {
  const scenario = await createAlertScenario(server);

  const { body } = await scenario.saveRule(changes);

  expect(body).toMatchObject({ statusCode: 400, code: 'invalid_request' });
});

test.each([
  ['watch', {}],
  ['item', { item: {} }],
])("another user's %s cannot be targeted", async (_name, options) => {
  const { ruleBody } = await createAlertScenario(server, options);
  const otherUser = await server.createUser({ plan: 'pro' });

  const { status } = await otherUser.api.put('/alert-rules').send(ruleBody);

  expect(status).toBe(404);
});

test("another user's rule cannot be deleted", async () => {
  const scenario = await createAlertScenario(server);
  const otherUser = await server.createUser({ plan: 'pro' });

  await otherUser.api.delete(`/alert-rules/${scenario.rule.id}`);
  await otherUser.api.delete(`/watches/${scenario.targetId}`);

  expect(await scenario.listRules()).toHaveLength(1);
});

test('deleting a watch deletes its rule', async () => {
  const scenario = await createAlertScenario(server);

  await scenario.api.delete(`/watches/${scenario.targetId}`);

  expect(await scenario.listRules()).toEqual([]);
});

test('a card is found with its watch and rule', async () => {
  const { api, refId, targetId, rule } = await createAlertScenario(server);

  const { body } = await api.get('/alert-rules/target').query({ refId });

  expect(body).toMatchObject({
    watchId: targetId,
    rule,
    price: { valueEur: '100.00' },
  });
});
