export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export type Box = Point & Size;

/** A rectangle in fractions of the displayed (upright) video frame, with the origin at the top left. */
export type NormalizedBox = Box;

export const FULL_FRAME: NormalizedBox = { x: 0, y: 0, width: 1, height: 1 };

export function clamp(value: number, minimum: number, maximum: number): number {
  'worklet';
  return Math.min(maximum, Math.max(minimum, value));
}

export function interpolate(start: number, end: number, fraction: number): number {
  'worklet';
  return start + (end - start) * fraction;
}

export function interpolateBox(start: Box, end: Box, fraction: number): Box {
  'worklet';
  return {
    x: interpolate(start.x, end.x, fraction),
    y: interpolate(start.y, end.y, fraction),
    width: interpolate(start.width, end.width, fraction),
    height: interpolate(start.height, end.height, fraction),
  };
}

export function getBoxCenter(box: Box): Point {
  'worklet';
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

export function containsPoint(box: Box, point: Point): boolean {
  return point.x >= box.x && point.x <= box.x + box.width && point.y >= box.y && point.y <= box.y + box.height;
}

/** Converts a normalized box to the units of `size`. */
export function scaleBox(box: NormalizedBox, size: Size): Box {
  'worklet';
  return {
    x: box.x * size.width,
    y: box.y * size.height,
    width: box.width * size.width,
    height: box.height * size.height,
  };
}

/** Converts a box in the units of `size` to fractions of `size`. */
export function normalizeBox(box: Box, size: Size): NormalizedBox {
  return scaleBox(box, { width: 1 / size.width, height: 1 / size.height });
}

/** Returns where `box` appears in a view that shows only `crop`, in fractions of that view. */
export function mapBoxToCrop(box: NormalizedBox, crop: NormalizedBox): NormalizedBox {
  'worklet';
  return {
    x: (box.x - crop.x) / crop.width,
    y: (box.y - crop.y) / crop.height,
    width: box.width / crop.width,
    height: box.height / crop.height,
  };
}

/** Converts a point in fractions of a view that shows only `crop` to fractions of the full frame. */
export function mapPointFromCrop(point: Point, crop: NormalizedBox): Point {
  return { x: crop.x + point.x * crop.width, y: crop.y + point.y * crop.height };
}
