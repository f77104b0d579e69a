import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { getAdjustableProps } from '@/components/playback/adjustableProps';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import type { MusicFile } from '@/domain/records/studio';
import { clamp } from '@/domain/tracking/geometry';
import { useLayoutSize } from '@/hooks/playback/useLayoutSize';
import { DRAG_THRESHOLD } from '@/hooks/playback/useScrubGesture';
import { useMusicPlayer } from '@/hooks/studio/useMusicPlayer';
import { formatTime } from '@/lib/playback/timeText';

const STEP_MS = 1000;
/** Bounds the start point of a track that the phone cannot play, and whose length is therefore unknown. */
const ASSUMED_DURATION_MS = 5 * 60_000;
const THUMB_SIZE = 22;

interface MusicStartControlProps {
  musicFile: MusicFile;
  startMs: number;
  videoDurationMs: number;
  /** Plays the music from `startMs`. */
  isPlaying: boolean;
  onTogglePlaying: () => void;
  onChange: (startMs: number) => void;
}

export function MusicStartControl(props: MusicStartControlProps): ReactElement {
  const { musicFile, startMs, videoDurationMs, isPlaying, onTogglePlaying, onChange } = props;
  const music = useMusicPlayer(musicFile.objectKey, isPlaying ? startMs : null);
  const [{ width }, onLayout] = useLayoutSize();
  const [draggedMs, setDraggedMs] = useState<number | null>(null);
  const isReady = music.state === 'ready';
  const durationMs = isReady ? music.durationMs : ASSUMED_DURATION_MS;
  const shownMs = draggedMs ?? startMs;

  const snapTime = (timeMs: number): number =>
    STEP_MS * Math.round(clamp(timeMs, 0, Math.max(0, durationMs - STEP_MS)) / STEP_MS);
  const getTimeAt = (x: number): number => snapTime((x / width) * durationMs);
  const stepStart = (direction: number): void => onChange(snapTime(startMs + direction * STEP_MS));
  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate(({ x }) => setDraggedMs(getTimeAt(x)))
    .onEnd(({ x }, isCompleted) => {
      if (isCompleted) onChange(getTimeAt(x));
    })
    .onFinalize(() => setDraggedMs(null));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(2 * DRAG_THRESHOLD)
    .onStart(({ x }) => onChange(getTimeAt(x)));
  const x = Math.min(1, shownMs / durationMs) * width;

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <IconButton
          icon={isPlaying ? 'stop' : 'play'}
          accessibilityLabel={isPlaying ? 'Stop music' : 'Play music from the start point'}
          isDisabled={!isReady}
          onPress={onTogglePlaying}
        />
        <View style={styles.text}>
          <AppText variant="label" color={colors.textMuted}>
            Starts at
          </AppText>
          <AppText variant="title" isTabular>
            {formatTime(shownMs, 0)}
          </AppText>
        </View>
        <IconButton icon="remove" accessibilityLabel="Start 1 second earlier" onPress={() => stepStart(-1)} />
        <IconButton icon="add" accessibilityLabel="Start 1 second later" onPress={() => stepStart(1)} />
      </View>
      <GestureDetector gesture={Gesture.Race(drag, tap)}>
        <View
          {...getAdjustableProps('Music start', formatTime(shownMs, 0), stepStart)}
          onLayout={onLayout}
          style={styles.slider}
        >
          <View style={styles.track}>
            <View style={[styles.usedPart, { left: x, width: (videoDurationMs / durationMs) * width }]} />
          </View>
          <View style={[styles.thumb, { left: x - THUMB_SIZE / 2 }]} />
        </View>
      </GestureDetector>
      {music.state === 'failed' && (
        <AppText variant="secondary" color={colors.textMuted} style={styles.note}>
          This track can’t play on your phone right now. You can still export with it.
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1, marginLeft: spacing.xs },
  slider: { height: sizes.touchTarget, marginHorizontal: THUMB_SIZE / 2, justifyContent: 'center' },
  track: { height: 8, overflow: 'hidden', borderRadius: radii.pill, backgroundColor: colors.surfaceStrong },
  usedPart: { position: 'absolute', height: '100%', backgroundColor: colors.accent },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.text,
  },
  note: { marginBottom: spacing.sm },
});
