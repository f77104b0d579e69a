import type { StudioFormat } from '@/domain/records/studio';
import type { Size } from '@/domain/tracking/geometry';

export const OUTPUT_SIZES: Record<StudioFormat, Size> = {
  vertical: { width: 1080, height: 1920 },
  landscape: { width: 1920, height: 1080 },
};

export const TITLE_DURATION_MS = 2000;
export const CLOSING_CARD_DURATION_MS = 2000;

export function getOutputAspectRatio(format: StudioFormat): number {
  return OUTPUT_SIZES[format].width / OUTPUT_SIZES[format].height;
}
