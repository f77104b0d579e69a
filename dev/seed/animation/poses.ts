import { interpolate } from '@/domain/tracking/geometry';

/** Joint angles in degrees. At zero, the skater stands upright with the arms hanging down. */
export interface Pose {
  /** Forward lean of the torso. */
  torso: number;
  /** Hip flexion (forward), hip abduction (outward) and knee flexion. */
  leftLeg: [number, number, number];
  rightLeg: [number, number, number];
  /** Elevation, direction (0 is sideways, 90 is forward) and elbow flexion. */
  leftArm: [number, number, number];
  rightArm: [number, number, number];
}

export const POSES = {
  strokeLeft: {
    torso: 16,
    leftLeg: [34, 0, 48],
    rightLeg: [-32, 14, 2],
    leftArm: [76, -22, 8],
    rightArm: [78, 38, 14],
  },
  strokeRight: {
    torso: 16,
    leftLeg: [-32, 14, 2],
    rightLeg: [34, 0, 48],
    leftArm: [78, 38, 14],
    rightArm: [76, -22, 8],
  },
  glide: { torso: 8, leftLeg: [16, 2, 24], rightLeg: [6, 4, 26], leftArm: [78, 10, 10], rightArm: [78, 10, 10] },
  preparation: {
    torso: 28,
    leftLeg: [52, 0, 76],
    rightLeg: [-40, 6, 30],
    leftArm: [48, -66, 16],
    rightArm: [48, -66, 16],
  },
  takeOff: { torso: 2, leftLeg: [-8, 0, 4], rightLeg: [74, 4, 84], leftArm: [98, 66, 46], rightArm: [98, 66, 46] },
  air: { torso: 0, leftLeg: [9, -7, 12], rightLeg: [0, -3, 3], leftArm: [24, 30, 132], rightArm: [24, 30, 132] },
  touchDown: { torso: 12, leftLeg: [34, 6, 50], rightLeg: [20, 0, 32], leftArm: [62, 42, 50], rightArm: [62, 30, 50] },
  landing: { torso: 26, leftLeg: [-64, 10, 0], rightLeg: [40, 0, 58], leftArm: [90, 42, 6], rightArm: [88, -30, 6] },
  twoFootLanding: {
    torso: 30,
    leftLeg: [50, 12, 70],
    rightLeg: [44, 8, 68],
    leftArm: [70, 50, 20],
    rightArm: [60, 10, 20],
  },
  stepOut: {
    torso: 46,
    leftLeg: [-22, 26, 18],
    rightLeg: [54, 12, 66],
    leftArm: [118, -30, 30],
    rightArm: [58, 60, 10],
  },
  seated: { torso: -24, leftLeg: [88, 12, 10], rightLeg: [122, 8, 84], leftArm: [34, -66, 4], rightArm: [34, -66, 4] },
  kneeling: { torso: 30, leftLeg: [88, 4, 100], rightLeg: [-6, 4, 92], leftArm: [40, 76, 30], rightArm: [40, 76, 30] },
  spiral: { torso: 76, leftLeg: [-104, 4, 0], rightLeg: [-4, 0, 0], leftArm: [124, 34, 4], rightArm: [70, -30, 4] },
  camelSpin: { torso: 84, leftLeg: [-4, 0, 2], rightLeg: [-96, 2, 0], leftArm: [52, -12, 4], rightArm: [52, -12, 4] },
  sitSpin: { torso: 44, leftLeg: [104, 0, 136], rightLeg: [84, -4, 4], leftArm: [104, 84, 8], rightArm: [104, 84, 8] },
  openSpin: { torso: 0, leftLeg: [0, 0, 4], rightLeg: [64, 26, 64], leftArm: [86, 20, 30], rightArm: [86, 20, 30] },
  scratchSpin: {
    torso: 0,
    leftLeg: [0, -2, 0],
    rightLeg: [12, -7, 18],
    leftArm: [160, 10, 44],
    rightArm: [160, 10, 44],
  },
} satisfies Record<string, Pose>;

export function interpolatePose(from: Pose, to: Pose, fraction: number): Pose {
  const interpolateLimb = (limb: Exclude<keyof Pose, 'torso'>): [number, number, number] => [
    interpolate(from[limb][0], to[limb][0], fraction),
    interpolate(from[limb][1], to[limb][1], fraction),
    interpolate(from[limb][2], to[limb][2], fraction),
  ];
  return {
    torso: interpolate(from.torso, to.torso, fraction),
    leftLeg: interpolateLimb('leftLeg'),
    rightLeg: interpolateLimb('rightLeg'),
    leftArm: interpolateLimb('leftArm'),
    rightArm: interpolateLimb('rightArm'),
  };
}
