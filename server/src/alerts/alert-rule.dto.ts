import { createZodDto } from 'nestjs-zod';
import { z } from 'zod';
import { eurosSchema, timestampSchema } from '../common/schemas';
import { DIRECTIONS } from './alert-rule.entity';
import { pricedTargetSchema, targetInputSchema } from './watch.dto';

const ruleFieldsSchema = z.strictObject({
  targetType: z.enum(['vault', 'watch']),
  targetId: z.uuid().describe('The id of a vault item or of a watch.'),
  thresholdPct: z.number().min(1).max(100).multipleOf(0.1),
  direction: z.enum(DIRECTIONS),
  cooldownHours: z.int().min(1).max(168),
  enabled: z.boolean(),
});

export class SaveAlertRuleDto extends createZodDto(ruleFieldsSchema) {}

const alertRuleSchema = pricedTargetSchema
  .extend({
    ...ruleFieldsSchema.shape,
    id: z.string(),
    basePriceEur: eurosSchema
      .nullable()
      .describe('Null until the next check that finds a price.'),
    lastFiredAt: timestampSchema.nullable(),
  })
  .meta({ id: 'AlertRuleDto' });

export class AlertRuleDto extends createZodDto(alertRuleSchema) {}

export class AlertRulePageDto extends createZodDto(
  z.object({
    items: z.array(alertRuleSchema),
    nextCursor: z.string().nullable(),
  }),
) {}

export class AlertTargetQueryDto extends createZodDto(
  targetInputSchema.extend({
    itemId: z
      .uuid()
      .optional()
      .describe('A vault item, whose card, finish and tier then apply.'),
  }),
) {}

export class AlertTargetDto extends createZodDto(
  pricedTargetSchema.extend({
    watchId: z
      .string()
      .nullable()
      .describe('Null for a vault item and for an unwatched target.'),
    rule: alertRuleSchema.nullable(),
  }),
) {}
