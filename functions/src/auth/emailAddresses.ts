import { createHash } from 'node:crypto';

import type { DocumentReference } from 'firebase-admin/firestore';

import { getRootCollection } from '@/functions/src/database/references';

/** The hash makes any address a valid document id. It has no key, so that rotating HASH_KEY detaches no account. */
function toDocumentId(email: string): string {
  return createHash('sha256').update(email).digest('hex');
}

/** The document `{ accountId }` is the only link from a normalized address to its account. */
export function getEmailAddressReference(email: string): DocumentReference {
  return getRootCollection('emailAddresses').doc(toDocumentId(email));
}

export function getSignInCodeReference(email: string): DocumentReference {
  return getRootCollection('signInCodes').doc(toDocumentId(email));
}
