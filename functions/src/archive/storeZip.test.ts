import { randomBytes, randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';

import { openLocalTestStorage, type TestStorage } from '@/dev/objectStorage/testStorages';

import type { ZipEntry } from './generateZip';
import { storeZip } from './storeZip';

let testStorage: TestStorage;
let path: string;

beforeAll(async () => {
  testStorage = await openLocalTestStorage();
});
afterAll(() => testStorage.stop());
beforeEach(() => {
  path = `${randomUUID()}.zip`;
});

function buildEntry(
  entryPath: string,
  chunks: Iterable<Buffer> | AsyncIterable<Buffer>,
): ZipEntry & { body: Readable } {
  return { path: entryPath, body: Readable.from(chunks), modifiedAt: new Date() };
}

function storeEntries(entries: ZipEntry[], onProgress = async (_writtenBytes: number) => {}): Promise<number> {
  return storeZip(testStorage.objectStorage, path, Readable.from(entries), onProgress);
}

function* generateEndlessChunks(): Iterable<Buffer> {
  while (true) yield Buffer.alloc(65_536);
}

test('resolves to the size of the stored object', async () => {
  const bytes = await storeEntries([buildEntry('clip.mp4', [randomBytes(100)])]);

  expect(bytes).toBe(await testStorage.objectStorage.getObjectBytes(path));
});

test('stores nothing when a source fails midway', async () => {
  async function* generateFailingChunks() {
    yield randomBytes(100_000);
    throw new Error('connection reset');
  }

  await expect(storeEntries([buildEntry('clip.mp4', generateFailingChunks())])).rejects.toThrow('connection reset');

  expect(await testStorage.objectStorage.getObjectBytes(path)).toBeNull();
});

test('stops reading and stores nothing when onProgress fails', async () => {
  const entry = buildEntry('clip.mp4', generateEndlessChunks());
  const failMidway = async (writtenBytes: number) => {
    if (writtenBytes > 100_000) throw new Error('cancelled');
  };

  await expect(storeEntries([entry], failMidway)).rejects.toThrow('cancelled');

  expect(entry.body.destroyed).toBe(true);
  expect(await testStorage.objectStorage.getObjectBytes(path)).toBeNull();
});
