import { createZodDto } from 'nestjs-zod';
import { z } from 'zod';
import { dateSchema, eurosSchema, percentSchema } from '../common/schemas';
import { moversSchema } from '../vault/report.dto';

const breakdownGroupSchema = z
  .object({
    key: z.string().describe('A set id, a tier, a ref type, or `other`.'),
    name: z.string().nullable().describe('The name of a set.'),
    valueEur: eurosSchema,
    sharePercent: percentSchema,
    unitCount: z.int(),
  })
  .meta({ id: 'BreakdownGroupDto' });

export type BreakdownGroup = z.infer<typeof breakdownGroupSchema>;

/** Highest value first. The values sum to `totalEur`. */
const breakdownSchema = z.array(breakdownGroupSchema);

export class InsightsDto extends createZodDto(
  z.object({
    totalEur: eurosSchema,
    unitCount: z.int(),
    priceDate: dateSchema.nullable(),
    bySet: breakdownSchema,
    byGrade: breakdownSchema,
    byType: breakdownSchema,
    movers7d: moversSchema,
    movers30d: moversSchema,
    liquidity: z.object({
      score: z
        .int()
        .nullable()
        .describe('From 0 to 100. Null if no item has sales data.'),
      salesPerWeek: z.number().nullable().describe('Weighted by value.'),
      coveragePercent: percentSchema.describe(
        'The share of `totalEur` that has sales data.',
      ),
    }),
  }),
) {}
