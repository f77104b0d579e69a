import type { CollectionName } from '@/domain/records/collections';
import type { Edit } from '@/lib/log/edits';
import type { LogCollectionName } from '@/lib/log/logState';

export type PulledCollectionName = LogCollectionName | 'tombstones';

export interface RemoteChanges {
  /** Unvalidated documents. */
  documents: readonly unknown[];
  /** The server time of the newest document delivered so far, 0 for none, or null while more may be missing. */
  cursorMs: number | null;
}

export interface RemoteObserver<Value> {
  onNext(value: Value): void;
  /** The subscription has ended. */
  onError(error: unknown): void;
}

/** One account's documents on the server. Methods reject with an `AppError`. */
export interface RemoteLog {
  /** Idempotent: a create keeps an existing document, and a delete accepts a missing one. */
  write(edit: Edit): Promise<void>;
  /** Returns null when the document does not exist. */
  readDocument(collection: CollectionName | 'tombstones', id: string): Promise<unknown>;
  /** Returns the documents written at or after the server time `sinceMs`. */
  pull(collection: PulledCollectionName, sinceMs: number): Promise<RemoteChanges>;
  /** Delivers what `pull` returns, then each later change. Returns the function that unsubscribes. */
  watch(collection: PulledCollectionName, sinceMs: number, observer: RemoteObserver<RemoteChanges>): () => void;
  /** Delivers the Account document, or null when it does not exist. */
  watchAccount(observer: RemoteObserver<unknown>): () => void;
  /** Enabling the network cancels the client's reconnection delay. */
  setNetworkEnabled(isEnabled: boolean): Promise<void>;
}
