import { interpolate } from '@/domain/tracking/geometry';

import { interpolatePose, type Pose, POSES } from './poses';

const GRAVITY_METERS_PER_SECOND_SQUARED = 9.81;
const INITIAL_SPEED = 3.4;

/** One stretch of movement, which ends in `pose` at `speed`. */
export interface Phase {
  durationMs: number;
  pose: Pose;
  /** In meters per second, along the rink. */
  speed: number;
  /** Rotations about the vertical axis during the phase. */
  turnCount?: number;
  /** The skater follows a ballistic arc, and holds the air position in the middle of the phase. */
  isAirborne?: boolean;
}

export interface SkaterState {
  pose: Pose;
  distanceMeters: number;
  /** Height of the lowest point of the body above the ice. */
  liftMeters: number;
  /** Rotations since the start. At a whole number, the skater faces the direction of travel. */
  turnCount: number;
  turnsPerSecond: number;
}

export function sumDurationMs(phases: readonly Phase[]): number {
  return phases.reduce((totalMs, phase) => totalMs + phase.durationMs, 0);
}

function easeInOut(fraction: number): number {
  const clamped = Math.min(1, Math.max(0, fraction));
  return clamped * clamped * (3 - 2 * clamped);
}

function getPhasePose(startPose: Pose, phase: Phase, fraction: number): Pose {
  if (!phase.isAirborne) return interpolatePose(startPose, phase.pose, easeInOut(fraction));
  const closingPose = interpolatePose(startPose, POSES.air, easeInOut(fraction / 0.3));
  return interpolatePose(closingPose, phase.pose, easeInOut((fraction - 0.75) / 0.25));
}

/** Returns the state at `timeMs`. After the last phase, the skater keeps that phase's final state. */
export function getSkaterState(phases: readonly Phase[], timeMs: number): SkaterState {
  let state: SkaterState = { pose: POSES.glide, distanceMeters: 0, liftMeters: 0, turnCount: 0, turnsPerSecond: 0 };
  let startSpeed = INITIAL_SPEED;
  let remainingMs = timeMs;
  for (const phase of phases) {
    const fraction = Math.min(1, remainingMs / phase.durationMs);
    const phaseSeconds = phase.durationMs / 1000;
    const elapsedSeconds = phaseSeconds * fraction;
    const arcMeters = (GRAVITY_METERS_PER_SECOND_SQUARED * elapsedSeconds * (phaseSeconds - elapsedSeconds)) / 2;
    state = {
      pose: getPhasePose(state.pose, phase, fraction),
      distanceMeters: state.distanceMeters + interpolate(startSpeed, phase.speed, fraction / 2) * elapsedSeconds,
      liftMeters: phase.isAirborne ? arcMeters : 0,
      turnCount: state.turnCount + (phase.turnCount ?? 0) * fraction,
      turnsPerSecond: (phase.turnCount ?? 0) / phaseSeconds,
    };
    if (fraction < 1) break;
    startSpeed = phase.speed;
    remainingMs -= phase.durationMs;
  }
  return state;
}
