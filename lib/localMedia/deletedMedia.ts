import { buildCreateEdit, buildDeleteEdit, type Edit } from '@/lib/log/edits';
import { buildRecord } from '@/lib/log/logEditor';
import type { LogCollectionName, LogState } from '@/lib/log/logState';
import type { SessionContext } from '@/lib/session/sessionContext';

import { getCaptureDate, planActivity, planMedia } from './addMedia';
import type { LocalFile, LocalFileIndex } from './localFileIndex';
import { getTrackingPathFilePath } from './mediaPaths';

export const RECOVERED_ACTIVITY_TITLE = 'Recovered clips';

function isSameOrAncestor(log: LogState, recordId: string, mediaId: string): boolean {
  const activityId = log.media.get(mediaId)?.activityId;
  return [mediaId, activityId, log.activities.get(activityId ?? '')?.skaterId].includes(recordId);
}

/** True when the server has confirmed the upload, to this device's request or in the snapshot. */
export function isUploadConfirmed({ replica }: SessionContext, file: LocalFile): boolean {
  return file.isUploaded || replica.getSnapshotRecord('media', file.media.id)?.uploadState === 'uploaded';
}

/**
 * Deletes a record, which hides its descendants, and removes their files. Each clip that only this device holds gets a
 * deletion of its own, which tells `reconcileDeletedMedia` that the user asked for it here.
 */
export async function deleteRecord(
  context: SessionContext,
  index: LocalFileIndex,
  collection: LogCollectionName,
  id: string,
): Promise<void> {
  const log = context.replica.log.getState();
  const files = index.list().filter(({ media }) => isSameOrAncestor(log, id, media.id));
  const clipEdits = files
    .filter((file) => file.media.id !== id && !isUploadConfirmed(context, file))
    .map(({ media }) => buildDeleteEdit('media', media.id));
  await context.replica.outbox.add([...clipEdits, buildDeleteEdit(collection, id)]);
  for (const { media } of files) await index.remove(media.id);
}

function planRecoveredActivity(context: SessionContext, file: LocalFile): ReturnType<typeof planActivity> {
  const fields = { skaterId: file.skaterId, date: getCaptureDate(file.media), title: RECOVERED_ACTIVITY_TITLE };
  const plan = planActivity(context, fields);
  const existingActivity = [...context.replica.log.getState().activities.values()].find(
    ({ skaterId, date, title }) =>
      skaterId === plan.activity.skaterId && date === fields.date && title === fields.title,
  );
  return existingActivity ? { activity: existingActivity, edits: [] } : plan;
}

/** Gives `file` a new Media in a recovered Activity, with copies of its segments and its tracking path. */
export async function recoverFile(context: SessionContext, index: LocalFileIndex, file: LocalFile): Promise<void> {
  const { accountId, replica, services } = context;
  const { activity, edits: activityEdits } = planRecoveredActivity(context, file);
  const encodedSamples = await services.fileStore.readText(getTrackingPathFilePath(accountId, file.media));
  const { media, edits } = await planMedia(context, { ...file.media, activityId: activity.id }, encodedSamples);
  const segmentEdits = replica
    .listRecordsIncludingHidden('segments')
    .filter(({ mediaId }) => mediaId === file.media.id)
    .map((segment): Edit => {
      const copy = buildRecord(context, 'segments', { ...segment, mediaId: media.id });
      return buildCreateEdit('segments', copy);
    });

  const pendingEdits = [...activityEdits, ...edits, ...segmentEdits];
  await index.update(file.media.id, { media, skaterId: activity.skaterId, pendingEdits });
  await index.submitPendingEdits(media.id);
}

/** Removes the file of each deleted Media, unless another device deleted it and it is the only copy. */
export async function reconcileDeletedMedia(context: SessionContext, index: LocalFileIndex): Promise<void> {
  const { replica } = context;
  for (const file of index.list()) {
    const mediaId = file.media.id;
    const isDeletedHere = replica.outbox.entries.some(
      ({ edit, isPersisted }) => isPersisted && edit.kind === 'delete' && edit.id === mediaId,
    );
    if (!isDeletedHere && !replica.hasTombstone(mediaId)) continue;
    const isOnlyCopy = !isDeletedHere && !isUploadConfirmed(context, file) && (await index.findUri(mediaId)) !== null;
    if (isOnlyCopy) await recoverFile(context, index, file);
    else await index.remove(mediaId);
  }
}
