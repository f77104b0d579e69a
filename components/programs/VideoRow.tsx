import { format } from 'date-fns/format';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MediaThumbnail } from '@/components/playback/MediaThumbnail';
import { OverlayText } from '@/components/playback/OverlayText';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { StatusChip } from '@/components/ui/StatusChip';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radii, spacing } from '@/constants/theme';
import { formatCount } from '@/domain/formatting';
import type { Media } from '@/domain/records/log';
import { useMediaCaption } from '@/hooks/activity/useMediaCaption';
import { useLog } from '@/hooks/session/useLog';
import { getActivityTitle } from '@/lib/activities/activityText';
import { selectSegmentsOfMedia } from '@/lib/log/selectors';
import { formatTime } from '@/lib/playback/timeText';

type Status = ComponentProps<typeof StatusChip>;

interface VideoRowProps {
  video: Media;
  /** Replaces the segment count. */
  status?: Status;
  onPress: () => void;
}

function getSegmentStatus(segmentCount: number): Status | undefined {
  return segmentCount > 0 ? { label: formatCount(segmentCount, 'segment'), icon: 'cut' } : undefined;
}

export function VideoRow({ video, status, onPress }: VideoRowProps): ReactElement {
  const { dateText } = useMediaCaption(video);
  const title = useLog((log) => getActivityTitle(log.activities.get(video.activityId) ?? { title: '' }));
  const segmentCount = useLog((log) => selectSegmentsOfMedia(log, video.id).length);
  const chip = status ?? getSegmentStatus(segmentCount);
  const timeText = format(video.capturedAt, 'h:mm a');
  const durationText = formatTime(video.durationMs ?? 0, 0);

  return (
    <Touchable
      accessibilityLabel={[title, dateText, timeText, durationText, chip?.label].filter(Boolean).join(', ')}
      onPress={() => onPress()}
      style={styles.row}
    >
      <MediaThumbnail media={video} style={styles.thumbnail}>
        <View style={styles.duration}>
          <OverlayText variant="label">{durationText}</OverlayText>
        </View>
      </MediaThumbnail>
      <View style={styles.text}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {title}
        </AppText>
        <View style={styles.details}>
          {[dateText, timeText].map((text) => (
            <AppText key={text} variant="secondary" color={colors.textMuted}>
              {text}
            </AppText>
          ))}
        </View>
        {chip && <StatusChip {...chip} />}
      </View>
      <Icon name="chevron-forward" size={18} color={colors.textMuted} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: spacing.sm,
    borderRadius: radii.button,
    backgroundColor: colors.surface,
  },
  thumbnail: { width: 84, height: 68 },
  duration: {
    position: 'absolute',
    right: 3,
    bottom: 3,
    paddingHorizontal: 5,
    paddingVertical: 1,
    borderRadius: radii.pill,
    backgroundColor: colors.overlayPanel,
  },
  text: { flex: 1, gap: 2 },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
