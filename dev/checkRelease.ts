import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { FRONTEND_DIRECTORY, OUTPUT_DIRECTORY } from './paths';
import { runCommand } from './runCommand';
import { runScript } from './runScript';

const BYTECODE_TARGET_MB = 7.5;
const TOTAL_TARGET_MB = 9;
// Source map paths are relative to the repository root and start with a slash.
const ENTRY_SOURCE = '/frontend/index.ts';
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|e2e|backend\/dev|frontend\/src\/testing)\//;

/** Returns the paths of the exported files. */
async function exportBundle(platform: string): Promise<string[]> {
  const exportDirectory = path.join(OUTPUT_DIRECTORY, 'release', platform);
  await runCommand(
    'expo',
    ['export', '--platform', platform, '--source-maps', '--output-dir', exportDirectory],
    {
      cwd: FRONTEND_DIRECTORY,
      // The release config requires an API address. The exported bundle is never run.
      env: { UNDERSTORY_API_URL: 'https://api.example.com', ...process.env },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
  return readdirSync(exportDirectory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name));
}

function readSources(sourceMapPath: string): string[] {
  return (JSON.parse(readFileSync(sourceMapPath, 'utf8')) as { sources: string[] }).sources;
}

function checkSources(platform: string, filePaths: string[]): void {
  const sources = filePaths.filter((filePath) => filePath.endsWith('.map')).flatMap(readSources);
  if (!sources.includes(ENTRY_SOURCE)) {
    throw new Error(`The ${platform} source map does not list ${ENTRY_SOURCE}.`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${developmentSources.join(', ')}.`);
  }
}

function formatSize(filePaths: string[], targetMegabytes: number): string {
  const megabytes = filePaths.reduce((sum, filePath) => sum + statSync(filePath).size, 0) / 1e6;
  const comparison = megabytes > targetMegabytes ? 'OVER' : 'within';
  return `${megabytes.toFixed(2)} MB (${comparison} the target of ${targetMegabytes} MB)`;
}

function printSizes(platform: string, filePaths: string[]): void {
  const bytecodePaths = filePaths.filter((filePath) => filePath.endsWith('.hbc'));
  const shippedPaths = filePaths.filter((filePath) => !filePath.endsWith('.map'));
  console.log(`${platform} bytecode: ${formatSize(bytecodePaths, BYTECODE_TARGET_MB)}`);
  console.log(`${platform} with assets: ${formatSize(shippedPaths, TOTAL_TARGET_MB)}`);
}

runScript(async () => {
  for (const platform of ['ios', 'android']) {
    const filePaths = await exportBundle(platform);
    checkSources(platform, filePaths);
    printSizes(platform, filePaths);
  }
});
