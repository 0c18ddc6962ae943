import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parse } from 'csv-parse/sync';
import { z } from 'zod';
import { ELEMENTS, FINISHES, RARITIES, STAGES } from './types';

function readTable<Row>(fileName: string, schema: z.ZodType<Row>): Row[] {
  const content = readFileSync(path.join(__dirname, 'data', fileName));
  return schema.array().parse(parse(content, { columns: true }));
}

const wordListSchema = z.string().transform(text => text.split(' '));
const translationsSchema = z.object({
  en: z.string(),
  de: z.string(),
  fr: z.string(),
  it: z.string(),
  es: z.string(),
});

export const EFFECT_ROWS = readTable('effects.csv', translationsSchema);

/** Five attacks per element, weakest first. */
export const ATTACK_ROWS = readTable(
  'attacks.csv',
  translationsSchema.extend({ element: z.enum(ELEMENTS) }),
);

export const SUBJECT_ROWS = readTable(
  'subjects.csv',
  translationsSchema.extend({
    stage: z.enum(STAGES),
    element: z.enum(ELEMENTS),
    colors: wordListSchema,
    parts: wordListSchema,
  }),
);

export const CARD_ROWS = readTable(
  'cards.csv',
  z.object({
    set: z.enum(['fw01', 'fw02', 'fw03']),
    number: z.string(),
    subject: z.string(),
    rarity: z.enum(RARITIES),
    finishes: wordListSchema.pipe(z.enum(FINISHES).array()),
    basePriceEur: z.string().transform(text => (text ? Number(text) : null)),
    hasImage: z.stringbool(),
    // A full-art card has a pose of its own, so that it is not matched to the regular card.
    alternateParts: z
      .string()
      .transform(text => (text ? text.split(' ') : null)),
  }),
);
