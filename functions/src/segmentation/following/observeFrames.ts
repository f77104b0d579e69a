import type { Box, Point } from '@/domain/tracking/geometry';
import {
  type BackgroundProfiles,
  computeBackgroundProfiles,
  estimateCameraShift,
} from '@/functions/src/segmentation/frames/cameraShift';
import type { VideoFrame } from '@/functions/src/segmentation/frames/videoFrame';
import { createMotionImage, createThumbnail, type Thumbnail } from '@/functions/src/segmentation/frames/thumbnail';
import type { PoseModels } from '@/functions/src/segmentation/inference/poseModels';
import { computePoseBox, type FrameObservation } from '@/functions/src/segmentation/pose';

import { classifyMotion, getSkipCount } from './frameSkipping';
import type { SkaterFollower } from './skaterFollower';
import { estimateBetween, type Track } from './track';

interface PreparedFrame {
  frame: VideoFrame;
  thumbnail: Thumbnail;
  profiles: BackgroundProfiles;
  /** The camera shift in thumbnail pixels. */
  shift: Point;
  observation: FrameObservation;
}

function prepareFrame(frame: VideoFrame, previous: PreparedFrame | null, skaterBox: Box | null): PreparedFrame {
  const thumbnail = createThumbnail(frame);
  const profiles = computeBackgroundProfiles(thumbnail, skaterBox);
  const shift: Point = previous ? estimateCameraShift(previous.profiles, profiles, previous.shift) : { x: 0, y: 0 };
  const cameraShift = { x: shift.x * thumbnail.scale, y: shift.y * thumbnail.scale };
  return { frame, thumbnail, profiles, shift, observation: { timeMs: frame.timeMs, cameraShift, pose: null } };
}

/**
 * Returns one observation for each of `frames`. Pose estimation dominates the cost, so it skips frames while the skater
 * glides, and runs on every frame, those just skipped included, while the skater moves fast.
 */
export async function observeFrames(
  models: PoseModels,
  follower: SkaterFollower,
  frames: AsyncIterable<VideoFrame>,
): Promise<FrameObservation[]> {
  const observations: FrameObservation[] = [];
  let current: PreparedFrame | null = null;
  let lastTrack: Track | null = null;
  let skippedFrames: PreparedFrame[] = [];
  let skipCount = 0;

  for await (const frame of frames) {
    const previous: PreparedFrame | null = current;
    current = prepareFrame(frame, previous, lastTrack && computePoseBox(lastTrack.person.pose));
    const { thumbnail, observation } = current;
    observations.push(observation);
    // The first frame is skipped because a search needs the motion since a previous frame.
    if (!previous || skippedFrames.length < skipCount) {
      skippedFrames.push(current);
      continue;
    }

    const track = await follower.followFrame(frame, () => ({
      frame,
      thumbnail,
      motionImage: createMotionImage(previous.thumbnail, thumbnail, observation.cameraShift),
    }));
    observation.pose = track?.person.pose ?? null;
    const motionLevel = classifyMotion(observations);
    if (motionLevel === 'fast' && lastTrack && track) {
      for (const skipped of skippedFrames) {
        skipped.observation.pose = await estimateBetween(models, skipped.frame, lastTrack, track);
      }
    }
    skippedFrames = [];
    skipCount = getSkipCount(track, motionLevel);
    lastTrack = track ?? lastTrack;
  }
  return observations;
}
