import type { SkaterState } from './motion';
import type { Pose } from './poses';

/** In meters: x points along the rink, y up and z toward the camera. */
export interface Vector {
  x: number;
  y: number;
  z: number;
}

export type Leg = Record<'hip' | 'knee' | 'ankle' | 'toe' | 'bladeHeel' | 'bladeToe', Vector>;
export type Arm = Record<'shoulder' | 'elbow' | 'wrist' | 'fingertip', Vector>;
export type Trunk = Record<'pelvis' | 'waist' | 'neck' | 'head' | 'face' | 'hairBun', Vector>;

export interface Skeleton {
  trunk: Trunk;
  legs: Leg[];
  arms: Arm[];
  /** The lower edge of a skirt, which rises and widens with the speed of rotation. */
  hem: Vector[];
}

const ORIGIN: Vector = { x: 0, y: 0, z: 0 };
/** Turns the body slightly toward the camera, so that the limbs do not hide one another. */
const VIEW_TURN_COUNT = -0.07;
const HEM_POINT_COUNT = 14;

const toRadians = (degrees: number): number => (degrees * Math.PI) / 180;

function addScaled(start: Vector, direction: Vector, length: number): Vector {
  return { x: start.x + direction.x * length, y: start.y + direction.y * length, z: start.z + direction.z * length };
}

function leanForward({ x, y, z }: Vector, degrees: number): Vector {
  const [sine, cosine] = [Math.sin(toRadians(degrees)), Math.cos(toRadians(degrees))];
  return { x: x * cosine + y * sine, y: y * cosine - x * sine, z };
}

function mapJoints<Joints extends Record<string, Vector>>(
  joints: Joints,
  transform: (joint: Vector) => Vector,
): Joints {
  return Object.fromEntries(Object.entries(joints).map(([name, joint]) => [name, transform(joint)])) as Joints;
}

function buildLeg([flexion, abduction, kneeFlexion]: Pose['leftLeg'], side: number): Leg {
  const outward = toRadians(abduction);
  const downward = { x: 0, y: -Math.cos(outward), z: side * Math.sin(outward) };
  const hip = { x: 0, y: 0, z: side * 0.065 };
  const knee = addScaled(hip, leanForward(downward, -flexion), 0.38);
  const shinAngle = kneeFlexion - flexion;
  const ankle = addScaled(knee, leanForward(downward, shinAngle), 0.36);
  // The ankle flexes by up to 32 degrees to keep the blade flat.
  const footAngle = shinAngle - Math.min(32, Math.max(-10, shinAngle));
  const locateOnFoot = (x: number, y: number): Vector => addScaled(ankle, leanForward({ x, y, z: 0 }, footAngle), 1);
  return {
    hip,
    knee,
    ankle,
    toe: locateOnFoot(0.13, -0.05),
    bladeHeel: locateOnFoot(-0.08, -0.12),
    bladeToe: locateOnFoot(0.17, -0.12),
  };
}

function buildArm([elevation, direction, elbowFlexion]: Pose['leftArm'], side: number): Arm {
  const [up, around, bend] = [toRadians(elevation), toRadians(direction), toRadians(elbowFlexion)];
  const upperArm = { x: Math.sin(up) * Math.sin(around), y: -Math.cos(up), z: side * Math.sin(up) * Math.cos(around) };
  const inward = { x: 0.5, y: 0.1, z: -side * 0.86 };
  const forearm = addScaled(addScaled(ORIGIN, upperArm, Math.cos(bend)), inward, Math.sin(bend));
  const shoulder = { x: 0, y: 0.4, z: side * 0.125 };
  const elbow = addScaled(shoulder, upperArm, 0.25);
  return { shoulder, elbow, wrist: addScaled(elbow, forearm, 0.22), fingertip: addScaled(elbow, forearm, 0.31) };
}

function buildTrunk(torsoAngle: number): Trunk {
  const neck = leanForward({ x: 0, y: 0.44, z: 0 }, torsoAngle);
  // The head stays more upright than the torso.
  const locateOnHead = (x: number, y: number): Vector =>
    addScaled(neck, leanForward({ x, y, z: 0 }, torsoAngle * 0.4), 1);
  return {
    pelvis: ORIGIN,
    waist: leanForward({ x: 0, y: 0.15, z: 0 }, torsoAngle),
    neck,
    head: locateOnHead(0, 0.15),
    face: locateOnHead(0.03, 0.125),
    hairBun: locateOnHead(-0.095, 0.215),
  };
}

function buildHem(torsoAngle: number, turnsPerSecond: number): Vector[] {
  const flare = Math.min(1, turnsPerSecond / 3);
  return Array.from({ length: HEM_POINT_COUNT }, (_, index) => {
    const angle = (index / HEM_POINT_COUNT) * 2 * Math.PI;
    const radius = 0.18 + 0.08 * flare;
    const point = {
      x: Math.cos(angle) * radius - 0.03,
      y: -0.15 + 0.07 * flare + 0.02 * (index % 2),
      z: Math.sin(angle) * radius,
    };
    return leanForward(point, torsoAngle * 0.6);
  });
}

export function listJoints({ trunk, legs, arms }: Omit<Skeleton, 'hem'>): Vector[] {
  return [trunk, ...legs, ...arms].flatMap((joints) => Object.values<Vector>(joints));
}

/** Returns the joints of a skater who is 1.6 m tall in skates, relative to the point on the ice below the pelvis. */
export function buildSkeleton({ pose, turnCount, turnsPerSecond, liftMeters }: SkaterState): Skeleton {
  const trunk = buildTrunk(pose.torso);
  const legs = [buildLeg(pose.leftLeg, -1), buildLeg(pose.rightLeg, 1)];
  const arms = [buildArm(pose.leftArm, -1), buildArm(pose.rightArm, 1)].map((arm) =>
    mapJoints(arm, (joint) => leanForward(joint, pose.torso)),
  );

  const lowestY = Math.min(...listJoints({ trunk, legs, arms }).map((joint) => joint.y));
  const yaw = (turnCount + VIEW_TURN_COUNT) * 2 * Math.PI;
  const toWorld = ({ x, y, z }: Vector): Vector => ({
    x: x * Math.cos(yaw) + z * Math.sin(yaw),
    y: y - lowestY + liftMeters,
    z: z * Math.cos(yaw) - x * Math.sin(yaw),
  });
  return {
    trunk: mapJoints(trunk, toWorld),
    legs: legs.map((leg) => mapJoints(leg, toWorld)),
    arms: arms.map((arm) => mapJoints(arm, toWorld)),
    hem: buildHem(pose.torso, turnsPerSecond).map(toWorld),
  };
}
