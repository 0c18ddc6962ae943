const MAX_VALUE_LENGTH = 140;

const REASON_TEXTS = {
  not_found: 'No card or product in the catalog matches',
  ambiguous: 'The row is ambiguous and no candidate was chosen for',
  other_game: 'The row is from another game:',
  not_owned: 'The row is a wish list or list entry, or has quantity 0:',
  extra_cells:
    'The row has more cells than the header; the first extra cell is',
  unsupported_language: 'The catalog has no cards in language',
  unsupported_grade: 'Expected a grade that PSA, BGS or CGC gives; received',
  invalid_condition: 'Expected a condition such as NM; received',
  invalid_quantity: 'Expected a whole quantity from 1 to 999; received',
  invalid_price: 'Expected a price such as 5.50; received',
  invalid_date: 'Expected a date from 1996 to today; received',
  text_too_long: 'A cell is longer than 500 characters:',
  no_exchange_rate: 'There is no ECB rate on the purchase date for currency',
  vault_full: "The vault reached the plan's limit before",
};

export type SkipCode = keyof typeof REASON_TEXTS;
export const SKIP_CODES = Object.keys(REASON_TEXTS) as SkipCode[];

export interface SkipReason {
  code: SkipCode;
  /** The text of the row that caused it. */
  value: string;
}

/** Shortens by code points, since PostgreSQL rejects half of a surrogate pair. */
export function shortenText(text: string): string {
  return text.length > MAX_VALUE_LENGTH
    ? `${[...text.slice(0, MAX_VALUE_LENGTH)].slice(0, -1).join('')}…`
    : text;
}

/** Thrown while reading a row that cannot be imported. */
export class SkippedRowError extends Error {
  readonly reason: SkipReason;

  constructor(code: SkipCode, value: string) {
    super(code);
    this.reason = { code, value: shortenText(value) };
  }
}

export function describeSkipReason({ code, value }: SkipReason): string {
  return `${REASON_TEXTS[code]} "${value}".`;
}
