import { createZodDto } from 'nestjs-zod';
import { z } from 'zod';
import {
  CARD_LANGUAGES,
  catalogEntrySchema,
} from '../catalog/catalog-entry.dto';
import {
  catalogKeySchema,
  dateSchema,
  eurosSchema,
  percentSchema,
} from '../common/schemas';
import { ESTIMATE_REASONS, priceQuoteSchema } from '../prices/price-quote.dto';

export class CardParamsDto extends createZodDto(
  z.object({ id: catalogKeySchema }),
) {}

export class CardPricesQueryDto extends createZodDto(
  z.object({
    finish: z
      .string()
      .max(200)
      .optional()
      .describe("Absent or empty for the card's default finish."),
  }),
) {}

const sourcedAmountSchema = z
  .object({ amountEur: eurosSchema, date: dateSchema, source: z.string() })
  .meta({ id: 'SourcedAmountDto' });

export type SourcedAmount = z.infer<typeof sourcedAmountSchema>;

const tierPriceSchema = z
  .object({
    ...priceQuoteSchema.shape,
    multipleOfRaw: z
      .number()
      .nullable()
      .describe('The value divided by that of `raw_NM`, for the other tiers.'),
    change7d: z
      .object({ amountEur: eurosSchema, percent: percentSchema })
      .nullable()
      .describe('Null if the week has no two comparable prices.'),
    points: z
      .array(z.object({ date: dateSchema, valueEur: eurosSchema }))
      .describe(
        'Each of the 30 days to `marketDate`, from the first price on.',
      ),
    lowestAsk: sourcedAmountSchema.nullable(),
    soldAverage: sourcedAmountSchema.nullable(),
    salesCount7d: z.int().nullable().describe('Null if unknown.'),
    recentSales: z.array(sourcedAmountSchema).describe('The newest is first.'),
  })
  .meta({ id: 'TierPriceDto' });

export type TierPrice = z.infer<typeof tierPriceSchema>;

const tierFallbackSchema = z
  .object({
    tierPrefix: z.string().describe('Such as `raw_` or `PSA_`.'),
    fallbackTier: z.string(),
    estimateReason: z.enum(ESTIMATE_REASONS),
  })
  .meta({ id: 'TierFallbackDto' });

export type TierFallback = z.infer<typeof tierFallbackSchema>;

export class CardPricesDto extends createZodDto(
  z.object({
    entry: catalogEntrySchema,
    finish: z.string().nullable().describe('Null for a sealed product.'),
    printings: z
      .array(z.object({ refId: z.string(), language: z.enum(CARD_LANGUAGES) }))
      .describe('The same card in each language, this one included.'),
    marketDate: dateSchema.nullable().describe('The newest market day.'),
    tiers: z
      .array(tierPriceSchema)
      .describe(
        'The tiers with a price of their own: conditions, then grades.',
      ),
    fallbacks: z
      .array(tierFallbackSchema)
      .describe('Which price a tier takes if it is absent from `tiers`.'),
  }),
) {}
