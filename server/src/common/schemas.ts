import { z } from 'zod';
import { isValidTimezone } from './calendar';

export const UI_LANGUAGES = ['en', 'de', 'fr', 'it', 'es'] as const;
export type UiLanguage = (typeof UI_LANGUAGES)[number];
export const uiLanguageSchema = z.enum(UI_LANGUAGES);

/** A signed euro amount in a response, such as `"-80.00"`. */
export const eurosSchema = z.string();

/** A euro amount in a request, from 0 to 9,999,999.99. */
export const eurosInputSchema = z
  .string()
  .regex(/^\d{1,7}(\.\d{1,2})?$/, 'Expected a decimal string such as "5.50"');

/** In percent, to two decimals. Null where the base is zero or unknown. */
export const percentSchema = z.number().nullable();

/** A refId, finish or set id in a request. */
export const catalogKeySchema = z.string().min(1).max(200);

/** A calendar date in a response, as `YYYY-MM-DD`. */
export const dateSchema = z.string().meta({ format: 'date' });

/** An instant in a response, in ISO 8601 and UTC. */
export const timestampSchema = z.string().meta({ format: 'date-time' });

/** The game's first cards were printed in this year. */
export const EARLIEST_DATE = '1996-01-01';

export const dateInputSchema = z.iso
  .date()
  .refine(date => date >= EARLIEST_DATE, `Expected ${EARLIEST_DATE} or later`);

export const timezoneSchema = z
  .string()
  .max(64)
  .refine(
    isValidTimezone,
    'Expected an IANA time zone such as "Europe/Berlin"',
  );
