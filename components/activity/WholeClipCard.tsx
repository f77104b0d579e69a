import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { colors, spacing } from '@/constants/theme';
import type { SkatingElement } from '@/domain/elements/element';
import { useAutoSegmentRun } from '@/hooks/segmentation/useAutoSegment';
import { useLog } from '@/hooks/session/useLog';
import { selectSegmentsOfMedia } from '@/lib/log/selectors';

import { ElementChips } from './ElementChips';

interface WholeClipCardProps {
  mediaId: string;
  skaterId: string;
  onSelect: (element: SkatingElement) => void;
}

/** Labels a video without segments in one tap. It is hidden during auto-segment, whose result would close its picker. */
export function WholeClipCard({ mediaId, skaterId, onSelect }: WholeClipCardProps): ReactNode {
  const hasSegments = useLog((log) => selectSegmentsOfMedia(log, mediaId).length > 0);
  const run = useAutoSegmentRun(mediaId);
  if (hasSegments || run?.state === 'running') return null;

  return (
    <Card style={styles.card}>
      <AppText variant="bodyStrong">One attempt in this clip?</AppText>
      <ElementChips skaterId={skaterId} pickerLabel="Label whole clip" onSelect={onSelect} />
      <AppText variant="secondary" color={colors.textMuted}>
        Label it and it counts in Progress. For several, pause on each and add a segment.
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, overflow: 'hidden' },
});
