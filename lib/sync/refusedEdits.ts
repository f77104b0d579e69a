import { PARENT_RELATIONS } from '@/domain/records/collections';
import { buildDeleteEdit } from '@/lib/log/edits';

import type { Outbox, OutboxEntry } from './outbox';

/**
 * Withdraws a refused edit. Withdrawing a create withdraws the later edits of its record too. A record that can have
 * children is deleted instead, so that their edits are dropped and their clips are recovered.
 */
export function discardRefusedEdit(outbox: Outbox, entry: OutboxEntry): Promise<void> {
  const { kind, collection, id } = entry.edit;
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
