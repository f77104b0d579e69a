import { clamp, type NormalizedBox, type Point, type Size } from '@/domain/tracking/geometry';

/** The narrowest view of a followed skater that still holds outstretched arms. */
export const MIN_FOLLOW_ASPECT_RATIO = 9 / 16;

export function getAspectRatio({ width, height }: Size): number {
  return width / height;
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

/** Returns whether two pictures of `aspectRatio` are larger in a row than in a column inside `bounds`. */
export function isRowLayoutLarger(aspectRatio: number, bounds: Size): boolean {
  const rowSize = fitSize(aspectRatio, { width: bounds.width / 2, height: bounds.height });
  const columnSize = fitSize(aspectRatio, { width: bounds.width, height: bounds.height / 2 });
  return rowSize.width >= columnSize.width;
}
