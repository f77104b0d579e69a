import { PassThrough, type Readable } from 'node:stream';
import { finished, pipeline } from 'node:stream/promises';

import { ZipFile } from 'yazl';

import type { ObjectStorage } from '@/functions/src/storage/objectStorage';

export interface ZipEntry {
  path: string;
  body: Readable;
  isCompressed: boolean;
  modifiedAt?: Date;
}

/** Requests the next entry only after the previous one has been read, so that one source is open at a time. */
async function addEntries(zipFile: ZipFile, entries: AsyncIterable<ZipEntry>, signal: AbortSignal): Promise<void> {
  for await (const { path, body, isCompressed, modifiedAt } of entries) {
    try {
      zipFile.addReadStream(body, path, { compress: isCompressed, mtime: modifiedAt });
      await finished(body, { signal });
    } finally {
      body.destroy();
    }
  }
  zipFile.end();
}

/**
 * Streams `entries` into a ZIP object at `path` and resolves to its size. ZIP64 records are written where an offset or
 * a count needs them. When an entry or `onProgress` fails, nothing is stored.
 */
export async function storeZip(
  objectStorage: ObjectStorage,
  path: string,
  entries: AsyncIterable<ZipEntry>,
  onProgress: (writtenBytes: number) => Promise<void>,
): Promise<number> {
  const zipFile = new ZipFile();
  const body = new PassThrough();
  const abortController = new AbortController();
  const { signal } = abortController;
  let writtenBytes = 0;

  async function* countBytes(chunks: AsyncIterable<Buffer | string>): AsyncIterable<Buffer | string> {
    for await (const chunk of chunks) {
      writtenBytes += chunk.length;
      await onProgress(writtenBytes);
      yield chunk;
    }
  }

  const stages = [
    addEntries(zipFile, entries, signal),
    pipeline(zipFile.outputStream, countBytes, body, { signal }),
    objectStorage.putObject(path, body, 'application/zip'),
  ];
  await Promise.all(stages.map((stage) => stage.catch((error: unknown) => abortController.abort(error))));
  signal.throwIfAborted();
  return writtenBytes;
}
