import { createZodDto } from 'nestjs-zod';
import { z } from 'zod';
import { PRO_FEATURES } from './plan-limits';

const MAX_RECEIPT_LENGTH = 50_000;

const planLimitsSchema = z
  .object({
    scansPerDay: z.int().nullable().describe('Null means unlimited.'),
    vaultUnits: z.int(),
    features: z.array(z.enum(PRO_FEATURES)),
  })
  .meta({ id: 'PlanLimitsDto' });

export class PlansDto extends createZodDto(
  z.object({ free: planLimitsSchema, pro: planLimitsSchema }),
) {}

export class ReceiptDto extends createZodDto(
  z.strictObject({ receipt: z.string().min(1).max(MAX_RECEIPT_LENGTH) }),
) {}
