import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';

import { REPOSITORY_DIRECTORY } from '../paths';

const ENV_FILE_PATH = path.join(REPOSITORY_DIRECTORY, '.env');

const DEFAULT_VARIABLES = {
  DATABASE_URL: 'postgresql://localhost:5432/understory_dev',
  REDIS_URL: 'redis://localhost:6379/0',
  API_PORT: '8000',
  MODEL_PORT: '8030',
  SMTP_PORT: '1025',
  MAIL_HTTP_PORT: '8025',
};

interface OptionalVariables {
  CHROMIUM_PATH?: string;
  LLM_BASE_URL?: string;
  PREVIEW_URL?: string;
}

export type Environment = typeof DEFAULT_VARIABLES & OptionalVariables & NodeJS.ProcessEnv;

/** Returns the defaults, overridden by the non-empty values of `.env`, then by `process.env`. */
export function readEnvironment(): Environment {
  const fileContent = existsSync(ENV_FILE_PATH) ? readFileSync(ENV_FILE_PATH, 'utf8') : '';
  const fileEntries = Object.entries(parseEnv(fileContent)).filter(([, value]) => value !== '');
  return { ...DEFAULT_VARIABLES, ...Object.fromEntries(fileEntries), ...process.env };
}
