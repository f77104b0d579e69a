import { scaleBox } from '@/domain/tracking/geometry';
import { getBoxAt, type TrackingSample } from '@/domain/tracking/trackingPath';
import type { VideoFrame } from '@/functions/src/segmentation/frames/readFrames';
import type { PoseEstimate, PoseModels } from '@/functions/src/segmentation/inference/poseModels';
import { computePoseBox } from '@/functions/src/segmentation/pose';

import { type Appearance, measureAppearance } from './appearance';
import { findPersonInBox, isSamePerson } from './personSearch';
import { type Scene, selectSkater } from './skaterSelection';
import { advanceTrack, startTrack, type Track } from './track';

/** A track survives this long without its person, as when another skater passes in front. */
const TRACK_TIMEOUT_MS = 450;
/** Searches cost several inferences. They are frequent only while the skater has just been lost. */
const SHORT_SEARCH_INTERVAL_MS = 350;
const LONG_SEARCH_INTERVAL_MS = 750;
const RECENT_LOSS_MS = 2000;

/** Follows one skater through frames that arrive in time order. */
export class SkaterFollower {
  private track: Track | null = null;
  private lastSearchMs = -Infinity;
  private lastSeenMs: number | null = null;
  private tappedTrack: Track | null;
  private appearance: Appearance | null;

  /**
   * `guidePath` is the path that was tracked during recording, and is empty for a clip without one.
   * `tappedTrack` starts at the person whom the user tapped.
   */
  constructor(
    private readonly models: PoseModels,
    private readonly guidePath: readonly TrackingSample[],
    tappedTrack: Track | null,
  ) {
    this.tappedTrack = tappedTrack;
    this.appearance = tappedTrack?.appearance ?? null;
  }

  /** Returns the skater's track when the skater is found in `frame`. `createScene` is called only for a search. */
  async followFrame(frame: VideoFrame, createScene: () => Scene): Promise<Track | null> {
    this.lastSeenMs ??= frame.timeMs;
    this.applyTap(frame.timeMs);
    if (this.track && frame.timeMs - this.track.timeMs > TRACK_TIMEOUT_MS) this.track = null;

    let track = this.track && (await advanceTrack(this.models, frame, this.track));
    const isWaitingForTrack = this.track !== null && track === null;
    if (!isWaitingForTrack && this.isSearchDue(frame.timeMs, track)) {
      const person = await this.searchSkater(frame, createScene, track?.person ?? null);
      if (person && person !== track?.person) track = startTrack(frame, person);
    }

    if (track) {
      this.track = track;
      this.lastSeenMs = frame.timeMs;
    }
    return track;
  }

  /** Restarts the track at the tapped person once the frames pass the tap. An old tap's track times out at once. */
  private applyTap(timeMs: number): void {
    if (!this.tappedTrack || timeMs <= this.tappedTrack.timeMs) return;
    this.track = this.tappedTrack;
    this.lastSearchMs = this.tappedTrack.timeMs;
    this.tappedTrack = null;
  }

  private isSearchDue(timeMs: number, track: Track | null): boolean {
    const isRecentLoss = !track && timeMs - (this.lastSeenMs ?? timeMs) <= RECENT_LOSS_MS;
    return timeMs - this.lastSearchMs >= (isRecentLoss ? SHORT_SEARCH_INTERVAL_MS : LONG_SEARCH_INTERVAL_MS);
  }

  private async searchSkater(
    frame: VideoFrame,
    createScene: () => Scene,
    currentPerson: PoseEstimate | null,
  ): Promise<PoseEstimate | null> {
    this.lastSearchMs = frame.timeMs;
    const normalizedGuideBox = getBoxAt(this.guidePath, frame.timeMs);
    if (normalizedGuideBox) {
      const guideBox = scaleBox(normalizedGuideBox, frame);
      const guidedPerson =
        currentPerson && isSamePerson(computePoseBox(currentPerson.pose), guideBox)
          ? currentPerson
          : await findPersonInBox(this.models, frame, guideBox);
      if (guidedPerson) {
        this.appearance = measureAppearance(frame, guidedPerson.pose);
        return guidedPerson;
      }
    }
    return selectSkater(this.models, createScene(), currentPerson, this.appearance);
  }
}
