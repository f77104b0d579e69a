// The records of the ZIP format. Section numbers refer to PKWARE's APPNOTE.TXT.

export interface ZipEntryInfo {
  name: Buffer;
  modifiedAt: Date;
  /** The position of the entry's local header in the file. */
  offsetBytes: number;
  checksum: number;
  bytes: number;
}

/** A little-endian unsigned integer. */
type Field = [byteCount: 2 | 4 | 8, value: number];

/** In a 16- or 32-bit field, the largest value means that a ZIP64 record holds the real one. */
const MAX_UINT16 = 0xffff;
const MAX_UINT32 = 0xffffffff;

const ZIP64_VERSION = 45;
const UNIX_HOST = 3 << 8;
const UNIX_FILE_ATTRIBUTES = 0o100644 * 2 ** 16;
const HAS_DATA_DESCRIPTOR_FLAG = 1 << 3;
const UTF8_NAME_FLAG = 1 << 11;
const STORE_METHOD = 0;
const DOS_TIME_RANGE_MS = [Date.UTC(1980, 0, 1), Date.UTC(2107, 0, 1)] as const;

/** Throws a RangeError when a value exceeds its field, such as the size of an entry of 4 GB. */
function encodeFields(...fields: Field[]): Buffer {
  const buffer = Buffer.alloc(fields.reduce((sum, [byteCount]) => sum + byteCount, 0));
  let position = 0;
  for (const [byteCount, value] of fields) {
    position =
      byteCount === 8
        ? buffer.writeBigUInt64LE(BigInt(value), position)
        : buffer.writeUIntLE(value, position, byteCount);
  }
  return buffer;
}

/** The fields from "version needed" to "file name length", which the local and the central header share. */
function listHeaderFields({ name, modifiedAt, checksum, bytes }: ZipEntryInfo): Field[] {
  const [minTimeMs, maxTimeMs] = DOS_TIME_RANGE_MS;
  const time = new Date(Math.min(maxTimeMs, Math.max(minTimeMs, modifiedAt.getTime())));
  return [
    [2, ZIP64_VERSION],
    [2, HAS_DATA_DESCRIPTOR_FLAG | UTF8_NAME_FLAG],
    [2, STORE_METHOD],
    [2, (time.getUTCHours() << 11) | (time.getUTCMinutes() << 5) | (time.getUTCSeconds() >> 1)],
    [2, ((time.getUTCFullYear() - 1980) << 9) | ((time.getUTCMonth() + 1) << 5) | time.getUTCDate()],
    [4, checksum],
    [4, bytes], // compressed size
    [4, bytes],
    [2, name.length],
  ];
}

/** Section 4.3.7. `checksum` and `bytes` are still zero; the data descriptor supplies them. */
export function encodeLocalHeader(entry: ZipEntryInfo): Buffer {
  return Buffer.concat([encodeFields([4, 0x04034b50], ...listHeaderFields(entry), [2, 0]), entry.name]);
}

/** Section 4.3.9. */
export function encodeDataDescriptor({ checksum, bytes }: ZipEntryInfo): Buffer {
  return encodeFields([4, 0x08074b50], [4, checksum], [4, bytes], [4, bytes]);
}

/** Section 4.3.12, with the ZIP64 extra field of section 4.5.3 when the offset needs it. */
export function encodeCentralHeader(entry: ZipEntryInfo): Buffer {
  const extraField =
    entry.offsetBytes < MAX_UINT32 ? Buffer.alloc(0) : encodeFields([2, 0x0001], [2, 8], [8, entry.offsetBytes]);
  const header = encodeFields(
    [4, 0x02014b50],
    [2, UNIX_HOST | ZIP64_VERSION],
    ...listHeaderFields(entry),
    [2, extraField.length],
    [2, 0], // comment length
    [2, 0], // disk number
    [2, 0], // internal attributes
    [4, UNIX_FILE_ATTRIBUTES],
    [4, Math.min(entry.offsetBytes, MAX_UINT32)],
  );
  return Buffer.concat([header, entry.name, extraField]);
}

/** Section 4.3.16, preceded by the ZIP64 record and locator of sections 4.3.14 and 4.3.15 when a value needs them. */
export function encodeEndRecords(entryCount: number, directoryOffsetBytes: number, directoryBytes: number): Buffer {
  const endRecord = encodeFields(
    [4, 0x06054b50],
    [4, 0], // disk numbers
    [2, Math.min(entryCount, MAX_UINT16)], // on this disk
    [2, Math.min(entryCount, MAX_UINT16)],
    [4, directoryBytes],
    [4, Math.min(directoryOffsetBytes, MAX_UINT32)],
    [2, 0], // comment length
  );
  if (entryCount < MAX_UINT16 && directoryOffsetBytes < MAX_UINT32) return endRecord;

  const zip64Record = encodeFields(
    [4, 0x06064b50],
    [8, 44], // size of the remaining fields
    [2, UNIX_HOST | ZIP64_VERSION],
    [2, ZIP64_VERSION],
    [8, 0], // disk numbers
    [8, entryCount], // on this disk
    [8, entryCount],
    [8, directoryBytes],
    [8, directoryOffsetBytes],
  );
  const zip64Locator = encodeFields(
    [4, 0x07064b50],
    [4, 0], // disk number
    [8, directoryOffsetBytes + directoryBytes],
    [4, 1], // disk count
  );
  return Buffer.concat([zip64Record, zip64Locator, endRecord]);
}
