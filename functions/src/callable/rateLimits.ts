import {
  type CollectionReference,
  type DocumentReference,
  FieldValue,
  Timestamp,
  type Transaction,
} from 'firebase-admin/firestore';

import { AppError } from '@/domain/errors';

export interface RateLimit {
  maxCount: number;
  windowSeconds: number;
  /** Replaces the default text of `rateLimited`. */
  userMessage?: string;
}

interface Counter {
  reference: DocumentReference;
  expiresAt: Timestamp;
}

export const MINUTE_SECONDS = 60;
export const HOUR_SECONDS = 60 * MINUTE_SECONDS;
export const DAY_SECONDS = 24 * HOUR_SECONDS;

function locateCounter(counters: CollectionReference, counterName: string, limit: RateLimit): Counter {
  const windowMs = limit.windowSeconds * 1000;
  const windowIndex = Math.floor(Date.now() / windowMs);
  return {
    reference: counters.doc(`${counterName}-${windowIndex}`),
    expiresAt: Timestamp.fromMillis((windowIndex + 1) * windowMs),
  };
}

function requireWithinLimit(count: number, counterName: string, limit: RateLimit): void {
  if (count <= limit.maxCount) return;
  throw new AppError('rateLimited', `${counterName} exceeded ${limit.maxCount} per ${limit.windowSeconds} s`, {
    userMessage: limit.userMessage,
  });
}

/**
 * Counts one request in a fixed window, and rejects with `rateLimited` beyond `limit.maxCount`.
 * An increment followed by a read takes no lock and never admits more than the limit.
 */
export async function enforceRateLimit(
  counters: CollectionReference,
  counterName: string,
  limit: RateLimit,
): Promise<void> {
  const { reference, expiresAt } = locateCounter(counters, counterName, limit);
  await reference.set({ count: FieldValue.increment(1), expiresAt }, { merge: true });
  requireWithinLimit((await reference.get()).get('count'), counterName, limit);
}

/** Counts only if `transaction` commits. It reads and then writes, so call it after the transaction's other reads. */
export async function enforceRateLimitInTransaction(
  counters: CollectionReference,
  counterName: string,
  limit: RateLimit,
  transaction: Transaction,
): Promise<void> {
  const { reference, expiresAt } = locateCounter(counters, counterName, limit);
  const count = ((await transaction.get(reference)).get('count') ?? 0) + 1;
  requireWithinLimit(count, counterName, limit);
  transaction.set(reference, { count, expiresAt });
}
