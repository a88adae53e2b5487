import { availableParallelism } from 'node:os';
import * as z from 'zod';

const webAddress = z
  .url({ protocol: /^https?$/, error: 'must be an http or https address' })
  .transform((address) => address.replace(/\/+$/, ''));

const port = z.coerce.number().int().min(0).max(65535);

const common = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  JWT_SECRET: z.string().min(32, 'must be at least 32 characters long'),
  PUBLIC_URL: webAddress,
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must start with smtp:// or smtps://' }),
  MAIL_FROM: z.string().includes('@', 'must be an e-mail address'),
  HOST: z.string().default('0.0.0.0'),
  PORT: port.default(4000),
  METRICS_HOST: z.string().default('127.0.0.1'),
  METRICS_PORT: port.optional(),
  TRUST_PROXY: z.coerce.number('must be the number of proxies').int().min(0).default(0),
  PROCESS_ROLE: z.enum(['all', 'api', 'worker']).default('all'),
  WORKER_CONCURRENCY: z.coerce
    .number()
    .int()
    .min(1)
    .default(availableParallelism() + 2),
  LOG_LEVEL: z.enum(['error', 'warn', 'info', 'http']).default('http'),
  ASSISTANT_URL: webAddress.optional(),
  ASSISTANT_MODEL: z.string().optional(),
  ROUTING_URL: webAddress.optional(),
  SENTRY_DSN: z.url().optional(),
});

const withFolder = common.extend({ STORAGE_DIR: z.string() });

const withS3 = common.extend({
  S3_ENDPOINT: webAddress,
  S3_BUCKET: z.string(),
  S3_ACCESS_KEY_ID: z.string(),
  S3_SECRET_ACCESS_KEY: z.string(),
  S3_REGION: z.string().default('us-east-1'),
});

export type S3Settings = z.infer<typeof withS3>;
export type Settings = z.infer<typeof withFolder> | S3Settings;

/** Throws one message that names everything missing or wrong. A blank counts as missing. */
export function readSettings(env: Record<string, string | undefined>): Settings {
  const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value));
  const wantsS3 = Object.keys(given).some((name) => name.startsWith('S3_') && name in withS3.shape);
  const result = (wantsS3 ? withS3 : withFolder).safeParse(given);
  if (result.success) return result.data;

  const faults = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return `  ${name} ${name in given ? message : 'is missing'}`;
  });
  throw new Error(['Dormer cannot start. See .env.example.', ...faults].join('\n'));
}
