import { AppError, getErrorCode, type ErrorCode } from '@/domain/errors';
import type { Tombstone } from '@/domain/records/collections';
import { buildDeleteEdit, listReferencedParents, type Edit } from '@/lib/log/edits';
import { isLogCollection } from '@/lib/log/logState';

import { dropMove } from './failedMoves';
import type { OutboxEntry } from './outbox';
import type { PulledCollectionName, RemoteLog } from './remoteLog';
import type { Replica } from './replica';

/** The errors that a repeated write would meet again. Every other error is transient. */
const REFUSAL_CODES: readonly ErrorCode[] = ['permissionDenied', 'notFound', 'invalidRequest'];

function applyTombstone(replica: Replica, { collection, id }: Tombstone): Promise<void> {
  return replica.applyChanges('tombstones', { documents: [{ id, collection }], cursorMs: null });
}

/** Copies the server's current version of a document into the snapshot. Returns whether it exists. */
async function pullDocument(
  replica: Replica,
  remoteLog: RemoteLog,
  name: PulledCollectionName,
  id: string,
): Promise<boolean> {
  const documentCount = await replica.applyRead(name, async () => {
    const document = await remoteLog.readDocument(name, id);
    return document === null ? [] : [document];
  });
  return documentCount > 0;
}

async function pullRecord(replica: Replica, remoteLog: RemoteLog, { collection, id }: Edit): Promise<boolean> {
  return !isLogCollection(collection) || pullDocument(replica, remoteLog, collection, id);
}

async function confirmEntry(replica: Replica, remoteLog: RemoteLog, entry: OutboxEntry): Promise<void> {
  const { edit } = entry;
  if (edit.kind === 'delete') return applyTombstone(replica, edit);
  if (await pullRecord(replica, remoteLog, edit)) return replica.outbox.remove([entry]);
  if (await pullDocument(replica, remoteLog, 'tombstones', edit.id)) return;
  throw new AppError('internal', `${edit.collection}/${edit.id} is missing after a successful ${edit.kind}`);
}

/**
 * Drops an edit that lost against a deletion, and marks any other as refused. When the caller has lost all access, the
 * reads here reject too, so the edit stays queued for the next sign-in.
 */
async function handleRefusal(
  replica: Replica,
  remoteLog: RemoteLog,
  entry: OutboxEntry,
  code: ErrorCode,
): Promise<void> {
  const { edit } = entry;
  if (await pullDocument(replica, remoteLog, 'tombstones', edit.id)) return;
  await pullRecord(replica, remoteLog, edit);

  for (const parent of listReferencedParents(edit)) {
    if (!(await pullDocument(replica, remoteLog, 'tombstones', parent.id))) continue;
    if (edit.kind === 'update') return dropMove(replica, entry, parent.id);
    // The server's cascade cannot reach a record that it never stored, so its tombstone is written here.
    await remoteLog.write(buildDeleteEdit(edit.collection, edit.id));
    return applyTombstone(replica, edit);
  }
  await replica.outbox.update(entry, { refusalCode: code });
}

/** Sends one entry, and removes it or marks it as refused. Rejects on a transient error, leaving the entry queued. */
export async function sendOutboxEntry(replica: Replica, remoteLog: RemoteLog, entry: OutboxEntry): Promise<void> {
  try {
    await remoteLog.write(entry.edit);
  } catch (error) {
    const code = getErrorCode(error);
    if (!REFUSAL_CODES.includes(code)) throw error;
    return handleRefusal(replica, remoteLog, entry, code);
  }
  await confirmEntry(replica, remoteLog, entry);
}
