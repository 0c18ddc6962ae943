import { AlertDeliveryService } from '../../src/alerts/alert-delivery.service';
import { AlertJobService } from '../../src/alerts/alert-job.service';
import { Device } from '../../src/alerts/device.entity';
import { JobQueue } from '../../src/jobs/job-queue';
import { CARD_TIERS } from '../../src/prices/tier';
import { createAlertScenario } from '../support/alert-fixture';
import { loadMarket } from '../support/market-fixture';
import { setUpTestServer, TEST_TODAY } from '../support/test-server';

const server = setUpTestServer();

/** Loads a rise of 12% and runs no job. */
async function createUncheckedScenario(account?: object) {
  const scenario = await createAlertScenario(server, { account });
  await loadMarket(server, {
    prices: [{ refId: scenario.refId, trend: { '2026-08-23': 112 } }],
  });
  const checkRules = () =>
    server.app
      .get(AlertJobService)
      .checkOwnerRange({ firstOwnerId: scenario.id, lastOwnerId: scenario.id });
  return { ...scenario, checkRules };
}

test('a repeated load after the cooldown sends nothing more', async () => {
  const scenario = await createAlertScenario(server, {
    rule: { cooldownHours: 1 },
  });

  await scenario.loadPrice('2026-08-23T10:00Z', 112);
  await scenario.loadPrice('2026-08-23T15:00Z', 112);

  expect(scenario.listMail()).toHaveLength(1);
});

test('parallel checks store one alert', async () => {
  const scenario = await createUncheckedScenario();

  await Promise.all([
    scenario.checkRules(),
    scenario.checkRules(),
    scenario.checkRules(),
  ]);

  expect(await scenario.listAlerts()).toHaveLength(1);
});

test('a check that fails while queueing is rolled back, and its retry delivers once', async () => {
  const scenario = await createUncheckedScenario();
  jest
    .spyOn(server.app.get(AlertDeliveryService), 'deliverAlerts')
    .mockRejectedValueOnce(new Error('Connection lost'));
  await expect(scenario.checkRules()).rejects.toThrow('Connection lost');

  await server.runJobs();

  expect(await scenario.listAlerts()).toHaveLength(1);
  expect(scenario.listMail()).toHaveLength(1);
});

test('an e-mail that is delayed into quiet hours is not sent then', async () => {
  const scenario = await createUncheckedScenario({
    quietStart: '22:00',
    quietEnd: '07:00',
  });
  await scenario.checkRules();

  await server.setTime('2026-08-22T23:00+02:00');
  await server.runJobs();

  expect(scenario.listMail()).toEqual([]);
});

test('deleting the account removes its queued e-mail', async () => {
  const scenario = await createUncheckedScenario();
  await scenario.checkRules();
  const listJobs = () =>
    server.database.query(
      'SELECT 1 FROM graphile_worker.jobs WHERE flags ? $1',
      [scenario.id],
    );
  expect(await listJobs()).toHaveLength(1);

  await scenario.api.delete('/me');
  await server.runJobs();

  expect(scenario.listMail()).toEqual([]);
});

test('an acknowledgement leaves only newer alerts due', async () => {
  const scenario = await createAlertScenario(server);
  await scenario.loadPrice('2026-08-23T10:00Z', 112);
  await scenario.loadPrice('2026-08-25T10:00Z', 150);
  const [newerAlert, olderAlert] = await scenario.listDueAlerts();

  await scenario.api
    .post('/alerts/acknowledgement')
    .send({ lastShownAlertId: olderAlert.id });

  expect(await scenario.listDueAlerts()).toEqual([newerAlert]);
});

test.each([
  [{ pushAlertsEnabled: false }, { inbox: 1, push: 0, mail: 1 }],
  [{ emailAlertsEnabled: false }, { inbox: 1, push: 1, mail: 0 }],
])('the setting %j gives the deliveries %j', async (account, expected) => {
  const scenario = await createAlertScenario(server, { account });

  await scenario.loadPrice('2026-08-23T10:00Z', 112);

  expect({
    inbox: (await scenario.listAlerts()).length,
    push: (await scenario.listDueAlerts()).length,
    mail: scenario.listMail().length,
  }).toEqual(expected);
});

test("the e-mail is in the profile's language", async () => {
  const refId = 'en:mail-7';
  await loadMarket(server, {
    sets: [{ id: 'mail', name: 'Ember Grove', officialCount: 20 }],
    cards: [{ refId, name: 'Emberfox' }],
    prices: [{ refId, source: 'Shop', trend: { [TEST_TODAY]: 1000 } }],
  });
  const scenario = await createAlertScenario(server, {
    refId,
    account: { language: 'de' },
  });

  await scenario.loadPrice('2026-08-23T10:00Z', 1125, { source: 'Shop' });

  const [{ subject, text }] = scenario.listMail();
  expect(subject).toBe('Emberfox (NM) +12,5\u00a0%');
  expect(text).toContain(
    'Ember Grove · 7/20 · EN\n1.000,00\u00a0€ → 1.125,00\u00a0€\nShop · 23.08.2026\n\nPreise sind Schätzungen',
  );
});

describe('seven alerts from one load', () => {
  async function createScenarioWithSevenAlerts() {
    const scenario = await createAlertScenario(server);
    for (const tier of CARD_TIERS.slice(1, 7)) {
      const { body: watch } = await scenario.api
        .post('/watches')
        .send({ refId: scenario.refId, tier });
      await scenario.saveRule({ targetId: watch.id });
    }
    await scenario.loadPrice('2026-08-23T10:00Z', 112);
    return scenario;
  }

  test('share one e-mail', async () => {
    const scenario = await createScenarioWithSevenAlerts();

    expect(scenario.listMail()).toMatchObject([
      { subject: expect.stringMatching(/^7 price alerts/) },
    ]);
  });

  test('are due as the newest five and a count', async () => {
    const { api } = await createScenarioWithSevenAlerts();

    const { body } = await api.get('/alerts/due');

    expect([body.items.length, body.totalCount]).toEqual([5, 7]);
  });
});

test('alerts are deleted after 90 days', async () => {
  const scenario = await createAlertScenario(server);
  await scenario.loadPrice('2026-08-23T10:00Z', 112);
  await scenario.loadPrice('2026-08-26T10:00Z', 150);

  await server.setTime('2026-11-23T10:00Z');
  await server.app.get(JobQueue).enqueue('delete_old_alerts', {});
  await server.runJobs();

  expect(await scenario.listAlerts()).toMatchObject([
    { price: { valueEur: '150.00' } },
  ]);
});

test('a device token is kept until its session signs out', async () => {
  const { api } = await server.createUser();
  const hasToken = () =>
    server.database.manager.existsBy(Device, { token: 'token-1' });

  await api.put('/me/device').send({ token: 'token-1' });
  expect(await hasToken()).toBe(true);

  await api.post('/auth/logout');
  expect(await hasToken()).toBe(false);
});
