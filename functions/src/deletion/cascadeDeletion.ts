import { buildObjectKey, OBJECT_KINDS } from '@/domain/objectKeys';
import { PARENT_RELATIONS, type ParentRelation, type Tombstone } from '@/domain/records/collections';
import { deleteRecord, runTransaction } from '@/functions/src/database/records';
import { getAccountCollection, getAccountReference, getRecordReference } from '@/functions/src/database/references';
import { OBJECT_OWNERS } from '@/functions/src/storage/objectOwners';
import type { ObjectStorage } from '@/functions/src/storage/objectStorage';
import { deleteObject } from '@/functions/src/uploads/deleteObject';

const CHILD_PAGE_SIZE = 200;

/** The transaction spares a child that another device moves to a different parent meanwhile. */
function deleteChildPage(accountId: string, relation: ParentRelation, parentId: string): Promise<number> {
  const childQuery = getAccountCollection(accountId, relation.collection)
    .where(relation.field, '==', parentId)
    .select()
    .limit(CHILD_PAGE_SIZE);

  return runTransaction(async (transaction) => {
    const children = await transaction.get(childQuery);
    // After an account's deletion the purge removes the children, and a tombstone would outlive it.
    if (children.empty || !(await transaction.get(getAccountReference(accountId))).exists) return 0;
    for (const child of children.docs) deleteRecord(accountId, relation.collection, child.id, transaction);
    return children.size;
  });
}

/**
 * Deletes the record that a tombstone names, its objects and its direct children. Each child gets a tombstone, whose
 * trigger continues one level down. It is idempotent.
 */
export async function cascadeDeletion(
  objectStorage: ObjectStorage,
  accountId: string,
  { id, collection }: Tombstone,
): Promise<void> {
  // This comes first, because the rules refuse a new child only once its parent is gone.
  await getRecordReference(accountId, collection, id).delete();

  for (const kind of OBJECT_KINDS.filter((candidate) => OBJECT_OWNERS[candidate].collection === collection)) {
    await deleteObject(objectStorage, accountId, buildObjectKey(kind, id));
  }

  for (const relation of PARENT_RELATIONS.filter(({ parentCollection }) => parentCollection === collection)) {
    let deletedCount: number;
    do {
      deletedCount = await deleteChildPage(accountId, relation, id);
    } while (deletedCount === CHILD_PAGE_SIZE);
  }
}
