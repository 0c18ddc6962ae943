import { createZodDto } from 'nestjs-zod';
import { z } from 'zod';
import { catalogEntrySchema } from '../catalog/catalog-entry.dto';
import { dateSchema, eurosSchema, timestampSchema } from '../common/schemas';
import { CONDITIONS, GRADERS } from '../prices/tier';
import { MAX_CANDIDATE_COUNT } from './matching/catalog-matcher';
import { SKIP_CODES } from './skip-reasons';
import { IMPORT_FIELDS } from './table/header-synonyms';
import { MAX_COLUMN_COUNT, MAX_ROW_COUNT } from './table/read-table';
import { CONDITION_SCALES } from './values/conditions';
import { CURRENCIES } from './values/currencies';

const ROW_STATUSES = ['matched', 'ambiguous', 'unmatched'] as const;

const columnIndexSchema = z
  .int()
  .min(0)
  .max(MAX_COLUMN_COUNT - 1);

const mappingSchema = z
  .object(
    Object.fromEntries(
      IMPORT_FIELDS.map(field => [field, columnIndexSchema.optional()]),
    ),
  )
  .strict()
  .meta({
    id: 'ImportMappingDto',
    description: 'The column index of each mapped field.',
  });

const answersSchema = z
  .object({
    dayMonthOrder: z.enum(['day_first', 'month_first']),
    decimalSeparator: z.enum([',', '.']),
    currency: z.enum(CURRENCIES),
    conditionScale: z.enum(CONDITION_SCALES),
    includesCustomLists: z.boolean(),
  })
  .partial()
  .strict()
  .meta({ id: 'ImportAnswersDto', 'x-currencies': CURRENCIES });

export type Answers = z.infer<typeof answersSchema>;

const skipReasonSchema = z.object({
  code: z.enum(SKIP_CODES),
  value: z.string(),
});

const settingsSchema = z.object({
  mapping: mappingSchema.optional(),
  answers: answersSchema.optional(),
});

export class UpdateImportDto extends createZodDto(settingsSchema.strict()) {}

export class ConfirmImportDto extends createZodDto(
  settingsSchema
    .extend({
      choices: z
        .array(
          z.object({
            row: z.int().min(1),
            candidateIndex: z
              .int()
              .min(0)
              .max(MAX_CANDIDATE_COUNT - 1),
          }),
        )
        .max(MAX_ROW_COUNT)
        .optional(),
    })
    .strict(),
) {}

export class ImportRowsQueryDto extends createZodDto(
  z.object({
    status: z.enum(ROW_STATUSES).default('matched'),
    cursor: z.coerce.number().int().min(0).max(MAX_ROW_COUNT).default(0),
  }),
) {}

const rowPageSchema = z
  .object({
    items: z.array(
      z
        .object({
          row: z.int(),
          text: z.string(),
          candidates: z.array(
            z.object({
              entry: catalogEntrySchema,
              finish: z.string().nullable(),
            }),
          ),
          values: z
            .object({
              quantity: z.int(),
              grading: z
                .union([
                  z.object({ condition: z.enum(CONDITIONS) }),
                  z.object({ grader: z.enum(GRADERS), grade: z.number() }),
                ])
                .nullable(),
              purchasePriceEur: eurosSchema.nullable(),
              acquiredAt: dateSchema,
            })
            .nullable(),
          reason: skipReasonSchema.nullable(),
        })
        .meta({ id: 'ImportRowDto' }),
    ),
    nextCursor: z.string().nullable(),
  })
  .meta({ id: 'ImportRowPageDto' });

export class ImportRowPageDto extends createZodDto(rowPageSchema) {}

export class ImportDto extends createZodDto(
  z.object({
    id: z.string(),
    fileName: z.string(),
    columns: z.array(z.object({ header: z.string(), example: z.string() })),
    mapping: mappingSchema,
    questions: answersSchema,
    rowCounts: z.object({
      matched: z.int(),
      ambiguous: z.int(),
      unmatched: z.int(),
    }),
    preview: z.object({
      matched: rowPageSchema,
      ambiguous: rowPageSchema,
      unmatched: rowPageSchema,
    }),
    matchedUnitCount: z.int(),
    remainingUnitCapacity: z.int(),
    previouslyImportedAt: timestampSchema.nullable(),
  }),
) {}

export class ImportResultDto extends createZodDto(
  z.object({
    rowsTotal: z.int(),
    rowsAdded: z.int(),
    rowsSkipped: z.int(),
    errors: z.array(
      skipReasonSchema.extend({ row: z.int(), reason: z.string() }),
    ),
  }),
) {}
