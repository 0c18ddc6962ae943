import { createZodDto } from 'nestjs-zod';
import { z } from 'zod';
import {
  dateSchema,
  timestampSchema,
  timezoneSchema,
  uiLanguageSchema,
} from '../common/schemas';
import { handleSchema } from '../follows/follow.dto';
import { PLANS } from '../profiles/profile.entity';
import { uploadUrlSchema } from '../social/upload.dto';

const timeOfDaySchema = z
  .string()
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Expected HH:mm');

const editableFieldsSchema = z.object({
  handle: handleSchema,
  displayName: z.string().trim().min(1).max(40),
  avatarUrl: uploadUrlSchema.nullable(),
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
    plan: z.enum(PLANS),
    planExpiresAt: timestampSchema.nullable(),
    remainingScans: z.int().nullable().describe('Null means unlimited.'),
    vaultUnitLimit: z.int(),
    today: dateSchema.describe("The current date in the profile's time zone."),
    createdAt: timestampSchema,
  }),
) {}

export class TimezonesDto extends createZodDto(
  z.object({ items: z.array(z.string()) }),
) {}
