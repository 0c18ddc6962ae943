import type { RowFields } from '../table/row-fields';

/** The currencies that the preview offers. A file may name any other that the ECB quotes. */
export const CURRENCIES = [
  'EUR',
  'USD',
  'GBP',
  'CHF',
  'JPY',
  'SEK',
  'NOK',
  'DKK',
  'PLN',
  'CZK',
  'HUF',
  'RON',
  'CAD',
  'AUD',
] as const;
export type Currency = (typeof CURRENCIES)[number];

const CURRENCIES_BY_SYMBOL = new Map(
  Object.entries({
    '€': 'EUR',
    EURO: 'EUR',
    EUROS: 'EUR',
    $: 'USD',
    US$: 'USD',
    C$: 'CAD',
    CA$: 'CAD',
    A$: 'AUD',
    AU$: 'AUD',
    '£': 'GBP',
    '¥': 'JPY',
    円: 'JPY',
    ZŁ: 'PLN',
    KČ: 'CZK',
  }),
);

const CURRENCY_MARK = /[\p{L}\p{Sc}]+/gu;
const AMOUNT_WITH_MARK = /^([\p{L}\p{Sc}]*)\s?(.*?)\s?([\p{L}\p{Sc}]*)$/su;

/** Returns the ISO code for a symbol. Other text is only put in upper case. */
function toCurrencyCode(mark: string): string {
  return CURRENCIES_BY_SYMBOL.get(mark.toUpperCase()) ?? mark.toUpperCase();
}

/** Splits `12,50 EUR` or `$12.50`. `currency` is '' if `text` names none. */
export function splitAmount(text: string): {
  numberText: string;
  currency: string;
} {
  const [, prefix, numberText, suffix] = AMOUNT_WITH_MARK.exec(text)!;
  return { numberText, currency: toCurrencyCode(suffix || prefix) };
}

export function findHeaderCurrency(header: string): Currency | undefined {
  const codes = header.match(CURRENCY_MARK)?.map(toCurrencyCode) ?? [];
  return CURRENCIES.find(currency => codes.includes(currency));
}

/** Returns the currency that the row itself names, or ''. */
export function getStatedCurrency({ currency, price }: RowFields): string {
  return toCurrencyCode(currency) || splitAmount(price).currency;
}
