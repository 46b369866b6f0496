import { captureException, init as initSentry } from '@sentry/react-native';

import { rebuildCrashEvent } from './crashEvent';

export interface ErrorContext {
  operation: 'render' | 'sync' | 'storage' | 'ai' | 'request' | 'reminders';
  /** A stable snake_case error code, such as `rate_limited`. */
  code?: string;
}

export interface CrashReporter {
  /** Reports the type and stack of error, never its message. Does not throw. */
  reportError(error: unknown, context: ErrorContext): void;
}

/** Starts reporting uncaught errors to sentryDsn. With a null sentryDsn, nothing is ever sent. */
export function createCrashReporter(sentryDsn: string | null): CrashReporter {
  if (sentryDsn === null) {
    return { reportError: () => undefined };
  }

  initSentry({
    dsn: sentryDsn,
    beforeSend: rebuildCrashEvent,
    // Native crashes do not pass through beforeSend; only these options limit what they hold.
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    attachScreenshot: false,
    attachViewHierarchy: false,
    enableCaptureFailedRequests: false,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
    sendClientReports: false,
  });

  return {
    reportError(error, { operation, code }) {
      captureException(error, { tags: { operation, code } });
    },
  };
}
