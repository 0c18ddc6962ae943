import { createZodDto } from 'nestjs-zod';
import { z } from 'zod';
import {
  CARD_LANGUAGES,
  catalogEntrySchema,
  PRODUCT_TYPES,
  REF_TYPES,
} from '../catalog/catalog-entry.dto';
import { dateSchema } from '../common/schemas';
import { priceQuoteSchema } from '../prices/price-quote.dto';

const MAX_QUERY_LENGTH = 200;
const MAX_PAGE_SIZE = 100;

const preferredLanguageSchema = z
  .enum(CARD_LANGUAGES)
  .optional()
  .describe("Used where nothing else selects one. Defaults to the profile's.");

export class SearchQueryDto extends createZodDto(
  z.object({
    q: z
      .string()
      .max(MAX_QUERY_LENGTH)
      .default('')
      .describe('An empty query lists the catalog, most valuable first.'),
    setKey: z.string().max(100).optional().describe('From `GET /search/sets`.'),
    language: z.enum(CARD_LANGUAGES).optional(),
    type: z.enum([...REF_TYPES, ...PRODUCT_TYPES]).optional(),
    preferredLanguage: preferredLanguageSchema,
    limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(20),
    cursor: z
      .string()
      .regex(/^\d{1,6}$/, 'Expected the nextCursor of a page')
      .optional(),
  }),
) {}

export class SearchPageDto extends createZodDto(
  z.object({
    items: z.array(
      z
        .object({
          refId: z.string(),
          entry: catalogEntrySchema,
          price: priceQuoteSchema
            .nullable()
            .describe('Of the default finish in Near Mint, or sealed.'),
        })
        .meta({ id: 'SearchResultDto' }),
    ),
    totalCount: z.int(),
    isPartialMatch: z
      .boolean()
      .describe('Nothing matches every word, so the items match only some.'),
    nextCursor: z.string().nullable(),
  }),
) {}

export class SearchSetsQueryDto extends createZodDto(
  z.object({ preferredLanguage: preferredLanguageSchema }),
) {}

const searchSetSchema = z
  .object({
    key: z.string(),
    name: z.string(),
    code: z.string(),
    isJapanese: z.boolean(),
    releaseDate: dateSchema.nullable(),
  })
  .meta({ id: 'SearchSetDto' });

export type SearchSet = z.infer<typeof searchSetSchema>;

export class SearchSetsDto extends createZodDto(
  z.object({ sets: z.array(searchSetSchema) }),
) {}
