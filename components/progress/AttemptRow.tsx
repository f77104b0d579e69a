import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { OutcomeChip } from '@/components/elements/OutcomeChip';
import { MediaThumbnail } from '@/components/playback/MediaThumbnail';
import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { colors, spacing } from '@/constants/theme';
import { formatDate } from '@/domain/calendarDates';
import type { SkatingElement } from '@/domain/elements/element';
import type { Segment } from '@/domain/records/log';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { OUTCOME_LABELS } from '@/lib/playback/outcomes';
import { formatSeconds } from '@/lib/playback/timeText';
import { getAttemptAirTime } from '@/lib/progress/airTimes';
import type { Attempt } from '@/lib/progress/attempts';

import { rowStyles } from './rowStyles';

/** Returns the top of a marked jump, or else the middle of the segment. */
function getThumbnailTimeMs({ startMs, endMs, takeoffMs, landingMs }: Segment): number {
  return takeoffMs !== null && landingMs !== null ? (takeoffMs + landingMs) / 2 : (startMs + endMs) / 2;
}

function describeAirTime(attempt: Attempt, element: SkatingElement): string | null {
  const airTime = getAttemptAirTime(attempt, element);
  if (!airTime) return null;
  if (airTime.plausibility !== 'plausible') return 'Check the air time';
  return `${attempt.segment.isAirTimeEstimated ? 'About ' : ''}${formatSeconds(airTime.airTimeMs)} in the air`;
}

export function AttemptRow({ attempt, element }: { attempt: Attempt; element: SkatingElement }): ReactElement {
  const navigation = useRootNavigation();
  const { date, media, segment } = attempt;
  const airTimeText = describeAirTime(attempt, element);
  const labelParts = [
    `Attempt on ${formatDate(date)}`,
    segment.outcome && OUTCOME_LABELS[segment.outcome],
    airTimeText,
    segment.comment,
  ];

  return (
    <Touchable
      accessibilityLabel={labelParts.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('ClipPlayer', { mediaId: media.id, segmentId: segment.id })}
      style={[rowStyles.row, styles.row]}
    >
      <MediaThumbnail media={media} timeMs={getThumbnailTimeMs(segment)} style={styles.thumbnail} />
      <View style={rowStyles.text}>
        <AppText variant="bodyStrong">{formatDate(date)}</AppText>
        <View style={rowStyles.details}>
          {segment.outcome && <OutcomeChip outcome={segment.outcome} />}
          {airTimeText !== null && (
            <AppText variant="secondary" color={colors.textMuted}>
              {airTimeText}
            </AppText>
          )}
        </View>
        {segment.comment !== '' && (
          <AppText variant="secondary" color={colors.textSecondary} numberOfLines={2}>
            {segment.comment}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { padding: spacing.sm },
  thumbnail: { width: 88, height: 72 },
});
