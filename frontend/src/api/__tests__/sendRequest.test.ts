import { sendRequest } from '../sendRequest';

function waitForAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_resolve, reject) => {
    signal.addEventListener('abort', () => {
      reject(new Error('aborted'));
    });
  });
}

afterEach(() => {
  jest.useRealTimers();
});

test('fails with timeout after 30 seconds', async () => {
  jest.useFakeTimers();
  const failure = sendRequest(waitForAbort).catch((error: unknown) => error);

  await jest.advanceTimersByTimeAsync(30_000);

  expect(await failure).toMatchObject({ code: 'timeout' });
});

test("fails with the server's code", async () => {
  const response = new Response(null, { status: 400 });

  const request = sendRequest(() => Promise.resolve({ error: { code: 'invalid_code' }, response }));

  await expect(request).rejects.toMatchObject({ code: 'invalid_code', status: 400 });
});

test("fails with unexpected_response for a proxy's error page", async () => {
  const response = new Response(null, { status: 502 });

  const request = sendRequest(() => Promise.resolve({ error: '<html>', response }));

  await expect(request).rejects.toMatchObject({ code: 'unexpected_response', status: 502 });
});
