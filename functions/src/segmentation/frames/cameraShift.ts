import { type Box, clamp, type Point } from '@/domain/tracking/geometry';

import type { Thumbnail } from './thumbnail';

type Axis = keyof Point;

const STRIP_COUNT = 6;
/** A strip's mean is taken over every SAMPLING_STEP-th pixel across it. */
const SAMPLING_STEP = 2;
/** The largest shift between two frames, as a fraction of the thumbnail's longer side. A rink is filmed in pans. */
const MAX_SHIFT_FRACTIONS = { x: 0.15, y: 0.07 };
/** Limits the weight of one strong edge, such as that of a score graphic or a passing skater. */
const MAX_GRADIENT = 6;
const MIN_CORRELATION = 0.3;
/** A picture with a lower mean squared gradient is blank but for a person, whose movement is not the camera's. */
const MIN_TEXTURE = 0.5;
/** A fast camera movement blurs the frames, so where they do not match, this fraction of the last shift continues. */
const CONTINUED_SHIFT_FRACTION = 0.75;

/** For each axis, the luma gradient along that axis in STRIP_COUNT parallel strips. */
export type BackgroundProfiles = Record<Axis, Float32Array[]>;

function computeStripGradients(thumbnail: Thumbnail, axis: Axis, excludedBox: Box | null): Float32Array[] {
  const { width, height, luma, scale } = thumbnail;
  const [length, breadth, lengthStride, breadthStride] =
    axis === 'x' ? [width, height, 1, width] : [height, width, width, 1];
  const stripBreadth = Math.floor(breadth / STRIP_COUNT);
  const isExcluded = (position: number, stripStart: number): boolean => {
    if (!excludedBox) return false;
    const left = axis === 'x' ? position : stripStart;
    const top = axis === 'x' ? stripStart : position;
    const right = axis === 'x' ? left : left + stripBreadth;
    const bottom = axis === 'x' ? top + stripBreadth : top;
    return (
      right * scale >= excludedBox.x &&
      left * scale <= excludedBox.x + excludedBox.width &&
      bottom * scale >= excludedBox.y &&
      top * scale <= excludedBox.y + excludedBox.height
    );
  };

  return Array.from({ length: STRIP_COUNT }, (_, stripIndex) => {
    const stripStart = stripIndex * stripBreadth;
    const means = new Float32Array(length);
    for (let position = 0; position < length; position++) {
      let sum = 0;
      for (let offset = stripStart; offset < stripStart + stripBreadth; offset += SAMPLING_STEP) {
        sum += luma[position * lengthStride + offset * breadthStride]!;
      }
      means[position] = sum / Math.ceil(stripBreadth / SAMPLING_STEP);
    }
    const gradients = new Float32Array(length);
    for (let position = 1; position < length - 1; position++) {
      if (isExcluded(position, stripStart)) continue;
      gradients[position] = clamp(means[position + 1]! - means[position - 1]!, -MAX_GRADIENT, MAX_GRADIENT);
    }
    return gradients;
  });
}

/** Summarizes the picture outside `skaterBox`, which is in frame pixels, for `estimateCameraShift`. */
export function computeBackgroundProfiles(thumbnail: Thumbnail, skaterBox: Box | null): BackgroundProfiles {
  return { x: computeStripGradients(thumbnail, 'x', skaterBox), y: computeStripGradients(thumbnail, 'y', skaterBox) };
}

function correlateStrips(previousStrips: Float32Array[], currentStrips: Float32Array[], shift: number): number {
  let sum = 0;
  for (let stripIndex = 0; stripIndex < STRIP_COUNT; stripIndex++) {
    const previous = previousStrips[stripIndex]!;
    const current = currentStrips[stripIndex]!;
    const end = Math.min(previous.length, previous.length - shift);
    for (let position = Math.max(0, -shift); position < end; position++) {
      sum += previous[position]! * current[position + shift]!;
    }
  }
  return sum;
}

/** Returns null when the strips match at no shift. */
function findBestShift(previous: Float32Array[], current: Float32Array[], maxShift: number): number | null {
  const correlations = Array.from({ length: 2 * maxShift + 1 }, (_, index) =>
    correlateStrips(previous, current, index - maxShift),
  );
  const peak = Math.max(...correlations);
  const energy = Math.sqrt(correlateStrips(previous, previous, 0) * correlateStrips(current, current, 0));
  const texture = energy / (STRIP_COUNT * current[0]!.length);
  if (texture < MIN_TEXTURE || peak < MIN_CORRELATION * energy) return null;

  // The vertex of the parabola through the peak and its neighbors gives subpixel precision.
  const peakIndex = correlations.indexOf(peak);
  const before = correlations[peakIndex - 1] ?? peak;
  const after = correlations[peakIndex + 1] ?? peak;
  const curvature = before - 2 * peak + after;
  return peakIndex - maxShift + (curvature < 0 ? (before - after) / (2 * curvature) : 0);
}

/**
 * Returns how far the background moved between two frames, in thumbnail pixels.
 * On an axis on which the frames do not match, as on blank ice or at a cut, `lastShift` decays toward 0.
 */
export function estimateCameraShift(
  previous: BackgroundProfiles,
  current: BackgroundProfiles,
  lastShift: Point,
): Point {
  const longerSide = Math.max(current.x[0]!.length, current.y[0]!.length);
  const estimateAxis = (axis: Axis): number =>
    findBestShift(previous[axis], current[axis], Math.ceil(MAX_SHIFT_FRACTIONS[axis] * longerSide)) ??
    CONTINUED_SHIFT_FRACTION * lastShift[axis];
  return { x: estimateAxis('x'), y: estimateAxis('y') };
}
