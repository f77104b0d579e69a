import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ElementChips } from '@/components/activity/ElementChips';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { colors, spacing } from '@/constants/theme';
import type { SkatingElement } from '@/domain/elements/element';
import type { Segment } from '@/domain/records/log';
import { formatRange } from '@/lib/playback/segmentText';

interface SegmentLabelPanelProps {
  segment: Segment;
  skaterId: string;
  onLabel: (element: SkatingElement) => void;
}

/** Turns an unlabelled segment of the reference video into an item. */
export function SegmentLabelPanel({ segment, skaterId, onLabel }: SegmentLabelPanelProps): ReactElement {
  return (
    <Card style={styles.card}>
      <AppText variant="bodyStrong" role="heading">
        Which element is this?
      </AppText>
      <AppText variant="secondary" color={colors.textMuted} isTabular>
        {formatRange(segment)}
      </AppText>
      <ElementChips
        skaterId={skaterId}
        pickerLabel="Choose element"
        detectedKind={segment.detectedKind}
        onSelect={onLabel}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, overflow: 'hidden', paddingBottom: spacing.sm },
});
