import { MAX_TRACKING_PATH_LENGTH } from '@/domain/limits';

import { clamp, interpolateBox, type NormalizedBox } from './geometry';

export interface TrackingSample {
  /** Time in the video. */
  timeMs: number;
  /** Null while the skater is lost. */
  box: NormalizedBox | null;
}

/** After this time without the skater, the view zooms out and the camera asks for another tap. */
export const LOSS_TIMEOUT_MS = 1000;

const FORMAT_VERSION = '1';
const RADIX = 36;
const TIME_LENGTH = 5;
const COORDINATE_LENGTH = 2;
const MAX_TIME_MS = RADIX ** TIME_LENGTH - 1;
const MAX_COORDINATE = RADIX ** COORDINATE_LENGTH - 1;
const LOST_BOX = '-'.repeat(4 * COORDINATE_LENGTH);
const SAMPLE_LENGTH = TIME_LENGTH + LOST_BOX.length;
const SAMPLE_PATTERN = new RegExp(`^[0-9a-z]{${TIME_LENGTH}}(?:[0-9a-z]{${LOST_BOX.length}}|${LOST_BOX})$`);
const MAX_SAMPLE_COUNT = Math.floor((MAX_TRACKING_PATH_LENGTH - FORMAT_VERSION.length) / SAMPLE_LENGTH);

function encodeInteger(value: number, maximum: number, length: number): string {
  return clamp(Math.round(value), 0, maximum).toString(RADIX).padStart(length, '0');
}

function encodeBox(box: NormalizedBox): string {
  return [box.x, box.y, box.width, box.height]
    .map((coordinate) => encodeInteger(coordinate * MAX_COORDINATE, MAX_COORDINATE, COORDINATE_LENGTH))
    .join('');
}

function decodeBox(text: string): NormalizedBox {
  const decodeCoordinate = (index: number): number =>
    parseInt(text.slice(index * COORDINATE_LENGTH, (index + 1) * COORDINATE_LENGTH), RADIX) / MAX_COORDINATE;
  return { x: decodeCoordinate(0), y: decodeCoordinate(1), width: decodeCoordinate(2), height: decodeCoordinate(3) };
}

/**
 * Encodes `samples`, sorted by time, as a version character followed by fixed-width base-36 fields. Samples are
 * dropped evenly when the result would exceed MAX_TRACKING_PATH_LENGTH.
 */
export function encodeTrackingPath(samples: readonly TrackingSample[]): string {
  const stride = Math.ceil(samples.length / MAX_SAMPLE_COUNT);
  const fields = samples
    .filter((_, index) => index % stride === 0)
    .map(({ timeMs, box }) => encodeInteger(timeMs, MAX_TIME_MS, TIME_LENGTH) + (box ? encodeBox(box) : LOST_BOX));
  return FORMAT_VERSION + fields.join('');
}

/** Returns null when `encodedSamples` is malformed or has another format version. */
export function decodeTrackingPath(encodedSamples: string): TrackingSample[] | null {
  if (!encodedSamples.startsWith(FORMAT_VERSION)) return null;
  const samples: TrackingSample[] = [];
  for (let offset = FORMAT_VERSION.length; offset < encodedSamples.length; offset += SAMPLE_LENGTH) {
    const field = encodedSamples.slice(offset, offset + SAMPLE_LENGTH);
    if (!SAMPLE_PATTERN.test(field)) return null;
    const boxText = field.slice(TIME_LENGTH);
    samples.push({
      timeMs: parseInt(field.slice(0, TIME_LENGTH), RADIX),
      box: boxText === LOST_BOX ? null : decodeBox(boxText),
    });
  }
  return samples;
}

/** Returns the index of the first sample after `timeMs`, or `samples.length`. */
function findNextSampleIndex(samples: readonly TrackingSample[], timeMs: number): number {
  'worklet';
  let low = 0;
  let high = samples.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (samples[middle]!.timeMs <= timeMs) low = middle + 1;
    else high = middle;
  }
  return low;
}

/**
 * Returns the skater's box at `timeMs`, interpolated between samples. Returns null before the first sample, while the
 * skater is lost, and more than LOSS_TIMEOUT_MS after a sample that has no successor within that time.
 */
export function getBoxAt(samples: readonly TrackingSample[], timeMs: number): NormalizedBox | null {
  'worklet';
  const nextIndex = findNextSampleIndex(samples, timeMs);
  const previous = samples[nextIndex - 1];
  const next = samples[nextIndex];
  if (!previous?.box || timeMs - previous.timeMs > LOSS_TIMEOUT_MS) return null;
  if (!next?.box || next.timeMs - previous.timeMs > LOSS_TIMEOUT_MS) return previous.box;
  return interpolateBox(previous.box, next.box, (timeMs - previous.timeMs) / (next.timeMs - previous.timeMs));
}
