import { type Cents, formatEuros, toCents } from '../common/money';
import { getPercentOf } from '../common/percent';
import { toPriceQuoteDto } from '../prices/price-quote';
import type { ItemChanges, ItemInput } from '../valuation/item-rules';
import type { ValuedItem } from '../valuation/item-valuer';
import type { AddItemDto, UpdateItemDto } from './item-request.dto';
import type { ItemPreviewDto, VaultItemDto } from './item.dto';

export function toOptionalCents(euros?: string | null): Cents | null {
  return euros ? toCents(euros) : null;
}

export function toItemInput({
  purchasePriceEur,
  ...fields
}: AddItemDto): ItemInput {
  return { purchasePriceCents: toOptionalCents(purchasePriceEur), ...fields };
}

export function toItemChanges({
  purchasePriceEur,
  salePriceEur,
  ...fields
}: UpdateItemDto): ItemChanges {
  const changes: ItemChanges = fields;
  if (purchasePriceEur !== undefined) {
    changes.purchasePriceCents = toOptionalCents(purchasePriceEur);
  }
  if (salePriceEur !== undefined) {
    changes.salePriceCents = toOptionalCents(salePriceEur);
  }
  return changes;
}

export function toItemValueDto({ item, value }: ValuedItem): ItemPreviewDto {
  return {
    tier: item.tier,
    price: value.price && toPriceQuoteDto(value.price),
    valueEur: formatEuros(value.valueCents),
    costEur: formatEuros(value.costCents),
    costSource: value.costSource,
    proceedsEur: formatEuros(value.proceedsCents),
    profitEur: formatEuros(value.profitCents),
    profitPercent: getPercentOf(value.profitCents, value.costCents),
    isEstimated: value.isEstimated,
  };
}

export function toItemDto(valuedItem: ValuedItem): VaultItemDto {
  const { item, entry } = valuedItem;
  return {
    id: item.id,
    refType: item.refType,
    refId: item.refId,
    entry,
    finish: item.finish,
    quantity: item.quantity,
    condition: item.condition,
    grader: item.grader,
    grade: item.grade,
    purchasePriceEur: formatEuros(item.purchasePriceCents),
    acquiredAt: item.acquiredAt,
    state: item.state,
    disposedAt: item.disposedAt,
    salePriceEur: formatEuros(item.salePriceCents),
    note: item.note,
    createdAt: item.createdAt.toISOString(),
    ...toItemValueDto(valuedItem),
  };
}
