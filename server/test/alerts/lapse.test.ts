import {
  createLocalReceipt,
  LocalBillingModule,
} from '../../../dev/server/local-billing.module';
import { PlanService } from '../../src/plans/plan.service';
import { createAlertScenario } from '../support/alert-fixture';
import { runOperator } from '../support/operator';
import { setUpTestServer } from '../support/test-server';

const server = setUpTestServer({ modules: [LocalBillingModule] });

function createReceipt(purchaseId: string) {
  return {
    receipt: createLocalReceipt({
      purchaseId,
      expiresAt: new Date('2027-01-01'),
    }),
  };
}

/** Pro ends on 23 August, and the price then rises from €100 to €150. */
async function createLapsedScenario(options?: object) {
  const scenario = await createAlertScenario(server, options);
  await server.app
    .get(PlanService)
    .grantPro(scenario.id, new Date('2026-08-23'));
  await scenario.loadPrice('2026-08-24T10:00Z', 150);
  return scenario;
}

test('a lapse pauses the rules', async () => {
  const scenario = await createLapsedScenario();

  expect(await scenario.listAlerts()).toEqual([]);
  expect(await scenario.listRules()).toHaveLength(1);
});

test('a move held by the cooldown does not fire after a lapse', async () => {
  const scenario = await createAlertScenario(server);
  await server.app
    .get(PlanService)
    .grantPro(scenario.id, new Date('2026-08-24T09:30Z'));
  await scenario.loadPrice('2026-08-23T10:00Z', 112);
  await scenario.loadPrice('2026-08-24T09:00Z', 150);

  await scenario.runReleaseJob('2026-08-24T10:01Z');

  expect(await scenario.listAlerts()).toHaveLength(1);
});

test('saving a rule without Pro is refused with the reason for the Paywall', async () => {
  const scenario = await createLapsedScenario();

  const { body } = await scenario.saveRule({ thresholdPct: 5 });

  expect(body).toMatchObject({
    statusCode: 403,
    code: 'plan_limit',
    details: { reason: 'alerts' },
  });
});

test('a paused rule can be deleted', async () => {
  const scenario = await createLapsedScenario();

  await scenario.api.delete(`/alert-rules/${scenario.rule.id}`);

  expect(await scenario.listRules()).toEqual([]);
});

test('after a renewal by receipt, moves are measured from the price at renewal', async () => {
  const scenario = await createLapsedScenario();

  await scenario.api.post('/receipts').send(createReceipt(scenario.id));
  await scenario.loadPrice('2026-08-25T10:00Z', 168);

  expect(await scenario.listAlerts()).toMatchObject([
    { basePriceEur: '150.00', changePercent: 12 },
  ]);
});

test('a renewal by grant-pro takes a new base', async () => {
  const scenario = await createLapsedScenario();
  // The operator's process reads the system clock, so the lapse must precede that too.
  await server.app
    .get(PlanService)
    .grantPro(scenario.id, new Date('2020-01-01'));

  await runOperator(
    server,
    'grant-pro',
    scenario.email,
    '--until',
    '2099-01-01',
  );

  expect(await scenario.listRules()).toMatchObject([
    { basePriceEur: '150.00' },
  ]);
});

test('an item that is restored after a renewal does not fire on moves of the lapse', async () => {
  const scenario = await createLapsedScenario({ item: {} });
  await scenario.deleteItem(scenario.targetId);
  await scenario.api.post('/receipts').send(createReceipt(scenario.id));

  await scenario.restoreItem(scenario.targetId);
  await scenario.loadPrice('2026-08-25T10:00Z', 150);

  expect(await scenario.listAlerts()).toEqual([]);
});

test('extending a running plan keeps the base', async () => {
  const scenario = await createAlertScenario(server);
  await server.app
    .get(PlanService)
    .grantPro(scenario.id, new Date('2026-09-01'));
  await scenario.loadPrice('2026-08-23T10:00Z', 105);

  await scenario.api
    .post('/receipts')
    .send(createReceipt(scenario.id))
    .expect(204);

  expect(await scenario.listRules()).toMatchObject([
    { basePriceEur: '100.00' },
  ]);
});
