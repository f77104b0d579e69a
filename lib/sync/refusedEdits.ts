import { buildDeleteEdit } from '@/lib/log/edits';

import type { Outbox, OutboxEntry } from './outbox';

/**
 * Withdraws a refused edit. A record whose creation is withdrawn is deleted, so that the edits that depend on it are
 * dropped and the clips below it are recovered.
 */
export function discardRefusedEdit(outbox: Outbox, entry: OutboxEntry): Promise<void> {
  const { kind, collection, id } = entry.edit;
  const hasOwnTombstone = kind === 'create' && collection !== 'trackingPaths';
  return hasOwnTombstone ? outbox.add([buildDeleteEdit(collection, id)]) : outbox.remove([entry]);
}

/** Returns the refused entries, without those whose record the user has deleted since. */
export function listRefusedEntries(entries: readonly OutboxEntry[]): OutboxEntry[] {
  const pendingDeletions = entries.filter(({ edit, refusalCode }) => edit.kind === 'delete' && refusalCode === null);
  const deletedIds = new Set(pendingDeletions.map(({ edit }) => edit.id));
  return entries.filter(({ edit, refusalCode }) => refusalCode !== null && !deletedIds.has(edit.id));
}
