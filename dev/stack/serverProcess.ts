import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { closeSync, openSync } from 'node:fs';
import path from 'node:path';

import { BACKEND_DIRECTORY, PYTHON_PATH } from '../paths';
import type { Environment } from './environment';

export interface ServerProcess {
  /** Throws an error that names the log file if the process has exited. */
  requireRunning(): void;
  stop(): Promise<void>;
}

/** Starts `dev.main <name>`, with its output in `<logDirectory>/<name>.log`. */
export function startServerProcess(
  name: string,
  environment: Environment,
  logDirectory: string,
): ServerProcess {
  const logPath = path.join(logDirectory, `${name}.log`);
  const logDescriptor = openSync(logPath, 'w');
  const child = spawn(PYTHON_PATH, ['-m', 'dev.main', name], {
    cwd: BACKEND_DIRECTORY,
    env: environment,
    stdio: ['ignore', logDescriptor, logDescriptor],
    // A process group of its own lets one signal reach the processes that it forks.
    detached: true,
  });
  closeSync(logDescriptor);

  const exitEvent = once(child, 'exit');
  const isRunning = () => child.exitCode === null && child.signalCode === null;
  // SIGKILL, because a graceful shutdown waits for model calls that a test has delayed.
  const killProcessGroup = () => {
    if (child.pid !== undefined && isRunning()) {
      process.kill(-child.pid, 'SIGKILL');
    }
  };
  process.once('exit', killProcessGroup);

  return {
    requireRunning() {
      if (!isRunning()) {
        throw new Error(`The ${name} process has exited. See ${logPath}`);
      }
    },
    async stop() {
      process.off('exit', killProcessGroup);
      killProcessGroup();
      await exitEvent;
    },
  };
}
