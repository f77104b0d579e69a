import { File } from 'expo-file-system';
import { getThumbnailAsync } from 'expo-video-thumbnails';

import type { ThumbnailSource } from '@/lib/session/deviceServices';

import { saveScaledJpeg } from './scaledJpeg';

export async function createDeviceThumbnail({ uri, kind, timeMs }: ThumbnailSource): Promise<string> {
  if (kind === 'photo') return saveScaledJpeg(uri);

  // Both platforms declare `time` as an integer, and write the frame at the video's full size.
  const frame = await getThumbnailAsync(uri, { time: Math.round(timeMs), quality: 0.9 });
  try {
    return await saveScaledJpeg(frame.uri);
  } finally {
    new File(frame.uri).delete();
  }
}
