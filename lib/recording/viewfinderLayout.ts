import type { Size } from '@/domain/tracking/geometry';
import { isLandscape, type Orientation } from '@/lib/tracking/orientation';

import { getFrameAspectRatio } from './recordingProfiles';

export interface ViewfinderLayout {
  viewport: Size;
  /** The smallest size of the full frame that covers `viewport`. */
  layerSize: Size;
}

/**
 * A GL view keeps the drawing buffer size that it was created with, and `windowSize` turns a moment before or after
 * `orientation` does. So the layout depends only on the window's long and short side.
 */
export function getViewfinderLayout(windowSize: Size, orientation: Orientation): ViewfinderLayout {
  const longSide = Math.max(windowSize.width, windowSize.height);
  const shortSide = Math.min(windowSize.width, windowSize.height);
  const [width, height] = isLandscape(orientation) ? [longSide, shortSide] : [shortSide, longSide];
  const aspectRatio = getFrameAspectRatio(orientation);
  const layerWidth = Math.max(width, height * aspectRatio);
  return { viewport: { width, height }, layerSize: { width: layerWidth, height: layerWidth / aspectRatio } };
}
