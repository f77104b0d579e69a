import { z } from 'zod';

import type { Media } from '@/domain/records/log';
import type { DraftStore } from '@/lib/settings/draftStore';

import type { CachedRecording, CameraService } from './cameraService';
import { prepareClip, type CapturedClip, type SaveContext } from './saveClip';

const JOURNAL_NAME = 'unsavedTakes';

/** The account's takes whose files may still be in the camera's cache, oldest first. */
const journalSchema = z
  .array(z.object({ startedAtMs: z.number(), skaterId: z.string(), activityId: z.string().nullable().default(null) }))
  .catch([]);
type JournalEntry = z.infer<typeof journalSchema>[number];

function readJournal(drafts: DraftStore): JournalEntry[] {
  return journalSchema.parse(drafts.store.getState()[JOURNAL_NAME]);
}

export function addJournalEntry(drafts: DraftStore, entry: JournalEntry): Promise<void> {
  return drafts.save(JOURNAL_NAME, [...readJournal(drafts), entry]);
}

export function setJournalActivityId(drafts: DraftStore, startedAtMs: number, activityId: string): Promise<void> {
  const entries = readJournal(drafts).map((entry) =>
    entry.startedAtMs === startedAtMs ? { ...entry, activityId } : entry,
  );
  return drafts.save(JOURNAL_NAME, entries);
}

export function removeJournalEntries(drafts: DraftStore, startTimesMs: readonly number[]): Promise<void> {
  const entries = readJournal(drafts).filter(({ startedAtMs }) => !startTimesMs.includes(startedAtMs));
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

function buildRecoveredClip({ uri, contentType, modifiedAtMs }: CachedRecording, skaterId: string): CapturedClip {
  return {
    recording: { uri, contentType, orientation: 'portrait' },
    viewOrientation: 'portrait',
    skaterId,
    endedAtMs: modifiedAtMs,
    samples: [],
    markTimesMs: [],
  };
}

export interface RecoveryResult {
  recoveredMedia: Media[];
  unplayableCount: number;
}

/**
 * Saves the playable recordings that a crash or a failed save left in the camera's cache, and deletes the unplayable
 * ones. The cache is shared by all accounts on the phone, so a file without a journal entry is left alone.
 */
export async function recoverRecordings(
  context: SaveContext,
  camera: Pick<CameraService, 'listCachedRecordings'>,
): Promise<RecoveryResult> {
  const { session, fileStore } = context;
  const result: RecoveryResult = { recoveredMedia: [], unplayableCount: 0 };
  const entries = readJournal(session.drafts);
  if (entries.length === 0) return result;

  const startTimesMs = entries.map((entry) => entry.startedAtMs);
  for (const recording of await listRecordingsSince(camera, Math.min(...startTimesMs))) {
    const entry = entries.filter(({ startedAtMs }) => startedAtMs <= recording.modifiedAtMs).at(-1)!;
    const activityId = entry.activityId ?? result.recoveredMedia.at(-1)?.activityId ?? null;
    const newMedia = await prepareClip(context, buildRecoveredClip(recording, entry.skaterId), activityId);
    if (newMedia) {
      result.recoveredMedia.push(await session.addMedia(newMedia));
    } else {
      await fileStore.deleteAtUri(recording.uri);
      result.unplayableCount++;
    }
  }
  await removeJournalEntries(session.drafts, startTimesMs);
  return result;
}
