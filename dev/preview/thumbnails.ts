import { saveScaledJpeg, THUMBNAIL_MAX_SIZE } from '@/lib/device/scaledJpeg';
import type { ThumbnailSource } from '@/lib/session/deviceServices';

import { captureVideoFrames } from './frameExtractor';

export async function createPreviewThumbnail({ uri, kind, timeMs }: ThumbnailSource): Promise<string> {
  const [imageUri] = kind === 'video' ? await captureVideoFrames(uri, [timeMs], THUMBNAIL_MAX_SIZE) : [uri];
  if (!imageUri) throw new Error(`The video has no frame at timeMs ${timeMs}`);
  return saveScaledJpeg(imageUri);
}
