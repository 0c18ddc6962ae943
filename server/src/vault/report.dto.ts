import { createZodDto } from 'nestjs-zod';
import { z } from 'zod';
import { dateSchema, eurosSchema, percentSchema } from '../common/schemas';
import { vaultItemSchema } from './item.dto';

export class VaultSummaryDto extends createZodDto(
  z.object({
    today: dateSchema,
    priceDate: dateSchema
      .nullable()
      .describe('The market day on which both changes end.'),
    totalEur: eurosSchema,
    costEur: eurosSchema.describe('Of the owned items that have a price.'),
    profitEur: eurosSchema,
    profitPercent: percentSchema,
    realizedProfitEur: eurosSchema,
    changeTodayEur: eurosSchema,
    changeTodayPercent: percentSchema,
    change7dEur: eurosSchema,
    change7dPercent: percentSchema,
    estimatedEur: eurosSchema.describe('The estimated part of `totalEur`.'),
    allPsa10Eur: eurosSchema.nullable().describe('Null on the free plan.'),
    unitCount: z.int(),
    cardCount: z.int().describe('In units.'),
    sealedCount: z.int().describe('In units.'),
    itemCount: z.int().describe('Owned items.'),
    unpricedCount: z.int().describe('Owned items with no price.'),
    estimatedCount: z.int().describe('Owned items with an estimated value.'),
    soldCount: z.int().describe('Sold items.'),
    openedCount: z.int().describe('Opened items.'),
  }),
) {}

export class HistoryQueryDto extends createZodDto(
  z.object({ range: z.enum(['30d', '90d', '1y']).default('30d') }),
) {}

/** marketMove + added − removed + newlyPriced is exactly the change in total. */
const changePartsSchema = z.object({
  marketMoveEur: eurosSchema,
  addedEur: eurosSchema,
  removedEur: eurosSchema,
  newlyPricedEur: eurosSchema,
});

export type ChangePartsDto = z.infer<typeof changePartsSchema>;

const historyPointSchema = changePartsSchema
  .extend({
    date: dateSchema,
    totalEur: eurosSchema,
    costEur: eurosSchema,
    profitEur: eurosSchema,
    addedUnitCount: z.int(),
    removedUnitCount: z.int().describe('Units sold or opened.'),
  })
  .meta({ id: 'HistoryPointDto' });

export class VaultHistoryDto extends createZodDto(
  z.object({
    points: z
      .array(historyPointSchema)
      .describe('One a day up to today, and none before the first purchase.'),
    period: changePartsSchema.extend({
      startTotalEur: eurosSchema.describe('On the day before the first point.'),
      endTotalEur: eurosSchema,
      marketMovePercent: percentSchema,
    }),
  }),
) {}

export class MoversQueryDto extends createZodDto(
  z.object({
    period: z.enum(['7d', '30d']).default('7d'),
    limit: z.coerce.number().int().min(1).max(20).default(3),
  }),
) {}

const moverSchema = z
  .object({
    item: vaultItemSchema,
    changeEur: eurosSchema,
    changePercent: percentSchema,
  })
  .meta({ id: 'MoverDto' });

export const moversSchema = z
  .object({ up: z.array(moverSchema), down: z.array(moverSchema) })
  .meta({ id: 'MoversDto' });

export class MoversDto extends createZodDto(moversSchema) {}

export class AllPsa10Dto extends createZodDto(
  z.object({
    allPsa10Eur: eurosSchema,
    totalEur: eurosSchema,
    gainEur: eurosSchema,
    cardCount: z.int().describe('In units.'),
    psa10PricedCount: z.int().describe('Units that have a PSA 10 price.'),
    topGains: z.array(
      z.object({
        item: vaultItemSchema,
        psa10ValueEur: eurosSchema,
        gainEur: eurosSchema,
      }),
    ),
  }),
) {}
