import type { Point } from '@/domain/tracking/geometry';
import { computeDistance, convertCropToFrame, type CropRegion } from '@/functions/src/segmentation/geometry';

import { loadModel } from './liteRt';
import { createBodyRegion, type PoseModels } from './poseModels';

const INPUT_SIDE = 224;
/** Each anchor has a face box and four keypoints, as offsets in input pixels. The first two keypoints frame the body. */
const VALUES_PER_ANCHOR = 12;
const HIP_CENTER_OFFSET = 4;
const TOP_POINT_OFFSET = 6;
const ANCHOR_GRIDS = [
  { gridSide: 28, anchorsPerCell: 2 },
  { gridSide: 14, anchorsPerCell: 2 },
  { gridSide: 7, anchorsPerCell: 6 },
];
/** A probability of 0.27. The landmark model verifies each detection, so a low threshold is safe. */
const MIN_SCORE_LOGIT = -1;
/** Detections whose centers are closer than this fraction of their side are the same person. */
const MIN_SEPARATION = 0.25;

const ANCHOR_CENTERS: Point[] = ANCHOR_GRIDS.flatMap(({ gridSide, anchorsPerCell }) =>
  Array.from({ length: gridSide * gridSide * anchorsPerCell }, (_, index) => {
    const cellIndex = Math.floor(index / anchorsPerCell);
    return { x: ((cellIndex % gridSide) + 0.5) / gridSide, y: (Math.floor(cellIndex / gridSide) + 0.5) / gridSide };
  }),
);

function decodeRegion(offsets: Float32Array, anchorIndex: number, searchRegion: CropRegion): CropRegion {
  const anchor = ANCHOR_CENTERS[anchorIndex]!;
  const decodeKeypoint = (valueOffset: number): Point => {
    const index = anchorIndex * VALUES_PER_ANCHOR + valueOffset;
    const point = { x: anchor.x + offsets[index]! / INPUT_SIDE, y: anchor.y + offsets[index + 1]! / INPUT_SIDE };
    return convertCropToFrame(point, searchRegion);
  };
  return createBodyRegion(decodeKeypoint(HIP_CENTER_OFFSET), decodeKeypoint(TOP_POINT_OFFSET));
}

export async function loadPersonDetector(): Promise<PoseModels['detectPeople']> {
  const runModel = await loadModel({
    fileName: 'pose_solution_packed_assets.data',
    inputSide: INPUT_SIDE,
    inputMinimum: -1,
    outputIndices: [0, 1],
  });

  return async (frame, searchRegion) => {
    const [offsets, scoreLogits] = (await runModel(frame, searchRegion)) as [Float32Array, Float32Array];
    const anchorIndices = [...scoreLogits.keys()]
      .filter((index) => scoreLogits[index]! >= MIN_SCORE_LOGIT)
      .sort((first, second) => scoreLogits[second]! - scoreLogits[first]!);

    const regions: CropRegion[] = [];
    for (const anchorIndex of anchorIndices) {
      const region = decodeRegion(offsets, anchorIndex, searchRegion);
      if (regions.every(({ center, side }) => computeDistance(center, region.center) > MIN_SEPARATION * side)) {
        regions.push(region);
      }
    }
    return regions;
  };
}
