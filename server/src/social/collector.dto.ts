import { createZodDto } from 'nestjs-zod';
import { z } from 'zod';
import { eurosSchema } from '../common/schemas';
import { followStatusSchema, handleSchema } from '../follows/follow.dto';
import { REPORT_REASONS } from './report.entity';

/** A profile as one viewer sees it in a list. */
export const collectorSchema = z
  .object({
    handle: z.string(),
    displayName: z.string(),
    avatarUrl: z.string().nullable(),
    isSelf: z.boolean(),
    isVisible: z
      .boolean()
      .describe('The viewer may see the posts, images and vault value.'),
    isBlocked: z.boolean().describe('The viewer has blocked this profile.'),
    followStatus: followStatusSchema
      .nullable()
      .describe("The viewer's follow of this profile."),
  })
  .meta({ id: 'CollectorDto' });

export type Collector = z.infer<typeof collectorSchema>;

export class CollectorProfileDto extends createZodDto(
  z.object({
    ...collectorSchema.shape,
    bio: z.string(),
    followerCount: z.int(),
    followingCount: z.int(),
    followRequestCount: z.int().describe('0 unless `isSelf`.'),
    vaultValueEur: eurosSchema
      .nullable()
      .describe('Null unless the profile is visible and shows its value.'),
  }),
) {}

export class CollectorsDto extends createZodDto(
  z.object({ items: z.array(collectorSchema) }),
) {}

export class CollectorPageDto extends createZodDto(
  z.object({
    items: z.array(collectorSchema),
    nextCursor: z.string().nullable(),
  }),
) {}

export class CollectorPageQueryDto extends createZodDto(
  z.object({ cursor: handleSchema.optional() }),
) {}

export class CollectorSearchQueryDto extends createZodDto(
  z.object({
    q: z
      .string()
      .trim()
      .toLowerCase()
      .min(1)
      .max(254)
      .describe('The start of a handle, with or without `@`.'),
  }),
) {}

export class CreateReportDto extends createZodDto(
  z.object({ reason: z.enum(REPORT_REASONS), postId: z.uuid().optional() }),
) {}
