import { computeMean } from '@/domain/statistics';
import { createRgbImage, cropFrame } from '@/functions/src/segmentation/frames/cropFrame';
import type { VideoFrame } from '@/functions/src/segmentation/frames/videoFrame';
import { computeBodyHeight, computeMeanPosition, type JointName, type Pose } from '@/functions/src/segmentation/pose';

/** The mean red, green and blue of each body part. */
export type Appearance = number[];

/** Each part is sampled at the middle of its joints. Left and right are pooled, because the model can swap them. */
const BODY_PARTS: readonly JointName[][][] = [
  [['leftShoulder', 'rightShoulder', 'leftHip', 'rightHip']],
  [
    ['leftShoulder', 'leftElbow'],
    ['rightShoulder', 'rightElbow'],
  ],
  [['leftHip', 'rightHip']],
  [
    ['leftHip', 'leftKnee'],
    ['rightHip', 'rightKnee'],
  ],
];
const PATCH_SIDE_BODY_HEIGHTS = 0.04;
const PATCH_SIDE_PIXELS = 4;
/** The mean color difference, as a fraction of white, at which the similarity is 1/e. */
const COLOR_DIFFERENCE_SCALE = 0.1;

export function measureAppearance(frame: VideoFrame, pose: Pose): Appearance {
  const side = PATCH_SIDE_BODY_HEIGHTS * computeBodyHeight(pose);
  const patchImage = createRgbImage(PATCH_SIDE_PIXELS);
  return BODY_PARTS.flatMap((patches) => {
    const values = patches.flatMap((jointNames) => [
      ...cropFrame(frame, { center: computeMeanPosition(pose, jointNames), side, angle: 0 }, patchImage),
    ]);
    return [0, 1, 2].map((channel) => computeMean(values.filter((_, index) => index % 3 === channel)));
  });
}

/** Returns 1 for identical clothing, and tends to 0 as the colors differ. */
export function computeSimilarity(first: Appearance, second: Appearance): number {
  const colorDifference = computeMean(first.map((value, index) => Math.abs(value - second[index]!)));
  return Math.exp(-colorDifference / COLOR_DIFFERENCE_SCALE);
}
