import type { Schemas } from './api';
import type { CatalogEntry } from './catalog';

export type VaultItem = Schemas['VaultItemDto'];
export type VaultSummary = Schemas['VaultSummaryDto'];
export type VaultHistory = Schemas['VaultHistoryDto'];
export type ItemFigures = Schemas['ItemPreviewDto'];
export type Grader = NonNullable<VaultItem['grader']>;
export type Grading = Partial<
  Pick<VaultItem, 'condition' | 'grader' | 'grade'>
>;

export type HistoryRange = '30d' | '90d' | '1y';
type VaultSort = 'value' | 'change' | 'added';
export type VaultFlag = 'graded' | 'sealed' | 'estimated' | 'unpriced' | 'sold';

export interface VaultFilters {
  filter?: VaultFlag;
  setId?: string;
}

/** The query of `GET /vault/items`. */
export interface VaultListQuery extends Partial<Record<VaultFlag, true>> {
  sort?: VaultSort;
  order?: 'desc' | 'asc';
  q?: string;
  setId?: string;
  refId?: string;
  limit?: number;
}

/** `entry` lets the app show the item before the server has it. */
export interface NewItem {
  entry: CatalogEntry;
  fields: Omit<Schemas['AddItemDto'], 'refId' | 'refType'>;
}

/** What a list row needs to name an item. */
export type ItemLabel = Pick<
  VaultItem,
  'entry' | 'finish' | 'tier' | 'quantity'
>;

interface ItemWrite {
  itemId: string;
  label: ItemLabel;
}

/** A change to the vault. The outbox stores it on the device in this shape. */
export type VaultWrite =
  | { type: 'add'; items: NewItem[] }
  | (ItemWrite & { type: 'update'; fields: Schemas['UpdateItemDto'] })
  | (ItemWrite & { type: 'sell'; fields: Schemas['SellItemDto'] })
  | (ItemWrite & { type: 'open'; fields: Schemas['OpenItemDto'] })
  | (ItemWrite & { type: 'undoDisposal' | 'delete' | 'restore' });
