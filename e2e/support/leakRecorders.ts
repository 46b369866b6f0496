import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';
import { text as readText } from 'node:stream/consumers';

import { BACKEND_DIRECTORY, PYTHON_PATH } from '../../dev/paths';
import { createTestEnvironment, testStackConfig } from '../../dev/stack/testStackConfig';

/** Records Redis traffic. The returned function ends that, and adds every database row. */
export async function recordStorage(): Promise<() => Promise<string>> {
  const child = spawn(PYTHON_PATH, ['-m', 'dev.storage_dump'], {
    cwd: BACKEND_DIRECTORY,
    env: createTestEnvironment(),
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const output = readText(child.stdout);
  await once(child.stdout, 'readable');
  return () => {
    child.stdin.end();
    return output;
  };
}

/** A loopback server that accepts the requests of the Sentry SDK and keeps their bodies. */
export async function startSentryReceiver() {
  const bodies: string[] = [];
  const port = testStackConfig.ports.sentry;
  const server = createServer((request, response) => {
    void readText(request).then((body) => {
      bodies.push(body);
      response.writeHead(200, { 'Access-Control-Allow-Origin': '*' }).end('{}');
    });
  }).listen(port, '127.0.0.1');
  await once(server, 'listening');

  return {
    dsn: `http://key@127.0.0.1:${port}/1`,
    readEvents: () => bodies.join('\n'),
    stop: () => server.close(),
  };
}

export function readServerLogs(): string {
  return ['api.log', 'worker.log']
    .map((fileName) => readFileSync(path.join(testStackConfig.outputDirectory, fileName), 'utf8'))
    .join('\n');
}
