import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { accountSchema, type Account } from '@/domain/records/account';
import { RECORD_SCHEMAS, tombstoneSchema, type RecordOf, type Tombstone } from '@/domain/records/collections';
import { createSerialQueue } from '@/lib/async/serialQueue';
import { hasSameItems } from '@/lib/log/equality';
import {
  LOG_COLLECTION_NAMES,
  mapLogCollections,
  type LogCollectionName,
  type LogRecord,
  type LogState,
} from '@/lib/log/logState';
import { computeEditedRecords, createVisibleRecordSelector } from '@/lib/log/visibleRecords';

import type { AccountStorage } from './accountStorage';
import { ChunkedCollection } from './chunkedCollection';
import { Outbox } from './outbox';
import type { PulledCollectionName, RemoteChanges } from './remoteLog';

export const PULLED_COLLECTION_NAMES: readonly PulledCollectionName[] = ['tombstones', ...LOG_COLLECTION_NAMES];

/** Counts of the values that failed validation since the session opened. */
export interface UnreadableCounts {
  /** Copies of server data, which the next pull restores. */
  snapshotCount: number;
  /** Unsent edits, which are lost. */
  editCount: number;
  /** Server documents, which a newer version of the app may have written. */
  documentCount: number;
}

export const NO_UNREADABLE_VALUES: UnreadableCounts = { snapshotCount: 0, editCount: 0, documentCount: 0 };

/** The device's copy of one account: the persisted server snapshot, the outbox, and the log that they produce. */
export class Replica {
  readonly log: StoreApi<LogState>;
  readonly outbox: Outbox;
  readonly unreadableCounts = createStore<UnreadableCounts>(() => NO_UNREADABLE_VALUES);

  private readonly accounts: ChunkedCollection<Account>;
  private readonly tombstones: ChunkedCollection<Tombstone>;
  private readonly collections: Record<LogCollectionName, ChunkedCollection<LogRecord>>;
  private readonly selectVisibleRecords = createVisibleRecordSelector();
  private readonly enqueueMutation = createSerialQueue();
  private beforePurge = (): Promise<void> => Promise.resolve();

  constructor(storage: AccountStorage) {
    const createCollection = <Item extends LogRecord>(name: string, schema: z.ZodType<Item>): ChunkedCollection<Item> =>
      new ChunkedCollection(storage, `snapshot/${name}`, schema);
    this.accounts = createCollection('account', accountSchema);
    this.tombstones = createCollection('tombstones', tombstoneSchema);
    this.collections = mapLogCollections((name) => createCollection<LogRecord>(name, RECORD_SCHEMAS[name]));
    this.outbox = new Outbox(storage);
    this.log = createStore(() => this.computeLogState());
  }

  async load(): Promise<void> {
    const snapshotParts = [this.accounts, this.tombstones, ...Object.values(this.collections)];
    const [editCount, ...chunkCounts] = await Promise.all([
      this.outbox.load(),
      ...snapshotParts.map((part) => part.load()),
    ]);
    this.unreadableCounts.setState({ editCount, snapshotCount: chunkCounts.reduce((sum, count) => sum + count, 0) });
    this.outbox.store.subscribe(() => this.publishLogState());
    this.publishLogState();
  }

  /** `handler` runs while deleted records are still readable, and a rejection postpones their removal. */
  setBeforePurgeHandler(handler: () => Promise<void>): void {
    this.beforePurge = handler;
  }

  getCursorMs(name: PulledCollectionName): number | null {
    return this.getCollection(name).cursorMs;
  }

  hasTombstone(id: string): boolean {
    return this.tombstones.records.has(id);
  }

  /** Returns the record as the server last reported it. */
  getSnapshotRecord<Name extends LogCollectionName>(name: Name, id: string): RecordOf<Name> | undefined {
    return this.collections[name].records.get(id) as RecordOf<Name> | undefined;
  }

