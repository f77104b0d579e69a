import type { Box, Point } from '@/domain/tracking/geometry';
import {
  type BackgroundProfiles,
  computeBackgroundProfiles,
  estimateCameraShift,
} from '@/functions/src/segmentation/frames/cameraShift';
import type { VideoFrame } from '@/functions/src/segmentation/frames/readFrames';
import { createMotionImage, createThumbnail, type Thumbnail } from '@/functions/src/segmentation/frames/thumbnail';
import type { PoseModels } from '@/functions/src/segmentation/inference/poseModels';
import { computePoseBox, type FrameObservation } from '@/functions/src/segmentation/pose';
import { buildMotionSeries } from '@/functions/src/segmentation/rules/motionSeries';

import type { SkaterFollower } from './skaterFollower';
import { estimateBetween, type Track } from './track';

/** In body heights and turns per second. A skater who exceeds either may be in a jump or a spin. */
const FAST_VERTICAL_SPEED = 0.4;
const FAST_TURN_RATE = 1;
/** A less certain track is easily lost, so it skips no frame. */
const MIN_STEADY_PRESENCE = 0.8;
/** Enough frames to hold the last two estimates while every other frame is skipped. */
const RECENT_FRAME_COUNT = 3;

interface PreparedFrame {
  frame: VideoFrame;
  thumbnail: Thumbnail;
  profiles: BackgroundProfiles;
  observation: FrameObservation;
}

function prepareFrame(frame: VideoFrame, previous: PreparedFrame | null, skaterBox: Box | null): PreparedFrame {
  const thumbnail = createThumbnail(frame);
  const profiles = computeBackgroundProfiles(thumbnail, skaterBox);
  const shift: Point = previous ? estimateCameraShift(previous.profiles, profiles) : { x: 0, y: 0 };
  const cameraShift = { x: shift.x * thumbnail.scale, y: shift.y * thumbnail.scale };
  return { frame, thumbnail, profiles, observation: { timeMs: frame.timeMs, cameraShift, pose: null } };
}

function isMovingFast(recentObservations: readonly FrameObservation[]): boolean {
  const [before, after] = buildMotionSeries(recentObservations).at(-1)?.slice(-2) ?? [];
  if (!before || !after) return false;
  const seconds = (after.timeMs - before.timeMs) / 1000;
  return (
    Math.abs(after.elevation - before.elevation) / seconds > FAST_VERTICAL_SPEED ||
    Math.abs(after.turnChange) / seconds > FAST_TURN_RATE
  );
}

/**
 * Returns one observation for each of `frames`. Pose estimation dominates the cost, so it skips every other frame while
 * the skater glides, and runs on every frame, the one just skipped included, while the skater moves fast.
 */
export async function observeFrames(
  models: PoseModels,
  follower: SkaterFollower,
  frames: AsyncIterable<VideoFrame>,
): Promise<FrameObservation[]> {
  const observations: FrameObservation[] = [];
  let current: PreparedFrame | null = null;
  let lastTrack: Track | null = null;
  let shouldSkipFrame = false;
  let wasPreviousSkipped = false;

  for await (const frame of frames) {
    const previous: PreparedFrame | null = current;
    current = prepareFrame(frame, previous, lastTrack && computePoseBox(lastTrack.person.pose));
    const { thumbnail, observation } = current;
    observations.push(observation);
    // The first frame is skipped because a search needs the motion since a previous frame.
    if (!previous || shouldSkipFrame) {
      shouldSkipFrame = false;
      wasPreviousSkipped = true;
      continue;
    }

    const track = await follower.followFrame(frame, () => ({
      frame,
      thumbnail,
      motionImage: createMotionImage(previous.thumbnail, thumbnail, observation.cameraShift),
    }));
    observation.pose = track?.person.pose ?? null;
    const isFast = isMovingFast(observations.slice(-RECENT_FRAME_COUNT));
    if (isFast && wasPreviousSkipped && lastTrack && track) {
      previous.observation.pose = await estimateBetween(models, previous.frame, lastTrack, track);
    }
    shouldSkipFrame = track !== null && track.person.presence >= MIN_STEADY_PRESENCE && !isFast;
    wasPreviousSkipped = false;
    lastTrack = track ?? lastTrack;
  }
  return observations;
}
