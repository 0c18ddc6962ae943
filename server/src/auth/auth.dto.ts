import { createZodDto } from 'nestjs-zod';
import { z } from 'zod';
import { timezoneSchema, uiLanguageSchema } from '../common/schemas';
import { CODE_LENGTH } from './sign-in-code.service';

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .regex(z.regexes.html5Email, 'Expected an e-mail address');

export class RequestCodeDto extends createZodDto(
  z.object({ email: emailSchema, language: uiLanguageSchema.optional() }),
) {}

export class LoginDto extends createZodDto(
  z.object({
    email: emailSchema,
    code: z
      .string()
      .trim()
      .length(CODE_LENGTH)
      .regex(/^\d+$/, 'Expected digits'),
    timezone: timezoneSchema.optional(),
    language: uiLanguageSchema.optional(),
  }),
) {}

export class RefreshDto extends createZodDto(
  z.object({ refreshToken: z.string().max(512) }),
) {}

export class TokensDto extends createZodDto(
  z.object({
    profileId: z.string(),
    accessToken: z.string(),
    refreshToken: z.string(),
  }),
) {}
