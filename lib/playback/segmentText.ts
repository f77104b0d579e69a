import type { SkatingElement } from '@/domain/elements/element';
import type { Segment } from '@/domain/records/log';
import type { TimeRange } from '@/domain/segments';

import { formatTime } from './timeText';

export function getSegmentTitle({ detectedKind }: Segment, element: SkatingElement | undefined): string {
  if (element) return element.name;
  return detectedKind === 'jump' || detectedKind === 'spin' ? `Unlabelled ${detectedKind}` : 'Unlabelled';
}

export function formatRange({ startMs, endMs }: TimeRange): string {
  return `${formatTime(startMs, 1)} – ${formatTime(endMs, 1)}`;
}
