import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { colors, spacing } from '@/constants/theme';
import { formatPoints } from '@/domain/ppc/baseValue';

/** With less width for `children` at the default text size, the value wraps under them. */
const MIN_TEXT_WIDTH = 120;

interface BaseValueRowProps {
  hundredths: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A column of text, with the program's total base value beside it. */
export function BaseValueRow({ hundredths, style, children }: BaseValueRowProps): ReactElement {
  const flexBasis = MIN_TEXT_WIDTH * useWindowDimensions().fontScale;
  return (
    <View style={[styles.row, style]}>
      <View style={[styles.text, { flexBasis }]}>{children}</View>
      <View style={styles.value}>
        <AppText variant="label" color={colors.textSecondary}>
          Base value
        </AppText>
        <AppText variant="title" color={colors.accent} isTabular>
          {formatPoints(hundredths)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg, rowGap: spacing.sm },
  text: { flexGrow: 1, flexShrink: 1, gap: 2 },
  value: { gap: 2 },
});
