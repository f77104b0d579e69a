import { advanceCropState, createCropState, getCrop, type CropOptions } from './crop';
import { clamp, interpolateBox, type NormalizedBox } from './geometry';
import { getBoxAt, LOSS_TIMEOUT_MS, type TrackingSample } from './trackingPath';

export const CROP_PATH_INTERVAL_MS = 1000 / 15;

/** Time for the crop to finish zooming out after the last sample. */
const TAIL_DURATION_MS = 4 * LOSS_TIMEOUT_MS;
const VALUES_PER_CROP = 4;

/** One crop per CROP_PATH_INTERVAL_MS from time 0, flat so that it is cheap to copy to the UI thread. */
export interface CropPath {
  values: number[];
}

function computeCrops(boxes: (NormalizedBox | null)[], options: CropOptions): NormalizedBox[] {
  let state = createCropState(boxes[0] ?? null, options);
  return boxes.map((box) => {
    state = advanceCropState(state, box, CROP_PATH_INTERVAL_MS, options);
    return getCrop(state, options);
  });
}

/**
 * Runs the live view's virtual camera over a saved path, forward and backward in time, and averages both runs, which
 * cancels their lag. Without samples the result is the largest centered crop.
 */
export function createCropPath(samples: readonly TrackingSample[], options: CropOptions): CropPath {
  const lastTimeMs = samples.at(-1)?.timeMs ?? 0;
  const countCrops = (durationMs: number): number => Math.floor(durationMs / CROP_PATH_INTERVAL_MS) + 1;
  const boxes = Array.from({ length: countCrops(lastTimeMs + TAIL_DURATION_MS) }, (_, index) =>
    getBoxAt(samples, index * CROP_PATH_INTERVAL_MS),
  );
  const forwardCrops = computeCrops(boxes, options);
  const backwardCrops = computeCrops(boxes.slice(0, countCrops(lastTimeMs)).reverse(), options).reverse();
  const values = forwardCrops.flatMap((forwardCrop, index) => {
    // The backward run fades out over the end of the path, where the forward run continues alone.
    const remainingMs = lastTimeMs - index * CROP_PATH_INTERVAL_MS;
    const backwardWeight = 0.5 * clamp(remainingMs / LOSS_TIMEOUT_MS, 0, 1);
    const crop = interpolateBox(forwardCrop, backwardCrops[index] ?? forwardCrop, backwardWeight);
    return [crop.x, crop.y, crop.width, crop.height];
  });
  return { values };
}

function readCrop({ values }: CropPath, index: number): NormalizedBox {
  'worklet';
  const offset = index * VALUES_PER_CROP;
  return { x: values[offset]!, y: values[offset + 1]!, width: values[offset + 2]!, height: values[offset + 3]! };
}

/** Returns the part of the frame to show at `timeMs`. */
export function getCropAt(cropPath: CropPath, timeMs: number): NormalizedBox {
  'worklet';
  const lastIndex = cropPath.values.length / VALUES_PER_CROP - 1;
  const position = clamp(timeMs / CROP_PATH_INTERVAL_MS, 0, lastIndex);
  const index = Math.floor(position);
  return interpolateBox(readCrop(cropPath, index), readCrop(cropPath, Math.ceil(position)), position - index);
}
