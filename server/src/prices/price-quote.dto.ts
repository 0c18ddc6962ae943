import { z } from 'zod';
import { dateSchema, eurosSchema } from '../common/schemas';

export const ESTIMATE_REASONS = [
  'estimated_from_raw',
  'not_adjusted_for_condition',
  'shared_first_edition',
] as const;
export type EstimateReason = (typeof ESTIMATE_REASONS)[number];

export const PRICE_BASES = ['trend', 'sold_average', 'sales_median'] as const;
export type PriceBasis = (typeof PRICE_BASES)[number];

/** The current price of one unit, with everything that the app must say about it. */
export const priceQuoteSchema = z
  .object({
    valueEur: eurosSchema,
    tier: z.string().describe('The tier that gave the value, after fallback.'),
    estimateReason: z.enum(ESTIMATE_REASONS).nullable(),
    source: z.string(),
    basis: z
      .enum(PRICE_BASES)
      .describe('`sales_median` is the median of the last five sales.'),
    isSharedAcrossLanguages: z
      .boolean()
      .describe('One price covers all western languages.'),
    date: dateSchema.describe('The last day on which the source gave a value.'),
    isOld: z
      .boolean()
      .describe('`date` is more than 7 days before the newest market day.'),
  })
  .meta({ id: 'PriceQuoteDto' });

export type PriceQuoteDto = z.infer<typeof priceQuoteSchema>;
