import type { Account } from '@/domain/records/account';
import type { CollectionName, RecordOf } from '@/domain/records/collections';

/** The collections that the device keeps a full copy of. Each follows its parents. */
export const LOG_COLLECTION_NAMES = [
  'skaterProfiles',
  'activities',
  'media',
  'elements',
  'segments',
  'programs',
  'programItems',
  'rehearsals',
  'musicFiles',
  'studioExports',
] as const;

export type LogCollectionName = (typeof LOG_COLLECTION_NAMES)[number];

/** Records by id. A map keeps its identity until its content changes. */
export type LogCollections = { readonly [Name in LogCollectionName]: ReadonlyMap<string, RecordOf<Name>> };

/** What screens read: the server snapshot with the outbox applied, without deleted records and their descendants. */
export interface LogState extends LogCollections {
  /** Null until this device has reached the server once. */
  readonly account: Account | null;
  /** False until this device has downloaded every collection once. Until then, an empty log proves nothing. */
  readonly isDownloaded: boolean;
}

/** A record of any collection. */
export type LogRecord = { readonly id: string } & Readonly<Record<string, unknown>>;

export function isLogCollection(name: CollectionName): name is LogCollectionName {
  return LOG_COLLECTION_NAMES.some((logCollectionName) => logCollectionName === name);
}

export function mapLogCollections<Value>(
  createValue: (name: LogCollectionName) => Value,
): Record<LogCollectionName, Value> {
  const entries = LOG_COLLECTION_NAMES.map((name) => [name, createValue(name)]);
  return Object.fromEntries(entries) as Record<LogCollectionName, Value>;
}
