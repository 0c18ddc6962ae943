import { createZodDto } from 'nestjs-zod';
import { z } from 'zod';
import { REF_TYPES } from '../catalog/catalog-entry.dto';
import {
  catalogKeySchema,
  dateInputSchema,
  eurosInputSchema,
} from '../common/schemas';
import { CONDITIONS, GRADERS, GRADES_BY_GRADER } from '../prices/tier';
import {
  MAX_ITEM_QUANTITY,
  MAX_NOTE_LENGTH,
} from '../valuation/vault-item.entity';

const MAX_BATCH_SIZE = 200;
const MAX_PAGE_SIZE = 200;

const idSchema = z.uuid().toLowerCase();
const quantitySchema = z.int().min(1).max(MAX_ITEM_QUANTITY);
const gradeSchema = z.number().min(1).max(10);
const flagSchema = z.enum(['true', 'false']).transform(text => text === 'true');

const purchaseSchema = z.object({
  refId: catalogKeySchema,
  finish: catalogKeySchema
    .nullish()
    .describe("Defaults to the card's first finish."),
  quantity: quantitySchema,
  condition: z
    .enum(CONDITIONS)
    .nullish()
    .describe('Of an ungraded card. Defaults to NM.'),
  grader: z.enum(GRADERS).nullish(),
  grade: gradeSchema.nullish().meta({ 'x-gradesByGrader': GRADES_BY_GRADER }),
  purchasePriceEur: eurosInputSchema.nullish().describe('Per unit.'),
  acquiredAt: dateInputSchema,
  note: z.string().trim().max(MAX_NOTE_LENGTH).nullish(),
});

const addItemSchema = purchaseSchema.extend({
  id: idSchema
    .optional()
    .describe('Lets a client refer to the item before the response arrives.'),
  refType: z.enum(REF_TYPES),
  openedAt: dateInputSchema
    .nullish()
    .describe('Adds a sealed product as already opened.'),
});

const openItemSchema = z.object({
  quantity: quantitySchema,
  disposedAt: dateInputSchema,
  splitItemId: idSchema
    .optional()
    .describe("The new item's id, if `quantity` is only a part of the item."),
});

export class AddItemDto extends createZodDto(addItemSchema) {}

export class AddItemsDto extends createZodDto(
  z.object({ items: z.array(addItemSchema).min(1).max(MAX_BATCH_SIZE) }),
) {}

export class UpdateItemDto extends createZodDto(
  purchaseSchema
    .extend({
      disposedAt: dateInputSchema.describe('Of a sold or opened item.'),
      salePriceEur: eurosInputSchema.nullable().describe('Of a sold item.'),
    })
    .partial()
    .strict(),
) {}

export class OpenItemDto extends createZodDto(openItemSchema) {}

export class SellItemDto extends createZodDto(
  openItemSchema.extend({
    salePriceEur: eurosInputSchema.nullish().describe('Per unit.'),
  }),
) {}

export class PreviewQueryDto extends createZodDto(
  z.object({
    refId: catalogKeySchema,
    finish: catalogKeySchema.optional(),
    quantity: z.coerce.number().pipe(quantitySchema).default(1),
    condition: z.enum(CONDITIONS).optional(),
    grader: z.enum(GRADERS).optional(),
    grade: z.coerce.number().pipe(gradeSchema).optional(),
    purchasePriceEur: eurosInputSchema.optional(),
    acquiredAt: dateInputSchema.optional().describe('Defaults to today.'),
    disposedAt: dateInputSchema.optional().describe('Previews a sale.'),
    salePriceEur: eurosInputSchema.optional(),
  }),
) {}

export class ItemListQueryDto extends createZodDto(
  z.object({
    sort: z
      .enum(['value', 'change', 'added'])
      .default('value')
      .describe('`change` is profit or loss in euros.'),
    order: z.enum(['desc', 'asc']).default('desc'),
    q: z.string().max(100).optional(),
    setId: catalogKeySchema.optional(),
    refId: catalogKeySchema
      .optional()
      .describe('Matches every western printing of a western card.'),
    graded: flagSchema.optional(),
    sealed: flagSchema.optional(),
    unpriced: flagSchema.optional(),
    estimated: flagSchema.optional(),
    sold: flagSchema
      .optional()
      .describe('Lists sold items instead of owned and opened ones.'),
    limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(50),
    cursor: z
      .string()
      .regex(/^-?\d{1,16}_\d{1,15}$/, 'Expected the nextCursor of a page')
      .optional(),
  }),
) {}
