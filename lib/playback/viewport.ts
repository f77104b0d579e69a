import { clamp, type NormalizedBox, type Point, type Size } from '@/domain/tracking/geometry';

/** The narrowest view of a followed skater that still holds outstretched arms. */
const MIN_FOLLOW_ASPECT_RATIO = 9 / 16;

export function getAspectRatio({ width, height }: Size): number {
  return width / height;
}

/** Returns the shape of the crop that follows a skater in a view of `bounds`. */
export function getFollowAspectRatio(bounds: Size): number {
  return Math.max(getAspectRatio(bounds), MIN_FOLLOW_ASPECT_RATIO);
}

/** Returns the largest size with `aspectRatio` inside `bounds`. */
export function fitSize(aspectRatio: number, bounds: Size): Size {
  const width = Math.min(bounds.width, bounds.height * aspectRatio);
  return { width, height: width / aspectRatio };
}

/** A scale about the layer's center, followed by a translation. */
export type LayerTransform = Record<'translateX' | 'translateY' | 'scale', number>;

export const NO_TRANSFORM: LayerTransform = { translateX: 0, translateY: 0, scale: 1 };

const MAX_ZOOM_SCALE = 8;

/** Multiplies the scale by `scaleChange` while `focus` stays still, and keeps the layer covering a view of `size`. */
export function transformAround(
  current: LayerTransform,
  focus: Point,
  scaleChange: number,
  size: Size,
): LayerTransform {
  'worklet';
  const scale = clamp(current.scale * scaleChange, 1, MAX_ZOOM_SCALE);
  const translateAxis = (translation: number, focusPosition: number, length: number): number => {
    const focusOffset = focusPosition - length / 2;
    const limit = (length * (scale - 1)) / 2;
    return clamp(focusOffset - ((focusOffset - translation) * scale) / current.scale, -limit, limit);
  };
  return {
    translateX: translateAxis(current.translateX, focus.x, size.width),
    translateY: translateAxis(current.translateY, focus.y, size.height),
    scale,
  };
}

/** Returns the transform under which `crop` of a layer of `layerSize`, centered in `viewport`, fills `viewport`. */
export function computeCropTransform(crop: NormalizedBox, layerSize: Size, viewport: Size): LayerTransform {
  'worklet';
  const scale = viewport.width / (crop.width * layerSize.width);
  return {
    translateX: (0.5 - crop.x - crop.width / 2) * layerSize.width * scale,
    translateY: (0.5 - crop.y - crop.height / 2) * layerSize.height * scale,
    scale,
  };
}

export const PAIR_GAP = 4;

/**
 * Arranges two pictures in `bounds`, in a row unless a column makes the smaller one larger. A null aspect ratio stands
 * for a picture that follows the skater, which takes the shape of its half and is best upright.
 */
export function computePairLayout(aspectRatios: (number | null)[], bounds: Size): { isRow: boolean; sizes: Size[] } {
  const rowCell = { width: Math.max(1, (bounds.width - PAIR_GAP) / 2), height: Math.max(1, bounds.height) };
  const columnCell = { width: Math.max(1, bounds.width), height: Math.max(1, (bounds.height - PAIR_GAP) / 2) };
  const getSmallestHeight = (cell: Size): number =>
    Math.min(...aspectRatios.map((aspectRatio) => fitSize(aspectRatio ?? MIN_FOLLOW_ASPECT_RATIO, cell).height));

  const isRow = getSmallestHeight(rowCell) >= getSmallestHeight(columnCell);
  const cell = isRow ? rowCell : columnCell;
  return { isRow, sizes: aspectRatios.map((aspectRatio) => fitSize(aspectRatio ?? getFollowAspectRatio(cell), cell)) };
}
