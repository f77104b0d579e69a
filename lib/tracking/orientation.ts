import type { NormalizedBox, Point } from '@/domain/tracking/geometry';

/** Named as UIInterfaceOrientation is: in `landscapeLeft` the phone's bottom edge is on the user's left. */
export type Orientation = 'portrait' | 'landscapeLeft' | 'portraitUpsideDown' | 'landscapeRight';

/** An affine map: `origin + x * xAxis + y * yAxis`. */
export interface TextureTransform {
  origin: Point;
  xAxis: Point;
  yAxis: Point;
}

/** Quarter turns of the phone from portrait, clockwise as the user sees it. */
const CLOCKWISE_TURN_COUNTS: Record<Orientation, number> = {
  portrait: 0,
  landscapeLeft: 1,
  portraitUpsideDown: 2,
  landscapeRight: 3,
};

export function isLandscape(orientation: Orientation): boolean {
  return CLOCKWISE_TURN_COUNTS[orientation] % 2 === 1;
}

/** Converts a normalized point of the picture that is upright in `source` to the one that is upright in `target`. */
export function rotatePoint(point: Point, source: Orientation, target: Orientation): Point {
  const turnCount = (CLOCKWISE_TURN_COUNTS[target] - CLOCKWISE_TURN_COUNTS[source] + 4) % 4;
  let rotated = point;
  for (let turn = 0; turn < turnCount; turn++) rotated = { x: 1 - rotated.y, y: rotated.x };
  return rotated;
}

export function rotateBox(box: NormalizedBox, source: Orientation, target: Orientation): NormalizedBox {
  const first = rotatePoint(box, source, target);
  const second = rotatePoint({ x: box.x + box.width, y: box.y + box.height }, source, target);
  return {
    x: Math.min(first.x, second.x),
    y: Math.min(first.y, second.y),
    width: Math.abs(second.x - first.x),
    height: Math.abs(second.y - first.y),
  };
}

/**
 * Returns the map from a normalized point of the upright frame to camera texture coordinates. On both platforms the
 * texture is fixed to the phone's portrait axes, has its top row at t = 0, and is mirrored:
 * - iOS (EXGLCameraObject.mm) sets `AVCaptureVideoOrientationPortrait` and `videoMirrored` on the connection.
 * - Android (GLCameraObject.java) draws `position` at `1 - 2 * position`, a half turn of a picture whose origin is at
 *   the bottom left. The SurfaceTexture matrix undoes the sensor's rotation, but not the display's.
 */
export function getTextureTransform(orientation: Orientation): TextureTransform {
  const mapToTexture = (point: Point): Point => {
    const portraitPoint = rotatePoint(point, orientation, 'portrait');
    return { x: 1 - portraitPoint.x, y: portraitPoint.y };
  };
  const origin = mapToTexture({ x: 0, y: 0 });
  const getAxis = (unit: Point): Point => ({ x: mapToTexture(unit).x - origin.x, y: mapToTexture(unit).y - origin.y });
  return { origin, xAxis: getAxis({ x: 1, y: 0 }), yAxis: getAxis({ x: 0, y: 1 }) };
}
