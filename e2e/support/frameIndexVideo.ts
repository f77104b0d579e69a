import { findWhitePixels, generateMedia } from '@/dev/testing/generatedMedia';

/** Each frame is this many vertical bars, white for a 1 bit of its index, with the lowest bit at the left. */
export const BIT_COUNT = 10;
export const FRAME_INDEX_VIDEO_SIZE = { width: 160, height: 90 };

/**
 * Encodes a 2-second H.264 video with one keyframe and B-frames, so that a keyframe-only seek shows a wrong index.
 * `hasVariableRate` drops every third frame before the frames are numbered.
 */
export function generateFrameIndexVideo(path: string, frameRate: string, hasVariableRate = false): Promise<string> {
  const { width, height } = FRAME_INDEX_VIDEO_SIZE;
  const bars = `geq=lum='16+219*mod(floor(N/pow(2,X)),2)':cb=128:cr=128:interpolation=nearest`;
  const frames = `nullsrc=size=${BIT_COUNT}x2:rate=${frameRate}:duration=2,select='${hasVariableRate ? 'mod(n+1,3)' : 1}'`;
  const source = `${frames},${bars},scale=${width}:${height}:flags=neighbor,setsar=1`;
  return generateMedia(path, [source], '-fps_mode vfr -c:v libx264 -pix_fmt yuv420p -crf 10 -g 999 -bf 2'.split(' '));
}

/** Returns the index encoded in one row of pixels across a frame. */
export function decodeFrameIndex(pixelRow: Uint8Array, channelCount: number): number {
  const whitePixels = findWhitePixels(pixelRow, channelCount);
  const barWidth = whitePixels.length / BIT_COUNT;
  return Array.from({ length: BIT_COUNT }, (_, bitIndex) =>
    whitePixels[Math.floor((bitIndex + 0.5) * barWidth)] ? 2 ** bitIndex : 0,
  ).reduce((sum, value) => sum + value);
}
