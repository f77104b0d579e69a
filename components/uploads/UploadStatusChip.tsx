import type { ReactElement } from 'react';

import { StatusChip } from '@/components/ui/StatusChip';
import { colors } from '@/constants/theme';
import type { PendingReason, UploadStatus } from '@/lib/uploads/uploadStatus';

const PENDING_LABELS: Record<PendingReason, string> = {
  queued: 'Upload pending',
  offline: 'Upload pending',
  wifi: 'Waiting for Wi-Fi',
  otherDevice: 'On another device',
};

export function getUploadStatusLabel(status: UploadStatus): string {
  switch (status.state) {
    case 'uploaded':
      return 'Uploaded';
    case 'uploading':
      return `Uploading ${Math.floor((100 * status.sentBytes) / status.totalBytes)}%`;
    case 'pending':
      return PENDING_LABELS[status.reason];
    case 'failed':
      return status.code === 'fileMissing' ? 'File missing' : 'Only on this phone';
  }
}

const APPEARANCES = {
  uploaded: { icon: 'cloud-done', color: undefined },
  uploading: { icon: 'cloud-upload', color: colors.accent },
  pending: { icon: 'time', color: colors.warning },
  failed: { icon: 'alert-circle', color: colors.danger },
} as const;

export function UploadStatusChip({ status }: { status: UploadStatus }): ReactElement {
  return <StatusChip label={getUploadStatusLabel(status)} {...APPEARANCES[status.state]} />;
}
