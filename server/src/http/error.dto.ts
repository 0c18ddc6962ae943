import { createZodDto } from 'nestjs-zod';
import { z } from 'zod';

export class ErrorDto extends createZodDto(
  z.object({
    statusCode: z.int(),
    code: z.string(),
    message: z.string(),
    details: z.record(z.string(), z.union([z.string(), z.number()])).optional(),
  }),
) {}
