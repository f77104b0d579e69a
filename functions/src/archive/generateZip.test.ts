import { randomBytes } from 'node:crypto';
import { mkdtemp, open, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buffer, text } from 'node:stream/consumers';
import { promisify } from 'node:util';

import { fromBuffer, open as openZipFile, type Options, type ZipFile } from 'yauzl';

import { listZipEntries, openZipEntry, readZip } from '@/dev/testing/readZip';

import { generateZip, type ZipEntry } from './generateZip';

function buildEntry(entryPath: string, body: Iterable<Buffer>, modifiedAt = new Date()): ZipEntry {
  return { path: entryPath, body, modifiedAt };
}

async function openZip(entries: ZipEntry[]): Promise<ZipFile> {
  return promisify<Buffer, ZipFile>(fromBuffer)(await buffer(generateZip(entries)));
}

test('stores each entry byte for byte under its name', async () => {
  const chunks = [randomBytes(300), randomBytes(5)];

  const zipBytes = await buffer(generateZip([buildEntry('empty', []), buildEntry('Zoë/羽生.mp4', chunks)]));

  expect([...(await readZip(zipBytes))]).toEqual([
    ['empty', Buffer.alloc(0)],
    ['Zoë/羽生.mp4', Buffer.concat(chunks)],
  ]);
});

test('records the standard CRC-32 of an entry that arrives in several chunks', async () => {
  const [entry] = await listZipEntries(
    await openZip([buildEntry('digits', [Buffer.from('1234'), Buffer.from('56789')])]),
  );

  expect(entry!.crc32).toBe(0xcbf43926);
});

test.each([
  ['2026-10-05T16:30:08.000Z', '2026-10-05T16:30:08.000Z'],
  ['1904-01-01T00:00:00.000Z', '1980-01-01T00:00:00.000Z'],
])('records the time %s as %s', async (time, expectedTime) => {
  const [entry] = await listZipEntries(await openZip([buildEntry('clip', [], new Date(time))]));

  expect(entry!.getLastModDate({ timezone: 'UTC' }).toISOString()).toBe(expectedTime);
});

test('locates an entry that starts beyond 4 GB', async () => {
  const zeroChunk = Buffer.alloc(2 ** 24);
  const largeEntries = [1, 2].map((index) => buildEntry(`large-${index}`, Array(2 ** 7).fill(zeroChunk)));
  const directory = await mkdtemp(path.join(tmpdir(), 'rinkreel-zip-'));
  const file = path.join(directory, 'sparse.zip');

  try {
    // Skipping the zero chunks leaves holes, so the file takes no disk space.
    const handle = await open(file, 'w');
    let position = 0;
    for await (const chunk of generateZip([...largeEntries, buildEntry('last', [Buffer.from('content')])])) {
      if (chunk !== zeroChunk) await handle.write(chunk, { position });
      position += chunk.length;
    }
    await handle.close();

    const zipFile = await promisify<string, Options, ZipFile>(openZipFile)(file, { autoClose: false });
    const lastEntry = (await listZipEntries(zipFile)).at(-1)!;
    expect(lastEntry.relativeOffsetOfLocalHeader).toBeGreaterThan(2 ** 32);
    expect(await text(await openZipEntry(zipFile, lastEntry))).toBe('content');
    zipFile.close();
  } finally {
    await rm(directory, { recursive: true });
  }
});
