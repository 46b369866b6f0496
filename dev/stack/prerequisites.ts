import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { connect } from 'node:net';

import { PYTHON_PATH } from '../paths';
import type { Environment } from './environment';

const CONNECTION_TIMEOUT_MS = 3000;

async function isListening(host: string, port: number): Promise<boolean> {
  const socket = connect(port, host);
  try {
    await once(socket, 'connect', { signal: AbortSignal.timeout(CONNECTION_TIMEOUT_MS) });
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

const SERVICES = [
  { name: 'PostgreSQL', variable: 'DATABASE_URL', defaultPort: 5432 },
  { name: 'Redis', variable: 'REDIS_URL', defaultPort: 6379 },
] as const;

export async function requireServices(environment: Environment): Promise<void> {
  for (const { name, variable, defaultPort } of SERVICES) {
    if (!URL.canParse(environment[variable])) {
      throw new Error(`${variable} is not a URL. Set it to the address of ${name}.`);
    }
    const url = new URL(environment[variable]);
    const host = url.hostname.replace(/^\[|\]$/g, '');
    const port = Number(url.port || defaultPort);
    // A URL without a host names a Unix socket, which the server's own client checks.
    if (host !== '' && !(await isListening(host, port))) {
      throw new Error(`${name} is not reachable at ${host}:${port}. Start it or set ${variable}.`);
    }
  }
}

export function requireServerPackages(): void {
  if (!existsSync(PYTHON_PATH)) {
    throw new Error("The server's Python packages are not installed. Run: npm run setup:server");
  }
}

/** `variable` is the environment variable that selects `port`. */
export async function requireFreePort(port: number, variable: string): Promise<void> {
  if (await isListening('127.0.0.1', port)) {
    throw new Error(`Port ${port} is in use. Stop the process that holds it or set ${variable}.`);
  }
}
