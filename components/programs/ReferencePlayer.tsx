import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ClipView } from '@/components/playback/ClipView';
import { PositionLabel } from '@/components/playback/PositionLabel';
import { StepCapsule } from '@/components/playback/StepCapsule';
import { SegmentTimeline } from '@/components/timeline/SegmentTimeline';
import { Button } from '@/components/ui/Button';
import { CATEGORY_STYLES, UNLABELLED_COLOR } from '@/constants/categoryStyles';
import { colors, radii, spacing } from '@/constants/theme';
import { getShortLabel } from '@/domain/elements/element';
import { MIN_SEGMENT_DURATION_MS } from '@/domain/limits';
import type { Segment } from '@/domain/records/log';
import type { ProgramItem } from '@/domain/records/programs';
import type { TimeRange } from '@/domain/segments';
import { useElementResolver } from '@/hooks/elements/useElementResolver';
import type { Clip } from '@/hooks/playback/useClipPlayer';
import { useSession } from '@/hooks/session/useSession';
import { showErrorToast } from '@/hooks/useToast';
import { createRangeAround } from '@/lib/playback/rangeEditing';
import { setItemRange } from '@/lib/programs/programEdits';
import { getItemRange } from '@/lib/programs/programItems';

const MAX_HEIGHT_FRACTION = 0.3;

interface ReferencePlayerProps {
  clip: Clip;
  items: readonly ProgramItem[];
  unlabelledSegments: readonly Segment[];
  /** The id of an item or of an unlabelled segment. */
  selectedId: string | undefined;
  onSelect: (id: string) => void;
  onAddItem: (range: TimeRange) => void;
}

/** The reference video over a timeline of the program's items. */
export function ReferencePlayer({
  clip,
  items,
  unlabelledSegments,
  selectedId,
  onSelect,
  onAddItem,
}: ReferencePlayerProps): ReactElement {
  const session = useSession();
  const resolveElement = useElementResolver();
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_FRACTION;
  const { controller, timing } = clip;

  const selectedItem = items.find(({ id }) => id === selectedId);
  const segmentRanges = unlabelledSegments.map((segment) => ({ ...segment, color: UNLABELLED_COLOR, label: '?' }));
  const itemRanges = items.map((item) => {
    const element = resolveElement(item.elementId);
    const color = element && item.planned ? CATEGORY_STYLES[element.category].color : UNLABELLED_COLOR;
    return { ...getItemRange(item), id: item.id, color, label: element ? getShortLabel(element) : '?' };
  });

  function addItemAtPlayhead(): void {
    controller.pause();
    onAddItem(createRangeAround(controller.getPositionMs(), timing.durationMs));
  }

  return (
    <>
      <ClipView clip={clip} style={[styles.video, { maxHeight }]}>
        <View pointerEvents="none" style={styles.playheadLabel}>
          <PositionLabel clip={clip} />
        </View>
      </ClipView>
      <View style={styles.controls}>
        <StepCapsule controller={controller} />
        <Button
          label="Element"
          accessibilityLabel="Add element"
          icon="add"
          shape="pill"
          isDisabled={timing.durationMs < MIN_SEGMENT_DURATION_MS}
          onPress={addItemAtPlayhead}
        />
      </View>
      <SegmentTimeline
        clip={clip}
        ranges={[...itemRanges, ...segmentRanges]}
        selectedRangeId={selectedId}
        editedRange={selectedItem && getItemRange(selectedItem)}
        onSelectRange={onSelect}
        onEditRange={(range) => selectedItem && setItemRange(session, selectedItem, range).catch(showErrorToast)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  video: { width: '100%', aspectRatio: 16 / 9, borderRadius: radii.button, backgroundColor: colors.surface },
  playheadLabel: { position: 'absolute', bottom: spacing.sm, left: spacing.sm },
  controls: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
