import { convertCropToFrame, type CropRegion } from '@/functions/src/segmentation/geometry';

import type { VideoFrame } from './videoFrame';

/** A square of interleaved RGB values, in which black is `blackLevel` and white is 1. The values are not clamped. */
export interface RgbImage {
  side: number;
  blackLevel: number;
  values: Float32Array<ArrayBuffer>;
}

export function createRgbImage(side: number, blackLevel = 0): RgbImage {
  return { side, blackLevel, values: new Float32Array(side * side * 3) };
}

/**
 * Overwrites `image` with `region` of `frame`, converted with the BT.709 matrix, and returns its values.
 * Luma is interpolated bilinearly. Pixels outside the frame are black.
 */
export function cropFrame(frame: VideoFrame, region: CropRegion, image: RgbImage): RgbImage['values'] {
  const { side, blackLevel, values } = image;
  const { width, height, planes, chromaLayout } = frame;
  const { origin: lumaOffset, xStride, yStride } = frame.lumaLayout;
  const blueOffset = width * height + chromaLayout.origin;
  const redOffset = blueOffset + (width * height) / 4;
  const origin = convertCropToFrame({ x: 0.5 / side, y: 0.5 / side }, region);
  const cosineStep = (Math.cos(region.angle) * region.side) / side;
  const sineStep = (Math.sin(region.angle) * region.side) / side;
  const levelScale = (1 - blackLevel) / 255;

  values.fill(blackLevel);
  for (let row = 0; row < side; row++) {
    for (let column = 0; column < side; column++) {
      const x = origin.x - 0.5 + column * cosineStep - row * sineStep;
      const y = origin.y - 0.5 + column * sineStep + row * cosineStep;
      if (x < 0 || y < 0 || x >= width - 1 || y >= height - 1) continue;

      const left = x | 0;
      const top = y | 0;
      const upperIndex = lumaOffset + left * xStride + top * yStride;
      const lowerIndex = upperIndex + yStride;
      const upperLuma = planes[upperIndex]! + (planes[upperIndex + xStride]! - planes[upperIndex]!) * (x - left);
      const lowerLuma = planes[lowerIndex]! + (planes[lowerIndex + xStride]! - planes[lowerIndex]!) * (x - left);
      const luma = 1.164 * (upperLuma + (lowerLuma - upperLuma) * (y - top) - 16);
      const chromaIndex = (left >> 1) * chromaLayout.xStride + (top >> 1) * chromaLayout.yStride;
      const blueChroma = planes[blueOffset + chromaIndex]! - 128;
      const redChroma = planes[redOffset + chromaIndex]! - 128;

      const pixelOffset = (row * side + column) * 3;
      values[pixelOffset] = blackLevel + levelScale * (luma + 1.793 * redChroma);
      values[pixelOffset + 1] = blackLevel + levelScale * (luma - 0.213 * blueChroma - 0.533 * redChroma);
      values[pixelOffset + 2] = blackLevel + levelScale * (luma + 2.112 * blueChroma);
    }
  }
  return values;
}
