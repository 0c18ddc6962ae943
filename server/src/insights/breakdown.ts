import { groupBy } from '../common/collections';
import { type Cents, formatEuros } from '../common/money';
import { getPercentOf } from '../common/percent';
import type { BreakdownGroup } from './insights.dto';

const OTHER_KEY = 'other';

export interface Subtotal {
  /** Null belongs to the group `other`. */
  key: string | null;
  name: string | null;
  valueCents: Cents;
  unitCount: number;
}

/** The result takes the name of the part with the most units, as sets are named per language. */
export function mergeSubtotals(parts: readonly Subtotal[]): Subtotal {
  const [largestPart] = parts.toSorted(
    (left, right) => right.unitCount - left.unitCount,
  );
  return {
    key: largestPart?.key ?? null,
    name: largestPart?.name ?? null,
    valueCents: parts.reduce((sum, part) => sum + part.valueCents, 0),
    unitCount: parts.reduce((sum, part) => sum + part.unitCount, 0),
  };
}

/** Groups by key, highest value first. Groups past `maxGroupCount` are merged into `other`. */
export function buildBreakdown(
  subtotals: readonly Subtotal[],
  maxGroupCount = Infinity,
): BreakdownGroup[] {
  const totalCents = mergeSubtotals(subtotals).valueCents;
  const groups = [...groupBy(subtotals, subtotal => subtotal.key).values()]
    .map(mergeSubtotals)
    .sort(
      (left, right) =>
        right.valueCents - left.valueCents || right.unitCount - left.unitCount,
    );
  const listedGroups = groups
    .filter(group => group.key !== null)
    .slice(0, maxGroupCount);
  const otherGroups = groups.filter(group => !listedGroups.includes(group));
  if (otherGroups.length > 0) {
    listedGroups.push({
      ...mergeSubtotals(otherGroups),
      key: null,
      name: null,
    });
  }
  return listedGroups.map(({ key, name, valueCents, unitCount }) => ({
    key: key ?? OTHER_KEY,
    name,
    valueEur: formatEuros(valueCents),
    sharePercent: getPercentOf(valueCents, totalCents),
    unitCount,
  }));
}
