import { createSyncLoop } from '../syncLoop';

function createLoop(runPass: () => Promise<void>, isOnline = true) {
  return createSyncLoop({ runPass, isOnline: () => isOnline, onFailure: () => undefined });
}

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  jest.useRealTimers();
});

test('runs one further pass for all calls made during a pass', async () => {
  const runPass = jest.fn(() => new Promise<void>((resolve) => setTimeout(resolve, 100)));
  const loop = createLoop(runPass);
  void loop.syncNow();
  await jest.advanceTimersByTimeAsync(50);

  void loop.syncNow();
  void loop.syncNow();
  await jest.advanceTimersByTimeAsync(1000);

  expect(runPass).toHaveBeenCalledTimes(2);
});

test('retries after 1, 2 and 4 seconds', async () => {
  const runPass = jest.fn(() => Promise.reject(new Error('unreachable')));

  await createLoop(runPass).syncNow();
  await jest.advanceTimersByTimeAsync(14_999);

  expect(runPass).toHaveBeenCalledTimes(4);
});

test('runs no pass while offline', async () => {
  const runPass = jest.fn(() => Promise.resolve());

  await createLoop(runPass, false).syncNow();

  expect(runPass).not.toHaveBeenCalled();
});

test('does not retry after stop', async () => {
  const runPass = jest.fn(() => Promise.reject(new Error('unreachable')));
  const loop = createLoop(runPass);
  await loop.syncNow();

  loop.stop();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(runPass).toHaveBeenCalledTimes(1);
});
