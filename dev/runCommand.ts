import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';

/** Runs a command to completion on this process's terminal. Rejects unless its exit code is 0. */
export async function runCommand(
  command: string,
  commandArguments: string[],
  options: SpawnOptions,
): Promise<void> {
  const child = spawn(command, commandArguments, { stdio: 'inherit', ...options });
  await once(child, 'exit');
  if (child.exitCode !== 0) {
    const status = child.exitCode ?? child.signalCode;
    throw new Error(`${command} ${commandArguments.join(' ')} exited with ${String(status)}.`);
  }
}
