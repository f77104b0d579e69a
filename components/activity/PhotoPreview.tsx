import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PhotoView } from '@/components/playback/PhotoView';
import { IconButton } from '@/components/ui/IconButton';
import { colors, radii, spacing } from '@/constants/theme';
import type { Media } from '@/domain/records/log';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { getAspectRatio } from '@/lib/playback/viewport';

const MIN_ASPECT_RATIO = 0.9;

export function PhotoPreview({ media }: { media: Media }): ReactElement {
  const navigation = useRootNavigation();
  return (
    <View style={[styles.frame, { aspectRatio: Math.max(MIN_ASPECT_RATIO, getAspectRatio(media)) }]}>
      <PhotoView media={media} />
      <IconButton
        icon="expand"
        variant="overlay"
        accessibilityLabel="Open full screen"
        onPress={() => navigation.navigate('PhotoViewer', { mediaId: media.id })}
        style={styles.expand}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    minHeight: 140,
    overflow: 'hidden',
    borderRadius: radii.button,
    backgroundColor: colors.surface,
  },
  expand: { position: 'absolute', top: spacing.xs, right: spacing.xs },
});
