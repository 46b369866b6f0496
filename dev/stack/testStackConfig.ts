import path from 'node:path';

import { OUTPUT_DIRECTORY } from '../paths';
import { readEnvironment, type Environment } from './environment';

// Ports stay below the kernel's ephemeral range, which starts at 32768.
const FIRST_PORT = 20_000;
const PORTS_PER_STACK = 100;
const MAX_STACK_INDEX = 99;

function readStackIndex(): number {
  const stackIndex = Number(process.env.TEST_STACK_INDEX ?? 0);
  if (!Number.isInteger(stackIndex) || stackIndex < 0 || stackIndex > MAX_STACK_INDEX) {
    throw new Error(`TEST_STACK_INDEX must be an integer from 0 to ${MAX_STACK_INDEX}.`);
  }
  return stackIndex;
}

const stackIndex = readStackIndex();
const stackName = `understory_test_${stackIndex}`;
const basePort = FIRST_PORT + PORTS_PER_STACK * stackIndex;
const ports = {
  api: basePort,
  smtp: basePort + 25,
  mail: basePort + 26,
  model: basePort + 30,
  sentry: basePort + 40,
  preview: basePort + 80,
};

/** The addresses of the test stack that TEST_STACK_INDEX selects. */
export const testStackConfig = {
  ports,
  apiUrl: `http://127.0.0.1:${ports.api}`,
  controlsUrl: `http://127.0.0.1:${ports.model}/controls`,
  mailUrl: `http://127.0.0.1:${ports.mail}`,
  previewUrl: readEnvironment().PREVIEW_URL ?? `http://localhost:${ports.preview}`,
  outputDirectory: path.join(OUTPUT_DIRECTORY, `stack-${stackIndex}`),
};

/** Takes only the PostgreSQL and Redis addresses from `.env`, and never selects a real model. */
export function createTestEnvironment(): Environment {
  const { DATABASE_URL, REDIS_URL } = readEnvironment();
  return {
    ...process.env,
    DATABASE_URL: DATABASE_URL.replace(/^([^/]*\/\/[^/?]*)[^?]*/, `$1/${stackName}`),
    REDIS_URL,
    REDIS_KEY_PREFIX: `${stackName}:`,
    API_HOST: '127.0.0.1',
    API_PORT: String(ports.api),
    SMTP_HOST: '127.0.0.1',
    SMTP_PORT: String(ports.smtp),
    MAIL_HTTP_PORT: String(ports.mail),
    MODEL_PORT: String(ports.model),
    CORS_ORIGINS: new URL(testStackConfig.previewUrl).origin,
    LLM_BASE_URL: undefined,
    PYTHONUNBUFFERED: '1',
  };
}
