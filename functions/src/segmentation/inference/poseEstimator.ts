import type { Point } from '@/domain/tracking/geometry';
import { convertCropToFrame, rotatePoint } from '@/functions/src/segmentation/geometry';
import { JOINT_INDICES, JOINT_NAMES, type Landmark, type Pose } from '@/functions/src/segmentation/pose';

import { loadModel } from './liteRt';
import { createBodyRegion, type PoseModels } from './poseModels';

const INPUT_SIDE = 256;
/** x, y, z, visibility and presence. */
const VALUES_PER_LANDMARK = 5;
const HIP_CENTER_INDEX = 33;
const TOP_POINT_INDEX = 34;

export async function loadPoseEstimator(): Promise<PoseModels['estimatePose']> {
  const runModel = await loadModel({
    fileName: 'pose_landmark_lite.tflite',
    inputSide: INPUT_SIDE,
    inputMinimum: 0,
    outputIndices: [0, 1, 4],
  });

  return async (frame, region) => {
    const outputs = await runModel(frame, region);
    const [cropValues, presenceValues, worldValues] = outputs as [Float32Array, Float32Array, Float32Array];

    const decodePoint = (index: number): Point => {
      const offset = index * VALUES_PER_LANDMARK;
      return convertCropToFrame(
        { x: cropValues[offset]! / INPUT_SIDE, y: cropValues[offset + 1]! / INPUT_SIDE },
        region,
      );
    };
    const decodeLandmark = (index: number): Landmark => {
      // World coordinates follow the crop's axes, so the crop's rotation is applied to them as well.
      const worldPoint = rotatePoint({ x: worldValues[index * 3]!, y: worldValues[index * 3 + 1]! }, region.angle);
      return { ...decodePoint(index), world: { ...worldPoint, z: worldValues[index * 3 + 2]! } };
    };

    return {
      pose: Object.fromEntries(JOINT_NAMES.map((name) => [name, decodeLandmark(JOINT_INDICES[name])])) as Pose,
      presence: presenceValues[0]!,
      region: createBodyRegion(decodePoint(HIP_CENTER_INDEX), decodePoint(TOP_POINT_INDEX)),
    };
  };
}
