import { z } from 'zod';

import { AI_TIMEOUT_MS } from '../../contract/ai';

export type Environment = Record<string, string | undefined>;

const integerSchema = z.coerce.number().int();

const jsonObjectSchema = z
  .string()
  .transform((text, context): unknown => {
    try {
      return JSON.parse(text);
    } catch {
      context.addIssue('Invalid JSON');
      return z.NEVER;
    }
  })
  .pipe(z.record(z.string(), z.unknown()));

export const databaseSettingsSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'Expected a postgres:// URL'),
});

export const modelSettingsSchema = z.object({
  MODEL_BASE_URL: z.url({ protocol: /^https?$/ }),
  MODEL_NAME: z.string(),
  MODEL_API_KEY: z.string(),
  MODEL_RESPONSE_FORMAT: z.enum(['text', 'json_object', 'json_schema']).default('text'),
  MODEL_EXTRA_BODY: jsonObjectSchema.default({}),
});

export const timeoutSettingsSchema = z.object({
  GENERATION_TIMEOUT_MS: integerSchema
    .positive()
    .max(AI_TIMEOUT_MS - 1000)
    .default(AI_TIMEOUT_MS - 2000),
});

export const serverSettingsSchema = z.object({
  ...databaseSettingsSchema.shape,
  ...timeoutSettingsSchema.shape,
  HOST: z.string().default('127.0.0.1'),
  PORT: integerSchema.min(0).max(65_535).default(3000),
  LOG_LEVEL: z.enum(['trace', 'debug', 'info', 'warn', 'error', 'silent']).default('info'),
  TRUSTED_PROXIES: z
    .string()
    .default('loopback,linklocal,uniquelocal')
    .transform(list => (list === 'none' ? [] : list.split(',').map(range => range.trim())))
    .pipe(
      z.array(
        z.union(
          [
            z.enum(['loopback', 'linklocal', 'uniquelocal']),
            z.ipv4(),
            z.ipv6(),
            z.cidrv4(),
            z.cidrv6(),
          ],
          'Expected IP addresses, CIDR ranges or "none"',
        ),
      ),
    ),
  GENERATION_RATE_LIMIT: integerSchema.positive().default(120),
  REQUEST_RATE_LIMIT: integerSchema.positive().default(1200),
  UNPAID_DAILY_BUDGET: integerSchema.nonnegative().default(5000),
  APP_BUNDLE_ID: z.string().default('app.listwren'),
});

export type ModelSettings = z.infer<typeof modelSettingsSchema>;
export type ServerSettings = z.infer<typeof serverSettingsSchema>;

/**
 * Parses `environment`, where an empty variable counts as unset. Throws a one-line error that names
 * every missing or invalid setting and quotes no value.
 */
export const parseSettings = <Settings>(
  schema: z.ZodType<Settings>,
  environment: Environment,
): Settings => {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(variables);
  if (result.success) {
    return result.data;
  }
  const problems = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return name in variables ? `${name} is invalid (${message})` : `${name} is missing`;
  });
  throw new Error(`Check the settings: ${problems.join(', ')}.`);
};
