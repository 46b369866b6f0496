import type { CrashReporter, ErrorContext } from '../../../frontend/src/platform/crashReporter';

export class FakeCrashReporter implements CrashReporter {
  readonly reports: { error: unknown; context: ErrorContext }[] = [];

  reportError(error: unknown, context: ErrorContext): void {
    this.reports.push({ error, context });
  }
}
