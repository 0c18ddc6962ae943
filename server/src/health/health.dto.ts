import { createZodDto } from 'nestjs-zod';
import { z } from 'zod';
import { dateSchema } from '../common/schemas';

export class HealthDto extends createZodDto(
  z.object({ status: z.literal('ok'), newestMarketDay: dateSchema.nullable() }),
) {}
