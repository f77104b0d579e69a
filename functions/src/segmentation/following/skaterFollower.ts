import { scaleBox } from '@/domain/tracking/geometry';
import { getBoxAt, type TrackingSample } from '@/domain/tracking/trackingPath';
import type { VideoFrame } from '@/functions/src/segmentation/frames/videoFrame';
import type { PoseEstimate, PoseModels } from '@/functions/src/segmentation/inference/poseModels';
import { computePoseBox } from '@/functions/src/segmentation/pose';

import { type Appearance, measureAppearance } from './appearance';
import { findPersonInBox, isSamePerson } from './personSearch';
import { type Scene, selectSkater } from './skaterSelection';
import { advanceTrack, hasSimilarSize, startTrack, type Track } from './track';

/** A track survives this long without its person, as when another skater passes in front. */
const TRACK_TIMEOUT_MS = 450;
/** Searches cost several inferences. They are frequent only while the skater has just been lost. */
const SHORT_SEARCH_INTERVAL_MS = 350;
const LONG_SEARCH_INTERVAL_MS = 750;
const RECENT_TRACK_MS = 2000;

/** Follows one skater through frames that arrive in time order. */
export class SkaterFollower {
  /** The state at the last frame in which the skater was found. */
  private lastTrack: Track | null = null;
  private lastSearchMs = -Infinity;
  private firstFrameMs: number | null = null;
  /** Known only when the user has selected the skater. */
  private appearance: Appearance | null;

  /**
   * `guidePath` is the path that was tracked during recording, and is empty for a clip without one.
   * `pendingTapTrack` starts at the person whom the user tapped on a paused frame.
   */
  constructor(
    private readonly models: PoseModels,
    private readonly guidePath: readonly TrackingSample[],
    private pendingTapTrack: Track | null,
  ) {
    this.appearance = pendingTapTrack?.appearance ?? null;
  }

  /** Returns the skater's track when the skater is found in `frame`. `createScene` is called only for a search. */
  async followFrame(frame: VideoFrame, createScene: () => Scene): Promise<Track | null> {
    this.firstFrameMs ??= frame.timeMs;
    this.applyPendingTap(frame.timeMs);

    const liveTrack = this.getTrackWithin(frame.timeMs, TRACK_TIMEOUT_MS);
    let track = liveTrack && (await advanceTrack(this.models, frame, liveTrack));
    const isWaitingForPerson = liveTrack !== null && track === null;
    if (!isWaitingForPerson && this.isSearchDue(frame.timeMs, track)) {
      this.lastSearchMs = frame.timeMs;
      const currentPerson = track?.person ?? null;
      const person =
        (await this.findGuidedPerson(frame, currentPerson)) ??
        (await this.findBestPerson(createScene(), currentPerson));
      if (person && person !== currentPerson) track = startTrack(frame, person);
    }

    this.lastTrack = track ?? this.lastTrack;
    return track;
  }

  private getTrackWithin(timeMs: number, maxAgeMs: number): Track | null {
    return this.lastTrack && timeMs - this.lastTrack.timeMs <= maxAgeMs ? this.lastTrack : null;
  }

  /** Continues from the tapped person once the frames pass the tap. */
  private applyPendingTap(timeMs: number): void {
    if (!this.pendingTapTrack || timeMs <= this.pendingTapTrack.timeMs) return;
    this.lastTrack = this.pendingTapTrack;
    this.lastSearchMs = this.pendingTapTrack.timeMs;
    this.pendingTapTrack = null;
  }

  private isSearchDue(timeMs: number, track: Track | null): boolean {
    const lostSinceMs = this.lastTrack?.timeMs ?? this.firstFrameMs ?? timeMs;
    const isRecentLoss = !track && timeMs - lostSinceMs <= RECENT_TRACK_MS;
    return timeMs - this.lastSearchMs >= (isRecentLoss ? SHORT_SEARCH_INTERVAL_MS : LONG_SEARCH_INTERVAL_MS);
  }

  private async findGuidedPerson(frame: VideoFrame, currentPerson: PoseEstimate | null): Promise<PoseEstimate | null> {
    const normalizedGuideBox = getBoxAt(this.guidePath, frame.timeMs);
    if (!normalizedGuideBox) return null;
    const guideBox = scaleBox(normalizedGuideBox, frame);
    const isOnGuide = currentPerson !== null && isSamePerson(computePoseBox(currentPerson.pose), guideBox);
    const person = isOnGuide ? currentPerson : await findPersonInBox(this.models, frame, guideBox);
    if (person) this.appearance = measureAppearance(frame, person.pose);
    return person;
  }

  private async findBestPerson(scene: Scene, currentPerson: PoseEstimate | null): Promise<PoseEstimate | null> {
    const person = await selectSkater(this.models, scene, currentPerson, this.appearance);
    // Many skaters wear black. The selected one cannot have become much larger or smaller within a moment.
    const recentTrack =
      this.appearance && !this.pendingTapTrack && this.getTrackWithin(scene.frame.timeMs, RECENT_TRACK_MS);
    return person && recentTrack && !hasSimilarSize(person.region, recentTrack.region) ? null : person;
  }
}
