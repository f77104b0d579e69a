import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ElementChips } from '@/components/activity/ElementChips';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { useBottomInset } from '@/components/ui/Screen';
import { colors, radii, spacing } from '@/constants/theme';
import type { SkatingElement } from '@/domain/elements/element';
import type { Segment } from '@/domain/records/log';
import { formatRange } from '@/lib/playback/segmentText';

interface SegmentLabelPanelProps {
  segment: Segment;
  skaterId: string;
  onLabel: (element: SkatingElement) => void;
  onSkip: () => void;
}

/** Turns an unlabelled segment of the reference video into an item. It is docked at the bottom of the screen. */
export function SegmentLabelPanel({ segment, skaterId, onLabel, onSkip }: SegmentLabelPanelProps): ReactElement {
  const paddingBottom = useBottomInset() + spacing.xs;
  return (
    <View style={[styles.panel, { paddingBottom }]}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <AppText variant="bodyStrong" role="heading">
            Which element is this?
          </AppText>
          <AppText variant="secondary" color={colors.textMuted} isTabular>
            {formatRange(segment)}
          </AppText>
        </View>
        <Button label="Skip" variant="secondary" shape="pill" onPress={onSkip} />
      </View>
      <ElementChips
        skaterId={skaterId}
        pickerLabel="Choose element"
        detectedKind={segment.detectedKind}
        onSelect={onLabel}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.sheet,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  titles: { flex: 1, gap: 2 },
});
