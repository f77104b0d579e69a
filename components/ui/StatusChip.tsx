import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing, withOpacity } from '@/constants/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface StatusChipProps {
  label: string;
  /** A `#RRGGBB` color. Without one the chip is neutral. */
  color?: string;
  icon?: IconName;
}

export const StatusChip = memo(function StatusChip({ label, color, icon }: StatusChipProps): ReactElement {
  const textColor = color ?? colors.textSecondary;
  return (
    <View style={[styles.chip, color !== undefined && { borderColor: withOpacity(color, 0.6) }]}>
      {icon && <Icon name={icon} size={13} color={textColor} />}
      <AppText variant="secondaryStrong" color={textColor} isTabular numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  chip: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    minHeight: 24,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.overlayPill,
  },
  label: { flexShrink: 1, fontSize: 12 },
});
