import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { colors, radii, spacing } from '@/constants/theme';

import { AppText } from './AppText';
import { Card } from './Card';

/** Three tiles fit a 320 dp screen. With larger text they wrap. */
const MIN_TILE_WIDTH = 78;

interface StatTileProps {
  label: string;
  value: string;
  color?: string;
}

export function StatTile({ label, value, color }: StatTileProps): ReactElement {
  const minWidth = MIN_TILE_WIDTH * useWindowDimensions().fontScale;
  return (
    <Card accessible accessibilityLabel={`${label}: ${value}`} style={[styles.tile, { minWidth }]}>
      <AppText variant="title" color={color} isTabular numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </AppText>
      <AppText variant="secondary" color={colors.textMuted}>
        {label}
      </AppText>
    </Card>
  );
}

/** A tile whose label is `noun` or its plural, according to `count`. */
export function CountTile({ noun, count, color }: { noun: string; count: number; color?: string }): ReactElement {
  return <StatTile label={count === 1 ? noun : `${noun}s`} value={String(count)} color={color} />;
}

export function StatTileRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  tile: { flex: 1, gap: 2, padding: spacing.md, borderRadius: radii.button },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
