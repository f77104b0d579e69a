import { AppError } from '@/domain/errors';
import { PARENT_RELATIONS, type CollectionName } from '@/domain/records/collections';
import { applyEdit, listReferencedParents, type Edit } from '@/lib/log/edits';
import type { LogRecord } from '@/lib/log/logState';
import type { RemoteChanges } from '@/lib/sync/remoteLog';

export type MemoryCollectionName = CollectionName | 'tombstones' | 'accounts';

export interface StoredDocument {
  record: LogRecord;
  updatedAtMs: number;
}

/** One account's documents, with the write rules and the deletion cascade of the server. */
export class MemoryDatabase {
  /** The server clock. Each write advances it by `writeIntervalMs`. */
  nowMs = Date.parse('2026-10-05T18:00:00.000Z');
  writeIntervalMs = 1_000;
  /** While false, the descendants of a deleted record remain until `runCascade` is called, as behind a slow trigger. */
  isCascadeImmediate = true;
  /** The rules refuse each edit for which this returns true. */
  shouldRefuse: (edit: Edit) => boolean = () => false;

  private readonly collections = new Map<MemoryCollectionName, Map<string, StoredDocument>>();
  private readonly listeners = new Set<(name: MemoryCollectionName) => void>();

  constructor(private readonly onDelete: (name: CollectionName, id: string) => void) {}

  getDocuments(name: MemoryCollectionName): Map<string, StoredDocument> {
    const documents = this.collections.get(name) ?? new Map<string, StoredDocument>();
    this.collections.set(name, documents);
    return documents;
  }

  get(name: MemoryCollectionName, id: string): LogRecord | undefined {
    return this.getDocuments(name).get(id)?.record;
  }

  list(name: MemoryCollectionName): LogRecord[] {
    return [...this.getDocuments(name).values()].map(({ record }) => record);
  }

  listChanges(name: MemoryCollectionName, sinceMs: number): RemoteChanges {
    const documents = [...this.getDocuments(name).values()].filter(({ updatedAtMs }) => updatedAtMs >= sinceMs);
    const cursorMs = documents.reduce((newestMs, { updatedAtMs }) => Math.max(newestMs, updatedAtMs), 0);
    return { documents: documents.map(({ record }) => record), cursorMs };
  }

  /** Writes as the server does, without the rules. */
  put(name: MemoryCollectionName, record: LogRecord): void {
    this.nowMs += this.writeIntervalMs;
    this.getDocuments(name).set(record.id, { record, updatedAtMs: this.nowMs });
    this.notifyListeners(name);
  }

  delete(name: CollectionName, id: string): void {
    this.put('tombstones', { id, collection: name });
    this.getDocuments(name).delete(id);
    this.onDelete(name, id);
    if (this.isCascadeImmediate) this.runCascade();
  }

  runCascade(): void {
    for (const { collection, field } of PARENT_RELATIONS) {
      for (const record of this.list(collection)) {
        if (!this.get(collection, record.id) || !this.get('tombstones', record[field] as string)) continue;
        if (collection === 'trackingPaths') this.getDocuments(collection).delete(record.id);
        else this.delete(collection, record.id);
      }
    }
  }

  /** Applies a client's edit, or throws the refusal. */
  write(edit: Edit): void {
    const existingRecord = this.get(edit.collection, edit.id);
    if (edit.kind === 'create' && existingRecord) return;
    const refusal = new AppError(
      'permissionDenied',
      `The rules refuse the ${edit.kind} of ${edit.collection}/${edit.id}`,
    );
    if (this.shouldRefuse(edit)) throw refusal;
    if (edit.kind === 'delete') return this.delete(edit.collection, edit.id);

    const record = applyEdit(existingRecord, edit);
    const hasParents = listReferencedParents(edit).every(({ collection, id }) => this.get(collection, id));
    if (!record || !hasParents || this.get('tombstones', edit.id)) throw refusal;
    this.put(edit.collection, record);
  }

  subscribe(listener: (name: MemoryCollectionName) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  notifyListeners(name: MemoryCollectionName): void {
    [...this.listeners].forEach((listener) => listener(name));
  }
}
