import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { colors, spacing } from '@/constants/theme';
import { formatCount } from '@/domain/formatting';
import type { SegmentSelection } from '@/hooks/activity/useSegmentSelection';
import { useLog } from '@/hooks/session/useLog';
import { selectSegmentsOfMedia } from '@/lib/log/selectors';
import { formatRange } from '@/lib/playback/segmentText';

import { SegmentRow } from './SegmentRow';

export function SegmentList({ mediaId, selection }: { mediaId: string; selection: SegmentSelection }): ReactElement {
  const segments = useLog((log) => selectSegmentsOfMedia(log, mediaId));
  return (
    <View style={styles.list}>
      <SectionHeader title={formatCount(segments.length, 'segment')} />
      {segments.length === 0 && (
        <AppText variant="secondary" color={colors.textMuted}>
          Each attempt that you mark appears here.
        </AppText>
      )}
      {segments.map((segment) => (
        <SegmentRow
          key={segment.id}
          segment={segment}
          subtitle={formatRange(segment)}
          isSelected={segment.id === selection.selectedId}
          onPress={selection.reviewSegment}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
});
