import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@/constants/theme';

import { AppText } from './AppText';
import { Card } from './Card';

interface StatTileProps {
  label: string;
  value: string;
  color?: string;
}

export function StatTile({ label, value, color }: StatTileProps): ReactElement {
  return (
    <Card accessible accessibilityLabel={`${label}: ${value}`} style={styles.tile}>
      <AppText variant="title" color={color} isTabular numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </AppText>
      <AppText variant="secondary" color={colors.textMuted}>
        {label}
      </AppText>
    </Card>
  );
}

export function StatTileRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  tile: { flex: 1, gap: 2, padding: spacing.md, borderRadius: radii.button },
  row: { flexDirection: 'row', gap: spacing.sm },
});
