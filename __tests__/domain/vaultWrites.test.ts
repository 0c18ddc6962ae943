import { applyWrite, getWriteTarget } from '../../src/domain/vaultWrites';
import type { VaultItem } from '../../src/types/vault';

const ITEM = { id: 'a', quantity: 3, state: 'owned' } as VaultItem;

function sellUnits(quantity: number) {
  const fields = { quantity, disposedAt: '2026-08-22' };
  return applyWrite(ITEM, { type: 'sell', ...getWriteTarget(ITEM), fields });
}

test('a pending partial sale leaves the other units owned', () => {
  expect(sellUnits(1)).toMatchObject({ quantity: 2, state: 'owned' });
});

test('a pending sale of all units marks the item as sold', () => {
  expect(sellUnits(3)).toMatchObject({ quantity: 3, state: 'sold' });
});
