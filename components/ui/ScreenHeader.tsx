import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { colors, spacing } from '@/constants/theme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

/** Below this width a tab's title is smaller, which leaves room for the skater's name. */
const NARROW_WINDOW_WIDTH = 360;

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Without it the header is a tab's: a display title and no Back button. */
  onBack?: () => void;
  action?: ReactNode;
}

export function ScreenHeader({ title, subtitle, onBack, action }: ScreenHeaderProps): ReactElement {
  const isNarrow = useWindowDimensions().width < NARROW_WINDOW_WIDTH;
  return (
    <View style={styles.header}>
      {onBack && <IconButton icon="chevron-back" accessibilityLabel="Back" onPress={onBack} />}
      <View style={onBack ? styles.stackTitles : styles.tabTitles}>
        <AppText
          variant={onBack ? 'heading' : 'display'}
          role="heading"
          numberOfLines={onBack ? 2 : 1}
          maxFontSizeMultiplier={onBack ? 1.6 : 1.2}
          style={!onBack && isNarrow && styles.narrowTitle}
        >
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="secondary" color={colors.textMuted} numberOfLines={1}>
            {subtitle}
          </AppText>
        )}
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  narrowTitle: { fontSize: 28 },
  stackTitles: { flex: 1 },
  tabTitles: { flexGrow: 1, flexShrink: 0 },
});
