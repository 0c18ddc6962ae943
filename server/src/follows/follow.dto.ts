import { createZodDto } from 'nestjs-zod';
import { z } from 'zod';

export const handleSchema = z
  .string()
  .trim()
  .toLowerCase()
  .min(3)
  .max(20)
  .regex(/^\w+$/, 'Expected letters, digits and underscores');

export const followStatusSchema = z.enum(['pending', 'accepted']);

export class HandleParamsDto extends createZodDto(
  z.object({ handle: handleSchema }),
) {}

export class FollowDto extends createZodDto(
  z.object({ status: followStatusSchema }),
) {}
