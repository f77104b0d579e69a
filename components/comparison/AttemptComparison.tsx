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
import { getClipTiming, getFrameTimeMs } from '@/lib/playback/frames';

export interface ComparedSegment {
  segment: Segment;
  media: Media;
}

interface AttemptComparisonProps {
  first: ComparedSegment;
  second: ComparedSegment;
  onChangeSecond: () => void;
}

function useComparisonSide({ segment, media }: ComparedSegment): ComparisonSide {
  const element = useElementResolver()(segment.elementId);
  const { dateText } = useMediaCaption(media);
  return { media, range: segment, label: element ? `${dateText} · ${getShortLabel(element)}` : dateText };
}

function formatNudge(frameCount: number): string {
  return frameCount === 0 ? 'Nudge' : `${frameCount > 0 ? '+' : '−'}${formatCount(Math.abs(frameCount), 'frame')}`;
}

export function AttemptComparison({ first, second, onChangeSecond }: AttemptComparisonProps): ReactElement {
  const window = useWindowDimensions();
  const safeAreaPadding = useSafeAreaPadding();
  const firstSide = useComparisonSide(first);
  const secondSide = useComparisonSide(second);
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
        offsetMs={offsetMs + getFrameTimeMs(nudgeFrameCount, secondTiming)}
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
