import type { ItemInput } from '../valuation/item-rules';
import type { Candidate } from './matching/catalog-matcher';
import type { ResolvedRow, UsableRow } from './resolve-rows';
import type { SkipReason } from './skip-reasons';

export interface ImportPlan {
  items: ItemInput[];
  skippedRows: Array<SkipReason & { row: number }>;
}

function toItemInput(
  { values: { grading, ...purchase } }: UsableRow,
  { refId, finish }: Candidate,
): ItemInput {
  return { ...purchase, ...grading, refId, ...(finish && { finish }) };
}

/** Takes rows in file order, and stops at the first that would exceed `unitCapacity`. */
export function planImport(
  rows: readonly ResolvedRow[],
  candidateIndexByRow: ReadonlyMap<number, number>,
  unitCapacity: number,
): ImportPlan {
  const plan: ImportPlan = { items: [], skippedRows: [] };
  let unitCount = 0;
  for (const resolvedRow of rows) {
    const { row, text } = resolvedRow;
    if (resolvedRow.status === 'unmatched') {
      plan.skippedRows.push({ row, ...resolvedRow.reason });
      continue;
    }
    const candidateIndex =
      resolvedRow.status === 'matched' ? 0 : candidateIndexByRow.get(row);
    const candidate =
      candidateIndex === undefined
        ? undefined
        : resolvedRow.candidates.at(candidateIndex);
    if (!candidate) {
      plan.skippedRows.push({ row, code: 'ambiguous', value: text });
      continue;
    }
    unitCount += resolvedRow.values.quantity;
    if (unitCount > unitCapacity) {
      plan.skippedRows.push({ row, code: 'vault_full', value: text });
    } else {
      plan.items.push(toItemInput(resolvedRow, candidate));
    }
  }
  return plan;
}
