import { createZodDto } from 'nestjs-zod';
import { z } from 'zod';
import { eurosSchema, timestampSchema } from '../common/schemas';
import { priceQuoteSchema } from '../prices/price-quote.dto';
import { targetSchema } from './watch.dto';

const alertSchema = targetSchema
  .extend({
    id: z.int(),
    price: priceQuoteSchema.pick({
      valueEur: true,
      estimateReason: true,
      source: true,
      date: true,
    }),
    basePriceEur: eurosSchema,
    changePercent: z.number(),
    deliveredAt: timestampSchema,
  })
  .meta({ id: 'AlertDto' });

export type AlertDto = z.infer<typeof alertSchema>;

export class AlertPageDto extends createZodDto(
  z.object({ items: z.array(alertSchema), nextCursor: z.string().nullable() }),
) {}

export class DueAlertsDto extends createZodDto(
  z.object({
    items: z.array(alertSchema).describe('The newest five, newest first.'),
    totalCount: z.int(),
  }),
) {}

export class AcknowledgeAlertsDto extends createZodDto(
  z.strictObject({
    lastShownAlertId: z
      .int()
      .min(0)
      .describe('This alert and all before it are no longer due.'),
  }),
) {}

export class DeviceDto extends createZodDto(
  z.strictObject({ token: z.string().min(1).max(512) }),
) {}
