import Big from 'big.js';
import { InputError, quoteValue } from '../../common/input-error';
import type { Cents } from '../../common/money';
import type { TableRow } from '../files/csv-table';
import type { FileContext } from '../load-context';
import type { MarketFields } from './csv-fields';

/** In cents, this fits a 32-bit integer. */
export const MAX_PRICE_EUROS = 20_000_000;

function checkCurrencySymbol(amountText: string, currency: string): void {
  const [symbol] = /\p{Sc}/u.exec(amountText) ?? [];
  if (symbol && (symbol === '€') !== (currency === 'EUR')) {
    throw new InputError(
      `${quoteValue(amountText)} is not an amount in ${currency}.`,
    );
  }
}

export interface ConvertedAmounts {
  /** One for each column. Null where the row gives no price. */
  cents: (Cents | null)[];
  originalAmounts: string;
}

export type AmountReader = (
  row: TableRow,
  columnNames: readonly string[],
  fields: Pick<MarketFields, 'currency' | 'date'>,
) => ConvertedAmounts;

/** Returns a function that reads the amount columns of a row in euros. */
export async function createAmountReader(
  context: FileContext,
): Promise<AmountReader> {
  const converter = await context.getConverter();
  return (row, columnNames, { currency, date }) => {
    columnNames.forEach(name =>
      row.parseCell(name, text => checkCurrencySymbol(text, currency)),
    );
    const amounts = columnNames.map(name => row.getAmount(name));
    const convertAmount = (amount: string): Cents | null => {
      const cents = converter.convertToCents(amount, currency, date);
      if (cents === null) {
        context.hasUnconvertedRows = true;
        throw new InputError(
          `No ECB rate for ${currency} on ${date} or in the 7 days before.`,
        );
      }
      if (cents > MAX_PRICE_EUROS * 100) {
        throw new InputError(
          `${quoteValue(amount)} ${currency} is more than ${MAX_PRICE_EUROS} EUR.`,
        );
      }
      return cents || null;
    };
    return {
      cents: amounts.map(amount =>
        amount === null ? null : convertAmount(amount),
      ),
      originalAmounts: [
        date,
        currency,
        ...amounts.map(amount => amount && new Big(amount)),
      ].join(),
    };
  };
}
