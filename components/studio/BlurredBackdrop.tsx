import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { BACKDROP_BRIGHTNESS } from '@/domain/studio/videoLayout';
import { useThumbnailUri } from '@/hooks/session/useThumbnailUri';

/** Fills its parent as the renderer fills the space around a clip of another shape. */
export function BlurredBackdrop({ mediaId }: { mediaId: string }): ReactElement | null {
  const uri = useThumbnailUri(mediaId);
  if (uri === null) return null;
  return <Image aria-hidden source={{ uri }} blurRadius={12} cachePolicy="memory" style={styles.backdrop} />;
}

const styles = StyleSheet.create({
  backdrop: { ...StyleSheet.absoluteFill, opacity: BACKDROP_BRIGHTNESS },
});
