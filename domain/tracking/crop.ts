import { clamp, getBoxCenter, interpolate, type NormalizedBox, type Size } from './geometry';
import { LOSS_TIMEOUT_MS } from './trackingPath';

export interface CropOptions {
  /** Width divided by height of the displayed video frame. */
  frameAspectRatio: number;
  /** Width divided by height of the view or picture that shows the crop. */
  outputAspectRatio: number;
  /** Relative to the largest crop that fits in the frame. Defaults to MAX_CROP_ZOOM. */
  maxZoom?: number;
}

/** Two first-order low-pass filters in series, which is a critically damped spring. */
interface SmoothedValue {
  goal: number;
  intermediate: number;
  value: number;
}

export interface CropState {
  centerX: SmoothedValue;
  centerY: SmoothedValue;
  /** The crop's size as a fraction of the largest crop. */
  scale: SmoothedValue;
  lostDurationMs: number;
}

export const MAX_CROP_ZOOM = 4;

/**
 * The crop's least height, in box diagonals. It leaves room for a jump, and for white boots that the box misses on the
 * ice. Unlike the height, the diagonal does not shrink in a spiral.
 */
const HEIGHT_PER_BOX_DIAGONAL = 2.4;
/** The crop's least width is the sum of these. The second leaves room for a free leg that the box does not include yet. */
const WIDTH_PER_BOX_WIDTH = 1.5;
const WIDTH_PER_BOX_HEIGHT = 0.7;
/** The skater's center moves this fraction of the crop before the crop follows, so that a spin does not move it. */
const DEAD_ZONE_FRACTION = 0.06;
const PAN_TIME_CONSTANT_MS = 140;
const ZOOM_TIME_CONSTANT_MS = 220;
/** The crop widens at once but narrows slowly, so that it holds its size while the skater's outline pulsates. */
const ZOOM_IN_TIME_CONSTANT_MS = 4000;
/** Limits the correction that keeps the skater in view, so that a detection elsewhere causes a pan and not a cut. */
const MAX_CORRECTION_PER_MS = 0.003;

function computeDecay(elapsedMs: number, timeConstantMs: number): number {
  'worklet';
  return 1 - Math.exp(-elapsedMs / timeConstantMs);
}

function createSmoothedValue(value: number): SmoothedValue {
  'worklet';
  return { goal: value, intermediate: value, value };
}

function advanceSmoothedValue(previous: SmoothedValue, goal: number, decay: number): SmoothedValue {
  'worklet';
  const intermediate = interpolate(previous.intermediate, goal, decay);
  return { goal, intermediate, value: interpolate(previous.value, intermediate, decay) };
}

function getLargestCropSize({ frameAspectRatio, outputAspectRatio }: CropOptions): Size {
  'worklet';
  return {
    width: Math.min(1, outputAspectRatio / frameAspectRatio),
    height: Math.min(1, frameAspectRatio / outputAspectRatio),
  };
}

function computeScaleForBox(box: NormalizedBox, options: CropOptions): number {
  'worklet';
  const largest = getLargestCropSize(options);
  const diagonal = Math.hypot(box.height, box.width * options.frameAspectRatio);
  const width = WIDTH_PER_BOX_WIDTH * box.width + (WIDTH_PER_BOX_HEIGHT * box.height) / options.frameAspectRatio;
  const scale = Math.max(width / largest.width, (HEIGHT_PER_BOX_DIAGONAL * diagonal) / largest.height);
  return clamp(scale, 1 / (options.maxZoom ?? MAX_CROP_ZOOM), 1);
}

/** Advances the crop's center along one axis. All lengths are fractions of the frame along that axis. */
function followAxis(
  previous: SmoothedValue,
  boxCenter: number,
  boxLength: number,
  cropLength: number,
  elapsedMs: number,
): SmoothedValue {
  'worklet';
  const deadZone = DEAD_ZONE_FRACTION * cropLength;
  const goal = clamp(previous.goal, boxCenter - deadZone, boxCenter + deadZone);
  const next = advanceSmoothedValue(previous, goal, computeDecay(elapsedMs, PAN_TIME_CONSTANT_MS));
  const maxOffset = Math.max(deadZone, (cropLength - boxLength) / 2 - deadZone);
  const maxCorrection = MAX_CORRECTION_PER_MS * elapsedMs;
  const correction = clamp(next.value, boxCenter - maxOffset, boxCenter + maxOffset) - next.value;
  return { ...next, value: next.value + clamp(correction, -maxCorrection, maxCorrection) };
}

/** Returns a state at rest that frames `box`, or the largest centered crop when `box` is null. */
export function createCropState(box: NormalizedBox | null, options: CropOptions): CropState {
  'worklet';
  const center = box ? getBoxCenter(box) : { x: 0.5, y: 0.5 };
  return {
    centerX: createSmoothedValue(center.x),
    centerY: createSmoothedValue(center.y),
    scale: createSmoothedValue(box ? computeScaleForBox(box, options) : 1),
    lostDurationMs: box ? 0 : Infinity,
  };
}

/**
 * Advances the virtual camera by `elapsedMs` toward the skater's `box`. While `box` is null the crop holds for
 * LOSS_TIMEOUT_MS and then zooms out.
 */
export function advanceCropState(
  state: CropState,
  box: NormalizedBox | null,
  elapsedMs: number,
  options: CropOptions,
): CropState {
  'worklet';
  const zoomDecay = computeDecay(elapsedMs, ZOOM_TIME_CONSTANT_MS);
  if (!box) {
    const lostDurationMs = state.lostDurationMs + elapsedMs;
    const isLost = lostDurationMs > LOSS_TIMEOUT_MS;
    return {
      centerX: advanceSmoothedValue(state.centerX, isLost ? 0.5 : state.centerX.goal, zoomDecay),
      centerY: advanceSmoothedValue(state.centerY, isLost ? 0.5 : state.centerY.goal, zoomDecay),
      scale: advanceSmoothedValue(state.scale, isLost ? 1 : state.scale.goal, zoomDecay),
      lostDurationMs,
    };
  }

  const boxScale = computeScaleForBox(box, options);
  const heldScale =
    state.lostDurationMs > LOSS_TIMEOUT_MS
      ? boxScale
      : interpolate(state.scale.goal, boxScale, computeDecay(elapsedMs, ZOOM_IN_TIME_CONSTANT_MS));
  const scale = advanceSmoothedValue(state.scale, Math.max(boxScale, heldScale), zoomDecay);
  const largest = getLargestCropSize(options);
  const center = getBoxCenter(box);
  return {
    centerX: followAxis(state.centerX, center.x, box.width, largest.width * scale.value, elapsedMs),
    centerY: followAxis(state.centerY, center.y, box.height, largest.height * scale.value, elapsedMs),
    scale,
    lostDurationMs: 0,
  };
}

/** Returns the part of the frame to show. It has the output's aspect ratio and lies inside the frame. */
export function getCrop(state: CropState, options: CropOptions): NormalizedBox {
  'worklet';
  const largest = getLargestCropSize(options);
  const width = largest.width * state.scale.value;
  const height = largest.height * state.scale.value;
  return {
    x: clamp(state.centerX.value - width / 2, 0, 1 - width),
    y: clamp(state.centerY.value - height / 2, 0, 1 - height),
    width,
    height,
  };
}
