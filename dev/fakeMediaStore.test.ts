import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { buildObjectKey } from '@/domain/objectKeys';

import { FakeMediaStore } from './fakeMediaStore';

const KEY = buildObjectKey('original', 'media-1');
const FILE = { uri: 'file:///clip.mp4', bytes: 4 };
const readClip = async () => Buffer.from('clip');

test('writes an object to its directory', async () => {
  const directory = await mkdtemp(path.join(tmpdir(), 'fake-media-store-'));
  try {
    const store = new FakeMediaStore({ readFile: readClip, directory });

    await store.putObject(KEY, FILE, jest.fn());

    expect(await readFile(fileURLToPath(await store.getUrl(KEY)), 'utf8')).toBe('clip');
  } finally {
    await rm(directory, { recursive: true });
  }
});

test('refuses an object beyond the quota before any progress', async () => {
  const store = new FakeMediaStore({ readFile: readClip, getAvailableBytes: () => 3 });
  const onProgress = jest.fn();

  await expect(store.putObject(KEY, FILE, onProgress)).rejects.toMatchObject({ code: 'quotaExceeded' });
  expect(onProgress).not.toHaveBeenCalled();
});
