import { mkdirSync } from 'node:fs';
import { constants } from 'node:os';
import { setTimeout as sleep } from 'node:timers/promises';

import { BACKEND_DIRECTORY, PYTHON_PATH } from '../paths';
import { runCommand } from '../runCommand';
import { startMailCatcher } from './mailCatcher';
import { requireFreePort, requireServerPackages, requireServices } from './prerequisites';
import { startServerProcess, type ServerProcess } from './serverProcess';
import { createTestEnvironment, testStackConfig } from './testStackConfig';

// The scheduler is left out: a test triggers a periodic task through the controls.
const PROCESS_NAMES = ['api', 'worker', 'model'];
const STARTUP_TIMEOUT_MS = 90_000;
const POLL_INTERVAL_MS = 200;

const isResponding = (url: string) =>
  fetch(url).then(
    () => true,
    () => false,
  );

async function waitUntilResponding(url: string, processes: ServerProcess[]): Promise<void> {
  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (!(await isResponding(url))) {
    for (const serverProcess of processes) {
      serverProcess.requireRunning();
    }
    if (Date.now() > deadline) {
      throw new Error(`${url} did not respond within ${STARTUP_TIMEOUT_MS} ms.`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
}

// By default a signal ends Node without the `exit` event that kills the server processes.
function exitOnSignals(): void {
  for (const signal of ['SIGHUP', 'SIGINT', 'SIGTERM'] as const) {
    process.once(signal, () => process.exit(128 + constants.signals[signal]));
  }
}

/** Starts the API, worker, stand-in model and mail catcher of TEST_STACK_INDEX on an empty database. */
export async function startTestStack() {
  const { apiUrl, controlsUrl, outputDirectory, ports } = testStackConfig;
  const environment = createTestEnvironment();
  requireServerPackages();
  await requireServices(environment);
  for (const port of [ports.api, ports.model, ports.smtp, ports.mail]) {
    await requireFreePort(port, 'TEST_STACK_INDEX');
  }

  await runCommand(PYTHON_PATH, ['-m', 'dev.main', 'prepare', '--reset'], {
    cwd: BACKEND_DIRECTORY,
    env: environment,
  });
  mkdirSync(outputDirectory, { recursive: true });
  exitOnSignals();
  const mailCatcher = await startMailCatcher({ smtpPort: ports.smtp, httpPort: ports.mail });
  const processes = PROCESS_NAMES.map((name) =>
    startServerProcess(name, environment, outputDirectory),
  );

  async function stop(): Promise<void> {
    await Promise.all(processes.map((serverProcess) => serverProcess.stop()));
    await mailCatcher.stop();
  }

  try {
    await waitUntilResponding(`${apiUrl}/health`, processes);
    await waitUntilResponding(controlsUrl, processes);
  } catch (error) {
    await stop();
    throw error;
  }
  return { ...testStackConfig, stop };
}
