import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { OverlayText } from '@/components/playback/OverlayText';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import { useRootNavigation } from '@/hooks/useRootNavigation';

export const PLAYER_HEADER_HEIGHT = sizes.touchTargetOverVideo + 2 * spacing.sm;

interface PlayerHeaderProps {
  title: string;
  subtitle: string;
  /** Makes the title a button. */
  onEdit?: () => void;
  /** Buttons at the right. */
  children?: ReactNode;
}

/** The top row of a full-screen viewer. */
export function PlayerHeader({ title, subtitle, onEdit, children }: PlayerHeaderProps): ReactElement {
  const navigation = useRootNavigation();
  const titles = (
    <View style={styles.titles}>
      <OverlayText variant="bodyStrong" role="heading" isTabular={false}>
        {title}
      </OverlayText>
      <OverlayText variant="secondary" color={colors.textSecondary} isTabular={false}>
        {subtitle}
      </OverlayText>
    </View>
  );
  return (
    <View pointerEvents="box-none" style={styles.header}>
      <IconButton icon="close" variant="overlay" accessibilityLabel="Close" onPress={navigation.goBack} />
      <View pointerEvents="box-none" style={styles.titleArea}>
        {onEdit ? (
          <Touchable
            accessibilityLabel={`Edit attempt: ${title}, ${subtitle}`}
            onPress={onEdit}
            style={styles.titlePanel}
          >
            {titles}
            <Icon name="pencil" size={16} color={colors.textSecondary} />
          </Touchable>
        ) : (
          <View style={styles.titlePanel}>{titles}</View>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { height: PLAYER_HEADER_HEIGHT, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  titleArea: { flex: 1, flexDirection: 'row' },
  titlePanel: {
    flexShrink: 1,
    minHeight: sizes.touchTargetOverVideo,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 10,
    borderRadius: radii.button,
    backgroundColor: colors.overlayPanel,
  },
  titles: { flexShrink: 1 },
});
