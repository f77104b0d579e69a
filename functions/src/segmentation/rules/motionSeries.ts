import { computeMean, computeMedian, computeSum } from '@/domain/statistics';
import { selectAround } from '@/domain/timeRanges';
import { interpolate, type Point } from '@/domain/tracking/geometry';
import { computeDistance } from '@/functions/src/segmentation/geometry';
import {
  computeBodyHeight,
  computeTorsoCenter,
  type FrameObservation,
  type JointName,
  type Pose,
} from '@/functions/src/segmentation/pose';

/** A series ends at a longer gap, or at a step that no skater can make: a cut, or a change of person. */
const MAX_GAP_MS = 900;
const MAX_STEP_BODY_HEIGHTS = 1.2;
const MAX_HEIGHT_RATIO = 1.8;
const HEIGHT_SMOOTHING_RADIUS_MS = 700;

const AXIS_PAIRS: readonly [JointName, JointName][] = [
  ['leftShoulder', 'rightShoulder'],
  ['leftHip', 'rightHip'],
];
const JOINT_PAIRS: readonly [JointName, JointName][] = [
  ...AXIS_PAIRS,
  ['leftElbow', 'rightElbow'],
  ['leftWrist', 'rightWrist'],
  ['leftKnee', 'rightKnee'],
  ['leftAnkle', 'rightAnkle'],
];

/** The skater's state in one frame. Lengths are in body heights, and the camera's movement is subtracted. */
export interface MotionSample {
  timeMs: number;
  /** Of the torso, relative to the start of the series. Elevation is positive upward. */
  positionX: number;
  elevation: number;
  /** The elevation of the lower ankle. */
  footElevation: number;
  /** The signed rotation about the vertical axis since the previous sample, from -0.5 to 0.5 turns. */
  turnChange: number;
  /** The mean distance that the joints moved relative to the torso since the previous sample. */
  limbChange: number;
}

interface PoseSample {
  timeMs: number;
  pose: Pose;
  bodyHeight: number;
  /** The sum of the camera shifts up to this frame. */
  cameraOffset: Point;
}

/** Returns the horizontal vectors that turn with the body: across the shoulders and across the hips. */
function listBodyVectors(pose: Pose): Point[] {
  return AXIS_PAIRS.map(([left, right]) => ({
    x: pose[left].world.x - pose[right].world.x,
    y: pose[left].world.z - pose[right].world.z,
  }));
}

/** Returns the rotation that best maps the body vectors of `previous` onto those of `current`, in turns. */
function computeTurnChange(previous: Pose, current: Pose): number {
  const before = listBodyVectors(previous);
  const after = listBodyVectors(current);
  const cross = computeSum(before.map(({ x, y }, index) => x * after[index]!.y - y * after[index]!.x));
  const dot = computeSum(before.map(({ x, y }, index) => x * after[index]!.x + y * after[index]!.y));
  return Math.atan2(cross, dot) / (2 * Math.PI);
}

/** The model can swap left and right between two frames, so each pair of joints is matched in the closer way. */
function computeLimbChange(previous: Pose, current: Pose): number {
  const [before, after] = [computeTorsoCenter(previous), computeTorsoCenter(current)];
  const computeMove = (from: JointName, to: JointName): number =>
    computeDistance(
      { x: previous[from].x - before.x + after.x, y: previous[from].y - before.y + after.y },
      current[to],
    );
  const moves = JOINT_PAIRS.map(([left, right]) =>
    Math.min(computeMove(left, left) + computeMove(right, right), computeMove(left, right) + computeMove(right, left)),
  );
  return computeMean(moves) / 2;
}

function isContinuous(previous: PoseSample, current: PoseSample): boolean {
  const step = computeDistance(computeTorsoCenter(previous.pose), computeTorsoCenter(current.pose));
  const smallerHeight = Math.min(previous.bodyHeight, current.bodyHeight);
  const largerHeight = Math.max(previous.bodyHeight, current.bodyHeight);
  return (
    current.timeMs - previous.timeMs <= MAX_GAP_MS &&
    step <= MAX_STEP_BODY_HEIGHTS * largerHeight &&
    largerHeight <= MAX_HEIGHT_RATIO * smallerHeight
  );
}

function splitIntoRuns(observations: readonly FrameObservation[]): PoseSample[][] {
  const runs: PoseSample[][] = [];
  let cameraOffset: Point = { x: 0, y: 0 };
  for (const { timeMs, cameraShift, pose } of observations) {
    cameraOffset = { x: cameraOffset.x + cameraShift.x, y: cameraOffset.y + cameraShift.y };
    if (!pose) continue;
    const poseSample = { timeMs, pose, bodyHeight: computeBodyHeight(pose), cameraOffset };
    const run = runs.at(-1);
    if (run && isContinuous(run.at(-1)!, poseSample)) run.push(poseSample);
    else runs.push([poseSample]);
  }
  return runs;
}

function locateTorso({ pose, cameraOffset }: PoseSample): Point {
  const center = computeTorsoCenter(pose);
  return { x: center.x - cameraOffset.x, y: center.y - cameraOffset.y };
}

function convertRun(run: readonly PoseSample[]): MotionSample[] {
  let positionX = 0;
  let elevation = 0;
  return run.map((current, index) => {
    const previous = run[index - 1] ?? current;
    const { timeMs, pose } = current;
    const nearbyPoses = selectAround(run, index, HEIGHT_SMOOTHING_RADIUS_MS);
    const bodyHeight = computeMedian(nearbyPoses.map((nearby) => nearby.bodyHeight));
    // Steps are scaled one by one, because the size of a body height changes as the skater approaches or recedes.
    positionX += (locateTorso(current).x - locateTorso(previous).x) / bodyHeight;
    elevation -= (locateTorso(current).y - locateTorso(previous).y) / bodyHeight;
    const footDepth = Math.max(pose.leftAnkle.y, pose.rightAnkle.y) - computeTorsoCenter(pose).y;
    return {
      timeMs,
      positionX,
      elevation,
      footElevation: elevation - footDepth / bodyHeight,
      turnChange: computeTurnChange(previous.pose, pose),
      limbChange: computeLimbChange(previous.pose, pose) / bodyHeight,
    };
  });
}

/** Converts `observations` to one series for each stretch in which the skater was followed without a break. */
export function buildMotionSeries(observations: readonly FrameObservation[]): MotionSample[][] {
  return splitIntoRuns(observations).map(convertRun);
}

/** Returns `field` at `timeMs`, interpolated linearly. Beyond the ends of `series` it is the nearest sample's value. */
export function interpolateField(series: readonly MotionSample[], field: keyof MotionSample, timeMs: number): number {
  const after = series.find((sample) => sample.timeMs >= timeMs) ?? series.at(-1)!;
  const before = series.findLast((sample) => sample.timeMs <= timeMs) ?? after;
  if (before === after) return after[field];
  return interpolate(before[field], after[field], (timeMs - before.timeMs) / (after.timeMs - before.timeMs));
}
