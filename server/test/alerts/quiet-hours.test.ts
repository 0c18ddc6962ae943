import { isQuietTime } from '../../src/alerts/quiet-hours';
import { createAlertScenario } from '../support/alert-fixture';
import { loadMarket } from '../support/market-fixture';
import { setUpTestServer } from '../support/test-server';

const NIGHT = { quietStart: '22:00', quietEnd: '07:00' };

const server = setUpTestServer();

test.each([
  ['22:00', '07:00', '2026-08-22T21:59+02:00', false],
  ['22:00', '07:00', '2026-08-22T22:00+02:00', true],
  ['22:00', '07:00', '2026-08-23T00:00+02:00', true],
  ['22:00', '07:00', '2026-08-23T07:00+02:00', false],
  ['09:00', '17:00', '2026-08-22T12:00+02:00', true],
  ['09:00', '17:00', '2026-08-22T23:00+02:00', false],
  ['09:00', '09:00', '2026-08-22T09:00+02:00', false],
  // 02:30 does not exist on this date.
  ['22:00', '02:30', '2027-03-28T03:00+02:00', false],
])(
  'quiet hours %s to %s in Berlin at %s: %s',
  (quietStart, quietEnd, time, expected) => {
    expect(
      isQuietTime(
        { quietStart, quietEnd, timezone: 'Europe/Berlin' },
        new Date(time),
      ),
    ).toBe(expected);
  },
);

test.each([
  [
    'an ordinary night',
    '2026-08-22',
    '2026-08-23T23:00+02:00',
    '2026-08-24T06:59+02:00',
    '2026-08-24T07:00+02:00',
  ],
  [
    'the night the clocks go back',
    '2026-10-23',
    '2026-10-24T23:00+02:00',
    '2026-10-25T06:59+01:00',
    '2026-10-25T07:00+01:00',
  ],
  [
    'the night the clocks go forward',
    '2027-03-26',
    '2027-03-27T23:00+01:00',
    '2027-03-28T06:59+02:00',
    '2027-03-28T07:00+02:00',
  ],
])(
  'an alert at 23:00 is delivered at 07:00 on %s',
  async (_name, baseDate, loadTime, lastQuietTime, endTime) => {
    const refId = `en:night-${baseDate.replaceAll('-', '')}`;
    await server.setTime(baseDate);
    await loadMarket(server, {
      cards: [{ refId }],
      prices: [{ refId, trend: { [baseDate]: 100 } }],
    });
    const scenario = await createAlertScenario(server, {
      refId,
      account: NIGHT,
    });
    const countDeliveries = async () => ({
      inbox: (await scenario.listAlerts()).length,
      push: (await scenario.listDueAlerts()).length,
      mail: scenario.listMail().length,
    });
    await scenario.loadPrice(loadTime, 112);

    await scenario.runReleaseJob(lastQuietTime);
    expect(await countDeliveries()).toEqual({ inbox: 0, push: 0, mail: 0 });

    await scenario.runReleaseJob(endTime);
    expect(await countDeliveries()).toEqual({ inbox: 1, push: 1, mail: 1 });
  },
);

test.each([
  ['quiet hours are turned off', { quietStart: null, quietEnd: null }],
  [
    'the time zone changes to one where it is day',
    { timezone: 'America/New_York' },
  ],
])('a held alert is delivered when %s', async (_name, changes) => {
  const scenario = await createAlertScenario(server, { account: NIGHT });
  await scenario.loadPrice('2026-08-23T23:00+02:00', 112);

  await scenario.api.patch('/me').send(changes);
  await scenario.runReleaseJob('2026-08-23T23:05+02:00');

  expect(await scenario.listDueAlerts()).toHaveLength(1);
});

test('an uncollected alert is not due during quiet hours', async () => {
  const scenario = await createAlertScenario(server, { account: NIGHT });
  await scenario.loadPrice('2026-08-23T21:00+02:00', 112);

  await server.setTime('2026-08-23T23:00+02:00');

  expect(await scenario.listDueAlerts()).toEqual([]);
});
