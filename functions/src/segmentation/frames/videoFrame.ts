import type { Size } from '@/domain/tracking/geometry';
import type { DisplayAxes } from '@/functions/src/ffmpeg/probeMedia';

/** The sample of displayed column x and row y is at index `origin + x * xStride + y * yStride` of its plane. */
export interface PlaneLayout {
  origin: number;
  xStride: number;
  yStride: number;
}

/**
 * A decoded frame in planar YUV 4:2:0, with its displayed size. The planes stay as the file stores them: rotating and
 * converting only the pixels that are read is cheaper than doing so for whole frames.
 */
export interface VideoFrame extends Size {
  timeMs: number;
  planes: Uint8Array;
  lumaLayout: PlaneLayout;
  chromaLayout: PlaneLayout;
}

export function computeStoredSize({ width, height }: Size, { right }: DisplayAxes): Size {
  return right.y === 0 ? { width, height } : { width: height, height: width };
}

function computePlaneLayout(displayedSize: Size, axes: DisplayAxes): PlaneLayout {
  const storedWidth = computeStoredSize(displayedSize, axes).width;
  const xStride = axes.right.x + axes.right.y * storedWidth;
  const yStride = axes.down.x + axes.down.y * storedWidth;
  const origin = Math.max(0, xStride * (1 - displayedSize.width)) + Math.max(0, yStride * (1 - displayedSize.height));
  return { origin, xStride, yStride };
}

/** `width` and `height` are those of the displayed frame, and must be even. */
export function createVideoFrame(
  timeMs: number,
  planes: Uint8Array,
  { width, height }: Size,
  axes: DisplayAxes,
): VideoFrame {
  return {
    timeMs,
    width,
    height,
    planes,
    lumaLayout: computePlaneLayout({ width, height }, axes),
    chromaLayout: computePlaneLayout({ width: width / 2, height: height / 2 }, axes),
  };
}
