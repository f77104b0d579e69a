import { Readable } from 'node:stream';

import { getApps, initializeApp } from 'firebase-admin/app';

import { LocalObjectStorage } from '@/dev/objectStorage/localObjectStorage';
import { DIRECTORY_ROUTE } from '@/dev/objectStorage/objectStorageServer';
import { getServiceUrl, getStackAddresses } from '@/dev/stack/stackAddresses';
import { toStoragePath } from '@/functions/src/storage/storagePaths';

/** Points the Admin SDK, and with it the server's modules, at the stack. It throws when no stack is configured. */
export function connectToStack(): void {
  const { projectId } = getStackAddresses();
  if (getApps().length === 0) initializeApp({ projectId });
}

/** Returns the object storage that the stack's functions use. */
export async function openStackObjectStorage(): Promise<LocalObjectStorage> {
  const baseUrl = getServiceUrl(getStackAddresses(), 'objectStorage');
  const response = await fetch(new URL(DIRECTORY_ROUTE, baseUrl));
  return new LocalObjectStorage((await response.json()) as string, baseUrl);
}

/** Stores an object as the server would, without a record or a ledger entry. */
export async function putObject(accountId: string, key: string, content: Buffer): Promise<void> {
  const objectStorage = await openStackObjectStorage();
  await objectStorage.putObject(toStoragePath(accountId, key), Readable.from([content]), 'video/mp4');
}
