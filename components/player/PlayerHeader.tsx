import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { OverlayText } from '@/components/playback/OverlayText';
import { IconButton } from '@/components/ui/IconButton';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import { useRootNavigation } from '@/hooks/useRootNavigation';

export const PLAYER_HEADER_HEIGHT = sizes.touchTargetOverVideo + 2 * spacing.sm;

interface PlayerHeaderProps {
  title: string;
  subtitle: string;
  /** Buttons at the right. */
  children?: ReactNode;
}

/** The top row of a full-screen viewer. */
export function PlayerHeader({ title, subtitle, children }: PlayerHeaderProps): ReactElement {
  const navigation = useRootNavigation();
  return (
    <View pointerEvents="box-none" style={styles.header}>
      <IconButton icon="close" variant="overlay" accessibilityLabel="Close" onPress={navigation.goBack} />
      <View pointerEvents="none" style={styles.titleArea}>
        <View style={styles.titles}>
          <OverlayText variant="bodyStrong" role="heading" isTabular={false}>
            {title}
          </OverlayText>
          <OverlayText variant="secondary" color={colors.textSecondary} isTabular={false}>
            {subtitle}
          </OverlayText>
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { height: PLAYER_HEADER_HEIGHT, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  titleArea: { flex: 1, flexDirection: 'row' },
  titles: {
    flexShrink: 1,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: radii.row,
    backgroundColor: colors.overlayPanel,
  },
});
