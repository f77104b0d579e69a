import type { Point } from '@/domain/tracking/geometry';
import { type FrameObservation, JOINT_NAMES, type Pose } from '@/functions/src/segmentation/pose';

const FRAME_INTERVAL_MS = 100;
const BODY_HEIGHT_METERS = 1.6;
const GRAVITY = 9.81;
const KNEE_BEND_MS = 300;
/** Per joint pair, the distance from the body's axis and the height above the hips, in meters. */
const JOINT_LAYOUT = {
  nose: [0, 0.65],
  Shoulder: [0.18, 0.5],
  Elbow: [0.4, 0.4],
  Wrist: [0.62, 0.35],
  Hip: [0.1, 0],
  Knee: [0.12, -0.4],
  Ankle: [0.14, -0.8],
} as const;

/** Lengths are in meters, and rates are per second. */
export interface Posture {
  speed?: number;
  turnRate?: number;
  /** Of the whole body above the ice. */
  lift?: number;
  /** How far the hips are lowered toward the feet. */
  kneeBend?: number;
  /** 1 with the arms spread, which is the default, and 0 with the arms at the body's axis. */
  armReach?: number;
  /** The estimate has left and right the wrong way round. */
  isSwapped?: boolean;
  isHidden?: boolean;
}

export interface Move {
  durationMs: number;
  getPosture(elapsedMs: number): Posture;
}

export function createMove(durationMs: number, posture: Posture): Move {
  return { durationMs, getPosture: () => posture };
}

export function createGlide(durationMs: number): Move {
  return createMove(durationMs, { speed: 3 });
}

/** A knee bend, a ballistic flight of `airTimeMs` and a knee bend. The take-off is 300 ms after the move's start. */
export function createJump(airTimeMs: number, turnCount: number): Move {
  return {
    durationMs: airTimeMs + 2 * KNEE_BEND_MS,
    getPosture(elapsedMs) {
      const [flightSeconds, airSeconds] = [(elapsedMs - KNEE_BEND_MS) / 1000, airTimeMs / 1000];
      if (flightSeconds >= 0 && flightSeconds < airSeconds) {
        // The pointed foot lifts the ankle by 5 cm before the blade leaves the ice.
        const lift = 0.05 + (GRAVITY * flightSeconds * (airSeconds - flightSeconds)) / 2;
        return { speed: 3, lift, turnRate: turnCount / airSeconds };
      }
      const bendMs = flightSeconds < 0 ? elapsedMs : elapsedMs - KNEE_BEND_MS - airTimeMs;
      return { speed: 3, kneeBend: 0.14 * Math.sin((Math.PI * bendMs) / KNEE_BEND_MS) };
    },
  };
}

/** Returns `move` as a slow-motion video shows it. */
export function slowDownMove(move: Move, factor: number): Move {
  return {
    durationMs: move.durationMs * factor,
    getPosture(elapsedMs) {
      const { speed = 0, turnRate = 0, ...posture } = move.getPosture(elapsedMs / factor);
      return { ...posture, speed: speed / factor, turnRate: turnRate / factor };
    },
  };
}

/** Returns a pose whose hips are at `hipCenter` when the knees are straight. `bodyHeight` is in pixels. */
export function buildPose(
  hipCenter: Point,
  bodyHeight: number,
  turnCount = 0,
  { kneeBend = 0, armReach = 1 }: Posture = {},
): Pose {
  const pixelsPerMeter = bodyHeight / BODY_HEIGHT_METERS;
  const angle = 2 * Math.PI * turnCount;
  const entries = JOINT_NAMES.map((name) => {
    const [radius, height] = JOINT_LAYOUT[name.replace(/^left|^right/, '') as keyof typeof JOINT_LAYOUT];
    const offset = (name.startsWith('left') ? radius : -radius) * (/Elbow|Wrist/.test(name) ? armReach : 1);
    const legCompression = height < 0 ? (kneeBend * height) / JOINT_LAYOUT.Ankle[1] : 0;
    const world = { x: offset * Math.cos(angle), y: -height - legCompression, z: offset * Math.sin(angle) };
    return [
      name,
      { x: hipCenter.x + world.x * pixelsPerMeter, y: hipCenter.y + (world.y + kneeBend) * pixelsPerMeter, world },
    ];
  });
  return Object.fromEntries(entries) as Pose;
}

export interface CameraOptions {
  /** In pixels. */
  bodyHeight?: number;
  /** Returns how far the camera has tilted up, in meters at the skater's distance. */
  getTilt?(timeMs: number, posture: Posture): number;
}

/** Returns what the analysis observes when a camera that pans with the skater films `moves` in turn. */
export function generateObservations(
  moves: readonly Move[],
  { bodyHeight = 400, getTilt = () => 0 }: CameraOptions = {},
): FrameObservation[] {
  const pixelsPerMeter = bodyHeight / BODY_HEIGHT_METERS;
  const postures = moves.flatMap((move) =>
    Array.from({ length: move.durationMs / FRAME_INTERVAL_MS }, (_, index) =>
      move.getPosture(index * FRAME_INTERVAL_MS),
    ),
  );
  let turnCount = 0;
  let previousTilt = 0;
  return postures.map((posture, index) => {
    const { speed = 0, turnRate = 0, lift = 0, isSwapped = false, isHidden = false } = posture;
    const timeMs = index * FRAME_INTERVAL_MS;
    const tilt = getTilt(timeMs, posture);
    const cameraShift = {
      x: (-speed * FRAME_INTERVAL_MS * pixelsPerMeter) / 1000,
      y: (tilt - previousTilt) * pixelsPerMeter,
    };
    previousTilt = tilt;
    turnCount += (turnRate * FRAME_INTERVAL_MS) / 1000;
    const hipCenter = { x: 960, y: 600 + (tilt - lift) * pixelsPerMeter };
    const pose = isHidden ? null : buildPose(hipCenter, bodyHeight, turnCount + (isSwapped ? 0.5 : 0), posture);
    return { timeMs, cameraShift, pose };
  });
}
