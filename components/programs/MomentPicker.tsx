import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { ClipView } from '@/components/playback/ClipView';
import { OverlayText } from '@/components/playback/OverlayText';
import { Scrubber } from '@/components/playback/Scrubber';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { colors, radii, spacing } from '@/constants/theme';
import type { Media } from '@/domain/records/log';
import { useClipPlayer, type Clip } from '@/hooks/playback/useClipPlayer';
import { formatTime } from '@/lib/playback/timeText';

interface MomentPickerProps {
  reference: Media;
  video: Media;
  /** Receives the time of one instant of the program in each video. */
  onPick: (referenceMs: number, rehearsalMs: number) => void;
}

/** Two independent players, in which the user finds the same instant. */
export function MomentPicker({ reference, video, onPick }: MomentPickerProps): ReactElement {
  const referenceClip = useClipPlayer(reference);
  const rehearsalClip = useClipPlayer(video);

  return (
    <View style={styles.picker}>
      <AppText variant="secondary" color={colors.textSecondary}>
        Stop both on the same take-off or pose.
      </AppText>
      <MomentPlayer clip={referenceClip} label="Reference" />
      <MomentPlayer clip={rehearsalClip} label="Rehearsal" />
      <Button
        label="Line them up"
        onPress={() => onPick(referenceClip.controller.getPositionMs(), rehearsalClip.controller.getPositionMs())}
      />
    </View>
  );
}

function MomentPlayer({ clip, label }: { clip: Clip; label: string }): ReactElement {
  const { controller, timing } = clip;
  const isPlaying = useStore(controller.store, (state) => state.isPlaying);
  const timeText = useStore(controller.store, (state) => formatTime(state.positionMs, state.isPlaying ? 0 : 1));

  return (
    <View style={styles.player}>
      <ClipView clip={clip} style={styles.video}>
        <View pointerEvents="none" style={styles.label}>
          <OverlayText>{`${label} · ${timeText}`}</OverlayText>
        </View>
      </ClipView>
      <View style={styles.controls}>
        <IconButton
          icon={isPlaying ? 'pause' : 'play'}
          variant="plain"
          accessibilityLabel={`${isPlaying ? 'Pause' : 'Play'} ${label}`}
          onPress={controller.togglePlayback}
        />
        <View style={styles.scrubber}>
          <Scrubber
            accessibilityLabel={`${label} position`}
            controller={controller}
            range={{ startMs: 0, endMs: timing.durationMs }}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { flexGrow: 1, gap: spacing.sm },
  player: { flexGrow: 1 },
  video: { flexGrow: 1, minHeight: 100, borderRadius: radii.row, backgroundColor: colors.surface },
  label: {
    position: 'absolute',
    bottom: spacing.xs,
    left: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.overlayPanel,
  },
  controls: { flexDirection: 'row' },
  scrubber: { flex: 1 },
});
