import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ClipView } from '@/components/playback/ClipView';
import { StepCapsule } from '@/components/playback/StepCapsule';
import { SegmentTimeline } from '@/components/timeline/SegmentTimeline';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { colors, radii, spacing } from '@/constants/theme';
import type { TimeRange } from '@/domain/segments';
import type { Clip } from '@/hooks/playback/useClipPlayer';
import { setRangeEdge, type RangeEdge } from '@/lib/playback/rangeEditing';

interface SequenceRangePickerProps {
  clip: Clip;
  range: TimeRange;
  isFollowingSkater: boolean;
  onChange: (range: TimeRange) => void;
}

export function SequenceRangePicker({
  clip,
  range,
  isFollowingSkater,
  onChange,
}: SequenceRangePickerProps): ReactElement {
  const setEdgeToPlayhead = (edge: RangeEdge): void =>
    onChange(setRangeEdge(range, edge, clip.controller.getPositionMs(), clip.timing.durationMs));

  return (
    <>
      <SegmentTimeline clip={clip} editedRange={range} onEditRange={onChange} />
      <View style={styles.row}>
        <ClipView clip={clip} isFollowingSkater={isFollowingSkater} style={styles.video} />
        <View style={styles.controls}>
          <StepCapsule controller={clip.controller} />
          <ChipGroup layout="wrap">
            <Chip
              label="Set start"
              accessibilityLabel="Set start to playhead"
              onPress={() => setEdgeToPlayhead('startMs')}
            />
            <Chip label="Set end" accessibilityLabel="Set end to playhead" onPress={() => setEdgeToPlayhead('endMs')} />
          </ChipGroup>
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  controls: { flexShrink: 1 },
  video: { flex: 1, minWidth: 96, borderRadius: radii.row, backgroundColor: colors.surface },
});
