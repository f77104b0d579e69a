import { memo, type ReactElement } from 'react';

import { Chip, ChipGroup } from '@/components/ui/Chip';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { CATEGORY_STYLES } from '@/constants/categoryStyles';
import type { ElementCategory } from '@/domain/records/log';
import { hasSameItems } from '@/lib/log/equality';
import type { ProgressFilter } from '@/lib/progress/overview';
import { type Period, PERIODS } from '@/lib/progress/weeks';

const PERIOD_OPTIONS = (Object.keys(PERIODS) as Period[]).map((value) => ({ value, label: PERIODS[value].label }));

interface ProgressFiltersProps {
  filter: ProgressFilter;
  categories: readonly ElementCategory[];
  onChange: (filter: ProgressFilter) => void;
}

function arePropsEqual(first: ProgressFiltersProps, second: ProgressFiltersProps): boolean {
  return (
    first.filter === second.filter &&
    first.onChange === second.onChange &&
    hasSameItems(first.categories, second.categories)
  );
}

export const ProgressFilters = memo(function ProgressFilters({
  filter,
  categories,
  onChange,
}: ProgressFiltersProps): ReactElement {
  return (
    <>
      <SegmentedControl
        accessibilityLabel="Period"
        options={PERIOD_OPTIONS}
        value={filter.period}
        onChange={(period) => onChange({ ...filter, period })}
      />
      {(categories.length > 1 || filter.category !== null) && (
        <ChipGroup>
          <Chip
            label="Everything"
            isSelected={filter.category === null}
            onPress={() => onChange({ ...filter, category: null })}
          />
          {categories.map((category) => (
            <Chip
              key={category}
              label={CATEGORY_STYLES[category].label}
              icon={CATEGORY_STYLES[category].icon}
              iconColor={CATEGORY_STYLES[category].color}
              isSelected={filter.category === category}
              onPress={() => onChange({ ...filter, category })}
            />
          ))}
        </ChipGroup>
      )}
    </>
  );
}, arePropsEqual);
