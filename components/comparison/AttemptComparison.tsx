import { format } from 'date-fns/format';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ComparisonPlayer, type ComparisonSide } from '@/components/playback/ComparisonPlayer';
import { Stepper } from '@/components/playback/Stepper';
import { PlayerHeader } from '@/components/player/PlayerHeader';
import { IconButton } from '@/components/ui/IconButton';
import { colors } from '@/constants/theme';
import { getShortLabel } from '@/domain/elements/element';
import { formatCount } from '@/domain/formatting';
import type { Media, Segment } from '@/domain/records/log';
import { useMediaCaption } from '@/hooks/activity/useMediaCaption';
import { useElementResolver } from '@/hooks/elements/useElementResolver';
import { useSafeAreaPadding } from '@/hooks/playback/useSafeAreaPadding';
import { alignAttempts } from '@/lib/playback/comparison';
import { getClipTiming, getNominalFrameDurationMs } from '@/lib/playback/frames';
import { getSegmentTitle } from '@/lib/playback/segmentText';
import { formatTime } from '@/lib/playback/timeText';

export interface ComparedSegment {
  segment: Segment;
  media: Media;
}

interface AttemptComparisonProps {
  first: ComparedSegment;
  second: ComparedSegment;
  onChangeSecond: () => void;
}

function useCaptions({ segment, media }: ComparedSegment): string[] {
  const { skaterName, dateText } = useMediaCaption(media);
  return [skaterName, dateText, format(media.capturedAt, 'p'), `At ${formatTime(segment.startMs, 0)}`];
}

/** The label names the first thing in which the attempt differs from `other`: skater, date, time of day or position. */
function useComparisonSide({ segment, media }: ComparedSegment, other: ComparedSegment): ComparisonSide {
  const element = useElementResolver()(segment.elementId);
  const otherCaptions = useCaptions(other);
  const caption = useCaptions({ segment, media }).find((text, index) => text !== otherCaptions[index]);
  const label = [caption, element && getShortLabel(element)].filter(Boolean).join(' · ');
  return { media, range: segment, label: label || getSegmentTitle(segment, element) };
}

function formatNudge(frameCount: number): string {
  return frameCount === 0 ? 'Nudge' : `${frameCount > 0 ? '+' : '−'}${formatCount(Math.abs(frameCount), 'frame')}`;
}

export function AttemptComparison({ first, second, onChangeSecond }: AttemptComparisonProps): ReactElement {
  const window = useWindowDimensions();
  const safeAreaPadding = useSafeAreaPadding();
  const firstSide = useComparisonSide(first, second);
  const secondSide = useComparisonSide(second, first);
  const [nudgeFrameCount, setNudgeFrameCount] = useState(0);

  const secondTiming = getClipTiming(second.media);
  const { offsetMs, anchor } = alignAttempts(
    { segment: first.segment, timing: getClipTiming(first.media) },
    { segment: second.segment, timing: secondTiming },
  );

  return (
    <View style={[styles.screen, safeAreaPadding]}>
      <PlayerHeader title="Compare" subtitle={anchor === 'takeoff' ? 'Aligned at take-off' : 'Aligned at the start'}>
        <IconButton
          icon="swap-horizontal"
          variant="overlay"
          accessibilityLabel="Choose another attempt"
          onPress={onChangeSecond}
        />
      </PlayerHeader>
      <ComparisonPlayer
        first={firstSide}
        second={secondSide}
        offsetMs={offsetMs + nudgeFrameCount * getNominalFrameDurationMs(secondTiming)}
        initialPositionMs={(anchor === 'takeoff' ? first.segment.takeoffMs : null) ?? first.segment.startMs}
        controlsPlacement={window.width > window.height ? 'beside' : 'below'}
        style={styles.player}
      >
        <View style={styles.nudge}>
          <Stepper
            valueText={formatNudge(nudgeFrameCount)}
            caption="Shifts the second video"
            decrementLabel="Shift the second video back"
            incrementLabel="Shift the second video forward"
            onStep={(direction) => setNudgeFrameCount((frameCount) => frameCount + direction)}
          />
        </View>
      </ComparisonPlayer>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  player: { flex: 1 },
  nudge: { flexDirection: 'row' },
});
