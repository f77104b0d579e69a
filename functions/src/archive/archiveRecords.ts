import { randomUUID } from 'node:crypto';

import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';
import type { Transaction } from 'firebase-admin/firestore';

import { buildObjectKey } from '@/domain/objectKeys';
import { requireAccount, runTransaction } from '@/functions/src/database/records';
import { getAccountCollection, getRecordReference } from '@/functions/src/database/references';
import type { ObjectStorage } from '@/functions/src/storage/objectStorage';
import { toStoragePath } from '@/functions/src/storage/storagePaths';

const ARCHIVE_LIFETIME_DAYS = 7;
const QUEUE_TIMEOUT_MINUTES = 60;
const HEARTBEAT_TIMEOUT_MINUTES = 3;

/** A document of `accounts/{accountId}/archives`. Instants are ISO strings. */
export interface Archive {
  id: string;
  state: 'queued' | 'running' | 'done' | 'failed';
  progressFraction: number;
  bytes: number;
  outputKey: string | null;
  createdAt: string;
  /** An archive that is still queued or running after this instant has lost its task, and counts as failed. */
  deadlineAt: string;
  expiresAt: string;
}

export function isInProgress({ state, deadlineAt }: Archive): boolean {
  return (state === 'queued' || state === 'running') && new Date(deadlineAt) > new Date();
}

/** Returns the archives newest first. */
export async function listArchives(accountId: string, transaction?: Transaction): Promise<Archive[]> {
  const query = getAccountCollection(accountId, 'archives').orderBy('createdAt', 'desc');
  const { docs } = await (transaction ? transaction.get(query) : query.get());
  return docs.map((document) => document.data() as Archive);
}

/** Resolves to the id of a new queued archive, or to null while another one is in progress. */
export function queueArchive(accountId: string): Promise<string | null> {
  return runTransaction(async (transaction) => {
    await requireAccount(accountId, transaction);
    if ((await listArchives(accountId, transaction)).some(isInProgress)) return null;

    const now = new Date();
    const archive: Archive = {
      id: randomUUID(),
      state: 'queued',
      progressFraction: 0,
      bytes: 0,
      outputKey: null,
      createdAt: now.toISOString(),
      deadlineAt: addMinutes(now, QUEUE_TIMEOUT_MINUTES).toISOString(),
      expiresAt: addDays(now, ARCHIVE_LIFETIME_DAYS).toISOString(),
    };
    transaction.create(getRecordReference(accountId, 'archives', archive.id), archive);
    return archive.id;
  });
}

/** Applies `changes` and extends the deadline. Resolves to false, without a change, unless the state is `expectedState`. */
export function advanceArchive(
  accountId: string,
  archiveId: string,
  expectedState: Archive['state'],
  changes: Partial<Archive>,
): Promise<boolean> {
  const reference = getRecordReference(accountId, 'archives', archiveId);
  return runTransaction(async (transaction) => {
    if ((await transaction.get(reference)).get('state') !== expectedState) return false;
    const deadlineAt = addMinutes(new Date(), HEARTBEAT_TIMEOUT_MINUTES).toISOString();
    transaction.update(reference, { ...changes, deadlineAt });
    return true;
  });
}

export async function deleteArchive(objectStorage: ObjectStorage, accountId: string, archiveId: string): Promise<void> {
  await getRecordReference(accountId, 'archives', archiveId).delete();
  await objectStorage.deleteObject(toStoragePath(accountId, buildObjectKey('archive', archiveId)));
}
