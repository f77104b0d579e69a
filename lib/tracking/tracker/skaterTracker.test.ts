import { drawRinkFrame, RINK_FRAME_SIZE, type DrawnSkater, type RinkScene } from '@/dev/testing/rinkFrames';
import { getBoxCenter, scaleBox, type Box, type Point } from '@/domain/tracking/geometry';

import { SkaterTracker } from './skaterTracker';

const SKATER = { x: 200, y: 170, height: 60 };
const BLUE = [30, 70, 200] as const;

/** Taps the first skater of frame 0, or `tap`, and returns the box in pixels after `frameCount` more frames. */
function trackScene(frameCount: number, getScene: (frameIndex: number) => RinkScene, tap?: Point): Box | null {
  const { x, y } = tap ?? getScene(0).skaters[0];
  const point = { x: x / RINK_FRAME_SIZE.width, y: y / RINK_FRAME_SIZE.height };
  const tracker = new SkaterTracker(drawRinkFrame(getScene(0)), point);
  for (let frameIndex = 1; frameIndex <= frameCount; frameIndex++) tracker.update(drawRinkFrame(getScene(frameIndex)));
  const box = tracker.getBox();
  return box && scaleBox(box, RINK_FRAME_SIZE);
}

function expectBoxOn(box: Box | null, skater: DrawnSkater): void {
  expect(box).not.toBeNull();
  expect(Math.abs(getBoxCenter(box!).x - skater.x)).toBeLessThan(0.15 * skater.height);
  expect(Math.abs(getBoxCenter(box!).y - skater.y)).toBeLessThan(0.25 * skater.height);
}

test.each([20, 60, 120])('finds the height of a skater of %i px from one tap', (height) => {
  const box = trackScene(0, () => ({ skaters: [{ x: 200, y: 200, height }] }));

  expect(box!.height / height).toBeGreaterThan(0.8);
  expect(box!.height / height).toBeLessThan(1.2);
});

test('includes legs in light tights below a dark dress', () => {
  const skater = { x: 200, y: 200, height: 80, legColor: [220, 165, 130] as const };

  expect(trackScene(10, () => ({ skaters: [skater] }), { x: 200, y: 185 })!.height).toBeGreaterThan(70);
});

test('finds the skater from a tap just beside them', () => {
  expectBoxOn(
    trackScene(0, () => ({ skaters: [SKATER] }), { x: SKATER.x + 14, y: SKATER.y }),
    SKATER,
  );
});

test('follows a fast skater while the camera pans', () => {
  const box = trackScene(15, (index) => ({ skaters: [{ ...SKATER, x: 100 + 15 * index }], panX: 9 * index }));

  expectBoxOn(box, { ...SKATER, x: 325 });
});

test('grows the box as the skater approaches', () => {
  const box = trackScene(40, (index) => ({ skaters: [{ x: 200, y: 160 + index, height: 40 + 1.5 * index }] }));

  expect(box!.height).toBeGreaterThan(80);
});

test('follows a black costume against dark stands with a tilted camera', () => {
  const getSkater = (index: number) => ({ x: 180 + 4 * index, y: 120, height: 90 });

  expectBoxOn(
    trackScene(25, (index) => ({ skaters: [getSkater(index)], slope: 0.15, panX: 5 * index })),
    getSkater(25),
  );
});

test.each([
  ['in other colors', BLUE],
  ['in the same colors', undefined],
])('stays on the skater when another %s crosses in front', (_, color) => {
  const getScene = (index: number) => ({
    skaters: [
      { ...SKATER, x: 140 + 4 * index },
      { ...SKATER, x: 290 - 6 * index, color },
    ],
  });

  expectBoxOn(trackScene(30, getScene), getScene(30).skaters[0]);
});

test('reports a loss when the skater leaves the frame', () => {
  expect(trackScene(20, (index) => ({ skaters: [{ ...SKATER, x: 400 + 8 * index }] }))).toBeNull();
});

test('does not take a skater in the middle for the one who left the frame', () => {
  expect(trackScene(40, (index) => ({ skaters: [{ ...SKATER, x: 400 + 8 * index }, SKATER] }))).toBeNull();
});

test('does not take a similar skater near the side for the one who left the frame', () => {
  const getScene = (index: number) => ({
    skaters: [
      { ...SKATER, x: 440 + 8 * index },
      { ...SKATER, x: 370 + 2 * index },
    ],
  });

  expect(trackScene(40, getScene)).toBeNull();
});

test('finds the skater who returns beside a similar skater', () => {
  const getScene = (index: number) => ({
    skaters: [
      { ...SKATER, x: 560 - 8 * Math.abs(index - 15) },
      { ...SKATER, x: 370 },
    ],
  });

  expectBoxOn(trackScene(30, getScene), getScene(30).skaters[0]);
});

test('does not move to a similar skater while the skater is hidden', () => {
  const otherSkater = { ...SKATER, x: SKATER.x + 55 };
  const getScene = (index: number) => ({ skaters: index >= 5 && index < 10 ? [otherSkater] : [SKATER, otherSkater] });

  expectBoxOn(trackScene(15, getScene), SKATER);
});

test('finds the skater again elsewhere in the frame after a loss', () => {
  const movedSkater = { ...SKATER, x: 400, y: 210 };

  const box = trackScene(22, (index) => ({ skaters: index < 5 ? [SKATER] : index < 15 ? [] : [movedSkater] }));

  expectBoxOn(box, movedSkater);
});

test('reports a loss after a tap on empty ice', () => {
  expect(trackScene(6, () => ({ skaters: [] }), { x: 470, y: 265 })).toBeNull();
});
