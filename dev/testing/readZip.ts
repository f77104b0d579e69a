import { once } from 'node:events';
import type { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { promisify } from 'node:util';

import { type Entry, fromBuffer, type Options, type ZipFile } from 'yauzl';

export async function listZipEntries(zipFile: ZipFile): Promise<Entry[]> {
  const entries: Entry[] = [];
  zipFile.on('entry', (entry: Entry) => entries.push(entry));
  await once(zipFile, 'end');
  return entries;
}

export function openZipEntry(zipFile: ZipFile, entry: Entry): Promise<Readable> {
  return promisify<Entry, Readable>(zipFile.openReadStream.bind(zipFile))(entry);
}

/** Returns the content of each entry by its path, read by a library that shares no code with the writer. */
export async function readZip(zipBytes: Buffer): Promise<Map<string, Buffer>> {
  const zipFile = await promisify<Buffer, Options, ZipFile>(fromBuffer)(zipBytes, { strictFileNames: true });
  const contentsByPath = new Map<string, Buffer>();
  for (const entry of await listZipEntries(zipFile)) {
    contentsByPath.set(entry.fileName, await buffer(await openZipEntry(zipFile, entry)));
  }
  return contentsByPath;
}
