import { createAutosaver } from '../autosaver';

const createSave = () => jest.fn(() => Promise.resolve());

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  jest.useRealTimers();
});

test('saves within 500 ms while typing continues', async () => {
  const autosaver = createAutosaver(() => undefined);
  const latestSave = createSave();

  autosaver.schedule(createSave());
  await jest.advanceTimersByTimeAsync(300);
  autosaver.schedule(latestSave);
  await jest.advanceTimersByTimeAsync(200);

  expect(latestSave).toHaveBeenCalledTimes(1);
});

test('reports saved after typing stops', async () => {
  const autosaver = createAutosaver(() => undefined);

  autosaver.schedule(createSave());
  await jest.advanceTimersByTimeAsync(500);

  expect(autosaver.statusStore.getState()).toBe('saved');
});

test('reports failed when the save rejects', async () => {
  const autosaver = createAutosaver(() => undefined);

  autosaver.schedule(() => Promise.reject(new Error('disk full')));
  await autosaver.flush();

  expect(autosaver.statusStore.getState()).toBe('failed');
});

test('runs a failed save again on flush', async () => {
  const autosaver = createAutosaver(() => undefined);
  autosaver.schedule(createSave().mockRejectedValueOnce(new Error('disk full')));
  await autosaver.flush();

  await autosaver.flush();

  expect(autosaver.statusStore.getState()).toBe('saved');
});

test('runs no save after cancel', async () => {
  const autosaver = createAutosaver(() => undefined);
  const save = createSave();
  autosaver.schedule(save);

  autosaver.cancel();
  await jest.advanceTimersByTimeAsync(1000);

  expect(save).not.toHaveBeenCalled();
});
