import { crc32 } from 'node:zlib';

import {
  encodeCentralHeader,
  encodeDataDescriptor,
  encodeEndRecords,
  encodeLocalHeader,
  type ZipEntryInfo,
} from './zipRecords';

export interface ZipEntry {
  path: string;
  /** Less than 4 GB. The whole file has no such limit. */
  body: AsyncIterable<Buffer> | Iterable<Buffer>;
  modifiedAt: Date;
}

async function* generateEntry({ body }: ZipEntry, info: ZipEntryInfo): AsyncIterable<Buffer> {
  yield encodeLocalHeader(info);
  for await (const chunk of body) {
    info.checksum = crc32(chunk, info.checksum);
    info.bytes += chunk.length;
    yield chunk;
  }
  yield encodeDataDescriptor(info);
}

/**
 * Yields an uncompressed ZIP file, reading one entry at a time. It replaces a library because the native CRC-32 is ten
 * times as fast as yazl's, which took longer than reading and writing the data.
 */
export async function* generateZip(entries: AsyncIterable<ZipEntry> | Iterable<ZipEntry>): AsyncIterable<Buffer> {
  const centralHeaders: Buffer[] = [];
  let offsetBytes = 0;

  for await (const entry of entries) {
    const info = { name: Buffer.from(entry.path), modifiedAt: entry.modifiedAt, offsetBytes, checksum: 0, bytes: 0 };
    for await (const chunk of generateEntry(entry, info)) {
      offsetBytes += chunk.length;
      yield chunk;
    }
    centralHeaders.push(encodeCentralHeader(info));
  }

  const centralDirectory = Buffer.concat(centralHeaders);
  yield centralDirectory;
  yield encodeEndRecords(centralHeaders.length, offsetBytes, centralDirectory.length);
}
