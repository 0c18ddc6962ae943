import { skipToken } from '@reduxjs/toolkit/query';
import { type Control, useWatch } from 'react-hook-form';
import { parseAmountInput } from '../../../domain/amountInput';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useDisplayedData } from '../../../hooks/useDisplayedData';
import {
  type PreviewQuery,
  useGetItemPreviewQuery,
} from '../../../store/vaultApi';
import { FIELD_RULES } from '../../../types/fieldRules.generated';
import type { ItemFigures } from '../../../types/vault';
import { type ItemFormValues, toPurchaseFields } from './itemFormValues';

const DEBOUNCE_DELAY_MS = 150;

/** Returns null while the typed quantity or an amount is invalid. */
function toPreviewQuery(values: ItemFormValues): PreviewQuery | null {
  const { minimum, maximum } = FIELD_RULES.AddItemDto.quantity;
  const { quantity, ...fields } = toPurchaseFields(values);
  const hasValidQuantity =
    Number.isInteger(quantity) && quantity >= minimum && quantity <= maximum;
  const hasValidAmounts = [values.purchasePrice, values.salePrice].every(
    text => !text.trim() || parseAmountInput(text),
  );
  if (!hasValidQuantity || !hasValidAmounts) {
    return null;
  }
  return {
    refId: values.refId,
    quantity,
    acquiredAt: fields.acquiredAt,
    finish: fields.finish ?? undefined,
    condition: fields.condition ?? undefined,
    grader: fields.grader ?? undefined,
    grade: fields.grade ?? undefined,
    purchasePriceEur: fields.purchasePriceEur ?? undefined,
    disposedAt: values.disposedAt ?? undefined,
    salePriceEur: parseAmountInput(values.salePrice) ?? undefined,
  };
}

/** Returns the server's figures for the form's current values, or undefined if it has none. */
export function usePreview(
  control: Control<ItemFormValues>,
): ItemFigures | undefined {
  const values = useWatch({ control, compute: (all: ItemFormValues) => all });
  const query = toPreviewQuery(useDebouncedValue(values, DEBOUNCE_DELAY_MS));
  return useDisplayedData(useGetItemPreviewQuery(query ?? skipToken));
}
