import { createZodDto } from 'nestjs-zod';
import { z } from 'zod';
import { timezoneSchema, uiLanguageSchema } from '../common/schemas';

export class ProvidersDto extends createZodDto(
  z.object({ items: z.array(z.object({ id: z.string(), name: z.string() })) }),
) {}

export class ProviderParamsDto extends createZodDto(
  z.object({ providerId: z.string().max(32) }),
) {}

export class SignInFlowDto extends createZodDto(
  z.object({
    authorizationUrl: z.string().describe('To open in the system browser.'),
    returnUrl: z.string().describe('The prefix of the link back into the app.'),
    flowSecret: z
      .string()
      .describe('Stays in the app until POST /auth/social.'),
  }),
) {}

const responseParameterSchema = z.string().max(4096).optional();

export class AuthorizationResponseDto extends createZodDto(
  z.object({
    code: responseParameterSchema,
    state: responseParameterSchema,
    iss: responseParameterSchema,
    error: responseParameterSchema,
  }),
) {}

export class SocialLoginDto extends createZodDto(
  z.object({
    callbackUrl: z
      .url()
      .max(8192)
      .describe('The whole link that the app received.'),
    flowSecret: z.string().max(128),
    timezone: timezoneSchema.optional(),
    language: uiLanguageSchema.optional(),
  }),
) {}
