import type { BrowserContext } from '@playwright/test';

const EXPECTED_MESSAGE_PATTERNS = [
  // Chromium logs these for every failed request, which tests cause deliberately.
  /^Failed to load resource/,
  /^WebSocket connection to .* failed/,
  // Only development builds log these: when started offline, and with reduced motion.
  /^Failed to initialize devtools client/,
  /^\[Reanimated\] Reduced motion setting is enabled/,
];

/** Appends the console errors, console warnings and uncaught exceptions of `context` to `problems`. */
export function recordConsoleProblems(context: BrowserContext, problems: string[]): void {
  context.on('console', (message) => {
    const isProblem = message.type() === 'error' || message.type() === 'warning';
    const isExpected = EXPECTED_MESSAGE_PATTERNS.some((pattern) => pattern.test(message.text()));
    if (isProblem && !isExpected) {
      problems.push(`${message.type()}: ${message.text()}`);
    }
  });
  context.on('weberror', (webError) => {
    problems.push(`uncaught: ${webError.error().stack ?? webError.error().message}`);
  });
}
