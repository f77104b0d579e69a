import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import { promisify } from 'node:util';

import { type Entry, fromBuffer, type Options, type ZipFile } from 'yauzl';

export interface ZipContent {
  content: Buffer;
  isCompressed: boolean;
}

/** Reads every entry of a ZIP file by its path, with a reader that shares no code with the writer. */
export async function readZip(zipBytes: Buffer): Promise<Map<string, ZipContent>> {
  const zipFile = await promisify<Buffer, Options, ZipFile>(fromBuffer)(zipBytes, { strictFileNames: true });
  const entries: Entry[] = [];
  await once(
    zipFile.on('entry', (entry: Entry) => entries.push(entry)),
    'end',
  );

  const contentsByPath = new Map<string, ZipContent>();
  for (const entry of entries) {
    const stream = await promisify(zipFile.openReadStream).call(zipFile, entry);
    contentsByPath.set(entry.fileName, { content: await buffer(stream), isCompressed: entry.isCompressed() });
  }
  return contentsByPath;
}
