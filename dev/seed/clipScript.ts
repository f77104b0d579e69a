import type { Outcome, Segment } from '@/domain/records/log';

import { type Phase, sumDurationMs } from './animation/motion';
import {
  createJump,
  createSpin,
  createSpiral,
  createStrokes,
  type Flight,
  type Landing,
  type Move,
} from './animation/moves';

/** One element that the drawn skater performs. */
export interface ScriptedAttempt {
  elementId: string;
  outcome: Outcome;
  move: Move;
}

export type AttemptLabel = Pick<Segment, 'startMs' | 'endMs' | 'takeoffMs' | 'landingMs'> &
  Omit<ScriptedAttempt, 'move'>;

const LANDING_BY_OUTCOME: Partial<Record<Outcome, Landing>> = {
  twoFooted: 'twoFooted',
  stepOut: 'stepOut',
  fall: 'fall',
};

/** `elementId` is a jump such as `1A` or `waltz-jump`, or a combination such as `2S+2T`. */
export function scriptJump(elementId: string, airTimeMs: number, outcome: Outcome = 'clean'): ScriptedAttempt {
  const flights = elementId.split('+').map((code): Flight => {
    const turnCount = code === 'waltz-jump' ? 0.5 : Number.parseInt(code) + (code.endsWith('A') ? 0.5 : 0);
    return { turnCount: outcome === 'popped' ? turnCount - 1 : turnCount, airTimeMs };
  });
  return { elementId, outcome, move: createJump(flights, LANDING_BY_OUTCOME[outcome]) };
}

export function scriptSpin(
  elementId: string,
  positions: Parameters<typeof createSpin>[0],
  outcome: Outcome = 'clean',
): ScriptedAttempt {
  return { elementId, outcome, move: createSpin(positions) };
}

export function scriptSpiral(elementId: string): ScriptedAttempt {
  return { elementId, outcome: 'clean', move: createSpiral() };
}

/** Joins `attempts` with a stroke before each and one at the end, and returns where each attempt lies. */
export function arrangeAttempts(
  attempts: readonly ScriptedAttempt[],
  leadInStrokeCount: number,
): { phases: Phase[]; labels: AttemptLabel[] } {
  const phases = createStrokes(leadInStrokeCount);
  const labels = attempts.map(({ elementId, outcome, move }): AttemptLabel => {
    const startMs = sumDurationMs(phases);
    const flightIndex = move.findIndex((phase) => phase.isAirborne);
    const getOffsetMs = (phaseCount: number): number => startMs + sumDurationMs(move.slice(0, phaseCount));
    phases.push(...move, ...createStrokes(1));
    return {
      elementId,
      outcome,
      startMs,
      endMs: getOffsetMs(move.length),
      takeoffMs: flightIndex === -1 ? null : getOffsetMs(flightIndex),
      landingMs: flightIndex === -1 ? null : getOffsetMs(flightIndex + 1),
    };
  });
  return { phases, labels };
}
