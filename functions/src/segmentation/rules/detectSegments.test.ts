import fc from 'fast-check';

import {
  type CameraOptions,
  createGlide,
  createJump,
  createMove,
  generateObservations,
  type Move,
  slowDownMove,
} from '@/dev/testing/generatedLandmarks';
import { findRangeViolation } from '@/domain/segments';
import { computeSum } from '@/domain/statistics';

import { type DetectedSegment, detectSegments } from './detectSegments';

function sumDurationMs(moves: Move[]): number {
  return computeSum(moves.map(({ durationMs }) => durationMs));
}

function detectIn(moves: Move[], camera?: CameraOptions): DetectedSegment[] {
  return detectSegments(generateObservations(moves, camera), sumDurationMs(moves));
}

/** Puts 4 s of gliding before and after `moves`. */
function detectBetweenGlides(moves: Move[], camera?: CameraOptions): DetectedSegment[] {
  return detectIn([createGlide(4000), ...moves, createGlide(4000)], camera);
}

function listKinds(segments: DetectedSegment[]): string[] {
  return segments.map(({ detectedKind }) => detectedKind);
}

describe('jumps', () => {
  test.each([
    ['a waltz jump with 0.3 s in the air', 300, 0.5],
    ['a single', 400, 1],
    ['a triple, whose rotation aliases', 600, 3],
    ['a high jump without rotation', 500, 0],
  ])('finds %s', (_, airTimeMs, turnCount) => {
    expect(listKinds(detectBetweenGlides([createJump(airTimeMs, turnCount)]))).toEqual(['jump']);
  });

  test('includes at least a second of entry and of landing', () => {
    const [segment] = detectBetweenGlides([createJump(500, 1.5)]);

    expect(segment!.startMs).toBeLessThanOrEqual(4300 - 1000);
    expect(segment!.endMs).toBeGreaterThanOrEqual(4800 + 1000);
  });

  test('estimates take-off and landing within one frame', () => {
    const { flight } = detectBetweenGlides([createJump(500, 1.5)])[0]!;

    expect(Math.abs(flight!.startMs - 4300)).toBeLessThanOrEqual(100);
    expect(Math.abs(flight!.endMs - 4800)).toBeLessThanOrEqual(100);
  });

  test('makes one segment of a combination', () => {
    const segments = detectBetweenGlides([createJump(500, 2), createGlide(400), createJump(400, 2)]);

    expect(listKinds(segments)).toEqual(['jump']);
    expect(segments[0]!.endMs).toBeGreaterThan(6200);
  });

  test('keeps a slow three-jump combination within 5 s of its flights', () => {
    const [jump, gap] = [createJump(400, 1), createGlide(800)];

    const segments = detectBetweenGlides([jump, gap, jump, gap, jump]);

    expect(listKinds(segments)).toEqual(['jump']);
    expect(segments[0]!.endMs - segments[0]!.startMs).toBeLessThanOrEqual(3 * 400 + 5000);
  });

  test('makes a segment of each separate attempt', () => {
    const segments = detectBetweenGlides([createJump(500, 1), createGlide(3000), createJump(500, 1)]);

    expect(listKinds(segments)).toEqual(['jump', 'jump']);
  });

  test('finds the jump of a skater who is 80 px tall', () => {
    expect(listKinds(detectBetweenGlides([createJump(400, 1)], { bodyHeight: 80 }))).toEqual(['jump']);
  });

  test('finds a jump when the camera tilts with the skater', () => {
    const segments = detectBetweenGlides([createJump(500, 1)], { getTilt: (_, { lift = 0 }) => lift });

    expect(listKinds(segments)).toEqual(['jump']);
  });

  test('finds a low jump of a skater who recedes up the picture', () => {
    const jump = createJump(400, 0.5);
    const recedingJump: Move = {
      ...jump,
      getPosture: (elapsedMs) => ({
        ...jump.getPosture(elapsedMs),
        lift: (jump.getPosture(elapsedMs).lift ?? 0) + elapsedMs / 2000,
      }),
    };

    expect(listKinds(detectIn([createGlide(3000), recedingJump, createMove(3000, { speed: 3, lift: 0.5 })]))).toEqual([
      'jump',
    ]);
  });

  test.each([
    [400, 0.4],
    [300, 0.7],
  ])('finds a waltz jump of %d ms whose ankles show only the fraction %d of its lift', (airTimeMs, liftFraction) => {
    const jump = createJump(airTimeMs, 0.6);
    const blurredJump: Move = {
      ...jump,
      getPosture(elapsedMs) {
        const { lift = 0, kneeBend = 0, ...posture } = jump.getPosture(elapsedMs);
        return { ...posture, lift: liftFraction * lift, kneeBend: kneeBend - (1 - liftFraction) * lift };
      },
    };

    expect(listKinds(detectBetweenGlides([blurredJump]))).toEqual(['jump']);
  });

  test.each([3, 5])('finds a jump that is slowed %d times, and estimates no air time for it', (factor) => {
    const segments = detectBetweenGlides([slowDownMove(createJump(600, 2), factor)]);

    expect(segments).toMatchObject([{ detectedKind: 'jump', flight: null }]);
  });

  test('takes no camera shake for a jump', () => {
    const getTilt = (timeMs: number): number => 0.4 * Math.sin(timeMs / 150);

    expect(listKinds(detectIn([createGlide(6000)], { getTilt }))).toEqual(['other']);
  });

  test('takes no turn with a rise from bent knees for a jump', () => {
    const bend = createMove(400, { speed: 3, kneeBend: 0.3 });

    expect(listKinds(detectBetweenGlides([bend, createMove(400, { speed: 3, turnRate: 2 }), bend]))).toEqual(['other']);
  });

  test('takes no lasting change of level, as at a cut, for a jump', () => {
    const moves = [createGlide(3000), createMove(3000, { speed: 3, lift: 0.6, turnRate: 0.5 })];

    expect(listKinds(detectIn(moves))).toEqual(['other']);
  });
});

