import type { ErrorEvent, Exception, StackFrame } from '@sentry/react-native';
import { Platform } from 'react-native';

const ERROR_TYPE_PATTERN = /^[A-Z][\w.]{0,63}$/;
const CODE_PATTERN = /^[a-z][a-z0-9_]{0,63}$/;

function keepIfMatching(value: unknown, pattern: RegExp): string | undefined {
  return typeof value === 'string' && pattern.test(value) ? value : undefined;
}

// error.stack starts with the message, and Sentry parses any line of it that resembles a path or
// a URL as a frame. A real frame has a line and a column that do not come from the message.
function isCodeFrame({ lineno, colno }: StackFrame, message: string): boolean {
  return lineno !== undefined && colno !== undefined && !new RegExp(`:0*${lineno}:`).test(message);
}

function rebuildFrame(frame: StackFrame): StackFrame {
  const { filename, lineno, colno, in_app } = frame;
  return { filename, function: frame.function, lineno, colno, in_app };
}

function rebuildException({ type, value = '', mechanism, stacktrace }: Exception): Exception {
  const frames = (stacktrace?.frames ?? []).filter((frame) => isCodeFrame(frame, value));
  return {
    type: keepIfMatching(type, ERROR_TYPE_PATTERN) ?? 'Error',
    // The SDK reads these two fields to store a fatal error before the process ends.
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: { frames: frames.map(rebuildFrame) },
  };
}

/**
 * Returns a new event with only the allowed fields of event. Messages, breadcrumbs, request data
 * and the user are left out, because any of them can hold what a member wrote.
 */
export function rebuildCrashEvent(event: ErrorEvent): ErrorEvent {
  return {
    type: undefined,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    environment: event.environment,
    release: event.release,
    dist: event.dist,
    // Identifies the source map of the bundle.
    debug_meta: event.debug_meta,
    exception: { values: (event.exception?.values ?? []).map(rebuildException) },
    tags: {
      operation: keepIfMatching(event.tags?.operation, CODE_PATTERN),
      code: keepIfMatching(event.tags?.code, CODE_PATTERN),
    },
    contexts: { os: { name: Platform.OS, version: String(Platform.Version) } },
  };
}
