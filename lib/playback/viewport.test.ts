import { computeCropTransform, computePairLayout, NO_TRANSFORM, transformAround } from './viewport';

test('moves the top left quarter of the video over the whole viewport', () => {
  const size = { width: 320, height: 180 };

  expect(computeCropTransform({ x: 0, y: 0, width: 0.5, height: 0.5 }, size, size)).toEqual({
    translateX: 160,
    translateY: 90,
    scale: 2,
  });
});

test.each([
  [9 / 16, true],
  [16 / 9, false],
  [null, true],
])('on an upright phone, prefers a row for the aspect ratio %s: %s', (aspectRatio, expected) => {
  expect(computePairLayout([aspectRatio, aspectRatio], { width: 390, height: 480 }).isRow).toBe(expected);
});

test('keeps the point under the fingers still while zooming', () => {
  const transform = transformAround(NO_TRANSFORM, { x: 300, y: 100 }, 2, { width: 400, height: 400 });

  expect(transform).toEqual({ translateX: -100, translateY: 100, scale: 2 });
});

test('stops a zoomed picture at the edge of the view', () => {
  const dragged = { translateX: 900, translateY: 0, scale: 2 };

  expect(transformAround(dragged, { x: 0, y: 0 }, 1, { width: 400, height: 400 }).translateX).toBe(200);
});
