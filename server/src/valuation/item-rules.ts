import type { CatalogEntry } from '../catalog/catalog-entry.dto';
import { ApiError } from '../common/api-error';
import type { CalendarDate } from '../common/calendar';
import { InvalidFieldError } from './invalid-field-error';
import {
  changeIdentity,
  type IdentityInput,
  resolveIdentity,
} from './item-identity';
import { type ItemFields, MAX_ITEM_QUANTITY } from './vault-item.entity';

export type ItemInput = IdentityInput &
  Pick<ItemFields, 'quantity' | 'acquiredAt'> &
  Partial<Pick<ItemFields, 'id' | 'purchasePriceCents' | 'note'>> & {
    openedAt?: CalendarDate | null;
  };

/** An absent key keeps the stored value. No value is `undefined`. */
export type ItemChanges = Partial<
  Omit<ItemInput, 'id' | 'refType' | 'openedAt'> &
    Pick<ItemFields, 'disposedAt' | 'salePriceCents'>
>;

const PURCHASE_FIELDS = [
  'refId',
  'finish',
  'tier',
  'purchasePriceCents',
  'acquiredAt',
  'note',
] as const;

export function createItem(
  input: ItemInput,
  entry: CatalogEntry | undefined,
  metadata: Pick<ItemFields, 'id' | 'ownerId' | 'createdAt'>,
): ItemFields {
  return {
    state: input.openedAt ? 'opened' : 'owned',
    quantity: input.quantity,
    purchasePriceCents: input.purchasePriceCents ?? null,
    acquiredAt: input.acquiredAt,
    disposedAt: input.openedAt ?? null,
    salePriceCents: null,
    note: input.note || null,
    splitFromId: null,
    stateBeforeDeletion: null,
    unitCountBeforeRemoval: null,
    ...metadata,
    ...resolveIdentity(input, entry),
  };
}

export function applyItemChanges(
  item: ItemFields,
  changes: ItemChanges,
  entry: CatalogEntry | undefined,
): ItemFields {
  const updatedItem = {
    ...item,
    ...changes,
    ...changeIdentity(item, changes, entry),
  };
  return { ...updatedItem, note: updatedItem.note || null };
}

function assertValidDates(
  { acquiredAt, disposedAt }: Pick<ItemFields, 'acquiredAt' | 'disposedAt'>,
  today: CalendarDate,
): void {
  for (const [field, date] of Object.entries({ acquiredAt, disposedAt })) {
    if (date && date > today) {
      throw new InvalidFieldError(
        'date_in_future',
        field,
        `${field} ${date} is after today, ${today}.`,
      );
    }
  }
  if (disposedAt && disposedAt < acquiredAt) {
    throw new InvalidFieldError(
      'disposed_before_acquired',
      'disposedAt',
      `disposedAt ${disposedAt} is before acquiredAt ${acquiredAt}.`,
    );
  }
}

function assertValidState(item: ItemFields): void {
  const createError = (field: string, message: string): ApiError =>
    new InvalidFieldError('invalid_request', field, message);
  if (item.state === 'opened' && item.refType !== 'sealed') {
    throw createError('refId', `Card "${item.refId}" cannot be opened.`);
  }
  if (item.state === 'owned' && item.disposedAt !== null) {
    throw createError('disposedAt', 'An owned item has no disposedAt.');
  }
  const isUnsold = item.state === 'owned' || item.state === 'opened';
  if (isUnsold && item.salePriceCents !== null) {
    throw createError('salePriceEur', 'Only a sold item has a salePriceEur.');
  }
}

export function assertValidItem(item: ItemFields, today: CalendarDate): void {
  assertValidState(item);
  assertValidDates(item, today);
}

export function assertDisposable(item: ItemFields, quantity: number): void {
  if (item.state !== 'owned') {
    throw new ApiError(
      409,
      'item_not_owned',
      `Item "${item.id}" is already ${item.state}.`,
    );
  }
  if (quantity > item.quantity) {
    throw new InvalidFieldError(
      'quantity_exceeds_item',
      'quantity',
      `quantity ${quantity} exceeds the item's quantity of ${item.quantity}.`,
      { available: item.quantity },
    );
  }
}

export function countOwnedUnits(items: readonly ItemFields[]): number {
  return items
    .filter(item => item.state === 'owned')
    .reduce((sum, item) => sum + item.quantity, 0);
}

/** Whether `part` can rejoin `source`, from which it was split, without losing an edit. */
export function canMergeItems(source: ItemFields, part: ItemFields): boolean {
  return (
    source.state === 'owned' &&
    source.quantity + part.quantity <= MAX_ITEM_QUANTITY &&
    PURCHASE_FIELDS.every(field => source[field] === part[field])
  );
}
