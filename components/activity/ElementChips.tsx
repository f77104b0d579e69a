import { useState, type ReactElement } from 'react';

import { ElementPickerSheet } from '@/components/elements/ElementPickerSheet';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import type { SkatingElement } from '@/domain/elements/element';
import type { DetectedKind } from '@/domain/records/log';
import { useElementResolver } from '@/hooks/elements/useElementResolver';
import { useRecentElements } from '@/hooks/elements/useRecentElements';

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
  return element.category === 'jump' && element.hasIsuCode ? element.code : element.name;
}

/** The skater's recent elements, one tap each, after a chip that opens the picker. */
export function ElementChips({
  skaterId,
  pickerLabel,
  selectedElementId,
  detectedKind,
  onSelect,
}: ElementChipsProps): ReactElement {
  const resolveElement = useElementResolver();
  const recentElements = useRecentElements(skaterId);
  // The order is fixed at mount, because labelling changes the recent elements and would move the tapped chip.
  const [initialIds] = useState(() => [...new Set([selectedElementId, ...recentElements.map(({ id }) => id)])]);
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const elementIds = initialIds.includes(selectedElementId) ? initialIds : [selectedElementId, ...initialIds];

  return (
    <>
      <ChipGroup>
        <Chip label={pickerLabel} icon="search" onPress={() => setIsPickerVisible(true)} />
        {elementIds
          .flatMap((elementId) => resolveElement(elementId) ?? [])
          .map((element) => (
            <Chip
              key={element.id}
              label={getChipLabel(element)}
              accessibilityLabel={`Label as ${element.name}`}
              isSelected={element.id === selectedElementId}
              onPress={() => onSelect(element)}
            />
          ))}
      </ChipGroup>
      <ElementPickerSheet
        isVisible={isPickerVisible}
        skaterId={skaterId}
        selectedElementId={selectedElementId}
        initialCategory={detectedKind === 'other' ? null : detectedKind}
        onSelect={onSelect}
        onClose={() => setIsPickerVisible(false)}
      />
    </>
  );
}
