import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { createFileSharing } from '../fileSharing';

const mockFiles = new Map<string, Uint8Array>();

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'cache' },
  Directory: jest.fn(() => ({
    exists: true,
    delete: () => {
      mockFiles.clear();
    },
  })),
  File: jest.fn((_directory: unknown, name: string) => ({
    uri: name,
    create: jest.fn(),
    write: (bytes: Uint8Array) => mockFiles.set(name, bytes),
  })),
}));

const REQUEST = { url: 'https://api.understory.test/export', token: 'token', fileName: 'a.json' };
const BYTES = new Uint8Array([123, 125]);
const fetchMock = jest.fn();

beforeEach(() => {
  jest.useFakeTimers();
  jest.mocked(shareAsync).mockReset();
  globalThis.fetch = fetchMock;
  fetchMock.mockResolvedValue({ ok: true, arrayBuffer: () => Promise.resolve(BYTES.buffer) });
});

afterEach(() => {
  jest.clearAllTimers();
  jest.useRealTimers();
});

test('downloads with the bearer token', async () => {
  await createFileSharing().shareDownload(REQUEST);

  expect(fetchMock).toHaveBeenLastCalledWith(
    REQUEST.url,
    expect.objectContaining({ headers: { Authorization: 'Bearer token' } }),
  );
});

test('shares a file that holds the response body', async () => {
  let sharedBytes: Uint8Array | undefined;
  jest.mocked(shareAsync).mockImplementation((uri) => {
    sharedBytes = mockFiles.get(uri);
    return Promise.resolve();
  });

  await createFileSharing().shareDownload(REQUEST);

  expect(sharedBytes).toEqual(BYTES);
});

test('rejects with the HTTP status', async () => {
  fetchMock.mockResolvedValue({ ok: false, status: 401 });

  await expect(createFileSharing().shareDownload(REQUEST)).rejects.toMatchObject({ status: 401 });
});

test('keeps the file after the sheet closes on Android only', async () => {
  await createFileSharing().shareDownload(REQUEST);

  expect(mockFiles.has('a.json')).toBe(Platform.OS === 'android');
});

test('leaves no file two minutes after sharing', async () => {
  await createFileSharing().shareDownload(REQUEST);

  jest.advanceTimersByTime(120_000);

  expect(mockFiles.size).toBe(0);
});

test('leaves no file two minutes after sharing fails', async () => {
  jest.mocked(shareAsync).mockRejectedValue(new Error('No activity'));

  await expect(createFileSharing().shareDownload(REQUEST)).rejects.toThrow('No activity');
  jest.advanceTimersByTime(120_000);

  expect(mockFiles.size).toBe(0);
});

test('deletes a file left by the previous process', () => {
  mockFiles.set('old.json', BYTES);

  createFileSharing();

  expect(mockFiles.size).toBe(0);
});
