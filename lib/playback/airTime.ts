import type { SkatingElement } from '@/domain/elements/element';
import type { Segment } from '@/domain/records/log';

import { type ClipTiming, getNominalFrameDurationMs } from './frames';

const GRAVITY_CM_PER_SECOND_SQUARED = 981;

interface Bounds {
  minMs: number;
  maxMs: number;
}

const ANY_JUMP_BOUNDS: Bounds = { minMs: 100, maxMs: 1000 };
const BOUNDS_BY_ROTATION_COUNT: Record<number, Bounds> = {
  1: { minMs: 150, maxMs: 600 },
  2: { minMs: 300, maxMs: 700 },
  3: { minMs: 450, maxMs: 800 },
  4: { minMs: 580, maxMs: 900 },
};

export interface AirTime {
  airTimeMs: number;
  /** The duration of one frame. */
  uncertaintyMs: number;
  /** Rise of the center of mass, g·t²/8. */
  heightCm: number;
  heightUncertaintyCm: number;
  plausibility: 'plausible' | 'tooShort' | 'tooLong';
}

function getBounds(element: SkatingElement | undefined, outcome: Segment['outcome']): Bounds {
  const bounds = BOUNDS_BY_ROTATION_COUNT[element?.listedJump?.rotationCount ?? 0];
  // A popped jump has fewer rotations than its label.
  return bounds && outcome !== 'popped' ? bounds : ANY_JUMP_BOUNDS;
}

/** Returns the air time between the marks of `segment`, or null unless the landing is later. */
export function computeAirTime(
  { takeoffMs, landingMs, outcome }: Pick<Segment, 'takeoffMs' | 'landingMs' | 'outcome'>,
  timing: ClipTiming,
  element?: SkatingElement,
): AirTime | null {
  if (takeoffMs === null || landingMs === null) return null;
  const airTimeMs = landingMs - takeoffMs;
  if (airTimeMs <= 0) return null;

  const uncertaintyMs = getNominalFrameDurationMs(timing);
  const heightCm = (GRAVITY_CM_PER_SECOND_SQUARED * (airTimeMs / 1000) ** 2) / 8;
  const { minMs, maxMs } = getBounds(element, outcome);
  return {
    airTimeMs,
    uncertaintyMs,
    heightCm,
    heightUncertaintyCm: (2 * heightCm * uncertaintyMs) / airTimeMs,
    plausibility: airTimeMs < minMs ? 'tooShort' : airTimeMs > maxMs ? 'tooLong' : 'plausible',
  };
}
