import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { colors } from '@/constants/theme';
import { formatPoints } from '@/domain/ppc/baseValue';

export function BaseValue({ hundredths }: { hundredths: number }): ReactElement {
  return (
    <View style={styles.column}>
      <AppText variant="label" color={colors.textSecondary}>
        Base value
      </AppText>
      <AppText variant="title" color={colors.accent} isTabular>
        {formatPoints(hundredths)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: 'flex-end', gap: 2 },
});
