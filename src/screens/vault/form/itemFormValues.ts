import { parseAmountInput } from '../../../domain/amountInput';
import { getTier, parseTier } from '../../../domain/grading';
import type { Formatter } from '../../../i18n/Formatter';
import type { Schemas } from '../../../types/api';
import type { CatalogEntry } from '../../../types/catalog';
import type { CatalogSelection } from '../../../types/routes';
import type { NewItem, VaultItem } from '../../../types/vault';

/** Numbers and amounts are the text that the user typed. */
export interface ItemFormValues {
  refId: string;
  finish: string | null;
  tier: string;
  quantity: string;
  purchasePrice: string;
  acquiredAt: string;
  note: string;
  /** The day of the sale or opening. Null while the item is owned. */
  disposedAt: string | null;
  salePrice: string;
}

export function createNewItemValues(
  { refId, refType, finishes }: CatalogEntry,
  { finish, tier = '' }: CatalogSelection,
  today: string,
): ItemFormValues {
  return {
    refId,
    finish: finishes.find(name => name === finish) ?? finishes[0] ?? null,
    tier: refType === 'sealed' ? 'sealed' : getTier(parseTier(tier)),
    quantity: '1',
    purchasePrice: '',
    acquiredAt: today,
    note: '',
    disposedAt: null,
    salePrice: '',
  };
}

export function toFormValues(
  item: VaultItem,
  formatter: Formatter,
): ItemFormValues {
  return {
    refId: item.refId,
    finish: item.finish,
    tier: item.tier,
    quantity: String(item.quantity),
    purchasePrice: formatter.formatAmountInput(item.purchasePriceEur ?? ''),
    acquiredAt: item.acquiredAt,
    note: item.note ?? '',
    disposedAt: item.disposedAt,
    salePrice: formatter.formatAmountInput(item.salePriceEur ?? ''),
  };
}

export function toPurchaseFields(values: ItemFormValues): NewItem['fields'] {
  return {
    ...(values.tier !== 'sealed' && parseTier(values.tier)),
    finish: values.finish,
    quantity: Number(values.quantity),
    purchasePriceEur: parseAmountInput(values.purchasePrice),
    acquiredAt: values.acquiredAt,
    note: values.note.trim() || null,
  };
}

function toUpdateFields(values: ItemFormValues): Schemas['UpdateItemDto'] {
  return {
    ...toPurchaseFields(values),
    refId: values.refId,
    disposedAt: values.disposedAt ?? undefined,
    salePriceEur: parseAmountInput(values.salePrice),
  };
}

/** Returns only what the user changed, so that a queued edit keeps another device's changes. */
export function getChangedFields(
  initialValues: ItemFormValues,
  values: ItemFormValues,
): Schemas['UpdateItemDto'] {
  const initialFields: Record<string, unknown> = toUpdateFields(initialValues);
  const changedEntries = Object.entries(toUpdateFields(values)).filter(
    ([name, value]) => value !== initialFields[name],
  );
  return {
    ...Object.fromEntries(changedEntries),
    // Condition, grader and grade are valid only as a whole.
    ...(values.tier !== initialValues.tier && parseTier(values.tier)),
  };
}
