import { type CropPath, getCropAt } from '@/domain/tracking/cropPath';
import { type Size } from '@/domain/tracking/geometry';
import { formatSeconds } from '@/functions/src/ffmpeg/inputArguments';

import { convertFramesToMs } from './encoding';

/** One axis of one frame's crop. */
export interface AxisCrop {
  /** The whole source pixels that enclose the crop. Both are even. */
  sourceOffset: number;
  sourceLength: number;
  /** The length of those pixels after scaling, and where the output starts within them. */
  scaledLength: number;
  outputOffset: number;
}

/**
 * Splits a fractional crop into a coarse crop before scaling and a fine one after it. A single crop could move only by
 * whole source pixels, which makes a magnified pan judder.
 */
export function computeAxisCrop(start: number, length: number, frameLength: number, outputLength: number): AxisCrop {
  const evenFrameLength = 2 * Math.floor(frameLength / 2);
  const sourceOffset = 2 * Math.floor((start * evenFrameLength) / 2);
  const sourceEnd = Math.min(evenFrameLength, 2 * Math.ceil(((start + length) * evenFrameLength) / 2));
  const sourceLength = sourceEnd - sourceOffset;
  const scaleFactor = outputLength / (length * evenFrameLength);
  const scaledLength = Math.max(outputLength, Math.round(sourceLength * scaleFactor));
  const outputOffset = Math.round((start * evenFrameLength - sourceOffset) * scaleFactor);
  return {
    sourceOffset,
    sourceLength,
    scaledLength,
    outputOffset: Math.min(outputOffset, scaledLength - outputLength),
  };
}

interface CropCommandOptions {
  cropPath: CropPath;
  /** The time in the source video of the scene's first frame. */
  startMs: number;
  frameCount: number;
  sourceSize: Size;
  outputSize: Size;
}

/** Returns a `sendcmd` script that sets the filters `crop@coarse`, `scale@zoom` and `crop@fine` for every frame. */
export function buildCropCommands({
  cropPath,
  startMs,
  frameCount,
  sourceSize,
  outputSize,
}: CropCommandOptions): string {
  return Array.from({ length: frameCount }, (_, frameIndex) => {
    const crop = getCropAt(cropPath, startMs + convertFramesToMs(frameIndex));
    const horizontal = computeAxisCrop(crop.x, crop.width, sourceSize.width, outputSize.width);
    const vertical = computeAxisCrop(crop.y, crop.height, sourceSize.height, outputSize.height);
    const commands = [
      `crop@coarse w ${horizontal.sourceLength}`,
      `crop@coarse h ${vertical.sourceLength}`,
      `crop@coarse x ${horizontal.sourceOffset}`,
      `crop@coarse y ${vertical.sourceOffset}`,
      `scale@zoom w ${horizontal.scaledLength}`,
      `scale@zoom h ${vertical.scaledLength}`,
      `crop@fine x ${horizontal.outputOffset}`,
      `crop@fine y ${vertical.outputOffset}`,
    ];
    // Half a frame early, so that rounding never delays a command to the next frame.
    return `${formatSeconds(convertFramesToMs(Math.max(0, frameIndex - 0.5)))} ${commands.join(', ')};`;
  }).join('\n');
}
