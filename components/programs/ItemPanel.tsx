import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ElementChips } from '@/components/activity/ElementChips';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { colors, spacing } from '@/constants/theme';
import { hasLevels } from '@/domain/ppc/elementCode';
import { getIsuContent } from '@/domain/ppc/isuContent';
import type { ProgramItem } from '@/domain/records/programs';
import { useElementResolver } from '@/hooks/elements/useElementResolver';
import type { Clip } from '@/hooks/playback/useClipPlayer';
import { useSession } from '@/hooks/session/useSession';
import { showErrorToast, showToast } from '@/hooks/useToast';
import { setRangeEdge, type RangeEdge } from '@/lib/playback/rangeEditing';
import { formatRange } from '@/lib/playback/segmentText';
import { addItem, saveItemOrder, setItemRange } from '@/lib/programs/programEdits';
import { getItemRange, moveToIndex } from '@/lib/programs/programItems';

import { ItemTimesSheet } from './ItemTimesSheet';
import { LevelChips } from './LevelChips';

const EDGE_BUTTONS = [
  { edge: 'startMs', label: 'Start here' },
  { edge: 'endMs', label: 'End here' },
] as const;

interface ItemPanelProps {
  item: ProgramItem;
  items: readonly ProgramItem[];
  skaterId: string;
  clip: Clip | undefined;
  onClose: () => void;
}

/** Edits the selected item. Every tap saves. */
export function ItemPanel({ item, items, skaterId, clip, onClose }: ItemPanelProps): ReactElement {
  const session = useSession();
  const element = useElementResolver()(item.elementId);
  const [isEditingTimes, setIsEditingTimes] = useState(false);
  const index = items.indexOf(item);
  const parsedElement = element && getIsuContent(element).parsed;

  function updateItem(changes: Partial<ProgramItem>): void {
    session.updateRecord('programItems', item.id, changes).catch(showErrorToast);
  }

  function moveEdgeToPlayhead(edge: RangeEdge, { controller, timing }: Clip): void {
    const range = setRangeEdge(getItemRange(item), edge, controller.getPositionMs(), timing.durationMs);
    setItemRange(session, item, range).catch(showErrorToast);
  }

  function moveItem(direction: 1 | -1): void {
    saveItemOrder(session, moveToIndex(items, item, index + direction)).catch(showErrorToast);
  }

  function removeItem(): void {
    const action = { label: 'Undo', onPress: () => addItem(session, item, index).catch(showErrorToast) };
    session
      .deleteRecord('programItems', item.id)
      .then(() => showToast({ message: 'Removed from the program', action }), showErrorToast);
  }

  return (
    <>
      <ListGroup>
        <View>
          <ListRow
            title={element?.name ?? 'Unknown element'}
            subtitle={`${index + 1} of ${items.length} · ${formatRange(getItemRange(item))}`}
            trailing={<Button label="Done" variant="accent" shape="pill" onPress={onClose} />}
          />
          <View style={styles.chips}>
            {clip && (
              <View style={styles.edgeButtons}>
                {EDGE_BUTTONS.map(({ edge, label }) => (
                  <Button
                    key={edge}
                    label={label}
                    variant="secondary"
                    shape="pill"
                    onPress={() => moveEdgeToPlayhead(edge, clip)}
                    style={styles.wideButton}
                  />
                ))}
              </View>
            )}
            <ElementChips
              skaterId={skaterId}
              pickerLabel="Change element"
              selectedElementId={item.elementId}
              onSelect={({ id }) => updateItem({ elementId: id })}
            />
            {parsedElement && hasLevels(parsedElement) && (
              <LevelChips selectedLevel={item.level} onChange={(level) => updateItem({ level })} />
            )}
          </View>
        </View>
        <SwitchRow
          title="Planned"
          subtitle="Counts on the PPC sheet"
          value={item.planned}
          onChange={(planned) => updateItem({ planned })}
        />
        <View style={styles.tools}>
          <Button
            label="Times"
            accessibilityLabel="Edit times"
            icon="time-outline"
            variant="secondary"
            shape="pill"
            onPress={() => setIsEditingTimes(true)}
            style={styles.wideButton}
          />
          <IconButton
            icon="arrow-up"
            accessibilityLabel="Move up"
            isDisabled={index === 0}
            onPress={() => moveItem(-1)}
          />
          <IconButton
            icon="arrow-down"
            accessibilityLabel="Move down"
            isDisabled={index === items.length - 1}
            onPress={() => moveItem(1)}
          />
          <IconButton
            icon="trash-outline"
            accessibilityLabel="Remove element"
            color={colors.danger}
            onPress={removeItem}
          />
        </View>
      </ListGroup>
      {isEditingTimes && <ItemTimesSheet item={item} clip={clip} onClose={() => setIsEditingTimes(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  chips: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  edgeButtons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginBottom: spacing.xs },
  tools: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, padding: 10 },
  wideButton: { flexGrow: 1 },
});
