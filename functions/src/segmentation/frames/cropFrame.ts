import { convertCropToFrame, type CropRegion } from '@/functions/src/segmentation/geometry';

import type { VideoFrame } from './readFrames';

/**
 * Resamples `region` of `frame` to `side` by `side` interleaved RGB pixels from 0 to 255, with the BT.709 matrix.
 * Luma is interpolated bilinearly. Pixels outside the frame are black.
 */
export function cropFrame(frame: VideoFrame, region: CropRegion, side: number): Uint8ClampedArray {
  const { width, height, planes } = frame;
  const blueOffset = width * height;
  const redOffset = blueOffset + blueOffset / 4;
  const origin = convertCropToFrame({ x: 0.5 / side, y: 0.5 / side }, region);
  const cosineStep = (Math.cos(region.angle) * region.side) / side;
  const sineStep = (Math.sin(region.angle) * region.side) / side;
  const pixels = new Uint8ClampedArray(side * side * 3);

  for (let row = 0; row < side; row++) {
    for (let column = 0; column < side; column++) {
      const x = origin.x - 0.5 + column * cosineStep - row * sineStep;
      const y = origin.y - 0.5 + column * sineStep + row * cosineStep;
      if (x < 0 || y < 0 || x >= width - 1 || y >= height - 1) continue;

      const left = x | 0;
      const top = y | 0;
      const index = top * width + left;
      const upperLuma = planes[index]! + (planes[index + 1]! - planes[index]!) * (x - left);
      const lowerLuma = planes[index + width]! + (planes[index + width + 1]! - planes[index + width]!) * (x - left);
      const luma = 1.164 * (upperLuma + (lowerLuma - upperLuma) * (y - top) - 16);
      const chromaIndex = (top >> 1) * (width >> 1) + (left >> 1);
      const blueChroma = planes[blueOffset + chromaIndex]! - 128;
      const redChroma = planes[redOffset + chromaIndex]! - 128;

      const pixelOffset = (row * side + column) * 3;
      pixels[pixelOffset] = luma + 1.793 * redChroma;
      pixels[pixelOffset + 1] = luma - 0.213 * blueChroma - 0.533 * redChroma;
      pixels[pixelOffset + 2] = luma + 2.112 * blueChroma;
    }
  }
  return pixels;
}
