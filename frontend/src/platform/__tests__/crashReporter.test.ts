import * as Sentry from '@sentry/react-native';
import { Platform } from 'react-native';

import { createCrashReporter } from '../crashReporter';

const mockSendEnvelope = jest.fn<Promise<object>, [unknown]>(() => Promise.resolve({}));

// The SDK runs unchanged, apart from its transport.
jest.mock('@sentry/react-native', () => {
  // The SDK starts an interval on import, which would keep the Jest process alive.
  jest.useFakeTimers({ advanceTimers: true });
  const sdk = jest.requireActual<typeof Sentry>('@sentry/react-native');
  return {
    ...sdk,
    init: (options: Sentry.ReactNativeOptions) => {
      sdk.init({
        ...options,
        enableNative: false,
        enableNativeNagger: false,
        patchGlobalPromise: false,
        integrations: (defaults) => defaults.filter(({ name }) => name !== 'DebugSymbolicator'),
        transport: () => ({ send: mockSendEnvelope, flush: () => Promise.resolve(true) }),
      });
    },
  };
});

const DSN = 'http://key@127.0.0.1:9/1';
const MARKER = 'private-marker';

async function getSentEvent(): Promise<Sentry.ErrorEvent> {
  await Sentry.flush();
  const [, [[, event]]] = mockSendEnvelope.mock.lastCall?.[0] as [
    unknown,
    [[unknown, Sentry.ErrorEvent]],
  ];
  return event;
}

async function getSentPayload(): Promise<string> {
  await Sentry.flush();
  expect(mockSendEnvelope).toHaveBeenCalledTimes(1);
  return JSON.stringify(mockSendEnvelope.mock.calls);
}

afterEach(() => {
  mockSendEnvelope.mockClear();
  Sentry.getIsolationScope().clear();
  Sentry.getCurrentScope().setClient(undefined);
});

afterAll(() => {
  jest.useRealTimers();
});

test('does not start the SDK without a DSN', () => {
  createCrashReporter(null).reportError(new Error('failure'), { operation: 'sync' });

  expect(Sentry.getClient()).toBeUndefined();
});

test('sends the error type, operation, code and OS', async () => {
  createCrashReporter(DSN).reportError(new RangeError(), { operation: 'ai', code: 'rate_limited' });

  expect(await getSentEvent()).toMatchObject({
    exception: { values: [{ type: 'RangeError' }] },
    tags: { operation: 'ai', code: 'rate_limited' },
    contexts: { os: { name: Platform.OS } },
  });
});

test('sends the stack frames', async () => {
  const error = new Error('failure');
  error.stack = 'Error: failure\n    at pushChanges (address at index.android.bundle:2:4321)';

  createCrashReporter(DSN).reportError(error, { operation: 'sync' });

  expect((await getSentEvent()).exception?.values?.[0]?.stacktrace?.frames).toMatchObject([
    { function: 'pushChanges', lineno: 2, colno: 4321 },
  ]);
});

test.each([
  { source: 'the message', error: new Error(MARKER) },
  { source: 'the cause', error: new Error('failure', { cause: new Error(MARKER) }) },
  { source: 'the name', error: Object.assign(new Error(), { name: MARKER }) },
  { source: 'a thrown string', error: MARKER },
  { source: 'a thrown object', error: { [MARKER]: MARKER } },
  { source: 'a message line with a URL', error: new Error(`params:\n${MARKER} https://a.test/b`) },
  { source: 'a message line like a frame', error: new Error(`a\n at ${MARKER} (/b.js:09:30)`) },
])('omits text in $source', async ({ error }) => {
  createCrashReporter(DSN).reportError(error, { operation: 'storage' });

  expect(await getSentPayload()).not.toContain(MARKER);
});

test('omits a code that is not snake_case', async () => {
  createCrashReporter(DSN).reportError(new Error(), { operation: 'sync', code: MARKER });

  expect(await getSentPayload()).not.toContain(MARKER);
});

test('omits breadcrumbs, contexts, extras, other tags and the user', async () => {
  const crashReporter = createCrashReporter(DSN);
  Sentry.getIsolationScope().addBreadcrumb({ message: MARKER });
  Sentry.setContext('journal', { text: MARKER });
  Sentry.setExtra('text', MARKER);
  Sentry.setTag('text', MARKER);
  Sentry.setUser({ email: MARKER });

  crashReporter.reportError(new Error(), { operation: 'render' });

  expect(await getSentPayload()).not.toContain(MARKER);
});
