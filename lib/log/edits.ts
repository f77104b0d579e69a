import { z } from 'zod';

import { COLLECTION_NAMES, PARENT_RELATIONS, type Tombstone } from '@/domain/records/collections';
import { idSchema } from '@/domain/records/fields';

import type { LogRecord } from './logState';

export const editSchema = z.object({
  kind: z.enum(['create', 'update', 'delete']),
  collection: z.enum(COLLECTION_NAMES),
  id: idSchema,
  /** The whole record for a create, the changed fields for an update, and empty for a delete. */
  fields: z.record(z.string(), z.unknown()),
});
export type Edit = z.infer<typeof editSchema>;

export function buildCreateEdit(collection: Edit['collection'], record: LogRecord): Edit {
  return { kind: 'create', collection, id: record.id, fields: record };
}

export function buildDeleteEdit(collection: Edit['collection'], id: string): Edit {
  return { kind: 'delete', collection, id, fields: {} };
}

/** Returns the record after `edit`, as the server computes it. A create never replaces an existing record. */
export function applyEdit(record: LogRecord | undefined, edit: Edit): LogRecord | undefined {
  switch (edit.kind) {
    case 'create':
      return record ?? { ...edit.fields, id: edit.id };
    case 'update':
      return record && { ...record, ...edit.fields };
    case 'delete':
      return undefined;
  }
}

/** True when `edit` gives an existing record another parent. */
export function isMove(edit: Edit): boolean {
  return edit.kind === 'update' && listReferencedParents(edit).length > 0;
}

/** Returns the collections in which a deletion can cascade to a record of `collection`. */
export function listAncestorCollections(collection: Edit['collection']): Edit['collection'][] {
  return PARENT_RELATIONS.filter((relation) => relation.collection === collection).flatMap(({ parentCollection }) => [
    parentCollection,
    ...listAncestorCollections(parentCollection),
  ]);
}

/** Returns the parents that `edit` attaches its record to. */
export function listReferencedParents(edit: Edit): Tombstone[] {
  return PARENT_RELATIONS.flatMap(({ collection, field, parentCollection }) => {
    const parentId = edit.fields[field];
    const isReferenced = collection === edit.collection && typeof parentId === 'string';
    return isReferenced ? [{ collection: parentCollection, id: parentId }] : [];
  });
}
