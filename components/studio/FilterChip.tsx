import { type ReactElement, useState } from 'react';

import { Chip, ChipGroup } from '@/components/ui/Chip';
import { Sheet } from '@/components/ui/Sheet';

interface FilterChipProps<Value> {
  name: string;
  options: readonly { value: Value; label: string }[];
  /** Null applies no filter. */
  value: Value | null;
  onChange: (value: Value | null) => void;
}

/** A chip that shows one filter and opens its choices. */
export function FilterChip<Value extends string>({
  name,
  options,
  value,
  onChange,
}: FilterChipProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const valueLabel = options.find((option) => option.value === value)?.label;

  function chooseValue(chosenValue: Value | null): void {
    setIsOpen(false);
    onChange(chosenValue);
  }

  return (
    <>
      <Chip
        label={valueLabel ?? name}
        accessibilityLabel={`${name}: ${valueLabel ?? 'Any'}`}
        icon="chevron-down"
        isSelected={value !== null}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isVisible={isOpen} title={name} onClose={() => setIsOpen(false)}>
        <ChipGroup layout="wrap">
          {[{ value: null, label: 'Any' }, ...options].map((option) => (
            <Chip
              key={option.value ?? ''}
              label={option.label}
              isSelected={option.value === value}
              onPress={() => chooseValue(option.value)}
            />
          ))}
        </ChipGroup>
      </Sheet>
    </>
  );
}
