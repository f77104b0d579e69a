import { PARENT_RELATIONS, type Tombstone } from '@/domain/records/collections';
import { buildCreateEdit, buildDeleteEdit, isMove, listReferencedParents } from '@/lib/log/edits';
import { isLogCollection } from '@/lib/log/logState';

import { listSendableEntries, type OutboxEntry } from './outbox';
import type { Replica } from './replica';

/** Returns the ids of the record's ancestors, as the server last reported them. */
function listServerAncestorIds(replica: Replica, { collection, id }: Tombstone): string[] {
  const record = isLogCollection(collection) ? replica.getSnapshotRecord(collection, id) : undefined;
  const parents = record ? listReferencedParents(buildCreateEdit(collection, record)) : [];
  return parents.flatMap((parent) => [parent.id, ...listServerAncestorIds(replica, parent)]);
}

/** Returns the queued deletions that would cascade to a record whose move is withdrawn with `refusedEntry`. */
function listUnsafeDeletions(replica: Replica, refusedEntry: OutboxEntry): OutboxEntry[] {
  const { entries } = replica.outbox;
  const sendableEntries = new Set(listSendableEntries(entries));
  const dependentEntries =
    refusedEntry.edit.kind === 'create' ? entries.filter((entry) => !sendableEntries.has(entry)) : [];
  const ancestorIds = [refusedEntry, ...dependentEntries]
    .filter(({ edit }) => isMove(edit))
    .flatMap(({ edit }) => listServerAncestorIds(replica, edit));
  return entries.filter(({ edit }) => edit.kind === 'delete' && ancestorIds.includes(edit.id));
}

/**
 * Withdraws a refused edit. Withdrawing a create withdraws the later edits of its record too. A record that can have
 * children is deleted instead, so that their edits are dropped and their clips are recovered.
 */
export async function discardRefusedEdit(replica: Replica, entry: OutboxEntry): Promise<void> {
  const { outbox } = replica;
  const { kind, collection, id } = entry.edit;
  await outbox.remove(listUnsafeDeletions(replica, entry));
  if (kind !== 'create') return outbox.remove([entry]);
  const canHaveChildren = PARENT_RELATIONS.some(({ parentCollection }) => parentCollection === collection);
  if (canHaveChildren) return outbox.add([buildDeleteEdit(collection, id)]);
  return outbox.remove(outbox.entries.filter(({ edit }) => edit.collection === collection && edit.id === id));
}

/** Returns the refused entries, without those whose record the user has deleted since. */
export function listRefusedEntries(entries: readonly OutboxEntry[]): OutboxEntry[] {
  const pendingDeletions = entries.filter(({ edit, refusalCode }) => edit.kind === 'delete' && refusalCode === null);
  const deletedIds = new Set(pendingDeletions.map(({ edit }) => edit.id));
  return entries.filter(({ edit, refusalCode }) => refusalCode !== null && !deletedIds.has(edit.id));
}
