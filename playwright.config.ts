import path from 'node:path';

import { defineConfig } from '@playwright/test';

import { testStackConfig } from './dev/stack/testStackConfig';
import { findChromium } from './e2e/support/chromium';

export default defineConfig({
  testDir: 'e2e',
  outputDir: path.join(testStackConfig.outputDirectory, 'results'),
  globalSetup: './e2e/support/globalSetup.ts',
  // The server's clock and the stand-in model's mode apply to the whole stack.
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-US',
    // A document loaded while offline has no address, and needs this to reach the loopback API.
    permissions: ['local-network-access'],
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-quic',
        '--disable-sync',
      ],
    },
  },
  projects: [
    { name: 'e2e', testMatch: '**/*.spec.ts' },
    { name: 'benchmarks', testMatch: 'benchmarks/*.bench.ts', timeout: 1_200_000 },
    {
      name: 'screenshots',
      testMatch: 'screenshots/*.screens.ts',
      timeout: 300_000,
      use: { deviceScaleFactor: 2, contextOptions: { reducedMotion: 'reduce' } },
    },
  ],
});
