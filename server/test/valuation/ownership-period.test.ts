import { setUpTestServer } from '../support/test-server';
import {
  createCard,
  createVault,
  getDateDaysAgo,
  getTotals,
} from '../support/vault-fixture';

const server = setUpTestServer();

test('an item counts from its purchase date until the day before its sale', async () => {
  const vault = await createVault(server);
  const refId = await createCard(server, { raw_NM: { 9: 10, 0: 10 } });
  const { id } = await vault.addItem(refId, { acquiredAt: getDateDaysAgo(3) });

  await vault.sellItem(id, { disposedAt: getDateDaysAgo(1) });

  expect(await getTotals(vault)).toEqual(['10.00', '10.00', '0.00', '0.00']);
});

test.each(['Europe/Helsinki', 'Europe/Lisbon'])(
  '15 August stays 15 August in %s',
  async timezone => {
    const vault = await createVault(server, { timezone });
    const refId = await createCard(server, { raw_NM: { 9: 10, 0: 10 } });

    const item = await vault.addItem(refId, { acquiredAt: '2026-08-15' });

    expect(item.acquiredAt).toBe('2026-08-15');
    expect((await vault.getHistory()).points[0]).toMatchObject({
      date: '2026-08-15',
      addedEur: '10.00',
    });
  },
);

test('a card added at 00:30 in Berlin counts at once', async () => {
  const vault = await createVault(server, { timezone: 'Europe/Berlin' });
  const refId = await createCard(server, { raw_NM: { 0: 10 } });
  await server.setTime('2026-08-22T22:30:00Z');

  await vault.addItem(refId, { acquiredAt: '2026-08-23' });

  expect(await vault.getSummary()).toMatchObject({
    today: '2026-08-23',
    totalEur: '10.00',
  });
});

test('an item bought and sold on one day never counts', async () => {
  const vault = await createVault(server);
  const { id } = await vault.addItem(
    await createCard(server, { raw_NM: { 0: 10 } }),
  );

  await vault.sellItem(id);

  expect((await vault.getHistory()).points).toMatchObject([
    {
      totalEur: '0.00',
      addedEur: '0.00',
      removedEur: '0.00',
      addedUnitCount: 1,
      removedUnitCount: 1,
    },
  ]);
});

test('a card back-dated to 2020 has no value before its first price', async () => {
  const vault = await createVault(server);
  const refId = await createCard(server, { raw_NM: { 1: 10, 0: 11 } });

  await vault.addItem(refId, { acquiredAt: '2020-03-01' });

  expect(await getTotals(vault, '1y')).toEqual([
    ...Array(363).fill('0.00'),
    '10.00',
    '11.00',
  ]);
});

test('back-dating an item values it at the prices of those days', async () => {
  const vault = await createVault(server);
  const { id } = await vault.addItem(
    await createCard(server, { raw_NM: { 2: 10, 0: 30 } }),
  );

  await vault.updateItem(id, { acquiredAt: getDateDaysAgo(2) });

  expect(await getTotals(vault)).toEqual(['10.00', '10.00', '30.00']);
});

test('an empty vault has a total of zero and no chart', async () => {
  const vault = await createVault(server);

  expect(await vault.getSummary()).toMatchObject({
    totalEur: '0.00',
    change7dEur: '0.00',
    unitCount: 0,
  });
  expect(await getTotals(vault)).toEqual([]);
});

test.each([
  ['30d', 30],
  ['90d', 90],
  ['1y', 365],
])('range %s has %i points', async (range, pointCount) => {
  const vault = await createVault(server);
  await vault.addItem(await createCard(server), { acquiredAt: '2020-03-01' });

  expect(await getTotals(vault, range)).toHaveLength(pointCount);
});
