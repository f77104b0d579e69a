import type { Phase } from './motion';
import { POSES } from './poses';

/** Every move starts and ends facing the direction of travel, so moves can be joined in any order. */
export type Move = Phase[];

export interface Flight {
  /** A half turn, as in 1.5 for an axel, means that the take-off is forward. */
  turnCount: number;
  airTimeMs: number;
}

const LANDINGS = {
  clean: [
    { durationMs: 300, pose: POSES.landing, speed: 2.8 },
    { durationMs: 600, pose: POSES.landing, speed: 2.6 },
  ],
  twoFooted: [
    { durationMs: 200, pose: POSES.twoFootLanding, speed: 2.2 },
    { durationMs: 600, pose: POSES.glide, speed: 2 },
  ],
  stepOut: [
    { durationMs: 300, pose: POSES.stepOut, speed: 2, turnCount: 0.5 },
    { durationMs: 600, pose: POSES.twoFootLanding, speed: 1.8, turnCount: 0.5 },
  ],
  fall: [
    { durationMs: 300, pose: POSES.seated, speed: 2 },
    { durationMs: 600, pose: POSES.seated, speed: 0 },
    { durationMs: 500, pose: POSES.kneeling, speed: 0 },
  ],
} satisfies Record<string, Phase[]>;

export type Landing = keyof typeof LANDINGS;

export function createStrokes(strokeCount: number): Move {
  return Array.from({ length: strokeCount }, (_, index) => [
    { durationMs: 400, pose: index % 2 === 0 ? POSES.strokeLeft : POSES.strokeRight, speed: 3.8 },
    { durationMs: 300, pose: POSES.glide, speed: 3.6 },
  ]).flat();
}

/** Creates a jump, or a combination when `flights` has several entries. */
export function createJump(flights: readonly Flight[], landing: Landing = 'clean'): Move {
  const jumpPhases = flights.flatMap(({ turnCount, airTimeMs }, index): Phase[] => {
    const needsTurnToBackward = index === 0 && Number.isInteger(turnCount);
    return [
      {
        durationMs: index === 0 ? 600 : 300,
        pose: POSES.preparation,
        speed: 3.6,
        turnCount: needsTurnToBackward ? 0.5 : 0,
      },
      { durationMs: 200, pose: POSES.takeOff, speed: 3 },
      { durationMs: airTimeMs, pose: POSES.touchDown, speed: 3, turnCount, isAirborne: true },
    ];
  });
  return [...jumpPhases, ...LANDINGS[landing], { durationMs: 500, pose: POSES.glide, speed: 2.8, turnCount: 0.5 }];
}

export function createSpin(positions: readonly ('camelSpin' | 'sitSpin' | 'scratchSpin')[]): Move {
  return [
    { durationMs: 700, pose: POSES.preparation, speed: 0, turnCount: 0.5 },
    ...positions.flatMap((position): Phase[] => [
      { durationMs: 600, pose: POSES[position], speed: 0, turnCount: 1 },
      { durationMs: 1500, pose: POSES[position], speed: 0, turnCount: 3 },
    ]),
    { durationMs: 600, pose: POSES.openSpin, speed: 0, turnCount: 1 },
    { durationMs: 500, pose: POSES.landing, speed: 1.6 },
    { durationMs: 500, pose: POSES.glide, speed: 2.4, turnCount: 0.5 },
  ];
}

export function createSpiral(): Move {
  return [
    { durationMs: 700, pose: POSES.spiral, speed: 3.4 },
    { durationMs: 1800, pose: POSES.spiral, speed: 2.8 },
    { durationMs: 700, pose: POSES.glide, speed: 2.8 },
  ];
}
