import { createHash } from 'node:crypto';
import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';
import {
  type CalendarDate,
  getLocalDate,
  toEpochDay,
} from '../../common/calendar';
import { splitIntoBatches } from '../../common/collections';
import { type Cents, toCents } from '../../common/money';
import { copyEncodedRows, encodeCopyRow } from '../../database/copy';
import { PriceGuide } from '../../prices/price-guide.entity';
import { parseJsonDocument, readJsonEntries } from '../files/json-records';
import { CARDMARKET_CATEGORIES } from '../linking/cardmarket-product.entity';
import type { FileContext } from '../load-context';
import type { FileReport } from '../load-report';
import { encodeSnapshot, type GuideRow } from '../series/guide-snapshot';
import { MAX_PRICE_EUROS } from './csv-amounts';
import { checkMarketDate } from './csv-fields';
import { assertNoPriceJump } from './price-jump';

const CARDMARKET_TIMEZONE = 'Europe/Berlin';
const ROWS_PER_CHUNK = 2000;
const JUMP_SAMPLE_SIZE = 500;

export const POINT_COLUMNS = [
  'date',
  'product_id',
  'ask_low_cents',
  'trend_cents',
  'sold_average_cents',
  'holo_ask_low_cents',
  'holo_trend_cents',
  'holo_sold_average_cents',
];

const guideSchema = z.object({
  createdAt: z
    .string()
    .transform(text => parseISO(text))
    .pipe(z.date('Expected a timestamp such as 2026-08-22T02:48:32+0200')),
  priceGuides: z.array(z.unknown()).min(1),
});

const priceSchema = z.number().min(0).max(MAX_PRICE_EUROS).nullish();
const entrySchema = z.object({
  idProduct: z.int32().positive(),
  idCategory: z.number().default(CARDMARKET_CATEGORIES.single),
  low: priceSchema,
  trend: priceSchema,
  avg: priceSchema,
  avg7: priceSchema,
  'low-holo': priceSchema,
  'trend-holo': priceSchema,
  'avg7-holo': priceSchema,
});
type GuideEntry = z.infer<typeof entrySchema>;

function toOptionalCents(euros: number | null | undefined): Cents | null {
  if (!euros) {
    return null;
  }
  // Whole cents, which nearly every price is, need no decimal arithmetic.
  const cents = Math.round(euros * 100);
  return cents / 100 === euros ? cents : toCents(euros) || null;
}

function toGuideRow(entry: GuideEntry): GuideRow {
  const isSingle = entry.idCategory === CARDMARKET_CATEGORIES.single;
  return [
    entry.idProduct,
    toOptionalCents(entry.low),
    toOptionalCents(entry.trend),
    toOptionalCents(isSingle ? entry.avg7 : entry.avg),
    toOptionalCents(entry['low-holo']),
    toOptionalCents(entry['trend-holo']),
    toOptionalCents(entry['avg7-holo']),
  ];
}

/** Returns the valid rows by ascending product id. Of two for one product, the later holds. */
function readGuideRows(priceGuides: unknown[], report: FileReport): GuideRow[] {
  const rowsById = new Map<number, GuideRow>();
  for (const entry of readJsonEntries(priceGuides, entrySchema, report)) {
    rowsById.set(entry.idProduct, toGuideRow(entry));
  }
  report.assertSomeRowsValid();
  return [...rowsById.values()].sort(
    ([firstId], [secondId]) => firstId - secondId,
  );
}

export function encodeGuidePoints(
  date: CalendarDate,
  rows: readonly GuideRow[],
): Buffer[] {
  return Array.from(splitIntoBatches(rows, ROWS_PER_CHUNK), batch =>
    Buffer.from(batch.map(row => `${date}\t${encodeCopyRow(row)}`).join('')),
  );
}

function canReplaceGuide(stored: PriceGuide, guide: PriceGuide): boolean {
  const timeDifference =
    guide.createdAt.getTime() - stored.createdAt.getTime() ||
    guide.fileModifiedAt.getTime() - stored.fileModifiedAt.getTime();
  return guide.fileId === stored.fileId || timeDifference >= 0;
}

/** Compares an even sample of the trends with the previous guide, or else with the next. */
function checkTrends(
  context: FileContext,
  date: CalendarDate,
  rows: readonly GuideRow[],
): Promise<void> {
  const pricedRows = rows.filter(([, , trend]) => trend !== null);
  const stride = Math.ceil(pricedRows.length / JUMP_SAMPLE_SIZE);
  const sample = pricedRows.filter((_, index) => index % stride === 0);
  return assertNoPriceJump(
    context,
    `SELECT $1::date AS date, cents, reference_cents
     FROM unnest($2::integer[], $3::integer[]) AS sample (product_id, cents), LATERAL (
       SELECT trend_cents AS reference_cents FROM guide_points
       WHERE product_id = sample.product_id AND date = (
         SELECT date FROM price_guides WHERE date <> $1 ORDER BY date > $1, abs(date - $1) LIMIT 1)
       LIMIT 1
     ) AS reference`,
    [
      date,
      sample.map(([productId]) => productId),
      sample.map(([, , trend]) => trend),
    ],
  );
}

/** Stores a guide as the whole of its day, which is the German date of its `createdAt`. */
export async function loadCardmarketGuide(
  text: string,
  context: FileContext,
): Promise<void> {
  const { database, report, changes, fileId, fileModifiedAt } = context;
  const { createdAt, priceGuides } = parseJsonDocument(text, guideSchema);
  const date = checkMarketDate(
    getLocalDate(createdAt, CARDMARKET_TIMEZONE),
    context,
  );
  const rows = readGuideRows(priceGuides, report);
  const chunks = encodeGuidePoints(date, rows);
  const contentHash = createHash('sha256')
    .update(Buffer.concat(chunks))
    .digest('hex');
  const guide: PriceGuide = {
    date,
    createdAt,
    contentHash,
    snapshot: encodeSnapshot(rows),
    fileId,
    fileModifiedAt,
  };

  const stored = await database.manager.findOneBy(PriceGuide, { date });
  if (stored && !canReplaceGuide(stored, guide)) {
    return;
  }
  await database.manager.upsert(PriceGuide, guide, ['date']);
  if (stored?.contentHash === contentHash) {
    return;
  }
  await checkTrends(context, date, rows);
  if (stored) {
    await database.query('DELETE FROM guide_points WHERE date = $1', [date]);
  }
  await copyEncodedRows(database, 'guide_points', POINT_COLUMNS, chunks);
  report.changedRowCount = rows.length;
  changes.guideDays.set(toEpochDay(date), stored ? 'replaced' : 'added');
}
