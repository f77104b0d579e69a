import { PARENT_RELATIONS } from '@/domain/records/collections';

import { applyEdit, type Edit } from './edits';
import { hasSameItems, isSameJson } from './equality';
import { LayeredMap } from './layeredMap';
import { LOG_COLLECTION_NAMES, type LogCollectionName, type LogCollections, type LogRecord } from './logState';

type RecordMap = LayeredMap<LogRecord>;

const NO_RECORDS: RecordMap = new LayeredMap();

export interface LogSources {
  getSnapshotRecords(name: LogCollectionName): RecordMap;
  tombstones: ReadonlyMap<string, unknown>;
  edits: readonly Edit[];
}

/** What decides which of a collection's server records are visible. */
interface SnapshotInputs {
  snapshot: RecordMap;
  tombstones: ReadonlyMap<string, unknown>;
  /** The visible records of each parent collection, with the field that refers to them. */
  parents: readonly { field: string; records: RecordMap }[];
}

/** One collection's result, with the inputs that produced it. */
interface CollectionView extends SnapshotInputs {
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

function isVisible(record: LogRecord, { tombstones, parents }: SnapshotInputs): boolean {
  return !tombstones.has(record.id) && parents.every(({ field, records }) => records.has(record[field] as string));
}

function listInputMaps({ snapshot, tombstones, parents }: SnapshotInputs): unknown[] {
  return [snapshot, tombstones, ...parents.map(({ records }) => records)];
}

/** True when `view` hid no record and nothing has been deleted since, so its unchanged records are still visible. */
function remainsFullyVisible(view: CollectionView, { tombstones, parents }: SnapshotInputs): boolean {
  const hasLostParent = parents.some(({ records }, index) =>
    LayeredMap.listChangedKeys(view.parents[index]?.records ?? NO_RECORDS, records).some((id) => !records.has(id)),
  );
  return view.visibleSnapshot === view.snapshot && view.tombstones === tombstones && !hasLostParent;
}

/** Checks only the changed records when it can, so that syncing one edit does not scan the collection. */
function removeHiddenRecords(inputs: SnapshotInputs, previousView: CollectionView | undefined): RecordMap {
  const { snapshot } = inputs;
  const removals = new Map<string, undefined>();
  function checkRecord(record: LogRecord | undefined): void {
    if (record && !isVisible(record, inputs)) removals.set(record.id, undefined);
  }

  if (previousView && remainsFullyVisible(previousView, inputs)) {
    for (const id of LayeredMap.listChangedKeys(previousView.snapshot, snapshot)) checkRecord(snapshot.get(id));
  } else {
    snapshot.forEach(checkRecord);
  }
  return snapshot.withChanges(removals);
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
    ({ field, parentCollection }) => ({ field, records: views[parentCollection]?.records ?? NO_RECORDS }),
  );
  const inputs = { snapshot, tombstones, parents };
  const hasSameInputs = previousView !== undefined && hasSameItems(listInputMaps(inputs), listInputMaps(previousView));
  if (hasSameInputs && hasSameItems(edits, previousView.edits)) return previousView;
  const visibleSnapshot = hasSameInputs ? previousView.visibleSnapshot : removeHiddenRecords(inputs, previousView);

  // An equal record and an equal map keep their identity, so that subscribers see no false change.
  const editedRecords = computeEditedRecords(snapshot, edits);
  editedRecords.forEach((record, id) => {
    const previousRecord = previousView?.records.get(id);
    if (!record || !isVisible(record, inputs)) editedRecords.set(id, undefined);
    else if (isSameJson(previousRecord, record)) editedRecords.set(id, previousRecord);
  });
  const records = visibleSnapshot.withChanges(editedRecords);
  const isUnchanged =
    previousView !== undefined &&
    LayeredMap.listChangedKeys(previousView.records, records).every((id) =>
      isSameJson(previousView.records.get(id), records.get(id)),
    );
  return { ...inputs, visibleSnapshot, edits, records: isUnchanged ? previousView.records : records };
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