describe('spins', () => {
  const SWEEPING_LIMBS: Move = {
    durationMs: 6000,
    getPosture: (elapsedMs) => ({ armReach: elapsedMs % 200 === 0 ? 1 : 0.2 }),
  };

  test.each([
    ['a slow spin', 4000, 0.7],
    ['a spin of three turns', 2000, 1.5],
    ['a clockwise spin', 5000, -2],
    ['a fast spin', 5000, 4],
  ])('covers all of %s', (_, durationMs, turnRate) => {
    const segments = detectBetweenGlides([createMove(durationMs, { turnRate })]);

    expect(listKinds(segments)).toEqual(['spin']);
    expect(segments[0]!.startMs).toBeLessThanOrEqual(4000);
    expect(segments[0]!.endMs).toBeGreaterThanOrEqual(4000 + durationMs);
  });

  test('finds a spin whose direction the landmarks lose', () => {
    const blurredSpin: Move = {
      durationMs: 5000,
      getPosture: (elapsedMs) => ({ turnRate: 2, isSwapped: elapsedMs % 300 === 0 }),
    };

    expect(listKinds(detectBetweenGlides([blurredSpin]))).toEqual(['spin']);
  });

  test('finds a spin in which only the entry shows rotation, as in a layback', () => {
    const segments = detectBetweenGlides([createMove(1500, { turnRate: 1 }), SWEEPING_LIMBS]);

    expect(listKinds(segments)).toEqual(['spin']);
    expect(segments[0]!.endMs).toBeGreaterThanOrEqual(11_500);
  });

  test('takes no moving limbs without any rotation for a spin', () => {
    expect(listKinds(detectBetweenGlides([SWEEPING_LIMBS]))).toEqual(['other']);
  });

  test('takes no jump on the spot, with its wind-up and check, for a spin', () => {
    const jump = createJump(500, 2);
    const jumpOnSpot: Move = {
      ...jump,
      getPosture: (elapsedMs) => ({ ...SWEEPING_LIMBS.getPosture(elapsedMs), ...jump.getPosture(elapsedMs), speed: 0 }),
    };
    const armSwings = { ...SWEEPING_LIMBS, durationMs: 2000 };

    const moves = [createMove(1500, { turnRate: 1 }), armSwings, jumpOnSpot, armSwings];

    expect(listKinds(detectBetweenGlides(moves))).toEqual(['jump']);
  });

  test('keeps a spin whole when the skater is lost for a moment', () => {
    const half = createMove(3000, { turnRate: 2 });

    expect(listKinds(detectBetweenGlides([half, createMove(1500, { isHidden: true }), half]))).toEqual(['spin']);
  });

  test('makes one segment of a flying spin', () => {
    const segments = detectBetweenGlides([createJump(400, 1), createMove(5000, { turnRate: 2 })]);

    expect(listKinds(segments)).toEqual(['spin']);
    expect(segments[0]!.startMs).toBeLessThanOrEqual(4300);
  });

  test('finds a spin that seems to travel because the camera circles it', () => {
    expect(listKinds(detectBetweenGlides([createMove(6000, { speed: 3, turnRate: 1.5 })]))).toEqual(['spin']);
  });

  test('takes no travelling turns for a spin', () => {
    expect(listKinds(detectBetweenGlides([createMove(3000, { speed: 3, turnRate: 1.5 })]))).toEqual(['other']);
  });

  test('takes no single turn on the spot for a spin', () => {
    expect(listKinds(detectBetweenGlides([createMove(1000, { turnRate: 1 })]))).toEqual(['other']);
  });

  test('takes no flicker between left and right for a spin', () => {
    const flicker: Move = { durationMs: 5000, getPosture: (elapsedMs) => ({ isSwapped: elapsedMs % 200 === 0 }) };

    expect(listKinds(detectBetweenGlides([flicker]))).not.toContain('spin');
  });
});

