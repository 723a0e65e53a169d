import { describeIssue } from '@shanko/domain';
import { existsSync } from 'node:fs';
import { z } from 'zod';

import { messagingSettingsSchema } from './messaging/settings';

const ENV_FILE_PATH = '.env';
const LOG_LEVELS = ['silent', 'error', 'warn', 'info', 'debug'] as const;

function createListSchema(itemSchema: z.ZodType<string, string>): z.ZodType<string[]> {
  return z
    .string()
    .transform((text) => text.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(itemSchema))
    .default([]);
}

const originSchema = z
  .url({ protocol: /^https?$/, error: 'must be an origin such as https://app.example.org' })
  .transform((url) => new URL(url).origin);

const proxyAddressSchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], {
  error: "must be a proxy's IP address or CIDR range",
});

const portError = { error: 'must be an integer from 0 to 65535' };

const coreSettingsSchema = z.object({
  DATABASE_URL: z.url({
    protocol: /^postgres(ql)?$/,
    error: 'must be set to a URL such as postgres://user:password@localhost:5432/shanko',
  }),
  // The server speaks plain HTTP, so by default only a proxy on this host can reach it.
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce
    .number(portError)
    .int(portError)
    .min(0, portError)
    .max(65535, portError)
    .default(4000),
  CORS_ORIGINS: createListSchema(originSchema),
  TRUST_PROXY: createListSchema(proxyAddressSchema),
  LOG_LEVEL: z.enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`).default('info'),
});

const settingsSchema = coreSettingsSchema.and(messagingSettingsSchema);

export type Settings = z.infer<typeof settingsSchema>;

/** Throws one error that names every invalid setting. An empty value counts as unset. */
export function parseSettings(environment: Record<string, string | undefined>): Settings {
  const setEntries = Object.entries(environment).filter(([, value]) => value?.trim());
  const { data, error } = settingsSchema.safeParse(Object.fromEntries(setEntries));
  if (error) {
    throw new Error(['Invalid settings:', ...error.issues.map(describeIssue)].join('\n  '));
  }
  return data;
}

/** Reads the environment and, for what it leaves unset, `.env` in the working directory. */
export function loadSettings(): Settings {
  if (existsSync(ENV_FILE_PATH)) process.loadEnvFile(ENV_FILE_PATH);
  return parseSettings(process.env);
}
