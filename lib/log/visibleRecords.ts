import { PARENT_RELATIONS } from '@/domain/records/collections';

import { applyEdit, type Edit } from './edits';
import { hasSameItems, isSameJson } from './equality';
import { LayeredMap, type MapChanges } from './layeredMap';
import { LOG_COLLECTION_NAMES, type LogCollectionName, type LogCollections, type LogRecord } from './logState';

type RecordMap = LayeredMap<LogRecord>;

export interface LogSources {
  getSnapshotRecords(name: LogCollectionName): RecordMap;
  tombstones: ReadonlyMap<string, unknown>;
  edits: readonly Edit[];
}

/** One collection's result, with the inputs that produced it. */
interface CollectionView {
  snapshotInputs: readonly unknown[];
  /** The snapshot without its hidden records. */
  visibleSnapshot: RecordMap;
  edits: readonly Edit[];
  records: RecordMap;
}

/** Returns the changes that `edits`, all of one collection, make to `records`. */
export function computeEditedRecords(records: RecordMap, edits: readonly Edit[]): Map<string, LogRecord | undefined> {
  const editedRecords = new Map<string, LogRecord | undefined>();
  for (const edit of edits) {
    const record = editedRecords.has(edit.id) ? editedRecords.get(edit.id) : records.get(edit.id);
    editedRecords.set(edit.id, applyEdit(record, edit));
  }
  return editedRecords;
}

function findHiddenRecords(records: RecordMap, isVisible: (record: LogRecord) => boolean): MapChanges<LogRecord> {
  const removals = new Map<string, undefined>();
  records.forEach((record, id) => isVisible(record) || removals.set(id, undefined));
  return removals;
}

function computeView(
  name: LogCollectionName,
  { getSnapshotRecords, tombstones, edits: allEdits }: LogSources,
  views: Readonly<Record<string, CollectionView>>,
): CollectionView {
  const previousView = views[name];
  const snapshot = getSnapshotRecords(name);
  const edits = allEdits.filter((edit) => edit.collection === name);
  const parents = PARENT_RELATIONS.filter(({ collection }) => collection === name).map(
    ({ field, parentCollection }) => ({
      field,
      records: views[parentCollection]?.records,
    }),
  );
  const snapshotInputs = [snapshot, tombstones, ...parents.map(({ records }) => records)];
  const isSnapshotUnchanged = previousView !== undefined && hasSameItems(snapshotInputs, previousView.snapshotInputs);
  if (isSnapshotUnchanged && hasSameItems(edits, previousView.edits)) return previousView;

  const isVisible = (record: LogRecord): boolean =>
    !tombstones.has(record.id) && parents.every(({ field, records }) => records?.has(record[field] as string));
  const visibleSnapshot = isSnapshotUnchanged
    ? previousView.visibleSnapshot
    : snapshot.withChanges(findHiddenRecords(snapshot, isVisible));

  // An equal record and an equal map keep their identity, so that subscribers see no false change.
  const editedRecords = computeEditedRecords(snapshot, edits);
  editedRecords.forEach((record, id) => {
    const previousRecord = previousView?.records.get(id);
    if (!record || !isVisible(record)) editedRecords.set(id, undefined);
    else if (isSameJson(previousRecord, record)) editedRecords.set(id, previousRecord);
  });
  const records = visibleSnapshot.withChanges(editedRecords);
  const isUnchanged =
    previousView !== undefined &&
    LayeredMap.listChangedKeys(previousView.records, records).every((id) =>
      isSameJson(previousView.records.get(id), records.get(id)),
    );
  return { snapshotInputs, visibleSnapshot, edits, records: isUnchanged ? previousView.records : records };
}

/** Returns a function that computes the visible records. It recomputes only the collections whose inputs changed. */
export function createVisibleRecordSelector(): (sources: LogSources) => LogCollections {
  const views: Record<string, CollectionView> = {};
  return (sources) => {
    const collections: Record<string, RecordMap> = {};
    for (const name of LOG_COLLECTION_NAMES) {
      views[name] = computeView(name, sources, views);
      collections[name] = views[name].records;
    }
    // Every record passed its collection's schema on entry to the snapshot or the outbox.
    return collections as unknown as LogCollections;
  };
}
