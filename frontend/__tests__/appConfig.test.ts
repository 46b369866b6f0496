import createReleaseConfig from '../app.config';

function setEnvironment(variables: Record<string, string>): void {
  jest.replaceProperty(process, 'env', { NODE_ENV: 'test', ...variables });
}

afterEach(() => {
  jest.restoreAllMocks();
});

test.each(['', 'http://api.understory.test', 'https://'])('rejects the API URL "%s"', (apiUrl) => {
  setEnvironment({ UNDERSTORY_API_URL: apiUrl });

  expect(createReleaseConfig).toThrow('UNDERSTORY_API_URL must be an https URL');
});

test('removes the trailing slash of the API URL', () => {
  setEnvironment({ UNDERSTORY_API_URL: 'https://api.understory.test/' });

  expect(createReleaseConfig().extra).toEqual({ apiUrl: 'https://api.understory.test' });
});

test('passes the Sentry DSN to the app', () => {
  setEnvironment({
    UNDERSTORY_API_URL: 'https://api.understory.test',
    UNDERSTORY_SENTRY_DSN: 'https://key@sentry.test/1',
  });

  expect(createReleaseConfig().extra).toMatchObject({ sentryDsn: 'https://key@sentry.test/1' });
});
