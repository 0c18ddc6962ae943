import { createZodDto } from 'nestjs-zod';
import { z } from 'zod';
import { catalogEntrySchema } from '../catalog/catalog-entry.dto';
import { dateSchema, eurosSchema, timestampSchema } from '../common/schemas';
import { collectorSchema } from './collector.dto';
import { uploadUrlSchema } from './upload.dto';

export class CreatePostDto extends createZodDto(
  z.object({
    vaultItemId: z.guid(),
    imageUrl: uploadUrlSchema,
    caption: z.string().trim().max(280).default(''),
  }),
) {}

export class PostPageQueryDto extends createZodDto(
  z.object({
    cursor: z
      .string()
      .regex(/^\d{1,15}$/, 'Expected the nextCursor of a page')
      .optional(),
  }),
) {}

const postSchema = z
  .object({
    id: z.string(),
    author: collectorSchema,
    imageUrl: z.string(),
    caption: z.string(),
    entry: catalogEntrySchema,
    finish: z.string().nullable(),
    tier: z.string(),
    valueEur: eurosSchema
      .nullable()
      .describe('The price of one unit at the time of posting.'),
    isEstimated: z.boolean(),
    priceSource: z.string().nullable(),
    priceDate: dateSchema.nullable(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'PostDto' });

export class PostDto extends createZodDto(postSchema) {}

export class PostPageDto extends createZodDto(
  z.object({ items: z.array(postSchema), nextCursor: z.string().nullable() }),
) {}
