import { Image } from 'expo-image';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { colors, radii } from '@/constants/theme';
import type { Media } from '@/domain/records/log';
import { useFrameThumbnailUri } from '@/hooks/playback/useFrameThumbnailUri';
import { useThumbnailUri } from '@/hooks/session/useThumbnailUri';

/** A wide crop of an upright picture lies above its center, where the skater's head is. */
const CROP_POSITION = { left: '50%', top: '35%' } as const;

interface MediaThumbnailProps {
  media: Pick<Media, 'id' | 'kind'>;
  /** Shows a video near this time instead of its poster, once that frame is decoded. */
  timeMs?: number;
  /** Gives the size. */
  style: StyleProp<ViewStyle>;
  /** Drawn over the picture. */
  children?: ReactNode;
}

export function MediaThumbnail({ media, timeMs, style, children }: MediaThumbnailProps): ReactElement {
  const posterUri = useThumbnailUri(media.id);
  const uri = useFrameThumbnailUri(media.id, media.kind === 'video' ? timeMs : undefined) ?? posterUri;
  return (
    <View style={[styles.frame, style]}>
      {uri === null ? (
        <Icon name={media.kind === 'video' ? 'videocam' : 'image'} color={colors.borderStrong} />
      ) : (
        <Image
          aria-hidden
          source={{ uri }}
          contentPosition={CROP_POSITION}
          recyclingKey={media.id}
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.thumbnail,
    backgroundColor: colors.surfaceRaised,
  },
});
