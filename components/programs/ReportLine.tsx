import type { ReactElement } from 'react';

import { StatusChip } from '@/components/ui/StatusChip';
import { colors } from '@/constants/theme';
import { getShortLabel } from '@/domain/elements/element';
import { useElementResolver } from '@/hooks/elements/useElementResolver';
import { getSegmentTitle } from '@/lib/playback/segmentText';
import { formatTime } from '@/lib/playback/timeText';
import { describeDelay, isOnTime, type ReportRow } from '@/lib/programs/rehearsalReport';

import { ElementLine } from './ElementLine';

const STATUS_CHIPS = {
  missing: { label: 'Missing', color: colors.danger },
  extra: { label: 'Extra', color: colors.accent },
  notChecked: { label: 'Not checked' },
  notPlanned: { label: 'Not planned' },
  notFilmed: { label: 'Not filmed' },
};

interface ReportLineProps {
  row: ReportRow;
  /** Without segments in the rehearsal, no element is known to be missing. */
  hasSegments: boolean;
  isSelected: boolean;
  onPress: () => void;
}

export function ReportLine({ row, hasSegments, isSelected, onPress }: ReportLineProps): ReactElement {
  const resolveElement = useElementResolver();
  const skatedElement = resolveElement(row.segment?.elementId);
  const element = row.item ? resolveElement(row.item.elementId) : skatedElement;
  const isFilmed = row.status !== 'notFilmed';
  const chip =
    row.status === 'skated'
      ? { label: describeDelay(row.delayMs), color: isOnTime(row.delayMs) ? colors.success : colors.warning }
      : STATUS_CHIPS[row.status];
  const hasChip = hasSegments || !isFilmed;
  const details = [
    isFilmed && formatTime(row.range.startMs, 1),
    skatedElement && skatedElement.id !== element?.id && `Skated as ${getShortLabel(skatedElement)}`,
  ];

  return (
    <ElementLine
      element={element}
      title={row.item ? (element?.name ?? 'Unknown element') : getSegmentTitle(row.segment, element)}
      detail={details.filter(Boolean).join(' · ')}
      trailing={hasChip && <StatusChip {...chip} />}
      trailingLabel={hasChip ? chip.label : undefined}
      isSelected={isSelected}
      onPress={isFilmed ? onPress : undefined}
    />
  );
}
