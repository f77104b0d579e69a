import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';

import { colors, getTintStyle, radii, spacing } from '@/constants/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const MAX_CONTENT_WIDTH = 300;

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  /** The next actions. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  const maxWidth = MAX_CONTENT_WIDTH * useWindowDimensions().fontScale;
  return (
    <View style={styles.state}>
      <View style={styles.icon}>
        <Icon name={icon} size={32} color={colors.accent} />
      </View>
      <AppText variant="heading" role="heading" isCentered style={{ maxWidth }}>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText color={colors.textSecondary} isCentered style={{ maxWidth }}>
          {message}
        </AppText>
      )}
      {children && <View style={[styles.actions, { maxWidth }]}>{children}</View>}
    </View>
  );
}

export function LoadingState({ label }: { label: string }): ReactElement {
  return (
    <View style={styles.state}>
      <ActivityIndicator size="large" color={colors.accent} aria-hidden />
      <AppText color={colors.textSecondary} isCentered>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm, padding: spacing.lg },
  icon: {
    width: 72,
    height: 72,
    marginBottom: spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sheet,
    borderWidth: 1,
    ...getTintStyle(colors.accent),
  },
  actions: { width: '100%', gap: spacing.sm, marginTop: spacing.md },
});