describe('a clip without jumps and spins', () => {
  test('is split where the skater stands still', () => {
    const segments = detectIn([createGlide(5000), createMove(3000, {}), createGlide(5000)]);

    expect(listKinds(segments)).toEqual(['other', 'other']);
    expect(segments[0]!.endMs).toBeLessThan(segments[1]!.startMs);
  });

  test('is split where the skater leaves the picture', () => {
    expect(listKinds(detectBetweenGlides([createMove(3000, { isHidden: true })]))).toEqual(['other', 'other']);
  });

  test('is not split at a short hesitation', () => {
    expect(listKinds(detectBetweenGlides([createMove(800, {})]))).toEqual(['other']);
  });

  test('has no segments when nobody is in it', () => {
    expect(detectIn([createMove(5000, { isHidden: true })])).toEqual([]);
  });
});

test('returns jumps and spins in time order, without the skating between them', () => {
  const moves = [createMove(4000, { turnRate: 2 }), createGlide(6000), createJump(400, 1)];

  expect(listKinds(detectBetweenGlides(moves))).toEqual(['spin', 'jump']);
});

test('returns only valid segments, with whole milliseconds, for any sequence of moves', () => {
  const moveArbitrary = fc.constantFrom(
    createGlide(300),
    createGlide(2000),
    createJump(500, 2),
    createMove(2500, { turnRate: 2 }),
    createMove(1000, { isHidden: true }),
  );

  fc.assert(
    fc.property(fc.array(moveArbitrary, { maxLength: 6 }), (moves) => {
      for (const segment of detectIn(moves)) {
        expect(findRangeViolation(segment, sumDurationMs(moves))).toBeNull();
        expect([segment.startMs, segment.endMs].every(Number.isInteger)).toBe(true);
      }
    }),
  );
});