  /** Returns the records with the outbox applied, including those that a tombstone or a missing parent hides. */
  listRecordsIncludingHidden<Name extends LogCollectionName>(name: Name): RecordOf<Name>[] {
    const edits = this.outbox.entries.map(({ edit }) => edit).filter(({ collection }) => collection === name);
    const { records } = this.collections[name];
    return [...records.withChanges(computeEditedRecords(records, edits)).values()] as RecordOf<Name>[];
  }

  applyAccount(document: unknown): Promise<void> {
    return this.mutate(() => this.accounts.put(this.parseDocuments([document], accountSchema)));
  }

  /** Persists server documents. Calls take effect in call order. */
  applyChanges(name: PulledCollectionName, changes: RemoteChanges): Promise<void> {
    return this.mutate(() => this.storeChanges(name, changes));
  }

  /**
   * Persists the documents that `read` returns, and resolves to their number. Whatever a subscription delivers during
   * the read is applied after it, so a slow read never replaces a newer version.
   */
  applyRead(name: PulledCollectionName, read: () => Promise<readonly unknown[]>): Promise<number> {
    return this.mutate(async () => {
      const documents = await read();
      await this.storeChanges(name, { documents, cursorMs: null });
      return documents.length;
    });
  }

  /** Removes the records and the outbox entries that have a tombstone. */
  purgeDeletedRecords(): Promise<void> {
    return this.mutate(() => this.removeDeletedRecords());
  }

  private async storeChanges(name: PulledCollectionName, { documents, cursorMs }: RemoteChanges): Promise<void> {
    const collection = this.getCollection(name);
    const records = this.parseDocuments(documents, collection.schema);
    if (name === 'tombstones') {
      await collection.put(records, cursorMs);
      if (records.length > 0) await this.removeDeletedRecords();
    } else {
      const liveRecords = records.filter(({ id }) => !this.hasTombstone(id));
      await collection.put(liveRecords, cursorMs);
    }
  }

  private async removeDeletedRecords(): Promise<void> {
    this.publishLogState();
    await this.beforePurge();
    const tombstones = [...this.tombstones.records.values()];
    for (const name of LOG_COLLECTION_NAMES) {
      await this.collections[name].remove(
        tombstones.filter(({ collection }) => collection === name).map(({ id }) => id),
      );
    }
    await this.outbox.remove(
      this.outbox.entries.filter((entry) => entry.isPersisted && this.hasTombstone(entry.edit.id)),
    );
  }

  private getCollection(name: PulledCollectionName): ChunkedCollection<LogRecord> {
    return name === 'tombstones' ? this.tombstones : this.collections[name];
  }

  private parseDocuments<Item>(documents: readonly unknown[], schema: z.ZodType<Item>): Item[] {
    const records = documents.flatMap((document) => schema.safeParse(document).data ?? []);
    const invalidCount = documents.length - records.length;
    if (invalidCount > 0) {
      this.unreadableCounts.setState(({ documentCount }) => ({ documentCount: documentCount + invalidCount }));
    }
    return records;
  }

  private mutate<Result>(mutation: () => Promise<Result>): Promise<Result> {
    return this.enqueueMutation(() => mutation().finally(() => this.publishLogState()));
  }

  private computeLogState(): LogState {
    const [account = null] = this.accounts.records.values();
    const visibleRecords = this.selectVisibleRecords({
      getSnapshotRecords: (name) => this.collections[name].records,
      tombstones: this.tombstones.records,
      edits: this.outbox.entries.map(({ edit }) => edit),
    });
    const isDownloaded = PULLED_COLLECTION_NAMES.every((name) => this.getCursorMs(name) !== null);
    return { ...visibleRecords, account, isDownloaded };
  }

  private publishLogState(): void {
    const state = this.computeLogState();
    if (!hasSameItems(Object.values(state), Object.values(this.log.getState()))) this.log.setState(state, true);
  }
}
