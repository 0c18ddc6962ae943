import type { Cents } from '../common/money';
import type { DailyValue } from './daily-value';

export type ChangeParts = Pick<
  DailyValue,
  'marketMoveCents' | 'addedCents' | 'removedCents' | 'newlyPricedCents'
>;

export function getTotalChange(parts: ChangeParts): Cents {
  return (
    parts.marketMoveCents +
    parts.addedCents -
    parts.removedCents +
    parts.newlyPricedCents
  );
}

export interface PeriodChange extends ChangeParts {
  /** Each day's market move over its base, compounded. Null if no day has a base. */
  marketMoveRatio: number | null;
}

export function sumPeriod(dailyValues: readonly DailyValue[]): PeriodChange {
  const sumPart = (name: keyof ChangeParts): Cents =>
    dailyValues.reduce((sum, value) => sum + value[name], 0);
  const growthFactors = dailyValues
    .filter(value => value.moveBaseCents > 0)
    .map(value => 1 + value.marketMoveCents / value.moveBaseCents);
  return {
    marketMoveCents: sumPart('marketMoveCents'),
    addedCents: sumPart('addedCents'),
    removedCents: sumPart('removedCents'),
    newlyPricedCents: sumPart('newlyPricedCents'),
    marketMoveRatio:
      growthFactors.length > 0
        ? growthFactors.reduce((product, factor) => product * factor) - 1
        : null,
  };
}
