import { buildCreateEdit } from '@/lib/log/edits';
import type { SessionContext } from '@/lib/session/sessionContext';

import { getCaptureDate, planActivity } from './addMedia';
import { isUploadConfirmed, RECOVERED_ACTIVITY_TITLE } from './deletedMedia';
import type { LocalFileIndex } from './localFileIndex';
import { getOriginalDirectory, parseMediaId } from './mediaPaths';

/** Completes each save that was interrupted after its file had moved, and forgets those interrupted before. */
async function finishInterruptedSaves(index: LocalFileIndex): Promise<void> {
  for (const { media, pendingEdits } of index.list()) {
    if (pendingEdits.length === 0) continue;
    if ((await index.findUri(media.id)) === null) await index.remove(media.id);
    else await index.submitPendingEdits(media.id);
  }
}

/** Restores the entry of each file whose entry was unreadable. A file of an unknown Media is left alone. */
async function indexUnlistedFiles(context: SessionContext, index: LocalFileIndex): Promise<void> {
  const log = context.replica.log.getState();
  const indexedNames = new Set(index.list().map(({ fileName }) => fileName));
  for (const fileName of await context.services.fileStore.listFileNames(getOriginalDirectory(context.accountId))) {
    const media = log.media.get(parseMediaId(fileName));
    if (!media || indexedNames.has(fileName)) continue;
    await index.add({
      fileName,
      media,
      skaterId: log.activities.get(media.activityId)?.skaterId ?? null,
      isUploaded: media.uploadState === 'uploaded',
      isKept: false,
      lastUsedAtMs: Date.now(),
      pendingEdits: [],
    });
  }
}

/** Recreates the Activity and the Media of each clip that is only on this device, if their edits were unreadable. */
async function recreateMissingRecords(context: SessionContext, index: LocalFileIndex): Promise<void> {
  const { replica } = context;
  const isKnown = (id: string): boolean =>
    replica.hasTombstone(id) || replica.outbox.entries.some(({ edit }) => edit.id === id && edit.kind === 'delete');

  for (const file of index.list()) {
    const { media, skaterId } = file;
    const log = replica.log.getState();
    const isStored = replica.getSnapshotRecord('media', media.id) !== undefined;
    if (log.media.has(media.id) || isStored || isKnown(media.id) || isUploadConfirmed(context, file)) continue;

    const hasActivity = replica.listRecordsIncludingHidden('activities').some(({ id }) => id === media.activityId);
    const { activity, edits } = planActivity(context, {
      skaterId,
      date: getCaptureDate(media),
      title: RECOVERED_ACTIVITY_TITLE,
    });
    const activityEdits =
      hasActivity || isKnown(media.activityId)
        ? []
        : [...edits.slice(0, -1), buildCreateEdit('activities', { ...activity, id: media.activityId })];
    await replica.outbox.add([...activityEdits, buildCreateEdit('media', media)]);
  }
}

/** Makes every original on the device reachable from the log again. It runs at launch, before any new save. */
export async function repairLocalFiles(context: SessionContext, index: LocalFileIndex): Promise<void> {
  await finishInterruptedSaves(index);
  await indexUnlistedFiles(context, index);
  await recreateMissingRecords(context, index);
}
