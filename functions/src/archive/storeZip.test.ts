import { randomBytes, randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';

import { openLocalTestStorage, type TestStorage } from '@/dev/objectStorage/testStorages';
import { readZip } from '@/dev/testing/readZip';

import { storeZip, type ZipEntry } from './storeZip';

let testStorage: TestStorage;
let path: string;

beforeAll(async () => {
  testStorage = await openLocalTestStorage();
});
afterAll(() => testStorage.stop());
beforeEach(() => {
  path = `${randomUUID()}.zip`;
});

function buildEntry(entryPath: string, chunks: Iterable<Buffer> | AsyncIterable<Buffer>): ZipEntry {
  return { path: entryPath, body: Readable.from(chunks, { objectMode: false }), isCompressed: false };
}

function storeEntries(entries: ZipEntry[], onProgress = async () => {}): Promise<number> {
  return storeZip(testStorage.objectStorage, path, Readable.from(entries), onProgress);
}

function* generateEndlessChunks(): Iterable<Buffer> {
  while (true) yield Buffer.alloc(65_536);
}

test('stores each entry byte for byte under its name', async () => {
  const content = randomBytes(300_000);
  await storeEntries([buildEntry('empty', []), buildEntry('Zoë/clip.mp4', [content])]);

  const entries = await readZip(await buffer((await testStorage.objectStorage.readObject(path))!));

  expect([...entries.keys()]).toEqual(['empty', 'Zoë/clip.mp4']);
  expect(entries.get('Zoë/clip.mp4')!.content.equals(content)).toBe(true);
});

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

test('closes the source when onProgress fails', async () => {
  const entry = buildEntry('clip.mp4', generateEndlessChunks());

  await expect(storeEntries([entry], () => Promise.reject(new Error('cancelled')))).rejects.toThrow('cancelled');

  expect(entry.body.destroyed).toBe(true);
});

test('closes the source when the storage fails', async () => {
  const entry = buildEntry('clip.mp4', generateEndlessChunks());
  jest.spyOn(testStorage.objectStorage, 'putObject').mockRejectedValueOnce(new Error('bucket is unreachable'));

  await expect(storeEntries([entry])).rejects.toThrow('bucket is unreachable');

  expect(entry.body.destroyed).toBe(true);
});
