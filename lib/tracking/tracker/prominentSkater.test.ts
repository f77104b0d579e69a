import { drawRinkFrame, RINK_FRAME_SIZE, type DrawnSkater } from '@/dev/testing/rinkFrames';

import { findProminentSkater } from './prominentSkater';

function findSkaterX(skaters: DrawnSkater[]): number {
  return findProminentSkater(drawRinkFrame({ skaters }))!.x * RINK_FRAME_SIZE.width;
}

test('prefers the nearer of two skaters', () => {
  expect(
    findSkaterX([
      { x: 140, y: 140, height: 30 },
      { x: 340, y: 190, height: 90 },
    ]),
  ).toBeCloseTo(340, -1);
});

test('prefers the more central of two skaters of one size', () => {
  expect(
    findSkaterX([
      { x: 40, y: 170, height: 60 },
      { x: 260, y: 170, height: 60 },
    ]),
  ).toBeCloseTo(260, -1);
});

test('finds nobody on empty ice', () => {
  const pixels = new Uint8Array(4 * RINK_FRAME_SIZE.width * RINK_FRAME_SIZE.height).fill(230);

  expect(findProminentSkater({ ...RINK_FRAME_SIZE, pixels })).toBeNull();
});
