import type { ItemLabel, VaultItem, VaultWrite } from '../types/vault';
import { getTier } from './grading';

/** Returns the fields by which a write refers to `item`. */
export function getWriteTarget(item: VaultItem): {
  itemId: string;
  label: ItemLabel;
} {
  const { id, entry, finish, tier, quantity } = item;
  return { itemId: id, label: { entry, finish, tier, quantity } };
}

/** Returns a label for each item that `write` adds or changes. */
export function getWriteLabels(write: VaultWrite): ItemLabel[] {
  if (write.type === 'sell' || write.type === 'open') {
    return [{ ...write.label, quantity: write.fields.quantity }];
  }
  if (write.type !== 'add') {
    return [write.label];
  }
  return write.items.map(({ entry, fields }) => ({
    entry,
    finish: fields.finish ?? null,
    tier: entry.refType === 'sealed' ? 'sealed' : getTier(fields),
    quantity: fields.quantity,
  }));
}

export function isWriteToItem(write: VaultWrite, itemId: string): boolean {
  return write.type !== 'add' && write.itemId === itemId;
}

/**
 * Returns the item's fields as they will be after `write`, so that a second offline change starts
 * from the first. Its value and profit stay as the server last gave them.
 */
export function applyWrite(item: VaultItem, write: VaultWrite): VaultItem {
  switch (write.type) {
    case 'update':
      return { ...item, ...write.label, ...write.fields };
    case 'sell':
    case 'open': {
      const remainingQuantity = item.quantity - write.fields.quantity;
      const state = write.type === 'sell' ? 'sold' : 'opened';
      return remainingQuantity > 0
        ? { ...item, quantity: remainingQuantity }
        : { ...item, ...write.fields, state };
    }
    case 'undoDisposal':
      return { ...item, state: 'owned', disposedAt: null, salePriceEur: null };
    default:
      return item;
  }
}
