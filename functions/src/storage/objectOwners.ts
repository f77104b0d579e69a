import type { DocumentReference } from 'firebase-admin/firestore';

import { AppError } from '@/domain/errors';
import { type ObjectKind, type ParsedObjectKey, parseObjectKey } from '@/domain/objectKeys';
import { type AccountCollectionName, getRecordReference } from '@/functions/src/database/references';

/** For each kind of object, the collection of the owning document and the field that holds the key once it is stored. */
export const OBJECT_OWNERS: Record<ObjectKind, { collection: AccountCollectionName; keyField: string }> = {
  original: { collection: 'media', keyField: 'objectKey' },
  thumbnail: { collection: 'media', keyField: 'thumbKey' },
  music: { collection: 'musicFiles', keyField: 'objectKey' },
  studioOutput: { collection: 'studioExports', keyField: 'outputKey' },
  archive: { collection: 'archives', keyField: 'outputKey' },
};

export function requireObjectKey(key: string): ParsedObjectKey {
  const parsedKey = parseObjectKey(key);
  if (!parsedKey) throw new AppError('invalidRequest', 'key must be a result of buildObjectKey');
  return parsedKey;
}

export function getOwnerReference(accountId: string, key: string): DocumentReference {
  const { kind, recordId } = requireObjectKey(key);
  return getRecordReference(accountId, OBJECT_OWNERS[kind].collection, recordId);
}
