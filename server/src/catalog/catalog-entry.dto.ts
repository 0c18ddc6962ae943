import { z } from 'zod';

export const CARD_LANGUAGES = [
  'en',
  'de',
  'fr',
  'it',
  'es',
  'pt',
  'ja',
] as const;
export type CardLanguage = (typeof CARD_LANGUAGES)[number];

export const REF_TYPES = ['card', 'sealed'] as const;
export type RefType = (typeof REF_TYPES)[number];

export const PRODUCT_TYPES = ['booster_box', 'etb', 'pack', 'other'] as const;
export type ProductType = (typeof PRODUCT_TYPES)[number];

/** A card or sealed product, as every list in the app shows it. */
export const catalogEntrySchema = z
  .object({
    refId: z
      .string()
      .describe('`<language>:<TCGdex id>` or `sealed:<product id>`.'),
    refType: z.enum(REF_TYPES),
    name: z.string(),
    setId: z.string().nullable(),
    setCode: z.string().nullable(),
    setName: z.string().nullable(),
    number: z.string().nullable(),
    printedNumber: z
      .string()
      .nullable()
      .describe('As on the card, such as `4/102`.'),
    language: z.enum(CARD_LANGUAGES).nullable(),
    rarity: z.string().nullable().describe("In the card's language."),
    productType: z.enum(PRODUCT_TYPES).nullable(),
    finishes: z
      .array(z.string())
      .describe('The default finish is first. Empty for a sealed product.'),
    imageUrl: z.string().nullable().describe('A path on this server.'),
    thumbnailUrl: z.string().nullable(),
  })
  .meta({ id: 'CatalogEntryDto' });

export type CatalogEntry = z.infer<typeof catalogEntrySchema>;
