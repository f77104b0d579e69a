import type { ReactElement } from 'react';

import { StatusChip } from '@/components/ui/StatusChip';
import { colors } from '@/constants/theme';
import { formatDate, toCalendarDate } from '@/domain/calendarDates';
import type { StudioExport } from '@/domain/records/studio';
import type { ExportStatus } from '@/domain/studio/exportStatus';

const APPEARANCES = {
  queued: { icon: 'hourglass', color: colors.accent },
  rendering: { icon: 'sync', color: colors.accent },
  done: { icon: 'checkmark-circle', color: colors.success },
  failed: { icon: 'alert-circle', color: colors.danger },
  expired: { icon: 'time' },
} as const;

export function describeExportStatus({ progressFraction, expiresAt }: StudioExport, status: ExportStatus): string {
  if (status === 'rendering') return `Rendering ${Math.round(progressFraction * 100)}%`;
  if (status === 'done' && expiresAt) return `Ready until ${formatDate(toCalendarDate(new Date(expiresAt)), 'MMM d')}`;
  return { queued: 'Queued', done: 'Ready', failed: 'Failed', expired: 'Expired' }[status];
}

export function ExportStatusChip({
  studioExport,
  status,
}: {
  studioExport: StudioExport;
  status: ExportStatus;
}): ReactElement {
  return <StatusChip label={describeExportStatus(studioExport, status)} {...APPEARANCES[status]} />;
}
