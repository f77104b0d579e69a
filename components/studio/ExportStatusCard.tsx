import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { colors } from '@/constants/theme';
import type { StudioExport } from '@/domain/records/studio';
import { type ExportStatus, RENDER_FAILED_MESSAGE } from '@/domain/studio/exportStatus';
import { EXPORT_LIFETIME_DAYS } from '@/domain/studio/limits';

import { describeExportStatus } from './ExportStatusChip';

interface ExportStatusCardProps {
  studioExport: StudioExport;
  status: ExportStatus;
}

export function ExportStatusCard({ studioExport, status }: ExportStatusCardProps): ReactElement {
  const { progressFraction, failureMessage } = studioExport;
  const statusText = describeExportStatus(studioExport, status);
  if (status === 'failed') {
    return <Notice tone="error" title="Export failed" message={failureMessage ?? RENDER_FAILED_MESSAGE} />;
  }
  if (status === 'expired') {
    const message = `Videos are kept for ${EXPORT_LIFETIME_DAYS} days. Export it again to save or share it.`;
    return <Notice tone="neutral" icon="time" title="This video has expired" message={message} />;
  }
  if (status === 'done') {
    return <Notice tone="success" title={statusText} message="Save it to Photos to keep it for good." />;
  }
  return (
    <Card>
      <AppText variant="heading" isTabular>
        {statusText}
      </AppText>
      <ProgressBar fraction={progressFraction} accessibilityLabel="Export progress" />
      <AppText variant="secondary" color={colors.textSecondary}>
        You can leave or close the app. Your video will be waiting in Studio.
      </AppText>
    </Card>
  );
}
