import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { ElementPickerSheet } from '@/components/elements/ElementPickerSheet';
import { AutoSegmentPanel } from '@/components/segmentation/AutoSegmentPanel';
import { useBottomInset } from '@/components/ui/Screen';
import { spacing } from '@/constants/theme';
import type { SkatingElement } from '@/domain/elements/element';
import type { Media, Segment } from '@/domain/records/log';
import type { Program } from '@/domain/records/programs';
import type { TimeRange } from '@/domain/segments';
import { useClipPlayer, type Clip } from '@/hooks/playback/useClipPlayer';
import { useLog } from '@/hooks/session/useLog';
import { useSession } from '@/hooks/session/useSession';
import { showErrorToast } from '@/hooks/useToast';
import { selectItemsOfProgram, selectSegmentsOfMedia } from '@/lib/log/selectors';
import { buildLabelChanges } from '@/lib/playback/segmentEdits';
import { addItem } from '@/lib/programs/programEdits';
import { buildItem, getItemRange, listUnlabelledSegments } from '@/lib/programs/programItems';

import { ItemList } from './ItemList';
import { ItemPanel } from './ItemPanel';
import { PlannedContentCard } from './PlannedContentCard';
import { ReferencePlayer } from './ReferencePlayer';
import { SegmentLabelPanel } from './SegmentLabelPanel';

interface ProgramEditorProps {
  program: Program;
  clip?: Clip;
  /** Replaces the player when there is no `clip`. */
  children?: ReactNode;
}

/** Give it `key={reference.id}`. */
export function ProgramEditorWithVideo({ program, reference }: { program: Program; reference: Media }): ReactElement {
  return <ProgramEditor program={program} clip={useClipPlayer(reference)} />;
}

export function ProgramEditor({ program, clip, children }: ProgramEditorProps): ReactElement {
  const session = useSession();
  const items = useLog((log) => selectItemsOfProgram(log, program.id));
  const segments = useLog((log) => selectSegmentsOfMedia(log, program.referenceMediaId));
  const [selectedId, setSelectedId] = useState<string>();
  const [newItemRange, setNewItemRange] = useState<TimeRange | null>(null);
  const scrollViewRef = useRef<ScrollView>(null);
  const isMotionReduced = useReducedMotion();
  const paddingBottom = useBottomInset() + spacing.xl;
  const unlabelledSegments = listUnlabelledSegments(segments, items);
  const selectedItem = items.find(({ id }) => id === selectedId);
  const selectedSegment = unlabelledSegments.find(({ id }) => id === selectedId);

  function scrollToPlayer(): void {
    scrollViewRef.current?.scrollTo({ y: 0, animated: !isMotionReduced });
  }

  function selectAndPlay(id: string): void {
    const item = items.find((candidate) => candidate.id === id);
    const range = item ? getItemRange(item) : segments.find((segment) => segment.id === id);
    setSelectedId(id);
    if (range) clip?.controller.playOnce(range);
    scrollToPlayer();
  }

  function selectSegmentAfter(segment: Segment): void {
    const nextSegment = unlabelledSegments[unlabelledSegments.indexOf(segment) + 1];
    if (nextSegment) selectAndPlay(nextSegment.id);
    else setSelectedId(undefined);
  }

  /** Auto-segment can finish at any time, and must not close the editor of an item or a segment. */
  function selectFoundSegment(segmentId: string): void {
    if (selectedItem || selectedSegment) return;
    setSelectedId(segmentId);
    const segment = session.log.getState().segments.get(segmentId);
    if (segment) clip?.controller.pauseAt(segment.startMs);
    scrollToPlayer();
  }

  function labelRange(range: TimeRange, element: SkatingElement): void {
    addItem(session, buildItem(program.id, element.id, range, items.length)).then(
      ({ id }) => setSelectedId(id),
      showErrorToast,
    );
  }

  /** The segment gets the label too, so that the attempt counts in Progress. */
  function labelSegment(segment: Segment, element: SkatingElement): void {
    Promise.all([
      addItem(session, buildItem(program.id, element.id, segment, items.length)),
      session.updateRecord('segments', segment.id, buildLabelChanges(segment, element)),
    ]).catch(showErrorToast);
    selectSegmentAfter(segment);
  }

  const selectionProps = { items, unlabelledSegments, selectedId, onSelect: selectAndPlay };
  return (
    <>
      <ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom }]}
      >
        {clip ? <ReferencePlayer {...selectionProps} clip={clip} onAddItem={setNewItemRange} /> : children}
        {selectedItem && (
          <ItemPanel
            key={selectedItem.id}
            item={selectedItem}
            items={items}
            skaterId={program.skaterId}
            clip={clip}
            onClose={() => setSelectedId(undefined)}
          />
        )}
        {items.length > 0 && <PlannedContentCard program={program} />}
        <ItemList {...selectionProps} program={program} clip={clip} />
        {clip && (
          <AutoSegmentPanel mediaId={clip.media.id} controller={clip.controller} onSegmentsFound={selectFoundSegment} />
        )}
      </ScrollView>
      {selectedSegment && (
        <SegmentLabelPanel
          key={selectedSegment.id}
          segment={selectedSegment}
          skaterId={program.skaterId}
          onLabel={(element) => labelSegment(selectedSegment, element)}
          onSkip={() => selectSegmentAfter(selectedSegment)}
        />
      )}
      <ElementPickerSheet
        isVisible={newItemRange !== null}
        skaterId={program.skaterId}
        onSelect={(element) => newItemRange && labelRange(newItemRange, element)}
        onClose={() => setNewItemRange(null)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: 10, paddingHorizontal: spacing.lg },
});
