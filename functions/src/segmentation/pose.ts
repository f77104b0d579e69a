import type { Box, Point } from '@/domain/tracking/geometry';

import { computeDistance } from './geometry';

/** Maps the joints that the analysis uses to their index in the model's output. */
export const JOINT_INDICES = {
  nose: 0,
  leftShoulder: 11,
  rightShoulder: 12,
  leftElbow: 13,
  rightElbow: 14,
  leftWrist: 15,
  rightWrist: 16,
  leftHip: 23,
  rightHip: 24,
  leftKnee: 25,
  rightKnee: 26,
  leftAnkle: 27,
  rightAnkle: 28,
} as const;
export type JointName = keyof typeof JOINT_INDICES;
export const JOINT_NAMES = Object.keys(JOINT_INDICES) as JointName[];

/** A joint in frame pixels. `world` is in meters from the hips, along the frame's axes, with `z` away from the camera. */
export interface Landmark extends Point {
  world: Point & { z: number };
}

export type Pose = Record<JointName, Landmark>;

/** What the analysis keeps of one frame. */
export interface FrameObservation {
  timeMs: number;
  /** How far the background moved since the previous frame, in frame pixels. */
  cameraShift: Point;
  /** The followed skater. Null when the skater was not found or the frame was skipped. */
  pose: Pose | null;
}

/** The model's world coordinates describe an adult of about this height, whoever is in the picture. */
const WORLD_BODY_HEIGHT_METERS = 1.6;
const BOX_MARGIN_BODY_HEIGHTS = 0.07;

const BONES: readonly [JointName, JointName][] = [
  ['leftShoulder', 'leftHip'],
  ['rightShoulder', 'rightHip'],
  ['leftHip', 'leftKnee'],
  ['rightHip', 'rightKnee'],
  ['leftKnee', 'leftAnkle'],
  ['rightKnee', 'rightAnkle'],
];

/** Returns the standing height in pixels. It does not change when the person crouches or leans. */
export function computeBodyHeight(pose: Pose): number {
  let pixelLength = 0;
  let worldLength = 0;
  for (const [first, second] of BONES) {
    pixelLength += computeDistance(pose[first], pose[second]);
    worldLength += computeDistance(pose[first].world, pose[second].world);
  }
  return (WORLD_BODY_HEIGHT_METERS * pixelLength) / worldLength;
}

export function computeMeanPosition(pose: Pose, jointNames: readonly JointName[]): Point {
  const computeMean = (axis: keyof Point): number =>
    jointNames.reduce((sum, name) => sum + pose[name][axis], 0) / jointNames.length;
  return { x: computeMean('x'), y: computeMean('y') };
}

export function computeTorsoCenter(pose: Pose): Point {
  return computeMeanPosition(pose, ['leftShoulder', 'rightShoulder', 'leftHip', 'rightHip']);
}

/** Returns the box around the whole body. The margin covers the head, hands and skates. */
export function computePoseBox(pose: Pose): Box {
  const margin = BOX_MARGIN_BODY_HEIGHTS * computeBodyHeight(pose);
  const xValues = JOINT_NAMES.map((name) => pose[name].x);
  const yValues = JOINT_NAMES.map((name) => pose[name].y);
  const x = Math.min(...xValues) - margin;
  const y = Math.min(...yValues) - margin;
  return { x, y, width: Math.max(...xValues) + margin - x, height: Math.max(...yValues) + margin - y };
}
