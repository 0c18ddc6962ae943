import { stringify } from 'csv-stringify/sync';
import { toCalendarDate } from '../common/calendar';
import { splitIntoBatches } from '../common/collections';
import { formatEuros } from '../common/money';
import type { ValuedItem } from '../valuation/item-valuer';
import { escapeFormula } from './table/formula-escaping';
import { createTimeSlicer } from './time-slicer';

const BATCH_SIZE = 250;

const COLUMNS: Record<
  string,
  (valuedItem: ValuedItem) => string | number | null
> = {
  set_name: ({ entry }) => entry.setName,
  set_code: ({ entry }) => entry.setCode,
  number: ({ entry }) => entry.number,
  name: ({ entry }) => entry.name,
  card_id: ({ item }) => item.refId,
  language: ({ entry }) => entry.language,
  finish: ({ item }) => item.finish,
  quantity: ({ item }) => item.quantity,
  condition: ({ item }) => item.condition,
  grader: ({ item }) => item.grader,
  grade: ({ item }) => item.grade,
  purchase_price_eur: ({ item }) => formatEuros(item.purchasePriceCents),
  acquired_at: ({ item }) => item.acquiredAt,
  unit_value_eur: ({ value: { price } }) => price && formatEuros(price.cents),
  value_eur: ({ value }) => formatEuros(value.valueCents),
  value_date: ({ value: { price } }) => price && toCalendarDate(price.day),
  value_source: ({ value: { price } }) => price && price.source,
  estimate_reason: ({ value: { price } }) => price && price.estimateReason,
  note: ({ item }) => item.note,
};

export async function formatVaultCsv(
  items: readonly ValuedItem[],
): Promise<string> {
  const yieldIfDue = createTimeSlicer();
  const cellGetters = Object.values(COLUMNS);
  // Excel reads a CSV as UTF-8 only if it starts with a byte order mark.
  let csv = stringify([Object.keys(COLUMNS)], { bom: true });
  for (const batch of splitIntoBatches(items, BATCH_SIZE)) {
    csv += stringify(
      batch.map(item => cellGetters.map(getCell => getCell(item))),
      { cast: { string: escapeFormula }, quoted_match: /[;\t\r]/ },
    );
    await yieldIfDue();
  }
  return csv;
}
