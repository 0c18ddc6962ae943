import { NO_FINISH } from '../../catalog/market.entity';
import {
  getMarketKey,
  isCardLanguage,
  isWesternLanguage,
  splitRefId,
} from '../../catalog/ref-id';
import type { CalendarDate } from '../../common/calendar';
import { parseDate } from '../../common/date-parsing';
import { InputError, quoteValue } from '../../common/input-error';
import { EARLIEST_DATE } from '../../common/schemas';
import type { CsvRecord } from '../../prices/csv-record';
import { ALL_LANGUAGES, getBaseTier } from '../../prices/price-layer';
import { CARD_TIERS, getFileTiers } from '../../prices/tier';
import type { TableRow } from '../files/csv-table';
import type { FileContext } from '../load-context';

const MAX_TEXT_LENGTH = 200;

const TIERS_BY_UPPER_CASE = new Map(
  [...CARD_TIERS.flatMap(getFileTiers), 'sealed'].map(tier => [
    tier.toUpperCase(),
    tier,
  ]),
);

export function parseRequiredText(text: string): string {
  if (text === '' || text.length > MAX_TEXT_LENGTH) {
    throw new InputError(
      `Expected 1 to ${MAX_TEXT_LENGTH} characters; found ${text.length}.`,
    );
  }
  return text.normalize().replace(/\s+/g, ' ');
}

export function parseWholeNumber(text: string): number {
  const match = /^(\d{1,9})([.,]00?)?$/.exec(text);
  if (!match) {
    throw new InputError(
      `${quoteValue(text)} is not a whole number of at most 9 digits.`,
    );
  }
  return Number(match[1]);
}

export function parseOptionalWholeNumber(text: string): number | null {
  return /^(null)?$/i.test(text) ? null : parseWholeNumber(text);
}

export function parseRefId(text: string): string {
  const parts = splitRefId(parseRequiredText(text));
  const prefix = parts.prefix.toLowerCase();
  const isValid =
    prefix === 'sealed'
      ? /^\d+$/.test(parts.id)
      : isCardLanguage(prefix) && parts.id !== '';
  if (!isValid) {
    throw new InputError(
      `${quoteValue(text)} is not <language>:<TCGdex id> or sealed:<product id>.`,
    );
  }
  return `${prefix}:${parts.id}`;
}

export function parseFinish(text: string): string {
  return text === ''
    ? NO_FINISH
    : parseRequiredText(text).toLowerCase().replaceAll(' ', '-');
}

function parseTier(text: string, refId: string): string {
  const tier = TIERS_BY_UPPER_CASE.get(
    text.toUpperCase().replace(' ', '_').replace(',', '.').replace(/\.0$/, ''),
  );
  if (!tier) {
    throw new InputError(
      `${quoteValue(text)} is not a tier. Expected raw_<condition>, sealed, or a grade that the grader gives, such as PSA_10.`,
    );
  }
  if ((tier === 'sealed') !== (getBaseTier(refId) === 'sealed')) {
    throw new InputError(`${tier} does not apply to ${refId}.`);
  }
  return tier;
}

function parseCurrency(text: string): string {
  if (!/^[a-z]{3}$/i.test(text)) {
    throw new InputError(
      `${quoteValue(text)} is not a currency code such as EUR.`,
    );
  }
  return text.toUpperCase();
}

export function parseBoolean(text: string): boolean {
  if (!/^(true|yes|1|false|no|0|)$/i.test(text)) {
    throw new InputError(`${quoteValue(text)} is not true or false.`);
  }
  return /^(true|yes|1)$/i.test(text);
}

/** Rejects a date that would become the newest market day by mistake. */
export function checkMarketDate(
  date: CalendarDate,
  { latestDate }: FileContext,
): CalendarDate {
  if (date < EARLIEST_DATE || date > latestDate) {
    throw new InputError(
      `${date} is not between ${EARLIEST_DATE} and tomorrow, ${latestDate}.`,
    );
  }
  return date;
}

export function getCsvRecord(
  row: TableRow,
  { fileId, fileModifiedAt }: FileContext,
): CsvRecord {
  return { fileId, fileModifiedAt, line: row.line };
}

/** The columns that the price CSV and the sales CSV share. */
export const MARKET_COLUMNS = [
  'card_id',
  'finish',
  'tier',
  'date',
  'currency',
  'source',
];

export interface MarketFields {
  refId: string;
  marketKey: string;
  finish: string;
  language: string;
  tier: string;
  date: CalendarDate;
  currency: string;
  source: string;
}

export function parseMarketFields(
  row: TableRow,
  context: FileContext,
): MarketFields {
  const refId = row.parseCell('card_id', parseRefId);
  const { prefix } = splitRefId(refId);
  const isLanguageOnly = row.parseCell('language_only', parseBoolean);
  return {
    refId,
    marketKey: getMarketKey(refId),
    finish:
      prefix === 'sealed' ? NO_FINISH : row.parseCell('finish', parseFinish),
    language:
      isLanguageOnly && isWesternLanguage(prefix) ? prefix : ALL_LANGUAGES,
    tier: row.parseCell('tier', text => parseTier(text, refId)),
    date: row.parseCell('date', text =>
      checkMarketDate(parseDate(text), context),
    ),
    currency: row.parseCell('currency', parseCurrency),
    source: row.parseCell('source', parseRequiredText),
  };
}
