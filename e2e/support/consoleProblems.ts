import type { BrowserContext } from '@playwright/test';

// Chromium logs these for every failed request, which tests cause deliberately.
const FAILED_REQUEST_PATTERN = /^Failed to load resource|^WebSocket connection to .* failed/;

/** Appends the console errors, console warnings and uncaught exceptions of `context` to `problems`. */
export function recordConsoleProblems(context: BrowserContext, problems: string[]): void {
  context.on('console', (message) => {
    const isProblem = message.type() === 'error' || message.type() === 'warning';
    if (isProblem && !FAILED_REQUEST_PATTERN.test(message.text())) {
      problems.push(`${message.type()}: ${message.text()}`);
    }
  });
  context.on('weberror', (webError) => {
    problems.push(`uncaught: ${webError.error().stack ?? webError.error().message}`);
  });
}
