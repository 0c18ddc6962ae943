import path from 'node:path';
import { z } from 'zod';
import { identityProvidersSchema, secureUrlSchema } from './identity-providers';

const MIN_SECRET_LENGTH = 32;
const MIN_SECRET_DISTINCT_CHARACTERS = 8;

const positiveInteger = z.coerce.number().int().positive();

const settingsSchema = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\/./, 'must be a postgres:// URL'),
  DATABASE_POOL_SIZE: positiveInteger.min(2).default(10),
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    error: 'must be an smtp:// or smtps:// URL',
  }),
  MAIL_FROM: z.string().regex(/\S@\S/, 'must contain an e-mail address'),
  JWT_SECRET: z
    .string()
    .refine(
      secret =>
        secret.length >= MIN_SECRET_LENGTH &&
        new Set(secret).size >= MIN_SECRET_DISTINCT_CHARACTERS,
      `must be at least ${MIN_SECRET_LENGTH} random characters (openssl rand -hex 32)`,
    ),
  MEDIA_DIR: z.string().transform(directory => path.resolve(directory)),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  OIDC_PROVIDERS: identityProvidersSchema.default([]),
  PUBLIC_URL: secureUrlSchema.optional(),
  SIGN_IN_RETURN_URL: z.url().default('foilworth://sign-in'),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'])
    .default('info'),
  JOB_CONCURRENCY: positiveInteger.default(4),
  SCAN_WORKER_COUNT: positiveInteger.default(2),
  RATE_LIMIT_FACTOR: z.coerce.number().positive().default(1),
  RATE_LIMIT_REQUESTS_PER_MINUTE: positiveInteger.default(600),
  RATE_LIMIT_UPLOADS_PER_MINUTE: positiveInteger.default(90),
  RATE_LIMIT_AUTH_PER_MINUTE: positiveInteger.default(30),
  RATE_LIMIT_CODES_PER_HOUR: positiveInteger.default(5),
});

export type Settings = z.infer<typeof settingsSchema>;

const databaseSettingsSchema = settingsSchema.pick({
  DATABASE_URL: true,
  DATABASE_POOL_SIZE: true,
  JOB_CONCURRENCY: true,
});

/** The least that a process needs. An operator command sends no mail and signs no token. */
export type DatabaseSettings = z.infer<typeof databaseSettingsSchema>;

export type RateLimitName = Extract<
  keyof Settings,
  `RATE_LIMIT_${string}_PER_${string}`
>;

/** Injection token of the validated {@link Settings}. */
export const SETTINGS = Symbol('SETTINGS');

/** Identity providers redirect to the server's public address. Nothing else needs it. */
function hasRequiredPublicUrl(settings: Settings): boolean {
  return settings.OIDC_PROVIDERS.length === 0 || Boolean(settings.PUBLIC_URL);
}

/** Validates `environment`, and throws an error that names each missing or invalid setting. */
function parseEnvironment<Values>(
  schema: z.ZodType<Values>,
  environment: NodeJS.ProcessEnv,
): Values {
  const nonEmptyEntries = Object.entries(environment).filter(
    ([, value]) => value,
  );
  const result = schema.safeParse(Object.fromEntries(nonEmptyEntries));
  if (result.success) {
    return result.data;
  }
  const problems = result.error.issues.map(issue => {
    const name = String(issue.path[0]);
    return environment[name]
      ? `Setting ${issue.path.join('.')} is invalid: ${issue.message}`
      : `Setting ${name} is missing`;
  });
  throw new Error(problems.join('\n'));
}

export function parseSettings(environment: NodeJS.ProcessEnv): Settings {
  return parseEnvironment(
    settingsSchema.refine(hasRequiredPublicUrl, { path: ['PUBLIC_URL'] }),
    environment,
  );
}

export function parseDatabaseSettings(
  environment: NodeJS.ProcessEnv,
): DatabaseSettings {
  return parseEnvironment(databaseSettingsSchema, environment);
}

export function parseLoadSettings(
  environment: NodeJS.ProcessEnv,
): DatabaseSettings & Pick<Settings, 'MEDIA_DIR'> {
  const { MEDIA_DIR } = settingsSchema.shape;
  return parseEnvironment(
    databaseSettingsSchema.extend({ MEDIA_DIR }),
    environment,
  );
}

export function getRateLimit(settings: Settings, name: RateLimitName): number {
  return Math.ceil(settings[name] * settings.RATE_LIMIT_FACTOR);
}
