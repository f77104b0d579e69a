import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { MediaThumbnail } from '@/components/playback/MediaThumbnail';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { getUploadStatusLabel, UploadStatusChip } from '@/components/uploads/UploadStatusChip';
import { colors, radii, spacing } from '@/constants/theme';
import type { Activity } from '@/domain/records/log';
import { useLog } from '@/hooks/session/useLog';
import { useUploadStatus } from '@/hooks/session/useUploadStatus';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { formatMediaCount, getActivityTitle, summarizeAttempts } from '@/lib/activities/activityText';
import { selectMediaOfActivity, selectSegmentsOfMedia } from '@/lib/log/selectors';

import { ActivityBadges } from './ActivityBadges';

/** From this font scale, the text needs the row's full width, so the picture moves above it. */
const STACKED_FONT_SCALE = 1.4;

interface ActivityRowProps {
  activity: Activity;
  onOpenMenu: (activity: Activity) => void;
}

export const ActivityRow = memo(function ActivityRow({ activity, onOpenMenu }: ActivityRowProps): ReactElement {
  const navigation = useRootNavigation();
  const isStacked = useWindowDimensions().fontScale >= STACKED_FONT_SCALE;
  const mediaList = useLog((log) => selectMediaOfActivity(log, activity.id));
  const segments = useLog(useShallow((log) => mediaList.flatMap((media) => selectSegmentsOfMedia(log, media.id))));
  const uploadStatus = useUploadStatus(mediaList.map((media) => media.id));

  const title = getActivityTitle(activity);
  const attemptText = summarizeAttempts(segments);
  const [firstMedia] = mediaList;
  const pictureStyle = [styles.picture, isStacked ? styles.pictureAbove : styles.pictureBeside];

  return (
    <View style={styles.row}>
      <Touchable
        accessibilityLabel={`${title}, ${formatMediaCount(mediaList)} · ${attemptText}, ${getUploadStatusLabel(uploadStatus)}`}
        onPress={() => navigation.navigate('ActivityDetails', { activityId: activity.id })}
        style={isStacked ? styles.stackedContent : styles.content}
      >
        {firstMedia ? <MediaThumbnail media={firstMedia} style={pictureStyle} /> : <View style={pictureStyle} />}
        <View style={[styles.details, !isStacked && styles.detailsBeside]}>
          <AppText variant="bodyStrong" numberOfLines={2} style={!isStacked && styles.titleBesideMenu}>
            {title}
          </AppText>
          <AppText variant="secondary" color={colors.textMuted}>
            {attemptText}
          </AppText>
          <ActivityBadges segments={segments} />
          <UploadStatusChip status={uploadStatus} />
        </View>
      </Touchable>
      <IconButton
        icon="ellipsis-horizontal"
        variant={isStacked ? 'overlay' : 'plain'}
        color={isStacked ? colors.text : colors.textSecondary}
        accessibilityLabel={`Options for ${title}`}
        onPress={() => onOpenMenu(activity)}
        style={isStacked ? styles.menuOverPicture : styles.menu}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    marginBottom: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  content: { flexDirection: 'row', gap: spacing.md, padding: spacing.sm },
  stackedContent: { gap: spacing.xs, padding: spacing.md },
  picture: { borderRadius: radii.row, backgroundColor: colors.surfaceRaised },
  pictureBeside: { width: '36%', minHeight: 88 },
  pictureAbove: { aspectRatio: 2 },
  details: { justifyContent: 'center', gap: 5, paddingVertical: spacing.xs },
  detailsBeside: { flex: 1 },
  titleBesideMenu: { marginRight: spacing.xxl },
  menu: { position: 'absolute', top: 0, right: 0 },
  menuOverPicture: { position: 'absolute', top: spacing.lg, right: spacing.lg },
});
