import { PARENT_RELATIONS } from '@/domain/records/collections';
import { buildDeleteEdit, isMove } from '@/lib/log/edits';

import { withdrawAncestorDeletions } from './failedMoves';
import type { OutboxEntry } from './outbox';
import type { Replica } from './replica';

/**
 * Withdraws a refused edit. Withdrawing a create withdraws the later edits of its record too. A record that can have
 * children is deleted instead, so that their edits are dropped and their clips are recovered.
 */
export async function discardRefusedEdit(replica: Replica, entry: OutboxEntry): Promise<void> {
  const { outbox } = replica;
  const { kind, collection, id } = entry.edit;
  if (isMove(entry.edit)) await withdrawAncestorDeletions(replica, entry.edit);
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
