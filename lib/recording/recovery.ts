import { z } from 'zod';

import type { Media } from '@/domain/records/log';
import type { DraftStore } from '@/lib/settings/draftStore';

import type { CachedRecording, CameraService } from './cameraService';
import { saveClip, type SaveContext } from './saveClip';

const JOURNAL_NAME = 'unsavedTakes';

/** The account's takes whose files may still be in the camera's cache, oldest first. */
const journalSchema = z.array(z.object({ startedAtMs: z.number(), skaterId: z.string() })).catch([]);
type JournalEntry = z.infer<typeof journalSchema>[number];

function readJournal(drafts: DraftStore): JournalEntry[] {
  return journalSchema.parse(drafts.store.getState()[JOURNAL_NAME]);
}

export function addJournalEntry(drafts: DraftStore, entry: JournalEntry): Promise<void> {
  return drafts.save(JOURNAL_NAME, [...readJournal(drafts), entry]);
}

/** Removes the entries that were started in the inclusive range from `startMs` to `endMs`. */
export function removeJournalEntries(drafts: DraftStore, startMs: number, endMs: number): Promise<void> {
  const entries = readJournal(drafts).filter(({ startedAtMs }) => startedAtMs < startMs || startedAtMs > endMs);
  return entries.length > 0 ? drafts.save(JOURNAL_NAME, entries) : drafts.remove(JOURNAL_NAME);
}

/** Lists the cached recordings that were last written at or after `startMs`, oldest first. */
export async function listRecordingsSince(
  camera: Pick<CameraService, 'listCachedRecordings'>,
  startMs: number,
): Promise<CachedRecording[]> {
  const recordings = await camera.listCachedRecordings();
  return recordings
    .filter((recording) => recording.modifiedAtMs >= startMs)
    .sort((first, second) => first.modifiedAtMs - second.modifiedAtMs);
}

/**
 * Saves the playable recordings that a crash or a failed save left in the camera's cache, and deletes the unplayable
 * ones. The cache is shared by all accounts on the phone, so a file without a journal entry is left alone.
 */
export async function recoverRecordings(
  context: SaveContext,
  camera: Pick<CameraService, 'listCachedRecordings'>,
): Promise<Media[]> {
  const entries = readJournal(context.session.drafts);
  const [firstEntry] = entries;
  if (!firstEntry) return [];

  const recoveredMedia: Media[] = [];
  for (const { uri, contentType, modifiedAtMs } of await listRecordingsSince(camera, firstEntry.startedAtMs)) {
    const { skaterId } = entries.filter((entry) => entry.startedAtMs <= modifiedAtMs).at(-1)!;
    const media = await saveClip(
      context,
      {
        recording: { uri, contentType, orientation: 'portrait' },
        viewOrientation: 'portrait',
        skaterId,
        endedAtMs: modifiedAtMs,
        samples: [],
        markTimesMs: [],
      },
      recoveredMedia.at(-1)?.activityId ?? null,
    );
    if (media) recoveredMedia.push(media);
  }
  await removeJournalEntries(context.session.drafts, firstEntry.startedAtMs, entries.at(-1)!.startedAtMs);
  return recoveredMedia;
}
