import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { ElementPickerSheet } from '@/components/elements/ElementPickerSheet';
import { useBottomInset } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { spacing } from '@/constants/theme';
import type { SkatingElement } from '@/domain/elements/element';
import type { Media, Segment } from '@/domain/records/log';
import type { Program } from '@/domain/records/programs';
import type { TimeRange } from '@/domain/segments';
import { useClipPlayer, type Clip } from '@/hooks/playback/useClipPlayer';
import { useLog } from '@/hooks/session/useLog';
import { useSession } from '@/hooks/session/useSession';
import { showErrorToast } from '@/hooks/useToast';
import { selectItemsOfProgram, selectRehearsalsOfProgram, selectSegmentsOfMedia } from '@/lib/log/selectors';
import { addItem } from '@/lib/programs/programEdits';
import { buildItem, getItemRange, listUnlabelledSegments } from '@/lib/programs/programItems';

import { ItemList } from './ItemList';
import { ItemPanel } from './ItemPanel';
import { PlannedContentCard } from './PlannedContentCard';
import { ReferencePlayer } from './ReferencePlayer';
import { RehearsalList } from './RehearsalList';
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
  const rehearsals = useLog((log) => selectRehearsalsOfProgram(log, program.id));
  const segments = useLog((log) => selectSegmentsOfMedia(log, program.referenceMediaId));
  const [section, setSection] = useState<'elements' | 'rehearsals'>('elements');
  const [selectedId, setSelectedId] = useState<string>();
  const [newItemRange, setNewItemRange] = useState<TimeRange | null>(null);
  const scrollViewRef = useRef<ScrollView>(null);
  const paddingBottom = useBottomInset() + spacing.xl;
  const unlabelledSegments = listUnlabelledSegments(segments, items);
  const selectedItem = items.find(({ id }) => id === selectedId);
  const selectedSegment = unlabelledSegments.find(({ id }) => id === selectedId);

  function selectAndPlay(id: string): void {
    const item = items.find((candidate) => candidate.id === id);
    const range = item ? getItemRange(item) : segments.find((segment) => segment.id === id);
    setSelectedId(id);
    if (range) clip?.controller.playOnce(range);
    scrollViewRef.current?.scrollTo({ y: 0 });
  }

  /** Adds an item, then selects `nextSegment`, or else the item. */
  function labelRange(range: TimeRange, element: SkatingElement, nextSegment?: Segment): void {
    setSection('elements');
    addItem(session, buildItem(program.id, element.id, range, items.length)).then(
      ({ id }) => (nextSegment ? selectAndPlay(nextSegment.id) : setSelectedId(id)),
      showErrorToast,
    );
  }

  function labelSegment(segment: Segment, element: SkatingElement): void {
    labelRange(segment, element, unlabelledSegments[unlabelledSegments.indexOf(segment) + 1]);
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
        {selectedSegment && (
          <SegmentLabelPanel
            segment={selectedSegment}
            skaterId={program.skaterId}
            onLabel={(element) => labelSegment(selectedSegment, element)}
          />
        )}
        <PlannedContentCard program={program} />
        <SegmentedControl
          accessibilityLabel="Part of the program"
          options={[
            { value: 'elements', label: `Elements (${items.length})` },
            { value: 'rehearsals', label: `Rehearsals (${rehearsals.length})` },
          ]}
          value={section}
          onChange={setSection}
        />
        {section === 'elements' ? (
          <ItemList {...selectionProps} program={program} clip={clip} />
        ) : (
          <RehearsalList program={program} rehearsals={rehearsals} />
        )}
      </ScrollView>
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
