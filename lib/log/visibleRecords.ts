import { PARENT_RELATIONS } from '@/domain/records/collections';

import { applyEdit, type Edit } from './edits';
import { hasSameItems, isSameJson } from './equality';
import { LOG_COLLECTION_NAMES, type LogCollectionName, type LogCollections, type LogRecord } from './logState';

type RecordMap = ReadonlyMap<string, LogRecord>;

export interface LogSources {
  getSnapshotRecords(name: LogCollectionName): RecordMap;
  tombstones: ReadonlyMap<string, unknown>;
  edits: readonly Edit[];
}

interface ParentFilter {
  field: string;
  visibleParents: RecordMap | undefined;
}

/** Returns `records` with `edits` applied in order. All `edits` belong to the collection of `records`. */
export function applyEdits(records: RecordMap, edits: readonly Edit[]): Map<string, LogRecord> {
  const editedRecords = new Map(records);
  for (const edit of edits) {
    const record = applyEdit(editedRecords.get(edit.id), edit);
    if (record) editedRecords.set(edit.id, record);
    else editedRecords.delete(edit.id);
  }
  return editedRecords;
}

function removeHiddenRecords(
  records: Map<string, LogRecord>,
  tombstones: LogSources['tombstones'],
  parentFilters: readonly ParentFilter[],
): void {
  records.forEach((record, id) => {
    const hasParents = parentFilters.every(({ field, visibleParents }) => visibleParents?.has(record[field] as string));
    if (!hasParents || tombstones.has(id)) records.delete(id);
  });
}

/** Reuses the equal records of `previousRecords`, or the whole map, so that subscribers see no false change. */
function reuseUnchangedRecords(records: Map<string, LogRecord>, previousRecords: RecordMap): RecordMap {
  let isChanged = records.size !== previousRecords.size;
  records.forEach((record, id) => {
    const previousRecord = previousRecords.get(id);
    if (previousRecord === record) return;
    if (previousRecord && isSameJson(previousRecord, record)) records.set(id, previousRecord);
    else isChanged = true;
  });
  return isChanged ? records : previousRecords;
}

/** Returns a function that computes the visible records. It recomputes only the collections whose inputs changed. */
export function createVisibleRecordSelector(): (sources: LogSources) => LogCollections {
  const visibleRecords: Record<string, RecordMap> = {};
  const previousInputs: Record<string, unknown[]> = {};

  return ({ getSnapshotRecords, tombstones, edits }) => {
    for (const name of LOG_COLLECTION_NAMES) {
      const snapshotRecords = getSnapshotRecords(name);
      const collectionEdits = edits.filter((edit) => edit.collection === name);
      const parentFilters = PARENT_RELATIONS.filter((relation) => relation.collection === name).map(
        ({ field, parentCollection }) => ({ field, visibleParents: visibleRecords[parentCollection] }),
      );
      const parentMaps = parentFilters.map((filter) => filter.visibleParents);
      const inputs = [snapshotRecords, tombstones, ...parentMaps, ...collectionEdits];
      if (hasSameItems(inputs, previousInputs[name] ?? [])) continue;
      previousInputs[name] = inputs;

      const records = applyEdits(snapshotRecords, collectionEdits);
      removeHiddenRecords(records, tombstones, parentFilters);
      const previousRecords = visibleRecords[name];
      visibleRecords[name] = previousRecords ? reuseUnchangedRecords(records, previousRecords) : records;
    }
    // Every record passed its collection's schema on entry to the snapshot or the outbox.
    return { ...visibleRecords } as unknown as LogCollections;
  };
}
