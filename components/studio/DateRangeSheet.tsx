import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { DateField } from '@/components/ui/DateField';
import { Sheet } from '@/components/ui/Sheet';
import type { DateRange } from '@/domain/studio/dateRange';
import type { StudioClip } from '@/domain/studio/studioClip';
import { useToday } from '@/hooks/useToday';
import { getFullDateRange, getRecentDateRange } from '@/lib/studio/studioDraft';

const PRESET_DAY_COUNTS = [7, 30, 90];

interface DateRangeSheetProps {
  isVisible: boolean;
  range: DateRange;
  allClips: readonly StudioClip[];
  onChange: (range: DateRange) => void;
  onClose: () => void;
}

export function DateRangeSheet({ isVisible, range, allClips, onChange, onClose }: DateRangeSheetProps): ReactElement {
  const today = useToday();
  const { dateFrom, dateTo } = range;
  const presets = [
    ...PRESET_DAY_COUNTS.map((count) => ({ label: `Last ${count} days`, preset: getRecentDateRange(today, count) })),
    { label: 'All time', preset: getFullDateRange(allClips, today) },
  ];

  return (
    <Sheet isVisible={isVisible} title="Dates" onClose={onClose} footer={<Button label="Done" onPress={onClose} />}>
      <ChipGroup layout="wrap">
        {presets.map(({ label, preset }) => (
          <Chip
            key={label}
            label={label}
            isSelected={preset.dateFrom === dateFrom && preset.dateTo === dateTo}
            onPress={() => onChange(preset)}
          />
        ))}
      </ChipGroup>
      <DateField
        label="From"
        value={dateFrom}
        maxDate={dateTo}
        onChange={(date) => onChange({ dateFrom: date, dateTo })}
      />
      <DateField
        label="To"
        value={dateTo}
        minDate={dateFrom}
        onChange={(date) => onChange({ dateFrom, dateTo: date })}
      />
    </Sheet>
  );
}
