import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { ElementPickerSheet } from '@/components/elements/ElementPickerSheet';
import { useBottomInset } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { spacing } from '@/constants/theme';
import type { SkatingElement } from '@/domain/elements/element';
import type { Media } from '@/domain/records/log';
import type { Program, ProgramItem } from '@/domain/records/programs';
import type { TimeRange } from '@/domain/segments';
import { useClipPlayer, type Clip } from '@/hooks/playback/useClipPlayer';
import { useLog } from '@/hooks/session/useLog';
import { useSession } from '@/hooks/session/useSession';
import { showErrorToast } from '@/hooks/useToast';
import { selectItemsOfProgram, selectRehearsalsOfProgram } from '@/lib/log/selectors';
import { addItem } from '@/lib/programs/programEdits';
import { buildItem, getItemRange } from '@/lib/programs/programItems';

import { ItemList } from './ItemList';
import { ItemPanel } from './ItemPanel';
import { PlannedContentCard } from './PlannedContentCard';
import { ReferencePlayer } from './ReferencePlayer';
import { RehearsalList } from './RehearsalList';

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
  const [section, setSection] = useState<'elements' | 'rehearsals'>('elements');
  const [selectedItemId, setSelectedItemId] = useState<string>();
  const [newItemRange, setNewItemRange] = useState<TimeRange | null>(null);
  const scrollViewRef = useRef<ScrollView>(null);
  const paddingBottom = useBottomInset() + spacing.xl;
  const selectedItem = items.find((item) => item.id === selectedItemId);

  function selectItem(item: ProgramItem | undefined): void {
    setSelectedItemId(item?.id);
    if (item) clip?.controller.playOnce(getItemRange(item));
    scrollViewRef.current?.scrollTo({ y: 0 });
  }

  function labelNewItem(element: SkatingElement): void {
    if (!newItemRange) return;
    setSection('elements');
    addItem(session, buildItem(program.id, element.id, newItemRange, items.length)).then(
      ({ id }) => setSelectedItemId(id),
      showErrorToast,
    );
  }

  const itemProps = { items, selectedItem, onSelectItem: selectItem, onAddItem: setNewItemRange };
  return (
    <>
      <ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom }]}
      >
        {clip ? <ReferencePlayer {...itemProps} clip={clip} /> : children}
        {selectedItem && (
          <ItemPanel
            key={selectedItem.id}
            item={selectedItem}
            items={items}
            skaterId={program.skaterId}
            clip={clip}
            onClose={() => setSelectedItemId(undefined)}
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
          <ItemList {...itemProps} program={program} clip={clip} />
        ) : (
          <RehearsalList program={program} rehearsals={rehearsals} />
        )}
      </ScrollView>
      <ElementPickerSheet
        isVisible={newItemRange !== null}
        skaterId={program.skaterId}
        onSelect={labelNewItem}
        onClose={() => setNewItemRange(null)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: 10, paddingHorizontal: spacing.lg },
});
