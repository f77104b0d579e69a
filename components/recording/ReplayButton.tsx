import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MediaThumbnail } from '@/components/playback/MediaThumbnail';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import { useLog } from '@/hooks/session/useLog';
import { useRootNavigation } from '@/hooks/useRootNavigation';

/** The last clip's thumbnail, which opens it in the player. */
export function ReplayButton({ mediaId }: { mediaId: string }): ReactNode {
  const navigation = useRootNavigation();
  const media = useLog((log) => log.media.get(mediaId));
  if (!media) return null;
  return (
    <Touchable accessibilityLabel="Replay last clip" onPress={() => navigation.navigate('ClipPlayer', { mediaId })}>
      <MediaThumbnail media={media} style={styles.thumbnail}>
        <View style={styles.badge}>
          <Icon name="play" size={14} />
        </View>
      </MediaThumbnail>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: sizes.touchTargetOverVideo,
    height: sizes.touchTargetOverVideo,
    borderRadius: radii.row,
    borderWidth: 2,
    borderColor: colors.overlayPanel,
    backgroundColor: colors.overlayPanel,
  },
  badge: { position: 'absolute', padding: spacing.xs, borderRadius: radii.pill, backgroundColor: colors.overlayPanel },
});
