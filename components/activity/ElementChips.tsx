import { memo, useState, type ReactElement, type ReactNode } from 'react';

import { ElementPickerSheet } from '@/components/elements/ElementPickerSheet';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { getCombinationParts } from '@/domain/elements/combinations';
import type { SkatingElement } from '@/domain/elements/element';
import type { DetectedKind } from '@/domain/records/log';
import { useElementResolver } from '@/hooks/elements/useElementResolver';
import { useSession } from '@/hooks/session/useSession';
import { listSuggestedElementIds } from '@/lib/playback/recentElements';

interface ElementChipsProps {
  skaterId: string;
  /** The label of the chip that opens the picker. */
  pickerLabel: string;
  selectedElementId?: string | null;
  detectedKind?: DetectedKind | null;
  onSelect: (element: SkatingElement) => void;
}

/** Spins share codes, and their names are what skaters say. */
function getChipLabel(element: SkatingElement): string {
  const isCombination = getCombinationParts(element.id).length > 0;
  return isCombination || (element.category === 'jump' && element.hasIsuCode) ? element.code : element.name;
}

interface ElementChipProps extends Pick<ElementChipsProps, 'onSelect'> {
  elementId: string;
  isSelected: boolean;
}

const ElementChip = memo(function ElementChip({ elementId, isSelected, onSelect }: ElementChipProps): ReactNode {
  const element = useElementResolver()(elementId);
  if (!element) return null;
  return (
    <Chip
      label={getChipLabel(element)}
      accessibilityLabel={`Label as ${element.name}`}
      isSelected={isSelected}
      onPress={() => onSelect(element)}
    />
  );
});

/** The skater's recent elements, one tap each, after a chip that opens the picker. */
export function ElementChips({
  skaterId,
  pickerLabel,
  selectedElementId,
  detectedKind,
  onSelect,
}: ElementChipsProps): ReactElement {
  const { log } = useSession();
  const detectedCategory = detectedKind === 'other' ? null : detectedKind;
  // The order is fixed at mount, because labelling changes the recent elements and would move the tapped chip.
  const [initialIds] = useState(() => [
    ...new Set([selectedElementId, ...listSuggestedElementIds(log.getState(), skaterId, detectedCategory)]),
  ]);
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const elementIds = initialIds.includes(selectedElementId) ? initialIds : [selectedElementId, ...initialIds];

  return (
    <>
      <ChipGroup>
        <Chip label={pickerLabel} icon="search" onPress={() => setIsPickerVisible(true)} />
        {elementIds.map(
          (elementId) =>
            elementId && (
              <ElementChip
                key={elementId}
                elementId={elementId}
                isSelected={elementId === selectedElementId}
                onSelect={onSelect}
              />
            ),
        )}
      </ChipGroup>
      <ElementPickerSheet
        isVisible={isPickerVisible}
        skaterId={skaterId}
        selectedElementId={selectedElementId}
        initialCategory={detectedCategory}
        onSelect={onSelect}
        onClose={() => setIsPickerVisible(false)}
      />
    </>
  );
}
