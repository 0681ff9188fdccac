import { z } from 'zod';

const optionalText = z.string().optional();

const environmentSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  TOKEN_SECRET: z.string().min(32),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/+$/, '')),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  CORS_ORIGINS: z
    .string()
    .transform((origins) => origins.split(',').map((origin) => origin.trim()))
    .default([]),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).optional(),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
  APP_STORE_URL: z.url({ protocol: /^https$/ }).optional(),
  PLAY_STORE_URL: z.url({ protocol: /^https$/ }).optional(),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }).optional(),
  MAIL_FROM: optionalText,
  WHATSAPP_API_URL: z.url().default('https://graph.facebook.com/v26.0'),
  WHATSAPP_ACCESS_TOKEN: optionalText,
  WHATSAPP_APP_SECRET: optionalText,
  WHATSAPP_VERIFY_TOKEN: optionalText,
  LLM_API_URL: z.url().optional(),
  LLM_API_KEY: optionalText,
  LLM_MODEL: optionalText,
});

export type Config = z.infer<typeof environmentSchema>;

/** A fault that the operator can fix. Entry points print its message without a stack trace. */
export class StartupError extends Error {}

/** Validates the environment. An empty variable counts as unset. */
export function parseConfig(environment: NodeJS.ProcessEnv): Config {
  const nonEmptyEntries = Object.entries(environment).filter(([, value]) => value !== '');
  const result = environmentSchema.safeParse(Object.fromEntries(nonEmptyEntries), {
    error: (issue) => (issue.input === undefined ? 'required' : undefined),
  });
  if (!result.success) {
    const problems = result.error.issues.map((issue) => `${issue.path.join('.')} (${issue.message})`);
    throw new StartupError(`Set these in the environment or in server/.env: ${problems.join('; ')}`);
  }
  return result.data;
}
