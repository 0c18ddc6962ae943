import {
  type DecimalSeparator,
  findDecimalSeparator,
  parseAmount,
} from '../common/amount-parsing';
import { type DayMonthOrder, parseDate } from '../common/date-parsing';
import { toHeaderKey, type ColumnMapping } from './table/column-mapping';
import { findDialect } from './table/dialects';
import type { Answers } from './import.dto';
import type { RowFields } from './table/row-fields';
import { dependsOnScale, findConditionScale } from './values/conditions';
import {
  findHeaderCurrency,
  getStatedCurrency,
  splitAmount,
} from './values/currencies';
import { isCustomList } from './values/ownership';
import { tryParse } from './values/try-parse';

/** How to read the values that have several meanings. It is decided once for a whole file. */
export interface FileConventions extends Required<Answers> {
  isPriceInCents: boolean;
  isZeroPriceCost: boolean;
}

export interface ConventionGuess {
  conventions: FileConventions;
  /** The conventions that change a row and that the file does not settle, with their guesses. */
  questions: Answers;
}

function findDayMonthOrder(
  dates: readonly string[],
): DayMonthOrder | undefined {
  const hasDayFirst = dates.some(date =>
    /^(1[3-9]|[23]\d)[-/]\d\d?[-/]/.test(date),
  );
  const hasMonthFirst = dates.some(date =>
    /^\d\d?[-/](1[3-9]|[23]\d)[-/]/.test(date),
  );
  if (hasDayFirst === hasMonthFirst) {
    return undefined;
  }
  return hasDayFirst ? 'day_first' : 'month_first';
}

function isAmbiguousDate(text: string): boolean {
  return (
    tryParse(() => parseDate(text, 'day_first')) !==
    tryParse(() => parseDate(text, 'month_first'))
  );
}

function isAmbiguousAmount(text: string): boolean {
  return (
    tryParse(() => parseAmount(text, '.')) !==
    tryParse(() => parseAmount(text, ','))
  );
}

/** A price rarely has three decimals, so the separator in `3.000` more likely groups thousands. */
function guessDecimalSeparator(amounts: readonly string[]): DecimalSeparator {
  return amounts.some(amount => amount.includes('.')) ? ',' : '.';
}

function lacksCurrency(fields: RowFields): boolean {
  return /[1-9]/.test(fields.price) && !getStatedCurrency(fields);
}

export function guessConventions(
  headers: readonly string[],
  mapping: ColumnMapping,
  rows: readonly RowFields[],
  answers: Answers,
): ConventionGuess {
  const listTexts = (field: keyof RowFields): string[] => [
    ...new Set(rows.map(fields => fields[field])),
  ];
  const dialect = findDialect(headers.map(toHeaderKey));
  const priceHeader = headers[mapping.price ?? -1] ?? '';
  const dates = listTexts('date');
  const amounts = listTexts('price').map(text => splitAmount(text).numberText);
  const conditions = listTexts('condition');
  const questions: Answers = {};

  function chooseValue<Name extends keyof Answers>(
    name: Name,
    isRelevant: boolean,
    guess: Required<Answers>[Name],
  ): Required<Answers>[Name] {
    const value = (answers[name] ?? guess) as Required<Answers>[Name];
    if (isRelevant) {
      questions[name] = value;
    }
    return value;
  }

  const conventions = {
    dayMonthOrder:
      findDayMonthOrder(dates) ??
      dialect.dayMonthOrder ??
      chooseValue('dayMonthOrder', dates.some(isAmbiguousDate), 'day_first'),
    decimalSeparator:
      findDecimalSeparator(amounts) ??
      chooseValue(
        'decimalSeparator',
        amounts.some(isAmbiguousAmount),
        guessDecimalSeparator(amounts),
      ),
    currency:
      findHeaderCurrency(priceHeader) ??
      chooseValue(
        'currency',
        rows.some(lacksCurrency),
        dialect.likelyCurrency ?? 'EUR',
      ),
    conditionScale:
      findConditionScale(conditions) ??
      dialect.conditionScale ??
      chooseValue(
        'conditionScale',
        conditions.some(dependsOnScale),
        'american',
      ),
    includesCustomLists: chooseValue(
      'includesCustomLists',
      listTexts('listType').some(isCustomList),
      false,
    ),
    isPriceInCents: /pennies|cents/i.test(priceHeader),
    isZeroPriceCost: dialect.isZeroPriceCost ?? false,
  };
  return { conventions, questions };
}
