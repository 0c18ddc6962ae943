import { createZodDto } from 'nestjs-zod';
import { z } from 'zod';
import {
  dateSchema,
  timestampSchema,
  timezoneSchema,
  uiLanguageSchema,
} from '../common/schemas';
import { PLANS } from '../profiles/profile.entity';

const timeOfDaySchema = z
  .string()
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Expected HH:mm');

const editableFieldsSchema = z.object({
  handle: z
    .string()
    .trim()
    .toLowerCase()
    .min(3)
    .max(20)
    .regex(/^\w+$/, 'Expected letters, digits and underscores'),
  displayName: z.string().trim().min(1).max(40),
  bio: z.string().trim().max(160),
  isPrivate: z.boolean(),
  showVaultValue: z.boolean(),
  timezone: timezoneSchema,
  language: uiLanguageSchema,
  quietStart: timeOfDaySchema.nullable(),
  quietEnd: timeOfDaySchema.nullable(),
  pushAlertsEnabled: z.boolean(),
  emailAlertsEnabled: z.boolean(),
});

export class UpdateAccountDto extends createZodDto(
  editableFieldsSchema.partial().strict(),
) {}

export class AccountDto extends createZodDto(
  editableFieldsSchema.extend({
    id: z.string(),
    email: z.string(),
    avatarUrl: z.string().nullable(),
    plan: z.enum(PLANS),
    planExpiresAt: timestampSchema.nullable(),
    remainingScans: z.int().nullable().describe('Null means unlimited.'),
    vaultUnitLimit: z.int(),
    today: dateSchema.describe("The current date in the profile's time zone."),
    createdAt: timestampSchema,
  }),
) {}
