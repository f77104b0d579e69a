import {
  type DocumentReference,
  type DocumentSnapshot,
  FieldValue,
  getFirestore,
  type Transaction,
} from 'firebase-admin/firestore';

import { AppError } from '@/domain/errors';
import { type Account, accountSchema } from '@/domain/records/account';
import { type CollectionName, RECORD_SCHEMAS, type RecordOf } from '@/domain/records/collections';

import { getAccountReference, getRecordReference } from './references';

/** Concurrent uploads contend for one Account document, for which the SDK's default of 5 is too low. */
const MAX_TRANSACTION_ATTEMPT_COUNT = 15;

export function runTransaction<Result>(update: (transaction: Transaction) => Promise<Result>): Promise<Result> {
  return getFirestore().runTransaction(update, { maxAttempts: MAX_TRANSACTION_ATTEMPT_COUNT });
}

/** Adds the server time as `updatedAt`. Devices pull by that field, so every write to a record needs it. */
export function withUpdatedAt<Fields extends object>(fields: Fields): Fields & { updatedAt: FieldValue } {
  return { ...fields, updatedAt: FieldValue.serverTimestamp() };
}

export function readDocument(reference: DocumentReference, transaction?: Transaction): Promise<DocumentSnapshot> {
  return transaction ? transaction.get(reference) : reference.get();
}

/** Rejects with `accountDeleted`. A transaction that calls this cannot commit after the account's deletion. */
export async function requireAccount(accountId: string, transaction?: Transaction): Promise<Account> {
  const snapshot = await readDocument(getAccountReference(accountId), transaction);
  if (!snapshot.exists) throw new AppError('accountDeleted', `account ${accountId} does not exist`);
  return accountSchema.parse(snapshot.data());
}

export function parseRecord<Name extends CollectionName>(name: Name, snapshot: DocumentSnapshot): RecordOf<Name> {
  return RECORD_SCHEMAS[name].parse(snapshot.data()) as RecordOf<Name>;
}

export async function findRecord<Name extends CollectionName>(
  accountId: string,
  name: Name,
  id: string,
  transaction?: Transaction,
): Promise<RecordOf<Name> | null> {
  const snapshot = await readDocument(getRecordReference(accountId, name, id), transaction);
  return snapshot.exists ? parseRecord(name, snapshot) : null;
}

/** Rejects with `notFound` when the account has no such record. */
export async function requireRecord<Name extends CollectionName>(
  accountId: string,
  name: Name,
  id: string,
  transaction?: Transaction,
): Promise<RecordOf<Name>> {
  const record = await findRecord(accountId, name, id, transaction);
  if (!record) throw new AppError('notFound', `${name}/${id} does not exist`);
  return record;
}

/** Rejects with `notFound` when `id` has a tombstone. Call it before the server creates a record with a client's id. */
export async function requireNoTombstone(accountId: string, id: string, transaction?: Transaction): Promise<void> {
  const snapshot = await readDocument(getRecordReference(accountId, 'tombstones', id), transaction);
  if (snapshot.exists) throw new AppError('notFound', `record ${id} was deleted`);
}

/** Deletes a record as a device does. The tombstone's trigger then deletes its children and objects. */
export function deleteRecord(accountId: string, name: CollectionName, id: string, transaction: Transaction): void {
  if (name !== 'trackingPaths') {
    transaction.set(getRecordReference(accountId, 'tombstones', id), withUpdatedAt({ id, collection: name }));
  }
  transaction.delete(getRecordReference(accountId, name, id));
}
