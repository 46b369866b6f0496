import which from 'which';

import { readEnvironment } from '../../dev/stack/environment';

export function findChromium(): string {
  const executablePath = which.sync(readEnvironment().CHROMIUM_PATH ?? 'chromium', {
    nothrow: true,
  });
  if (executablePath === null) {
    throw new Error('Chromium was not found. Put chromium on PATH or set CHROMIUM_PATH.');
  }
  return executablePath;
}
