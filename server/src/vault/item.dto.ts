import { createZodDto } from 'nestjs-zod';
import { z } from 'zod';
import { catalogEntrySchema, REF_TYPES } from '../catalog/catalog-entry.dto';
import {
  dateSchema,
  eurosSchema,
  percentSchema,
  timestampSchema,
} from '../common/schemas';
import { priceQuoteSchema } from '../prices/price-quote.dto';
import { CONDITIONS, GRADERS } from '../prices/tier';
import { COST_SOURCES } from '../valuation/item-value';
import { ITEM_STATES } from '../valuation/vault-item.entity';

const itemValueSchema = z.object({
  tier: z.string().describe("The item's own tier, such as `PSA_10`."),
  price: priceQuoteSchema.nullable(),
  valueEur: eurosSchema
    .nullable()
    .describe('Null if the item has no price, or is sold or opened.'),
  costEur: eurosSchema.nullable(),
  costSource: z.enum(COST_SOURCES).nullable(),
  proceedsEur: eurosSchema.nullable().describe('Sale price times quantity.'),
  profitEur: eurosSchema
    .nullable()
    .describe('Unrealised for an owned item, realised for a sold one.'),
  profitPercent: percentSchema,
  isEstimated: z.boolean().describe('Applies to the value and the profit.'),
});

export const vaultItemSchema = itemValueSchema
  .extend({
    id: z.string(),
    refType: z.enum(REF_TYPES),
    refId: z.string(),
    entry: catalogEntrySchema,
    finish: z.string().nullable(),
    quantity: z.int(),
    condition: z.enum(CONDITIONS).nullable(),
    grader: z.enum(GRADERS).nullable(),
    grade: z.number().nullable(),
    purchasePriceEur: eurosSchema.nullable(),
    acquiredAt: dateSchema,
    state: z.enum(ITEM_STATES),
    disposedAt: dateSchema.nullable(),
    salePriceEur: eurosSchema.nullable(),
    note: z.string().nullable(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'VaultItemDto' });

export class VaultItemDto extends createZodDto(vaultItemSchema) {}

export class ItemPreviewDto extends createZodDto(itemValueSchema) {}

export class VaultItemsDto extends createZodDto(
  z.object({ items: z.array(vaultItemSchema) }),
) {}

export class VaultItemPageDto extends createZodDto(
  z.object({
    items: z.array(vaultItemSchema),
    nextCursor: z.string().nullable(),
  }),
) {}

export class ItemHistoryDto extends createZodDto(
  z.object({
    points: z
      .array(z.object({ date: dateSchema, valueEur: eurosSchema }))
      .describe(
        'From the purchase or the first price, to today or the last day owned.',
      ),
    marketMoveEur: eurosSchema,
    marketMovePercent: percentSchema,
  }),
) {}

export class VaultSetsDto extends createZodDto(
  z.object({
    sets: z.array(
      z.object({ setId: z.string(), setName: z.string(), unitCount: z.int() }),
    ),
  }),
) {}
