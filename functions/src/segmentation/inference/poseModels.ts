import type { Point } from '@/domain/tracking/geometry';
import type { VideoFrame } from '@/functions/src/segmentation/frames/videoFrame';
import { computeDistance, type CropRegion } from '@/functions/src/segmentation/geometry';
import type { Pose } from '@/functions/src/segmentation/pose';

const BODY_REGION_RADII = 2.5;

export interface PoseEstimate {
  pose: Pose;
  /** The probability that the crop holds a person. */
  presence: number;
  /** The crop that frames this person as the landmark model expects. */
  region: CropRegion;
}

export interface PoseModels {
  /** Returns a body region for each person in `searchRegion`, the most certain first. */
  detectPeople(frame: VideoFrame, searchRegion: CropRegion): Promise<CropRegion[]>;
  /** Estimates the pose of the person in the middle of `region`. */
  estimatePose(frame: VideoFrame, region: CropRegion): Promise<PoseEstimate>;
}

/** Both models describe a body by its hip center and a point above the head, on the circle that encloses it. */
export function createBodyRegion(hipCenter: Point, topPoint: Point): CropRegion {
  return {
    center: hipCenter,
    side: BODY_REGION_RADII * computeDistance(hipCenter, topPoint),
    angle: Math.atan2(topPoint.x - hipCenter.x, hipCenter.y - topPoint.y),
  };
}
