import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { ElementBadge } from '@/components/elements/ElementBadge';
import { MediaThumbnail } from '@/components/playback/MediaThumbnail';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { getUploadStatusLabel, UploadStatusChip } from '@/components/uploads/UploadStatusChip';
import { colors, radii, spacing } from '@/constants/theme';
import { formatCount } from '@/domain/formatting';
import type { Activity } from '@/domain/records/log';
import { useElementResolver } from '@/hooks/elements/useElementResolver';
import { useLog } from '@/hooks/session/useLog';
import { useUploadStatus } from '@/hooks/session/useUploadStatus';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { formatMediaCount, getActivityTitle } from '@/lib/activities/activityText';
import { rankElementIds } from '@/lib/activities/logItems';
import { selectMediaOfActivity, selectSegmentsOfMedia } from '@/lib/log/selectors';

const MAX_BADGE_COUNT = 3;

interface ActivityRowProps {
  activity: Activity;
  onOpenMenu: (activity: Activity) => void;
}

export const ActivityRow = memo(function ActivityRow({ activity, onOpenMenu }: ActivityRowProps): ReactElement {
  const navigation = useRootNavigation();
  const resolveElement = useElementResolver();
  const mediaList = useLog((log) => selectMediaOfActivity(log, activity.id));
  const segments = useLog(useShallow((log) => mediaList.flatMap((media) => selectSegmentsOfMedia(log, media.id))));
  const uploadStatus = useUploadStatus(mediaList.map((media) => media.id));

  const title = getActivityTitle(activity);
  const elementIds = rankElementIds(segments);
  const attemptCount = segments.filter((segment) => segment.elementId !== null).length;
  const attemptText = attemptCount > 0 ? formatCount(attemptCount, 'attempt') : 'Not labelled yet';
  const summary = `${formatMediaCount(mediaList)} · ${attemptText}`;
  const [firstMedia] = mediaList;

  return (
    <View style={styles.row}>
      <Touchable
        accessibilityLabel={`${title}, ${summary}, ${getUploadStatusLabel(uploadStatus)}`}
        onPress={() => navigation.navigate('ActivityDetails', { activityId: activity.id })}
        style={styles.content}
      >
        <View style={styles.picture}>
          {firstMedia && <MediaThumbnail media={firstMedia} style={StyleSheet.absoluteFill} />}
        </View>
        <View style={styles.details}>
          <View style={styles.titles}>
            <AppText variant="bodyStrong" numberOfLines={2}>
              {title}
            </AppText>
          </View>
          <AppText variant="secondary" color={colors.textMuted}>
            {summary}
          </AppText>
          {elementIds.length > 0 && (
            <View style={styles.badges}>
              {elementIds.slice(0, MAX_BADGE_COUNT).map((elementId) => (
                <ElementBadge key={elementId} element={resolveElement(elementId)} size="small" />
              ))}
              {elementIds.length > MAX_BADGE_COUNT && (
                <AppText variant="secondaryStrong" color={colors.textMuted}>
                  +{elementIds.length - MAX_BADGE_COUNT}
                </AppText>
              )}
            </View>
          )}
          <UploadStatusChip status={uploadStatus} />
        </View>
      </Touchable>
      <IconButton
        icon="ellipsis-horizontal"
        variant="plain"
        color={colors.textSecondary}
        accessibilityLabel={`Options for ${title}`}
        onPress={() => onOpenMenu(activity)}
        style={styles.menu}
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
  picture: {
    width: '36%',
    minHeight: 88,
    overflow: 'hidden',
    borderRadius: radii.row,
    backgroundColor: colors.surfaceRaised,
  },
  details: { flex: 1, justifyContent: 'center', gap: 5, paddingVertical: spacing.xs },
  titles: { paddingRight: spacing.xxl },
  badges: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  menu: { position: 'absolute', top: 0, right: 0 },
});
