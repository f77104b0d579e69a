import { MemoryCloud } from '@/dev/testing/memory/memoryCloud';
import type { FileTransport } from '@/dev/testing/memory/memoryFileStore';
import { MemoryFileStore } from '@/dev/testing/memory/memoryFileStore';
import { completeUploadContract, createUploadContract, getDownloadUrlsContract } from '@/domain/api/uploads';
import { MEDIA_SIZE_LIMIT_BYTES } from '@/domain/limits';
import { buildObjectKey } from '@/domain/objectKeys';

import { createSignedUrlMediaStore, STALL_TIMEOUT_MS } from './signedUrlMediaStore';

const KEY = buildObjectKey('original', 'media-1');
const PART_BYTES = 100;
const PART_OFFSETS = [0, 100, 200];
const URL_LIFETIME_MS = 3_600_000;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** The URL of each part is its offset. */
function createStore() {
  const cloud = new MemoryCloud();
  const storedOffsets = new Set<number>();
  const put = jest.fn<Promise<number>, Parameters<FileTransport['put']>>(async (url) => {
    storedOffsets.add(Number(url));
    return 200;
  });
  cloud.handleFunction(createUploadContract, () => ({
    isComplete: false,
    missingParts: PART_OFFSETS.map((offsetBytes, index) => ({
      partNumber: index + 1,
      offsetBytes,
      bytes: PART_BYTES,
      url: String(offsetBytes),
    })).filter(({ offsetBytes }) => !storedOffsets.has(offsetBytes)),
  }));
  cloud.handleFunction(completeUploadContract, () => ({}));
  cloud.handleFunction(getDownloadUrlsContract, ({ keys }) => ({
    urlsByKey: Object.fromEntries(keys.map((key) => [key, `${key}?signature=${cloud.calls.length}`])),
    expiresInMs: URL_LIFETIME_MS,
  }));
  const fileStore = new MemoryFileStore({ put, get: jest.fn() });
  const file = { uri: fileStore.addCacheFile(300), bytes: 300 };
  return { store: createSignedUrlMediaStore(cloud.callFunction, fileStore), cloud, put, storedOffsets, file };
}

describe('putObject', () => {
  test('counts the stored parts in its progress', async () => {
    const { store, storedOffsets, file } = createStore();
    storedOffsets.add(0);
    const onProgress = jest.fn();

    await store.putObject(KEY, file, onProgress);

    expect(onProgress.mock.calls.flat()).toEqual([100, 200, 300]);
  });

  test('renews expired URLs and continues', async () => {
    const { store, put, storedOffsets, file } = createStore();
    put.mockImplementationOnce(async () => (storedOffsets.add(0), 200)).mockResolvedValueOnce(403);

    await store.putObject(KEY, file, jest.fn());

    expect(put.mock.calls.map(([url]) => url)).toEqual(['0', '100', '100', '200']);
  });

  test('rejects when a fresh URL is refused', async () => {
    const { store, put, file } = createStore();
    put.mockResolvedValue(403);

    await expect(store.putObject(KEY, file, jest.fn())).rejects.toMatchObject({ code: 'uploadIncomplete' });
  });

  test('cancels a part that makes no progress', async () => {
    const { store, put, file } = createStore();
    put.mockImplementation(
      (_url, _body, signal) => new Promise((_resolve, reject) => signal?.addEventListener('abort', reject)),
    );

    const outcome = store.putObject(KEY, file, jest.fn()).catch((error: unknown) => error);
    await jest.advanceTimersByTimeAsync(STALL_TIMEOUT_MS);

    expect(await outcome).toMatchObject({ code: 'offline' });
  });

  test('refuses a file of 500 MB without a request', async () => {
    const { store, cloud, file } = createStore();

    await expect(store.putObject(KEY, { ...file, bytes: MEDIA_SIZE_LIMIT_BYTES }, jest.fn())).rejects.toMatchObject({
      code: 'fileTooLarge',
    });
    expect(cloud.calls).toEqual([]);
  });
});

describe('getUrl', () => {
  async function resolveUrl(url: Promise<string>) {
    await jest.runAllTimersAsync();
    return url;
  }

  test('signs concurrent requests in one call', async () => {
    const { store, cloud } = createStore();

    await Promise.all(['a', 'b', 'c'].map((id) => store.getUrl(buildObjectKey('thumbnail', id))).map(resolveUrl));

    expect(cloud.calls).toHaveLength(1);
  });

  test('returns the same URL while it is fresh', async () => {
    const { store } = createStore();
    const firstUrl = await resolveUrl(store.getUrl(KEY));

    jest.advanceTimersByTime(URL_LIFETIME_MS / 4);

    expect(await resolveUrl(store.getUrl(KEY))).toBe(firstUrl);
  });

  test.each([
    ['nears its expiry', URL_LIFETIME_MS * 0.9],
    ['has an unknown age, because the clock was set back', -URL_LIFETIME_MS],
  ])('renews a URL that %s', async (_description, clockChangeMs) => {
    const { store } = createStore();
    const firstUrl = await resolveUrl(store.getUrl(KEY));

    jest.setSystemTime(Date.now() + clockChangeMs);

    expect(await resolveUrl(store.getUrl(KEY))).not.toBe(firstUrl);
  });
});
