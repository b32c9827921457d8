// Reads and validates the server's environment variables.

import { userInfo } from 'node:os';
import { z } from 'zod';

const LOG_LEVELS = ['debug', 'info', 'warn', 'error', 'silent'] as const;

/** Its message has one line per invalid variable and never includes a value. */
export class SettingsError extends Error {}

function createIntegerSchema(min: number, max: number) {
  const error = `must be an integer from ${min} to ${max}`;
  return z
    .string()
    .regex(/^\d+$/, error)
    .transform(Number)
    .refine(value => value >= min && value <= max, error);
}

const environmentSchema = z
  .object({
    // Not z.url(): a Unix socket address such as postgres://app@/db has no host.
    DATABASE_URL: z
      .string('is required, for example postgres://user:password@host/highbeam')
      .regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
    DATABASE_POOL_SIZE: createIntegerSchema(1, 1000).default(10),
    DATABASE_TIMEOUT_MS: createIntegerSchema(100, 600_000).default(3000),
    HOST: z.string().default('127.0.0.1'),
    PORT: createIntegerSchema(0, 65_535).default(3000),
    TRUST_PROXY: createIntegerSchema(0, 10).default(0),
    LOG_LEVEL: z
      .string()
      .toLowerCase()
      .pipe(z.enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`))
      .default('info'),
    SMTP_URL: z
      .url({
        protocol: /^smtps?$/,
        error: 'must be an smtp:// or smtps:// URL',
      })
      .optional(),
    MAIL_FROM: z.string().includes('@', 'must be an email address').optional(),
    REGION_DIR: z.string().optional(),
    VALHALLA_URL: z
      .url({
        protocol: /^https?$/,
        error: 'must be an http:// or https:// URL',
      })
      .optional(),
  })
  .refine(variables => !variables.SMTP_URL || variables.MAIL_FROM, {
    path: ['MAIL_FROM'],
    error: 'is required when SMTP_URL is set',
  })
  .refine(variables => !variables.REGION_DIR || !variables.VALHALLA_URL, {
    path: ['VALHALLA_URL'],
    error: 'cannot be set together with REGION_DIR',
  })
  .transform(variables => ({
    databaseUrl: variables.DATABASE_URL,
    databasePoolSize: variables.DATABASE_POOL_SIZE,
    databaseTimeoutMs: variables.DATABASE_TIMEOUT_MS,
    host: variables.HOST,
    port: variables.PORT,
    trustProxy: variables.TRUST_PROXY,
    logLevel: variables.LOG_LEVEL,
    smtpUrl: variables.SMTP_URL ?? null,
    mailFrom: variables.MAIL_FROM ?? null,
    regionDir: variables.REGION_DIR ?? null,
    valhallaUrl: variables.VALHALLA_URL ?? null,
  }));

export type Settings = z.output<typeof environmentSchema>;

/** Defaults to the process's user, as psql does; `pg` reads only PGUSER and USER. */
function addDefaultUser(
  databaseUrl: string,
  { PGUSER, USER }: Record<string, string | undefined>
): string {
  if (PGUSER || USER || /@|[?&]user=/.test(databaseUrl)) return databaseUrl;
  const separator = databaseUrl.includes('?') ? '&' : '?';
  return `${databaseUrl}${separator}user=${encodeURIComponent(userInfo().username)}`;
}

/** Values are trimmed, and an empty value counts as unset. */
export function readSettings(
  environment: Record<string, string | undefined>
): Settings {
  const result = environmentSchema.safeParse(
    Object.fromEntries(
      Object.entries(environment).map(([name, value]) => [
        name,
        value?.trim() || undefined,
      ])
    )
  );
  if (result.success) {
    const databaseUrl = addDefaultUser(result.data.databaseUrl, environment);
    return { ...result.data, databaseUrl };
  }
  throw new SettingsError(
    result.error.issues
      .map(issue => `${issue.path.join('.')} ${issue.message}`)
      .join('\n')
  );
}
