import type { Media } from '@/domain/records/log';
import { createSerialQueue } from '@/lib/async/serialQueue';

import { addJournalEntry, removeJournalEntries } from './recovery';
import { saveClip, saveMarks, type CapturedClip, type SaveContext } from './saveClip';

export interface ClipSaverOptions extends SaveContext {
  /** The Activity that the first clip joins. Without it, the first clip creates one. */
  activityId: string | null;
  onSaved(media: Media): Promise<unknown> | void;
  /** Receives failures that do not affect the clip itself, such as a mark that could not be saved. */
  onSecondaryError(error: unknown): void;
}

/** Saves the clips of one visit to the camera in order, and keeps those that failed for another attempt. */
export class ClipSaver {
  private readonly enqueue = createSerialQueue();
  private readonly unsavedClips: CapturedClip[] = [];
  private activityId: string | null;
  private journalStartMs: number | null = null;
  private hasUnplayableClip = false;

  constructor(private readonly options: ClipSaverOptions) {
    this.activityId = options.activityId;
  }

  /** Journals the take, so that the next launch recovers its file after a crash. */
  beginTake(skaterId: string, startedAtMs: number): void {
    this.journalStartMs ??= startedAtMs;
    this.hasUnplayableClip = false;
    addJournalEntry(this.options.session.drafts, { startedAtMs, skaterId }).catch(this.options.onSecondaryError);
  }

  /** Saves `clip` in the background. If that fails, `finishTake` tries again. */
  add(clip: CapturedClip): void {
    this.unsavedClips.push(clip);
    void Promise.allSettled([this.enqueue(() => this.saveAll())]);
  }

  /** Resolves once every clip is saved or was found unplayable. After a rejection it can be called again. */
  async finishTake(): Promise<{ hasUnplayableClip: boolean }> {
    await this.enqueue(() => this.saveAll());
    const { session, onSecondaryError } = this.options;
    await removeJournalEntries(session.drafts, this.journalStartMs ?? Infinity, Infinity).catch(onSecondaryError);
    this.journalStartMs = null;
    return { hasUnplayableClip: this.hasUnplayableClip };
  }

  private async saveAll(): Promise<void> {
    for (let clip = this.unsavedClips[0]; clip; clip = this.unsavedClips[0]) {
      const media = await saveClip(this.options, clip, this.activityId);
      this.unsavedClips.shift();
      if (!media) {
        this.hasUnplayableClip = true;
        continue;
      }
      this.activityId = media.activityId;
      await Promise.all([saveMarks(this.options, clip, media), this.options.onSaved(media)]).catch(
        this.options.onSecondaryError,
      );
    }
  }
}
