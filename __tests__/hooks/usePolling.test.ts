import { POLL_INTERVAL_MS, usePolling } from '../../src/hooks/usePolling';
import { useGetVaultMoversQuery } from '../../src/store/vaultApi';
import { mockServer } from '../support/mockServer';
import { advanceTime, renderAppHook } from '../support/renderAppHook';

jest.useFakeTimers();

async function countRefetchesAfter(summaryChanges: object) {
  let summary = { today: '2026-08-22', priceDate: '2026-08-21' };
  const requests = mockServer(() => ({ status: 200, data: summary }));
  await renderAppHook(() => {
    usePolling();
    useGetVaultMoversQuery();
  });
  requests.length = 0;
  summary = { ...summary, ...summaryChanges };
  await advanceTime(POLL_INTERVAL_MS);
  await advanceTime(1000);
  return requests.filter(({ url }) => url === '/vault/movers').length;
}

test('a new market day refetches the vault', async () => {
  expect(await countRefetchesAfter({ priceDate: '2026-08-22' })).toBe(1);
});

test('a new date refetches the vault', async () => {
  expect(await countRefetchesAfter({ today: '2026-08-23' })).toBe(1);
});

test("another device's write refetches the vault", async () => {
  expect(await countRefetchesAfter({ totalEur: '5.00' })).toBe(1);
});

test('an unchanged summary does not refetch the vault', async () => {
  expect(await countRefetchesAfter({})).toBe(0);
});
