import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { colors, getTintStyle, radii, sizes, spacing } from '@/constants/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { backgroundColor: colors.action, borderColor: colors.action, textColor: colors.text },
  secondary: { backgroundColor: colors.surfaceRaised, borderColor: colors.border, textColor: colors.text },
  accent: { ...getTintStyle(colors.accent), textColor: colors.accent },
  destructive: { ...getTintStyle(colors.action), textColor: colors.danger },
  overlay: { backgroundColor: colors.overlayPanel, borderColor: colors.borderStrong, textColor: colors.text },
  plain: { backgroundColor: colors.transparent, borderColor: colors.transparent, textColor: colors.textSecondary },
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  /** `pill` is the compact form for headers and rows. */
  shape?: 'block' | 'pill';
  icon?: IconName;
  isBusy?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  shape = 'block',
  icon,
  isBusy = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const { textColor, ...surfaceStyle } = VARIANTS[variant];
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      aria-busy={isBusy}
      isDisabled={isDisabled}
      onPress={isBusy ? undefined : () => onPress()}
      style={[styles.button, styles[shape], surfaceStyle, style]}
    >
      {isBusy ? (
        <ActivityIndicator color={textColor} />
      ) : (
        <>
          {icon && <Icon name={icon} size={18} color={textColor} />}
          <AppText variant="bodyStrong" color={textColor} isCentered style={styles.label}>
            {label}
          </AppText>
        </>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderWidth: 1,
  },
  block: { minHeight: sizes.button, borderRadius: radii.button },
  pill: { minHeight: sizes.touchTarget, borderRadius: radii.pill },
  label: { flexShrink: 1 },
});
