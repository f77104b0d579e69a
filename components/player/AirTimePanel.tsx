import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { OverlayButton } from '@/components/playback/OverlayButton';
import { OverlayText } from '@/components/playback/OverlayText';
import { IconButton } from '@/components/ui/IconButton';
import { colors, radii, spacing } from '@/constants/theme';
import { MIN_SEGMENT_DURATION_MS } from '@/domain/limits';
import type { Segment } from '@/domain/records/log';
import { useSegmentActions } from '@/hooks/activity/useSegmentActions';
import { useElementResolver } from '@/hooks/elements/useElementResolver';
import type { Clip } from '@/hooks/playback/useClipPlayer';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { computeAirTime, type AirTime } from '@/lib/playback/airTime';
import { getFrameIndex } from '@/lib/playback/frames';
import { createRangeAround } from '@/lib/playback/rangeEditing';
import { buildManualSegment, buildMarkChanges, NO_AIR_TIME_MARKS, type AirTimeMark } from '@/lib/playback/segmentEdits';
import { formatSeconds } from '@/lib/playback/timeText';

const MARKS: { mark: AirTimeMark; name: string; icon: 'arrow-up' | 'arrow-down' }[] = [
  { mark: 'takeoffMs', name: 'Take-off', icon: 'arrow-up' },
  { mark: 'landingMs', name: 'Landing', icon: 'arrow-down' },
];

const IMPLAUSIBILITY_MESSAGES = {
  tooShort: 'Very short for this jump. Check both marks.',
  tooLong: 'Very long for this jump. Check both marks. Is the clip in slow motion?',
};

interface Reading {
  headline: string;
  detail: string;
  color: string;
}

function describeAirTime(airTime: AirTime | null, segment: Segment | undefined): Reading {
  if (!airTime) {
    const hasTakeoff = typeof segment?.takeoffMs === 'number';
    return hasTakeoff
      ? {
          headline: 'Mark the landing',
          detail: 'Step to where the blade touches down.',
          color: colors.text,
        }
      : {
          headline: 'Mark the take-off',
          detail: 'Step to where the blade leaves the ice.',
          color: colors.text,
        };
  }

  const { airTimeMs, uncertaintyMs, heightCm, heightUncertaintyCm, plausibility } = airTime;
  const timeText = formatSeconds(airTimeMs);
  if (plausibility !== 'plausible') {
    return {
      headline: `${timeText} in the air?`,
      detail: IMPLAUSIBILITY_MESSAGES[plausibility],
      color: colors.warning,
    };
  }
  const uncertaintyText = `±${formatSeconds(uncertaintyMs, 3)} and ±${Math.max(1, Math.round(heightUncertaintyCm))} cm (one frame)`;
  return {
    headline: `${timeText} · about ${Math.round(heightCm)} cm`,
    detail: segment?.isAirTimeEstimated ? 'Estimated automatically. Mark both frames to measure it.' : uncertaintyText,
    color: colors.accent,
  };
}

interface AirTimePanelProps {
  clip: Clip;
  /** Without a segment, the first mark creates one around the playhead. */
  segment: Segment | undefined;
  onClose: () => void;
}

export function AirTimePanel({ clip, segment, onClose }: AirTimePanelProps): ReactElement {
  const { controller, timing, media } = clip;
  const { addSegment, updateSegment } = useSegmentActions();
  const element = useElementResolver()(segment?.elementId);
  const { headline, detail, color } = describeAirTime(
    segment ? computeAirTime(segment, timing, element) : null,
    segment,
  );
  useAnnouncement(`${headline}. ${detail}`);

  function markPlayhead(mark: AirTimeMark): void {
    controller.pause();
    const positionMs = controller.getPositionMs();
    if (segment) return updateSegment(segment.id, (current) => buildMarkChanges(current, mark, positionMs));
    const fields = buildManualSegment(media.id, createRangeAround(positionMs, timing.durationMs));
    addSegment({ ...fields, ...buildMarkChanges(fields, mark, positionMs) });
  }

  return (
    <View style={styles.panel}>
      <View style={styles.row}>
        <View style={styles.reading}>
          <OverlayText variant="heading" color={color} isTabular={false} maxFontSizeMultiplier={1.15}>
            {headline}
          </OverlayText>
          <OverlayText variant="secondary" color={colors.textSecondary} isTabular={false} numberOfLines={3}>
            {detail}
          </OverlayText>
        </View>
        <IconButton icon="chevron-down" variant="plain" accessibilityLabel="Close air time" onPress={onClose} />
      </View>
      <View style={styles.row}>
        {MARKS.map(({ mark, name, icon }) => {
          const markMs = segment?.[mark] ?? null;
          return (
            <OverlayButton
              key={mark}
              icon={icon}
              caption={markMs === null ? name : `${name} · ${getFrameIndex(markMs, timing) + 1}`}
              accessibilityLabel={`Mark ${name.toLowerCase()}`}
              isSelected={markMs !== null}
              isDisabled={timing.durationMs < MIN_SEGMENT_DURATION_MS}
              onPress={() => markPlayhead(mark)}
              style={styles.mark}
            />
          );
        })}
        <IconButton
          icon="backspace-outline"
          variant="plain"
          accessibilityLabel="Clear marks"
          isDisabled={!segment || (segment.takeoffMs === null && segment.landingMs === null)}
          onPress={() => segment && updateSegment(segment.id, () => NO_AIR_TIME_MARKS)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: spacing.sm,
    padding: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.sheet,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  reading: { flex: 1, gap: 2 },
  mark: { flex: 1, borderRadius: radii.button },
});
