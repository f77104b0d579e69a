import { addDays } from 'date-fns/addDays';
import { type DocumentReference, FieldValue, Timestamp, type Transaction } from 'firebase-admin/firestore';

import { AppError } from '@/domain/errors';
import { computeAvailableBytes } from '@/domain/quota';
import type { Account } from '@/domain/records/account';
import { readDocument, requireAccount, runTransaction, withUpdatedAt } from '@/functions/src/database/records';
import { getAccountReference, getRecordReference } from '@/functions/src/database/references';
import { getOwnerReference } from '@/functions/src/storage/objectOwners';
import type { MultipartUpload } from '@/functions/src/storage/objectStorage';

import { requireUploadTarget, type UploadRequest } from './uploadTargets';

/** Counted from the latest `createUpload`, so that an upload resumes after a weekend without signal. */
const RESERVATION_LIFETIME_DAYS = 3;

/**
 * One entry of `accounts/{accountId}/uploads`. The Account's `reservedBytes` and `usedBytes` change only in a
 * transaction that also changes an entry, so a repeated request never counts twice.
 */
export interface LedgerEntry extends UploadRequest, MultipartUpload {
  state: 'reserved' | 'stored';
  /** Null once stored. */
  expiresAt: Timestamp | null;
}

function getEntryReference(accountId: string, key: string): DocumentReference {
  return getRecordReference(accountId, 'uploads', key.replaceAll('/', ':'));
}

function computeReservationExpiry(): Timestamp {
  return Timestamp.fromDate(addDays(new Date(), RESERVATION_LIFETIME_DAYS));
}

function getQuotaCost(upload: UploadRequest | null): number {
  return upload && requireUploadTarget(upload.key).policy.countsTowardQuota ? upload.bytes : 0;
}

function adjustUsage(accountId: string, reservedDelta: number, usedDelta: number, transaction: Transaction): void {
  if (reservedDelta === 0 && usedDelta === 0) return;
  const changes = { reservedBytes: FieldValue.increment(reservedDelta), usedBytes: FieldValue.increment(usedDelta) };
  transaction.update(getAccountReference(accountId), withUpdatedAt(changes));
}

export async function findEntry(
  accountId: string,
  key: string,
  transaction?: Transaction,
): Promise<LedgerEntry | null> {
  const snapshot = await readDocument(getEntryReference(accountId, key), transaction);
  return (snapshot.data() as LedgerEntry | undefined) ?? null;
}

export function requireAvailableQuota(
  account: Account,
  request: UploadRequest,
  replacedEntry: LedgerEntry | null,
): void {
  const requiredBytes = getQuotaCost(request) - getQuotaCost(replacedEntry);
  const availableBytes = computeAvailableBytes(account);
  if (requiredBytes > availableBytes) {
    throw new AppError('quotaExceeded', `requiredBytes ${requiredBytes} exceeds availableBytes ${availableBytes}`);
  }
}

/**
 * Reserves quota for `upload`, in place of `replacedEntry`. Resolves to false, without a change, when a concurrent
 * request has written another entry since `replacedEntry` was read.
 */
export function reserveEntry(
  upload: UploadRequest & MultipartUpload,
  replacedEntry: LedgerEntry | null,
): Promise<boolean> {
  const { accountId, key } = upload;
  const { policy, recordId } = requireUploadTarget(key);

  return runTransaction(async (transaction) => {
    const account = await requireAccount(accountId, transaction);
    await policy.checkRecord(upload, recordId, transaction);
    const currentEntry = await findEntry(accountId, key, transaction);
    if (currentEntry && (currentEntry.state === 'stored' || currentEntry.uploadId !== replacedEntry?.uploadId)) {
      return false;
    }

    requireAvailableQuota(account, upload, currentEntry);
    const entry: LedgerEntry = { ...upload, state: 'reserved', expiresAt: computeReservationExpiry() };
    transaction.set(getEntryReference(accountId, key), entry);
    adjustUsage(accountId, getQuotaCost(upload) - getQuotaCost(currentEntry), 0, transaction);
    return true;
  });
}

export function extendReservation({ accountId, key }: LedgerEntry): Promise<void> {
  return runTransaction(async (transaction) => {
    const currentEntry = await findEntry(accountId, key, transaction);
    if (currentEntry?.state !== 'reserved') return;
    transaction.update(getEntryReference(accountId, key), { expiresAt: computeReservationExpiry() });
  });
}

/** Moves the bytes of a verified upload from reserved to used, and writes the key to its record. */
export function commitEntry(entry: LedgerEntry): Promise<void> {
  const { accountId, key } = entry;
  const { policy, recordId } = requireUploadTarget(key);

  return runTransaction(async (transaction) => {
    await requireAccount(accountId, transaction);
    await policy.checkRecord(entry, recordId, transaction);
    const currentEntry = await findEntry(accountId, key, transaction);
    if (currentEntry?.uploadId !== entry.uploadId) {
      throw new AppError('uploadIncomplete', `the upload of ${key} was cancelled or replaced`);
    }
    if (currentEntry.state === 'stored') return;

    transaction.update(getEntryReference(accountId, key), { state: 'stored', expiresAt: null });
    adjustUsage(accountId, -getQuotaCost(entry), getQuotaCost(entry), transaction);
    policy.attachObject(entry, recordId, transaction);
  });
}

/** Removes the entry if it satisfies `canRemove`, frees its bytes and clears its record's key. Resolves to that entry. */
export function removeEntry(
  accountId: string,
  key: string,
  canRemove: (entry: LedgerEntry) => boolean = () => true,
): Promise<LedgerEntry | null> {
  const { policy, recordId } = requireUploadTarget(key);

  return runTransaction(async (transaction) => {
    const entry = await findEntry(accountId, key, transaction);
    if (!entry || !canRemove(entry)) return null;
    const [account, owner] = await transaction.getAll(
      getAccountReference(accountId),
      getOwnerReference(accountId, key),
    );

    transaction.delete(getEntryReference(accountId, key));
    if (!account?.exists) return entry;
    if (entry.state === 'reserved') {
      adjustUsage(accountId, -getQuotaCost(entry), 0, transaction);
    } else {
      adjustUsage(accountId, 0, -getQuotaCost(entry), transaction);
      if (owner?.exists) policy.detachObject(accountId, recordId, transaction);
    }
    return entry;
  });
}
