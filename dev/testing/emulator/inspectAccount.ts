import { Readable } from 'node:stream';

import { requireAccount } from '@/functions/src/database/records';
import { type AccountCollectionName, getAccountCollection } from '@/functions/src/database/references';
import type { MultipartUpload, StoredObject } from '@/functions/src/storage/objectStorage';
import { getAccountPrefixes } from '@/functions/src/storage/storagePaths';

import { openStackObjectStorage } from './testServer';

export async function readUsage(accountId: string): Promise<{ usedBytes: number; reservedBytes: number }> {
  const { usedBytes, reservedBytes } = await requireAccount(accountId);
  return { usedBytes, reservedBytes };
}

export async function listDocumentIds(accountId: string, name: AccountCollectionName): Promise<string[]> {
  return (await getAccountCollection(accountId, name).get()).docs.map(({ id }) => id);
}

/** Returns the account's objects and unfinished uploads, as the storage itself lists them. */
export async function listStorage(accountId: string): Promise<{ objects: StoredObject[]; uploads: MultipartUpload[] }> {
  const objectStorage = await openStackObjectStorage();
  const collectByPrefix = <Item>(list: (prefix: string) => AsyncIterable<Item>): Promise<Item[]> =>
    Readable.from(getAccountPrefixes(accountId)).flatMap(list).toArray();
  return {
    objects: await collectByPrefix((prefix) => objectStorage.listObjects(prefix)),
    uploads: await collectByPrefix((prefix) => objectStorage.listMultipartUploads(prefix)),
  };
}

export async function isStorageEmpty(accountId: string): Promise<boolean> {
  const { objects, uploads } = await listStorage(accountId);
  return objects.length === 0 && uploads.length === 0;
}
