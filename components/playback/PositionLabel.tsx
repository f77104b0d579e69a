import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { colors, radii, spacing } from '@/constants/theme';
import type { Clip } from '@/hooks/playback/useClipPlayer';
import { getFrameCount, getFrameIndex } from '@/lib/playback/frames';
import { formatTime } from '@/lib/playback/timeText';

import { OverlayText } from './OverlayText';

/** The time and the one-based frame number of the playhead. */
export function PositionLabel({ clip, hasFrameCount = false }: { clip: Clip; hasFrameCount?: boolean }): ReactElement {
  const positionMs = useStore(clip.controller.store, (state) => state.positionMs);
  const frameCountText = hasFrameCount ? ` of ${getFrameCount(clip.timing)}` : '';
  return (
    <View pointerEvents="none" style={styles.pill}>
      <OverlayText>{formatTime(positionMs)}</OverlayText>
      <OverlayText color={colors.textSecondary} style={styles.frame}>
        {`Frame ${getFrameIndex(positionMs, clip.timing) + 1}${frameCountText}`}
      </OverlayText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.overlayPanel,
  },
  frame: { flexShrink: 1 },
});
