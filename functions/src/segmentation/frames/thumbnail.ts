import type { Point, Size } from '@/domain/tracking/geometry';

import type { VideoFrame } from './videoFrame';

const MAX_THUMBNAIL_SIDE = 480;

/** The luma of a frame at reduced size. One thumbnail pixel covers `scale` by `scale` frame pixels. */
export interface Thumbnail extends Size {
  scale: number;
  luma: Uint8Array;
}

export function createThumbnail(frame: VideoFrame): Thumbnail {
  const { planes } = frame;
  const { origin, xStride, yStride } = frame.lumaLayout;
  const scale = Math.ceil(Math.max(frame.width, frame.height) / MAX_THUMBNAIL_SIDE);
  const width = Math.floor(frame.width / scale);
  const height = Math.floor(frame.height / scale);
  const luma = new Uint8Array(width * height);
  // The mean of four pixels spread over the cell is nearly as smooth as the mean of the whole cell.
  const columnStep = (scale >> 1) * xStride;
  const rowStep = (scale >> 1) * yStride;
  for (let row = 0; row < height; row++) {
    for (let column = 0; column < width; column++) {
      const index = origin + (column * xStride + row * yStride) * scale;
      const sum =
        planes[index]! + planes[index + columnStep]! + planes[index + rowStep]! + planes[index + rowStep + columnStep]!;
      luma[row * width + column] = sum >> 2;
    }
  }
  return { width, height, scale, luma };
}

/** Returns the absolute luma change of each pixel that `cameraShift`, in frame pixels, does not explain. */
export function createMotionImage(previous: Thumbnail, current: Thumbnail, cameraShift: Point): Thumbnail {
  const { width, height, scale } = current;
  const shiftX = Math.round(cameraShift.x / scale);
  const shiftY = Math.round(cameraShift.y / scale);
  const luma = new Uint8Array(width * height);
  for (let y = Math.max(0, shiftY); y < Math.min(height, height + shiftY); y++) {
    for (let x = Math.max(0, shiftX); x < Math.min(width, width + shiftX); x++) {
      luma[y * width + x] = Math.abs(current.luma[y * width + x]! - previous.luma[(y - shiftY) * width + x - shiftX]!);
    }
  }
  return { width, height, scale, luma };
}

/** Returns the mean luma of a box that lies inside the thumbnail. The arguments are whole thumbnail pixels. */
export type ComputeBoxMean = (x: number, y: number, width: number, height: number) => number;

/** Builds a summed-area table, from which the mean of any box takes constant time. */
export function createBoxMeanFunction(thumbnail: Thumbnail): ComputeBoxMean {
  const stride = thumbnail.width + 1;
  const sums = new Int32Array(stride * (thumbnail.height + 1));
  for (let y = 0; y < thumbnail.height; y++) {
    let rowSum = 0;
    for (let x = 0; x < thumbnail.width; x++) {
      rowSum += thumbnail.luma[y * thumbnail.width + x]!;
      sums[(y + 1) * stride + x + 1] = sums[y * stride + x + 1]! + rowSum;
    }
  }
  return (x, y, width, height) => {
    const top = y * stride + x;
    const bottom = top + height * stride;
    return (sums[bottom + width]! - sums[bottom]! - sums[top + width]! + sums[top]!) / (width * height);
  };
}
