import { createZodDto } from 'nestjs-zod';
import { z } from 'zod';
import { catalogEntrySchema } from '../catalog/catalog-entry.dto';
import { catalogKeySchema } from '../common/schemas';
import { priceQuoteSchema } from '../prices/price-quote.dto';
import { isTier } from '../prices/tier';

export class SequencePageQueryDto extends createZodDto(
  z.object({
    cursor: z.coerce
      .number()
      .int()
      .positive()
      .default(Number.MAX_SAFE_INTEGER)
      .describe('The `nextCursor` of the previous page.'),
  }),
) {}

export const targetInputSchema = z.strictObject({
  refId: catalogKeySchema,
  finish: z
    .string()
    .max(200)
    .nullish()
    .describe("The default is the card's first finish."),
  tier: z
    .string()
    .refine(isTier, 'Expected a tier such as "raw_NM" or "PSA_10"')
    .optional()
    .describe('The default is `raw_NM` or `sealed`.'),
});

export class TargetInputDto extends createZodDto(targetInputSchema) {}

export const targetSchema = z.object({
  entry: catalogEntrySchema,
  finish: z.string().nullable(),
  tier: z.string(),
});

export const pricedTargetSchema = targetSchema.extend({
  price: priceQuoteSchema.nullable(),
});

export type PricedTargetDto = z.infer<typeof pricedTargetSchema>;

const watchSchema = pricedTargetSchema
  .extend({
    id: z.string(),
    change7dPercent: z
      .number()
      .nullable()
      .describe('Null if the week has no two comparable prices.'),
  })
  .meta({ id: 'WatchDto' });

export class WatchDto extends createZodDto(watchSchema) {}

export class WatchPageDto extends createZodDto(
  z.object({ items: z.array(watchSchema), nextCursor: z.string().nullable() }),
) {}
