import type { CalendarDate } from '../../common/calendar';
import { InputError } from '../../common/input-error';
import type { FileContext } from '../load-context';

/** Slightly under ten, since the day's own moves come on top of a wrong unit. */
const JUMP_FACTOR = 9;

/** One or two prices can really jump. */
const MIN_JUMP_COUNT = 3;

/**
 * Rejects the file if most prices of one day are tenfold, or a tenth of, their reference.
 * `comparisonQuery` returns the columns `date`, `cents` and `reference_cents`.
 */
export async function assertNoPriceJump(
  { database, isForced }: FileContext,
  comparisonQuery: string,
  parameters: unknown[] = [],
): Promise<void> {
  if (isForced) {
    return;
  }
  const [jump] = await database.query<{
    date: CalendarDate;
    jumpCount: number;
    priceCount: number;
  }>(
    `SELECT * FROM (
       SELECT date, count(*) AS "priceCount", count(*) FILTER (
         WHERE greatest(cents, reference_cents) / least(cents, reference_cents) >= ${JUMP_FACTOR}
       ) AS "jumpCount"
       FROM (${comparisonQuery}) AS prices
       WHERE cents IS NOT NULL AND reference_cents IS NOT NULL GROUP BY date
     ) AS days
     WHERE "jumpCount" >= ${MIN_JUMP_COUNT} AND "jumpCount" * 2 > "priceCount"
     ORDER BY date LIMIT 1`,
    parameters,
  );
  if (jump) {
    throw new InputError(
      `On ${jump.date}, ${jump.jumpCount} of ${jump.priceCount} compared prices jump or fall tenfold. Check the file's unit and currency, or load it with --force.`,
    );
  }
}
