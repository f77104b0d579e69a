import type { Tombstone } from '@/domain/records/collections';
import { buildCreateEdit, listReferencedParents, type Edit } from '@/lib/log/edits';
import { isLogCollection } from '@/lib/log/logState';

import type { OutboxEntry } from './outbox';
import type { Replica } from './replica';

/** Returns the ids of the record's ancestors, as the server last reported them. */
function listServerAncestorIds(replica: Replica, { collection, id }: Tombstone): string[] {
  const record = isLogCollection(collection) ? replica.getSnapshotRecord(collection, id) : undefined;
  const parents = record ? listReferencedParents(buildCreateEdit(collection, record)) : [];
  return parents.flatMap((parent) => [parent.id, ...listServerAncestorIds(replica, parent)]);
}

/** Removes the queued deletions that would cascade to the record of `move`. Call it before `move` is removed. */
export function withdrawAncestorDeletions(replica: Replica, move: Edit): Promise<void> {
  const { outbox } = replica;
  const ancestorIds = listServerAncestorIds(replica, move);
  return outbox.remove(outbox.entries.filter(({ edit }) => edit.kind === 'delete' && ancestorIds.includes(edit.id)));
}

/** Removes the reference to `parentId` from an update. Its other fields, which may hold typed text, stay queued. */
export async function dropMove(replica: Replica, entry: OutboxEntry, parentId: string): Promise<void> {
  await withdrawAncestorDeletions(replica, entry.edit);
  const otherFields = Object.entries(entry.edit.fields).filter(([, value]) => value !== parentId);
  if (otherFields.length === 0) return replica.outbox.remove([entry]);
  return replica.outbox.update(entry, { edit: { ...entry.edit, fields: Object.fromEntries(otherFields) } });
}
