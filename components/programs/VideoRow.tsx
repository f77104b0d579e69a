import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MediaThumbnail } from '@/components/playback/MediaThumbnail';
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

interface VideoRowProps {
  video: Media;
  /** Replaces the segment count. Screen readers say `statusLabel` for it. */
  status?: ReactNode;
  statusLabel?: string;
  onPress: () => void;
}

export function VideoRow({ video, status, statusLabel, onPress }: VideoRowProps): ReactElement {
  const { dateText } = useMediaCaption(video);
  const title = useLog((log) => getActivityTitle(log.activities.get(video.activityId) ?? { title: '' }));
  const segmentCount = useLog((log) => selectSegmentsOfMedia(log, video.id).length);
  const details = [dateText, formatTime(video.durationMs ?? 0, 0)];
  const segmentText = segmentCount > 0 ? formatCount(segmentCount, 'segment') : null;

  return (
    <Touchable
      accessibilityLabel={[title, ...details, statusLabel ?? segmentText].filter(Boolean).join(', ')}
      onPress={() => onPress()}
      style={styles.row}
    >
      <MediaThumbnail media={video} style={styles.thumbnail} />
      <View style={styles.text}>
        <AppText variant="bodyStrong" numberOfLines={1}>
          {title}
        </AppText>
        <AppText variant="secondary" color={colors.textMuted} isTabular>
          {details.join(' · ')}
        </AppText>
        {status ?? (segmentText && <StatusChip label={segmentText} icon="cut" />)}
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
  thumbnail: { width: 84, height: 64 },
  text: { flex: 1, alignItems: 'flex-start', gap: 2 },
});
