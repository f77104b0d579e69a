import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '@/constants/theme';

interface ProgressBarProps {
  /** Clamped to the range 0 to 1. */
  fraction: number;
  accessibilityLabel: string;
  color?: string;
}

export function ProgressBar({ fraction, accessibilityLabel, color = colors.accent }: ProgressBarProps): ReactElement {
  const percent = Math.min(100, Math.max(0, fraction * 100));
  return (
    <View
      accessible
      role="progressbar"
      accessibilityLabel={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={styles.track}
    >
      {percent > 0 && <View style={[styles.fill, { width: `${percent}%`, backgroundColor: color }]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, overflow: 'hidden', borderRadius: radii.pill, backgroundColor: colors.surfaceStrong },
  fill: { minWidth: 6, height: '100%', borderRadius: radii.pill },
});
