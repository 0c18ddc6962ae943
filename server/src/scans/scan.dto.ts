import { createZodDto } from 'nestjs-zod';
import { z } from 'zod';
import {
  CARD_LANGUAGES,
  catalogEntrySchema,
} from '../catalog/catalog-entry.dto';
import { catalogKeySchema } from '../common/schemas';
import { priceQuoteSchema } from '../prices/price-quote.dto';
import { CARD_TIERS, GRADERS } from '../prices/tier';
import { SCAN_STATUSES } from './scan-status';

const scannedCardSchema = z.object({
  refId: z.string(),
  entry: catalogEntrySchema,
  finish: z.string(),
  tier: z
    .string()
    .describe("The card's own tier, such as `raw_NM` or `PSA_10`."),
  price: priceQuoteSchema
    .nullable()
    .describe('The price that the vault would give this card.'),
  rawPrice: priceQuoteSchema
    .nullable()
    .describe('The `raw_NM` price, if `price` is of another tier.'),
  printings: z
    .array(z.object({ refId: z.string(), language: z.enum(CARD_LANGUAGES) }))
    .describe('The same card in each of its languages.'),
});

export class ScannedCardDto extends createZodDto(scannedCardSchema) {}

export class ScanDto extends createZodDto(
  z.object({
    id: z.string(),
    status: z.enum(SCAN_STATUSES),
    isOverLimit: z
      .boolean()
      .describe('The scan stays queued until the next day or an upgrade.'),
    candidates: z
      .array(scannedCardSchema.extend({ confidence: z.number() }))
      .describe('At most three, best first.'),
    slab: z.object({ grader: z.enum(GRADERS), grade: z.number() }).nullable(),
    remainingScans: z.int().nullable().describe('Null means unlimited.'),
  }),
) {}

export class ScanParamsDto extends createZodDto(z.object({ id: z.guid() })) {}

export class ScannedCardQueryDto extends createZodDto(
  z.object({
    refId: catalogKeySchema,
    finish: catalogKeySchema
      .optional()
      .describe("Defaults to the card's first finish."),
    tier: z.enum(CARD_TIERS).default('raw_NM'),
  }),
) {}
