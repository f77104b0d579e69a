import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radii, spacing } from '@/constants/theme';
import { formatCount } from '@/domain/formatting';
import type { StudioExport } from '@/domain/records/studio';
import { formatDateRange } from '@/domain/studio/dateRange';
import { useFirstClip } from '@/hooks/studio/useFirstClip';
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
  const firstClip = useFirstClip(studioExport);
  const details = `${formatCount(studioExport.segmentIds.length, 'clip')} · ${formatDateRange(studioExport)}`;
  return (
    <Touchable
      accessibilityLabel={`${studioExport.title}, ${describeExportStatus(studioExport, status)}`}
      aria-valuetext={details}
      onPress={onPress}
      style={styles.row}
    >
      {firstClip ? (
        <SkaterThumbnail
          aspectRatio={PICTURE_ASPECT_RATIO}
          media={firstClip.media}
          timeMs={firstClip.startMs}
          style={styles.picture}
        />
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
          {details}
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
    marginBottom: spacing.sm,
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
