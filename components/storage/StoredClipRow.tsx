import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MediaThumbnail } from '@/components/playback/MediaThumbnail';
import { AppText } from '@/components/ui/AppText';
import { StatusChip } from '@/components/ui/StatusChip';
import { Touchable } from '@/components/ui/Touchable';
import { UploadStatusChip } from '@/components/uploads/UploadStatusChip';
import { colors, spacing } from '@/constants/theme';
import { formatDate } from '@/domain/calendarDates';
import { formatBytes } from '@/domain/formatting';
import type { Media } from '@/domain/records/log';
import { useLocalCopy } from '@/hooks/session/useLocalCopy';
import { useLog } from '@/hooks/session/useLog';
import { useUploadStatus } from '@/hooks/session/useUploadStatus';
import { getActivityTitle } from '@/lib/activities/activityText';

function LocationChip({ mediaId }: { mediaId: string }): ReactElement {
  const uploadStatus = useUploadStatus(mediaId);
  const { isOnPhone, isKept, downloadFraction } = useLocalCopy(mediaId);
  if (uploadStatus.state !== 'uploaded') return <UploadStatusChip status={uploadStatus} />;
  if (downloadFraction !== null) {
    const label = `Downloading ${Math.floor(100 * downloadFraction)}%`;
    return <StatusChip label={label} icon="cloud-download" color={colors.accent} />;
  }
  if (isKept) return <StatusChip label="Kept on phone" icon="arrow-down-circle" color={colors.success} />;
  return isOnPhone ? (
    <StatusChip label="Phone and cloud" icon="phone-portrait" />
  ) : (
    <StatusChip label="Cloud only" icon="cloud" />
  );
}

/** A clip with its session, its size and where it is stored. */
export function StoredClipRow({ media, onPress }: { media: Media; onPress: () => void }): ReactElement {
  const activity = useLog((log) => log.activities.get(media.activityId));
  const skaterName = useLog((log) => log.skaterProfiles.get(activity?.skaterId ?? '')?.name);
  const title = getActivityTitle(activity ?? { title: '' });
  const details = [activity && formatDate(activity.date), skaterName].filter(Boolean).join(' · ');

  return (
    <Touchable
      accessibilityLabel={`${title}, ${formatBytes(media.bytes)}`}
      accessibilityHint={details}
      onPress={() => onPress()}
      style={styles.row}
    >
      <MediaThumbnail media={media} style={styles.thumbnail} />
      <View style={styles.text}>
        <View style={styles.titleRow}>
          <AppText variant="bodyStrong" numberOfLines={2} style={styles.title}>
            {title}
          </AppText>
          <AppText variant="secondaryStrong" color={colors.textSecondary} isTabular>
            {formatBytes(media.bytes)}
          </AppText>
        </View>
        <AppText variant="secondary" color={colors.textMuted} numberOfLines={1}>
          {details}
        </AppText>
        <View style={styles.chipRow}>
          <LocationChip mediaId={media.id} />
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  thumbnail: { width: 72, height: 72 },
  text: { flex: 1, gap: spacing.xs },
  titleRow: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  title: { flex: 1 },
  chipRow: { flexDirection: 'row' },
});
