import { type Box, containsPoint, type Point } from '@/domain/tracking/geometry';

import { type BackgroundProfiles, computeBackgroundProfiles, estimateCameraShift } from './cameraShift';

type Picture = (x: number, y: number) => number;

const [WIDTH, HEIGHT] = [240, 180];

/** A pattern that does not repeat within the search range. */
const getTexture: Picture = (x, y) => 128 + 30 * Math.sin((x * x) / 1000) + 30 * Math.sin((y * y) / 600);

function computeProfiles(getLuma: Picture, skaterBox: Box | null): BackgroundProfiles {
  const luma = Uint8Array.from({ length: WIDTH * HEIGHT }, (_, index) =>
    getLuma(index % WIDTH, Math.floor(index / WIDTH)),
  );
  return computeBackgroundProfiles({ width: WIDTH, height: HEIGHT, scale: 1, luma }, skaterBox);
}

function estimateShift(previous: Picture, current: Picture, skaterBox: Box | null = null): Point {
  return estimateCameraShift(computeProfiles(previous, skaterBox), computeProfiles(current, skaterBox), { x: 0, y: 0 });
}

function drawOnIce(body: Box): Picture {
  return (x, y) => (containsPoint(body, { x, y }) ? 20 : 230);
}

test('measures a pan and a tilt to a fraction of a pixel', () => {
  const shift = estimateShift(getTexture, (x, y) => getTexture(x - 21, y + 3.5));

  expect(shift).toEqual({ x: expect.closeTo(21, 0), y: expect.closeTo(-3.5, 0) });
});

test('does not take the rise of the followed skater for a tilt', () => {
  const body = { x: 40, y: 40, width: 160, height: 100 };
  const skaterBox = { x: 30, y: 20, width: 180, height: 140 };

  expect(estimateShift(drawOnIce(body), drawOnIce({ ...body, y: 32 }), skaterBox)).toEqual({ x: 0, y: 0 });
});

test('does not take a distant person who crosses blank ice for a pan', () => {
  const body = { x: 100, y: 65, width: 8, height: 20 };

  expect(estimateShift(drawOnIce(body), drawOnIce({ ...body, x: 106 }))).toEqual({ x: 0, y: 0 });
});

test('continues most of the last shift through a frame that is too blurred to match', () => {
  const blurredProfiles = computeProfiles(() => 128, null);

  const shift = estimateCameraShift(computeProfiles(getTexture, null), blurredProfiles, { x: 20, y: -4 });

  expect(shift).toEqual({ x: 15, y: -3 });
});
