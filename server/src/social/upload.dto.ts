import { createZodDto } from 'nestjs-zod';
import { z } from 'zod';

export const uploadUrlSchema = z
  .string()
  .min(1)
  .max(200)
  .describe('The `url` that POST /media returned to the caller.');

export class UploadQueryDto extends createZodDto(
  z.object({
    purpose: z
      .enum(['post', 'avatar'])
      .default('post')
      .describe('An avatar is stored smaller.'),
  }),
) {}

export class UploadDto extends createZodDto(
  z.object({
    url: z.string().describe('A path on this server. It needs a bearer token.'),
  }),
) {}
