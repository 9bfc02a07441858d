import fs from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import { newSecret } from './http/tokens';
import { DEFAULT_LIMITS } from './limits';

const count = (fallback: number): z.ZodDefault<z.ZodCoercedNumber> =>
  z.coerce.number().int().min(1).default(fallback);

const environmentSchema = z.object({
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default('data'),
  DATABASE_URL: z.string().optional(),
  DATABASE_POOL_SIZE: count(16),
  OPERATOR_TOKEN: z.string().regex(/^\S+$/, 'Must hold no spaces').optional(),
  APP_DIR: z.string().optional(),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('info'),
  ORGANISATION_REQUESTS_PER_MINUTE: count(DEFAULT_LIMITS.organisationRequestsPerMinute),
  ACCOUNT_REQUESTS_PER_MINUTE: count(DEFAULT_LIMITS.accountRequestsPerMinute),
});

export type Settings = z.infer<typeof environmentSchema>;

export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  const given = Object.entries(environment).filter(([, value]) => value !== '');
  const result = environmentSchema.safeParse(Object.fromEntries(given));
  if (!result.success) {
    throw new Error(`A setting is wrong.\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}

export const operatorTokenFile = (settings: Settings): string =>
  path.resolve(settings.DATA_DIR, 'operator-token');

export function findOperatorToken(settings: Settings): string | undefined {
  const file = operatorTokenFile(settings);
  const kept = (): string => (fs.existsSync(file) ? fs.readFileSync(file, 'utf8').trim() : '');
  return settings.OPERATOR_TOKEN ?? (kept() || undefined);
}

export function ensureOperatorToken(settings: Settings): string {
  let token = findOperatorToken(settings);
  if (!token) {
    token = newSecret();
    fs.mkdirSync(settings.DATA_DIR, { recursive: true, mode: 0o700 });
    fs.writeFileSync(operatorTokenFile(settings), `${token}\n`, { mode: 0o600, flush: true });
  }
  return token;
}
