import { Readable } from 'node:stream';

import type { ObjectStorage } from '@/functions/src/storage/objectStorage';

import { generateZip, type ZipEntry } from './generateZip';

/** Streams `entries` into a ZIP object and resolves to its size. When an entry or `onProgress` fails, nothing is stored. */
export async function storeZip(
  objectStorage: ObjectStorage,
  path: string,
  entries: AsyncIterable<ZipEntry>,
  onProgress: (writtenBytes: number) => Promise<void>,
): Promise<number> {
  let writtenBytes = 0;

  async function* generateChunks(): AsyncIterable<Buffer> {
    for await (const chunk of generateZip(entries)) {
      writtenBytes += chunk.length;
      await onProgress(writtenBytes);
      yield chunk;
    }
  }

  await objectStorage.putObject(path, Readable.from(generateChunks()), 'application/zip');
  return writtenBytes;
}
