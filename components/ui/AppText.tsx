import { memo, type ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { colors, typography } from '@/constants/theme';

export const MAX_FONT_SCALE = 2;

interface AppTextProps extends TextProps {
  variant?: keyof typeof typography;
  color?: string;
  /** Gives every digit the same width, for times and counts. */
  isTabular?: boolean;
  isCentered?: boolean;
}

export const AppText = memo(function AppText({
  variant = 'body',
  color = colors.text,
  isTabular = false,
  isCentered = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[styles[variant], { color }, isTabular && styles.tabular, isCentered && styles.centered, style]}
    />
  );
});

const styles = StyleSheet.create({
  ...typography,
  tabular: { fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
});
