import { type CollectionReference, type DocumentData, Timestamp } from 'firebase-admin/firestore';

import { BRAND_NAME } from '@/domain/brand';
import { iterateDocuments } from '@/functions/src/database/iterateDocuments';
import { requireAccount } from '@/functions/src/database/records';
import { getAccountReference } from '@/functions/src/database/references';
import type { ObjectStorage } from '@/functions/src/storage/objectStorage';
import { toStoragePath } from '@/functions/src/storage/storagePaths';

import type { ArchiveFile } from './archiveFiles';
import type { ZipEntry } from './generateZip';

const INTRODUCTION = `Your ${BRAND_NAME} data

Skaters   Your videos and photos exactly as they were uploaded, by skater and date, and your highlight videos.
Music     The music that you uploaded for highlight videos.
Data      Everything else that is stored about your account, as JSON. files.json links each file to its record.

A clip that was not backed up when this download was prepared is not included.
`;

function toJsonValue(value: unknown): unknown {
  if (value instanceof Timestamp) return value.toDate().toISOString();
  return Buffer.isBuffer(value) ? value.toString('base64') : value;
}

function formatDocument(fields: DocumentData): string {
  const jsonFields = Object.entries(fields).map(([name, value]) => [name, toJsonValue(value)]);
  return JSON.stringify(Object.fromEntries(jsonFields), null, 2);
}

async function* formatCollection(collection: CollectionReference): AsyncIterable<Buffer> {
  yield Buffer.from('[');
  let separator = '\n';
  for await (const document of iterateDocuments(collection)) {
    yield Buffer.from(separator + formatDocument({ id: document.id, ...document.data() }));
    separator = ',\n';
  }
  yield Buffer.from('\n]\n');
}

function createTextEntry(path: string, text: string): ZipEntry {
  return { path, body: [Buffer.from(text)], modifiedAt: new Date() };
}

/** Yields each file, and then an index that links the files to their records. */
export async function* generateFileEntries(
  objectStorage: ObjectStorage,
  accountId: string,
  files: ArchiveFile[],
): AsyncIterable<ZipEntry> {
  // The path is null for an object that was deleted after the list was made.
  const fileIndex: { recordId: string; path: string | null }[] = [];
  for (const { recordId, key, path, modifiedAt } of files) {
    const body = await objectStorage.readObject(toStoragePath(accountId, key));
    fileIndex.push({ recordId, path: body && path });
    if (body) yield { path, body, modifiedAt };
  }
  yield createTextEntry('Data/files.json', JSON.stringify(fileIndex, null, 2));
}

/** Yields every subcollection that exists, so that a new collection needs no change here, and then the files. */
export async function* generateArchiveEntries(
  objectStorage: ObjectStorage,
  accountId: string,
  files: ArchiveFile[],
): AsyncIterable<ZipEntry> {
  yield createTextEntry('README.txt', INTRODUCTION);
  yield createTextEntry('Data/account.json', formatDocument(await requireAccount(accountId)));
  for (const collection of await getAccountReference(accountId).listCollections()) {
    yield { path: `Data/${collection.id}.json`, body: formatCollection(collection), modifiedAt: new Date() };
  }
  yield* generateFileEntries(objectStorage, accountId, files);
}
