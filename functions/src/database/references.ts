import { type CollectionReference, type DocumentReference, getFirestore } from 'firebase-admin/firestore';

import { COLLECTION_NAMES } from '@/domain/records/collections';

/** Every subcollection of `accounts/{accountId}`. The app can read only the records and the tombstones. */
export const ACCOUNT_COLLECTION_NAMES = [
  ...COLLECTION_NAMES,
  'tombstones',
  'programFingerprints',
  'uploads',
  'archives',
  'crashReports',
  'rateLimits',
] as const;
export type AccountCollectionName = (typeof ACCOUNT_COLLECTION_NAMES)[number];

export const ROOT_COLLECTION_NAMES = [
  'accounts',
  'emailAddresses',
  'signInCodes',
  'deletedAccounts',
  'crashReports',
  'rateLimits',
  'sweepCursors',
] as const;
export type RootCollectionName = (typeof ROOT_COLLECTION_NAMES)[number];

export function getRootCollection(name: RootCollectionName): CollectionReference {
  return getFirestore().collection(name);
}

export function getAccountReference(accountId: string): DocumentReference {
  return getRootCollection('accounts').doc(accountId);
}

export function getAccountCollection(accountId: string, name: AccountCollectionName): CollectionReference {
  return getAccountReference(accountId).collection(name);
}

export function getRecordReference(accountId: string, name: AccountCollectionName, id: string): DocumentReference {
  return getAccountCollection(accountId, name).doc(id);
}

/** Returns the id of the account that owns a document of one of its subcollections. */
export function getOwnerAccountId(reference: DocumentReference): string {
  const accountReference = reference.parent.parent;
  if (!accountReference) throw new RangeError(`reference must be below an account, received ${reference.path}`);
  return accountReference.id;
}
