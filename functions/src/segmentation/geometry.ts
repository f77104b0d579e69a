import type { Box, Point } from '@/domain/tracking/geometry';

/** A square of the frame, in pixels. `angle` is its clockwise rotation in radians. */
export interface CropRegion {
  center: Point;
  side: number;
  angle: number;
}

export function computeDistance(first: Point, second: Point): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

export function rotatePoint({ x, y }: Point, angle: number): Point {
  return { x: x * Math.cos(angle) - y * Math.sin(angle), y: x * Math.sin(angle) + y * Math.cos(angle) };
}

/** Converts `point`, in fractions of the side of `region` from its top left corner, to frame pixels. */
export function convertCropToFrame(point: Point, region: CropRegion): Point {
  const offset = rotatePoint({ x: point.x - 0.5, y: point.y - 0.5 }, region.angle);
  return { x: region.center.x + offset.x * region.side, y: region.center.y + offset.y * region.side };
}

/** Returns the intersection's area as a fraction of the smaller box. */
export function computeBoxOverlap(first: Box, second: Box): number {
  const width = Math.min(first.x + first.width, second.x + second.width) - Math.max(first.x, second.x);
  const height = Math.min(first.y + first.height, second.y + second.height) - Math.max(first.y, second.y);
  if (width <= 0 || height <= 0) return 0;
  return (width * height) / Math.min(first.width * first.height, second.width * second.height);
}
