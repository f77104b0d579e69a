import { type Box, clamp, getBoxCenter } from '@/domain/tracking/geometry';
import { createBoxMeanFunction, type Thumbnail } from '@/functions/src/segmentation/frames/thumbnail';

/** The horizontal distance from the frame's center, in frame widths, at which the centrality is 1/e. */
const CENTRALITY_SCALE = 0.3;
/** Size outweighs position, because a fixed camera does not keep its skater in the center. */
const SIZE_EXPONENT = 1.5;
/** The mean luma change inside the box of a person who is clearly moving. */
const FULL_ACTIVITY_MOTION = 8;
const MIN_ACTIVITY = 0.15;

/**
 * Returns a function that rates how likely the person in `box`, in frame pixels, is the one being filmed: tall in the
 * picture, near its center, and moving. A coach who stands close to the camera is only the first of these.
 */
export function createProminenceFunction(motionImage: Thumbnail): (box: Box) => number {
  const { width, height, scale } = motionImage;
  const computeMotion = createBoxMeanFunction(motionImage);

  return (box) => {
    const left = clamp(Math.round(box.x / scale), 0, width - 1);
    const top = clamp(Math.round(box.y / scale), 0, height - 1);
    const right = clamp(Math.round((box.x + box.width) / scale), left + 1, width);
    const bottom = clamp(Math.round((box.y + box.height) / scale), top + 1, height);
    const motion = computeMotion(left, top, right - left, bottom - top);
    const activity = clamp(motion / FULL_ACTIVITY_MOTION, MIN_ACTIVITY, 1);
    const centerOffset = getBoxCenter(box).x / (width * scale) - 0.5;
    const centrality = Math.exp(-((centerOffset / CENTRALITY_SCALE) ** 2));
    return Math.max(box.width, box.height) ** SIZE_EXPONENT * centrality * activity;
  };
}
