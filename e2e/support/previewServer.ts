import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import path from 'node:path';

import sirv from 'sirv';

import { DEV_APP_DIRECTORY } from '../../dev/paths';
import { runCommand } from '../../dev/runCommand';
import { testStackConfig } from '../../dev/stack/testStackConfig';

/** Exports the development app for the browser and serves it at the test stack's preview port. */
export async function startPreviewServer(): Promise<Server> {
  const exportDirectory = path.join(testStackConfig.outputDirectory, 'preview');
  await runCommand(
    'npx',
    ['expo', 'export', '--platform', 'web', '--output-dir', exportDirectory],
    {
      cwd: DEV_APP_DIRECTORY,
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );

  const serveFile = sirv(exportDirectory, {
    single: true,
    // expo-sqlite requires cross-origin isolation in the browser.
    setHeaders(response) {
      response.setHeader('Cross-Origin-Opener-Policy', 'same-origin');
      response.setHeader('Cross-Origin-Embedder-Policy', 'credentialless');
    },
  });
  const server = createServer(serveFile).listen(testStackConfig.ports.preview, '127.0.0.1');
  await once(server, 'listening');
  return server;
}
