import { z } from 'zod';

/** An https URL. Plain http is accepted only for loopback, where no traffic leaves the machine. */
export const secureUrlSchema = z
  .url()
  .regex(
    /^(https:\/\/|http:\/\/(127\.0\.0\.1|localhost)(:\d+)?(\/|$))/,
    'must be an https:// URL',
  );

const identityProviderSchema = z.strictObject({
  id: z.string().regex(/^[a-z0-9-]{1,32}$/),
  name: z.string().min(1),
  issuer: secureUrlSchema,
  clientId: z.string().min(1),
  clientSecret: z.string().min(1),
  responseMode: z.enum(['query', 'form_post']).default('query'),
});

export type IdentityProvider = z.infer<typeof identityProviderSchema>;

/** Parses a JSON array of OpenID Connect providers. */
export const identityProvidersSchema = z
  .string()
  .transform((json, context): unknown => {
    try {
      return JSON.parse(json);
    } catch {
      // The parser's own message quotes its input, which holds client secrets.
      context.addIssue('must be a JSON array');
      return z.NEVER;
    }
  })
  .pipe(z.array(identityProviderSchema));
