import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radii, spacing } from '@/constants/theme';
import { formatCount } from '@/domain/formatting';
import type { StudioExport } from '@/domain/records/studio';
import { formatDateRange } from '@/domain/studio/dateRange';
import { useExportPoster } from '@/hooks/studio/useExportPoster';
import { useExportStatus } from '@/hooks/studio/useExportStatus';

import { describeExportStatus, ExportStatusChip } from './ExportStatusChip';
import { SkaterThumbnail } from './SkaterThumbnail';

const PICTURE_ASPECT_RATIO = 0.8;

export function ExportRow({
  studioExport,
  onPress,
}: {
  studioExport: StudioExport;
  onPress: () => void;
}): ReactElement {
  const status = useExportStatus(studioExport);
  const { media, timeMs } = useExportPoster(studioExport);
  return (
    <Touchable
      accessibilityLabel={`${studioExport.title}, ${describeExportStatus(studioExport, status)}`}
      onPress={onPress}
      style={styles.row}
    >
      {media ? (
        <SkaterThumbnail aspectRatio={PICTURE_ASPECT_RATIO} media={media} timeMs={timeMs} style={styles.picture} />
      ) : (
        <View style={[styles.picture, styles.placeholder]}>
          <Icon name="film" color={colors.borderStrong} />
        </View>
      )}
      <View style={styles.text}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {studioExport.title}
        </AppText>
        <AppText variant="secondary" color={colors.textMuted}>
          {formatCount(studioExport.segmentIds.length, 'clip')} · {formatDateRange(studioExport)}
        </AppText>
        <ExportStatusChip studioExport={studioExport} status={status} />
      </View>
      <Icon name="chevron-forward" size={18} color={colors.textMuted} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginTop: spacing.sm,
    padding: 10,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  picture: { width: 68, aspectRatio: PICTURE_ASPECT_RATIO, borderRadius: radii.row },
  placeholder: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.surfaceRaised },
  text: { flex: 1, gap: spacing.xs },
});
