import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import { errorDetailsSchema, type ErrorCode } from '@/domain/errors';
import { RECORD_SCHEMAS } from '@/domain/records/collections';
import { editSchema, isMove, listAncestorCollections, listReferencedParents, type Edit } from '@/lib/log/edits';

import type { AccountStorage } from './accountStorage';

const OUTBOX_SECTION = 'outbox';

function hasValidFields({ kind, collection, fields }: Edit): boolean {
  const recordSchema: z.ZodObject = RECORD_SCHEMAS[collection];
  if (kind === 'create') return recordSchema.safeParse(fields).success;
  return Object.entries(fields).every(([name, value]) => recordSchema.shape[name]?.safeParse(value).success);
}

const storedEntrySchema = z.object({
  edit: editSchema.refine(hasValidFields),
  refusalCode: errorDetailsSchema.shape.code.nullable(),
});

export interface OutboxEntry {
  /** The replay order. It does not depend on the device clock. */
  readonly sequence: number;
  readonly edit: Edit;
  /** Why the server refused the edit; null while it is waiting to be sent. */
  readonly refusalCode: ErrorCode | null;
  /** An entry is visible at once, but is sent only after it has been persisted. */
  readonly isPersisted: boolean;
}

/**
 * Returns the entries that may be sent, in order. An entry waits behind a refused edit of its own record and behind the
 * refused creation of an ancestor. A deletion supersedes those edits, and waits only behind a move whose record its
 * cascade could still reach.
 */
export function listSendableEntries(entries: readonly OutboxEntry[]): OutboxEntry[] {
  const blockedIds = new Set<string>();
  const uncreatedIds = new Set<string>();
  const collectionsAboveBlockedMoves = new Set<Edit['collection']>();

  function isWaiting(edit: Edit): boolean {
    if (edit.kind === 'delete') return collectionsAboveBlockedMoves.has(edit.collection) && !uncreatedIds.has(edit.id);
    return blockedIds.has(edit.id) || listReferencedParents(edit).some(({ id }) => uncreatedIds.has(id));
  }

  return entries.filter(({ edit, refusalCode }) => {
    if (refusalCode === null && !isWaiting(edit)) return true;
    // A tracking path has the id of its Media, which does not depend on it.
    if (edit.collection === 'trackingPaths') return false;
    blockedIds.add(edit.id);
    if (edit.kind === 'create') uncreatedIds.add(edit.id);
    if (isMove(edit))
      listAncestorCollections(edit.collection).forEach((name) => collectionsAboveBlockedMoves.add(name));
    return false;
  });
}

/** The edits that the persisted snapshot does not include yet. Each has its own storage key. */
export class Outbox {
  readonly store = createStore<{ entries: readonly OutboxEntry[] }>(() => ({ entries: [] }));
  private nextSequence = 0;

  constructor(private readonly storage: AccountStorage) {}

  get entries(): readonly OutboxEntry[] {
    return this.store.getState().entries;
  }

  /** Returns the number of unreadable entries, which are removed. */
  async load(): Promise<number> {
    const { valuesByName, unreadableNames } = await this.storage.readSection(OUTBOX_SECTION, storedEntrySchema);
    const entries = [...valuesByName]
      .map(([name, entry]) => ({ ...entry, sequence: Number(name), isPersisted: true }))
      .sort((first, second) => first.sequence - second.sequence);
    this.nextSequence = (entries.at(-1)?.sequence ?? -1) + 1;
    this.store.setState({ entries });
    await this.storage.remove(OUTBOX_SECTION, unreadableNames);
    return unreadableNames.length;
  }

  /** Shows `edits` at once and resolves when they are persisted. A failed write withdraws that edit and those after. */
  async add(edits: readonly Edit[]): Promise<void> {
    if (edits.length === 0) return;
    const added = edits.map((edit) => ({ sequence: this.nextSequence++, edit, refusalCode: null, isPersisted: false }));
    const persistedEntries = new Map<OutboxEntry, OutboxEntry | null>(added.map((entry) => [entry, null]));
    this.store.setState({ entries: [...this.entries, ...added] });
    try {
      for (const entry of added) {
        await this.writeEntry(entry);
        persistedEntries.set(entry, { ...entry, isPersisted: true });
      }
    } finally {
      this.replaceEntries(persistedEntries);
    }
  }

  /** Keeps the entry's position in the replay order. */
  async update(entry: OutboxEntry, changes: Partial<Pick<OutboxEntry, 'edit' | 'refusalCode'>>): Promise<void> {
    if (!this.entries.includes(entry)) return;
    const updatedEntry = { ...entry, ...changes };
    await this.writeEntry(updatedEntry);
    this.replaceEntries(new Map([[entry, updatedEntry]]));
  }

  /** Removes the oldest first, so that an interruption never leaves an edit to replay over a later one. */
  async remove(entries: readonly OutboxEntry[]): Promise<void> {
    if (entries.length === 0) return;
    for (const { sequence } of entries) await this.storage.remove(OUTBOX_SECTION, [String(sequence)]);
    const removedSequences = new Set(entries.map(({ sequence }) => sequence));
    this.store.setState({ entries: this.entries.filter(({ sequence }) => !removedSequences.has(sequence)) });
  }

  private writeEntry({ sequence, edit, refusalCode }: OutboxEntry): Promise<void> {
    return this.storage.write(OUTBOX_SECTION, String(sequence), { edit, refusalCode });
  }

  /** A null replacement removes the entry. */
  private replaceEntries(replacements: ReadonlyMap<OutboxEntry, OutboxEntry | null>): void {
    const entries = this.entries.flatMap((entry) =>
      replacements.has(entry) ? (replacements.get(entry) ?? []) : entry,
    );
    this.store.setState({ entries });
  }
}
