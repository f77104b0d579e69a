import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { OverlayText } from '@/components/playback/OverlayText';
import { IconButton } from '@/components/ui/IconButton';
import { colors } from '@/constants/theme';
import type { TimelineZoom } from '@/hooks/playback/useTimelineZoom';
import { formatTime } from '@/lib/playback/timeText';

interface ZoomControlsProps {
  zoom: TimelineZoom;
  durationMs: number;
}

export const ZoomControls = memo(function ZoomControls({ zoom, durationMs }: ZoomControlsProps): ReactElement {
  const { window, level, maxLevel, setLevel, moveWindow } = zoom;
  const buttonProps = { variant: 'plain', color: colors.textSecondary } as const;
  return (
    <View style={styles.row}>
      <IconButton
        {...buttonProps}
        icon="chevron-back"
        accessibilityLabel="Show earlier"
        isDisabled={window.startMs <= 0}
        onPress={() => moveWindow(-1)}
      />
      <IconButton
        {...buttonProps}
        icon="remove-circle-outline"
        accessibilityLabel="Zoom out"
        isDisabled={level === 0}
        onPress={() => setLevel(level - 1)}
      />
      <OverlayText color={colors.textMuted} isCentered style={styles.span}>
        {`${formatTime(window.startMs, 0)} – ${formatTime(window.endMs, 0)}`}
      </OverlayText>
      <IconButton
        {...buttonProps}
        icon="add-circle-outline"
        accessibilityLabel="Zoom in"
        isDisabled={level === maxLevel}
        onPress={() => setLevel(level + 1)}
      />
      <IconButton
        {...buttonProps}
        icon="chevron-forward"
        accessibilityLabel="Show later"
        isDisabled={Math.round(window.endMs) >= durationMs}
        onPress={() => moveWindow(1)}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginBottom: -8 },
  span: { flex: 1 },
});
