import type { NormalizedBox, Size } from '@/domain/tracking/geometry';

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

export interface LayerTransform {
  translateX: number;
  translateY: number;
  scale: number;
}

/** Returns the transform under which `crop` of a layer of `layerSize`, centered in `viewport`, fills `viewport`. */
export function computeCropTransform(crop: NormalizedBox, layerSize: Size, viewport: Size): LayerTransform {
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
