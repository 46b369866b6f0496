export interface ErrorContext {
  operation: 'render' | 'sync' | 'storage' | 'ai' | 'request' | 'reminders';
  /** A stable snake_case error code, such as `rate_limited`. */
  code?: string;
}

export interface CrashReporter {
  /** Reports the type and stack of error, never its message. Does not throw. */
  reportError(error: unknown, context: ErrorContext): void;
}
