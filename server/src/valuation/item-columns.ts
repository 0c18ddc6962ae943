import type { CatalogEntry } from '../catalog/catalog-entry.dto';
import { foldText } from '../catalog/fold-text';
import type { ItemFields, VaultItem } from './vault-item.entity';

/** What a snapshot is computed from. */
export const HOLDING_COLUMNS = [
  'refId',
  'finish',
  'tier',
  'quantity',
  'purchasePriceCents',
  'acquiredAt',
  'disposedAt',
] as const;
export type MarketHolding = Pick<ItemFields, (typeof HOLDING_COLUMNS)[number]>;

/** What the cached columns are computed from. */
export const SOURCE_COLUMNS = [
  ...HOLDING_COLUMNS,
  'id',
  'grader',
  'grade',
  'salePriceCents',
  'note',
] as const;
export type SourceFields = Pick<ItemFields, (typeof SOURCE_COLUMNS)[number]>;

export const FIELD_COLUMNS = [
  ...SOURCE_COLUMNS,
  'ownerId',
  'state',
  'refType',
  'condition',
  'createdAt',
  'splitFromId',
  'stateBeforeDeletion',
  'unitCountBeforeRemoval',
] as const;

/** Cached from prices. */
export const FIGURE_COLUMNS = [
  'valueCents',
  'profitCents',
  'isEstimated',
  'psa10ValueCents',
  'weekMoveCents',
  'monthMoveCents',
  'weeklySalesCount',
] as const;
export type ItemFigures = Pick<VaultItem, (typeof FIGURE_COLUMNS)[number]>;

/** Cached from the catalog. */
export const LABEL_COLUMNS = ['setKey', 'setName', 'searchText'] as const;
export type ItemLabels = Pick<VaultItem, (typeof LABEL_COLUMNS)[number]>;

export function getItemLabels(
  item: SourceFields,
  entry: CatalogEntry,
): ItemLabels {
  const { name, setId, setCode, setName, printedNumber, language } = entry;
  const searchFields = [name, setName, setCode, printedNumber, item.note];
  return {
    // Japanese set ids collide with western ones.
    setKey: setId && language === 'ja' ? `ja:${setId}` : setId,
    setName,
    searchText: foldText([...searchFields, item.grader, item.grade].join(' ')),
  };
}
