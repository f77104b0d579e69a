import type { Media } from '@/domain/records/log';
import { createSerialQueue } from '@/lib/async/serialQueue';
import type { NewMedia } from '@/lib/localMedia/addMedia';

import { MARK_DURATION_MS } from './clipTimeline';
import { addJournalEntry, removeJournalEntries, setJournalActivityId } from './recovery';
import { prepareClip, saveMarks, type CapturedClip, type SaveContext } from './saveClip';

export interface ClipSaverOptions extends SaveContext {
  /** The Activity that the first clip joins. Without it, the first clip creates one. */
  activityId: string | null;
  onSaved(media: Media): Promise<unknown> | void;
  /** Receives failures that do not affect the clip itself, such as a mark that could not be saved. */
  onSecondaryError(error: unknown): void;
}

interface UnsavedClip {
  clip: CapturedClip;
  /** Kept for a retry, because a failed `addMedia` may already have moved the file. */
  newMedia: NewMedia | null;
}

/** Saves the clips of one Record screen in order, and keeps those that failed for another attempt. */
export class ClipSaver {
  private readonly enqueue = createSerialQueue();
  private readonly unsavedClips: UnsavedClip[] = [];
  private activityId: string | null;
  private takeStartedAtMs = 0;
  private hasMissingClip = false;
  private previousClipOfTake: { clip: CapturedClip; media: Media } | null = null;

  constructor(private readonly options: ClipSaverOptions) {
    this.activityId = options.activityId;
  }

  /** Journals the take, so that the next launch recovers its file after a crash. */
  beginTake(skaterId: string, startedAtMs: number): void {
    const { session, onSecondaryError } = this.options;
    this.takeStartedAtMs = startedAtMs;
    this.hasMissingClip = false;
    this.previousClipOfTake = null;
    addJournalEntry(session.drafts, { startedAtMs, skaterId, activityId: this.activityId }).catch(onSecondaryError);
  }

  /** Saves `clip` in the background. If that fails, `finishTake` tries again. */
  addClip(clip: CapturedClip): void {
    this.unsavedClips.push({ clip, newMedia: null });
    void Promise.allSettled([this.enqueue(() => this.saveClips())]);
  }

  /** Keeps the take in the journal, because the camera may still finish the file. */
  addMissingClip(): void {
    this.hasMissingClip = true;
  }

  /** Resolves once every playable clip is saved. After a rejection it can be called again. */
  async finishTake(): Promise<{ hasMissingClip: boolean }> {
    await this.enqueue(() => this.saveClips());
    const { session, onSecondaryError } = this.options;
    if (!this.hasMissingClip)
      await removeJournalEntries(session.drafts, [this.takeStartedAtMs]).catch(onSecondaryError);
    return { hasMissingClip: this.hasMissingClip };
  }

  private async saveClips(): Promise<void> {
    const { session, onSaved, onSecondaryError } = this.options;
    for (let unsaved = this.unsavedClips[0]; unsaved; unsaved = this.unsavedClips[0]) {
      unsaved.newMedia ??= await prepareClip(this.options, unsaved.clip, this.activityId);
      const media = unsaved.newMedia && (await session.addMedia(unsaved.newMedia));
      this.unsavedClips.shift();
      if (!media) {
        this.addMissingClip();
        continue;
      }
      this.activityId = media.activityId;
      await Promise.all([
        setJournalActivityId(session.drafts, this.takeStartedAtMs, media.activityId),
        this.saveClipMarks(unsaved.clip, media),
        onSaved(media),
      ]).catch(onSecondaryError);
    }
  }

  /** A mark just after a rollover also marks the end of the previous clip, which may hold the attempt. */
  private async saveClipMarks(clip: CapturedClip, media: Media): Promise<void> {
    const previous = this.previousClipOfTake;
    this.previousClipOfTake = { clip, media };
    await saveMarks(this.options, clip, media);

    const [firstMarkTimeMs = Infinity] = clip.markTimesMs;
    if (!previous || firstMarkTimeMs - previous.clip.endedAtMs >= MARK_DURATION_MS) return;
    await saveMarks(this.options, { ...previous.clip, markTimesMs: [firstMarkTimeMs] }, previous.media);
  }
}
