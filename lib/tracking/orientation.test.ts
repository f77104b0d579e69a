import { mapPointFromCrop, type Point } from '@/domain/tracking/geometry';

import { getTextureTransform, rotateBox, type Orientation } from './orientation';

/** A point near the top left of the upright picture. */
const POINT = { x: 0.125, y: 0.25 };

/**
 * Where POINT lies on the phone's own portrait axes. Android's ROTATION_90 and iOS's interface landscapeRight both mean
 * that the phone's top edge is on the user's left, so its right edge is at the top.
 */
const PORTRAIT_AXIS_POINTS: [Orientation, Point][] = [
  ['portrait', { x: 0.125, y: 0.25 }],
  ['landscapeRight', { x: 0.75, y: 0.125 }],
  ['portraitUpsideDown', { x: 0.875, y: 0.75 }],
  ['landscapeLeft', { x: 0.25, y: 0.875 }],
];

const NATIVE_TEXTURES = {
  /** EXGLCameraObject.mm: a portrait pixel buffer with `videoMirrored`, whose first row is t = 0. */
  ios: ({ x, y }: Point): Point => ({ x: 1 - x, y }),
  /** GLCameraObject.java: `position` has its origin at the bottom left and is drawn at clip space `1 - 2 * position`. */
  android({ x, y }: Point): Point {
    const position = { x, y: 1 - y };
    const clipSpace = { x: 1 - 2 * position.x, y: 1 - 2 * position.y };
    return { x: (clipSpace.x + 1) / 2, y: (clipSpace.y + 1) / 2 };
  },
};

function mapToTexture({ x, y }: Point, orientation: Orientation): Point {
  const { origin, xAxis, yAxis } = getTextureTransform(orientation);
  return { x: origin.x + x * xAxis.x + y * yAxis.x, y: origin.y + x * xAxis.y + y * yAxis.y };
}

describe.each(['ios', 'android'] as const)('%s', (platform) => {
  test.each(PORTRAIT_AXIS_POINTS)('samples the texel of a tracker frame point in %s', (orientation, portraitPoint) => {
    expect(mapToTexture(POINT, orientation)).toEqual(NATIVE_TEXTURES[platform](portraitPoint));
  });

  test.each(PORTRAIT_AXIS_POINTS)(
    'samples the texel under a tap on a zoomed view in %s',
    (orientation, portraitPoint) => {
      const framePoint = mapPointFromCrop({ x: 0.25, y: 0.5 }, { x: 0.0625, y: 0.125, width: 0.25, height: 0.25 });

      expect(mapToTexture(framePoint, orientation)).toEqual(NATIVE_TEXTURES[platform](portraitPoint));
    },
  );
});

test('rotates a box from the portrait view to a file that was recorded with the top edge on the left', () => {
  const box = { x: 0.75, y: 0.125, width: 0.125, height: 0.5 };

  expect(rotateBox(box, 'portrait', 'landscapeRight')).toEqual({ x: 0.125, y: 0.125, width: 0.5, height: 0.125 });
});

test('keeps a box when the view and the file have the same orientation', () => {
  const box = { x: 0.75, y: 0.125, width: 0.125, height: 0.5 };

  expect(rotateBox(box, 'landscapeLeft', 'landscapeLeft')).toEqual(box);
});
