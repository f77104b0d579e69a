import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ElementBadge } from '@/components/elements/ElementBadge';
import { OutcomeChip } from '@/components/elements/OutcomeChip';
import { MediaThumbnail } from '@/components/playback/MediaThumbnail';
import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { colors, getTintStyle, radii, spacing } from '@/constants/theme';
import type { Segment } from '@/domain/records/log';
import { useElementResolver } from '@/hooks/elements/useElementResolver';
import { OUTCOME_LABELS } from '@/lib/playback/outcomes';
import { getRepresentativeTimeMs } from '@/lib/playback/segmentEdits';
import { getSegmentTitle } from '@/lib/playback/segmentText';

interface SegmentRowProps {
  segment: Segment;
  subtitle: string;
  isSelected?: boolean;
  onPress: (segmentId: string) => void;
}

interface SegmentThumbnailProps {
  mediaId: string;
  timeMs: number;
}

const SegmentThumbnail = memo(function SegmentThumbnail({ mediaId, timeMs }: SegmentThumbnailProps): ReactElement {
  return <MediaThumbnail media={{ id: mediaId, kind: 'video' }} timeMs={timeMs} style={styles.thumbnail} />;
});

export const SegmentRow = memo(function SegmentRow({
  segment,
  subtitle,
  isSelected,
  onPress,
}: SegmentRowProps): ReactElement {
  const element = useElementResolver()(segment.elementId);
  const title = getSegmentTitle(segment, element);
  const { outcome, comment } = segment;
  return (
    <Touchable
      accessibilityLabel={[title, subtitle, outcome && OUTCOME_LABELS[outcome]].filter(Boolean).join(', ')}
      aria-valuetext={comment}
      aria-selected={isSelected}
      onPress={() => onPress(segment.id)}
      style={[styles.row, isSelected && styles.selected]}
    >
      <SegmentThumbnail mediaId={segment.mediaId} timeMs={getRepresentativeTimeMs(segment)} />
      <View style={styles.text}>
        <AppText variant="bodyStrong" color={element ? colors.text : colors.textSecondary} numberOfLines={2}>
          {title}
        </AppText>
        <View style={styles.details}>
          {element !== undefined && element.code !== '' && <ElementBadge element={element} size="small" />}
          {outcome && <OutcomeChip outcome={outcome} />}
          <AppText variant="secondary" color={colors.textMuted} isTabular>
            {subtitle}
          </AppText>
        </View>
        {comment !== '' && (
          <AppText variant="secondary" color={colors.textSecondary} numberOfLines={2}>
            {comment}
          </AppText>
        )}
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: getTintStyle(colors.accent),
  thumbnail: { width: 76, height: 56 },
  text: { flex: 1, gap: spacing.xs },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6, rowGap: spacing.xs },
});
