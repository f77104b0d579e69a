import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MediaThumbnail } from '@/components/playback/MediaThumbnail';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radii, spacing, withOpacity } from '@/constants/theme';
import { formatBytes } from '@/domain/formatting';
import type { Media } from '@/domain/records/log';
import { useMediaCaption } from '@/hooks/activity/useMediaCaption';
import { useLog } from '@/hooks/session/useLog';
import { getActivityTitle } from '@/lib/activities/activityText';

interface ClipSizeRowProps {
  media: Media;
  /** Screen readers say `statusLabel` for it. */
  status: ReactNode;
  statusLabel: string;
  /** Makes the row a checkbox. */
  isChecked?: boolean;
  onPress: () => void;
}

/** A clip with its session and its size. */
export function ClipSizeRow({ media, status, statusLabel, isChecked, onPress }: ClipSizeRowProps): ReactElement {
  const title = useLog((log) => getActivityTitle(log.activities.get(media.activityId) ?? { title: '' }));
  const { dateText, skaterName } = useMediaCaption(media);
  const isCheckbox = isChecked !== undefined;

  return (
    <Touchable
      role={isCheckbox ? 'checkbox' : 'button'}
      aria-checked={isChecked}
      accessibilityLabel={`${title}, ${formatBytes(media.bytes)}`}
      aria-valuetext={[dateText, skaterName, statusLabel].join(', ')}
      onPress={() => onPress()}
      style={[styles.row, isChecked && styles.checkedRow]}
    >
      <MediaThumbnail media={media} style={styles.thumbnail}>
        {isCheckbox && (
          <View style={[styles.checkbox, isChecked && styles.checkedCheckbox]}>
            {isChecked && <Icon name="checkmark" size={16} color={colors.textInverse} />}
          </View>
        )}
      </MediaThumbnail>
      <View style={styles.text}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="secondary" color={colors.textMuted} numberOfLines={2}>
          {dateText} · {skaterName}
        </AppText>
        <View style={styles.statusRow}>
          {status}
          <AppText variant="secondaryStrong" isTabular>
            {formatBytes(media.bytes)}
          </AppText>
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  checkedRow: { backgroundColor: withOpacity(colors.accent, 0.15) },
  thumbnail: { width: 60, height: 68 },
  checkbox: {
    position: 'absolute',
    top: spacing.xs,
    left: spacing.xs,
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.text,
    backgroundColor: colors.overlayPill,
  },
  checkedCheckbox: { borderColor: colors.accent, backgroundColor: colors.accent },
  text: { flex: 1, gap: 2 },
  statusRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    marginTop: 2,
  },
});
