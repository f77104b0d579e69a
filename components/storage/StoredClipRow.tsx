import type { ComponentProps, ReactElement } from 'react';

import { StatusChip } from '@/components/ui/StatusChip';
import { getUploadStatusLabel, UploadStatusChip } from '@/components/uploads/UploadStatusChip';
import { colors } from '@/constants/theme';
import type { Media } from '@/domain/records/log';
import { useLocalCopy } from '@/hooks/session/useLocalCopy';
import { useUploadStatus } from '@/hooks/session/useUploadStatus';

import { ClipSizeRow } from './ClipSizeRow';

function useLocationChip(mediaId: string): ComponentProps<typeof StatusChip> {
  const { isOnPhone, isKept, downloadFraction } = useLocalCopy(mediaId);
  if (downloadFraction !== null) {
    const label = `Downloading ${Math.floor(100 * downloadFraction)}%`;
    return { label, icon: 'cloud-download', color: colors.accent };
  }
  if (isKept) return { label: 'Kept on phone', icon: 'arrow-down-circle', color: colors.success };
  return isOnPhone ? { label: 'Phone and cloud', icon: 'phone-portrait' } : { label: 'Cloud only', icon: 'cloud' };
}

/** A clip with its size and where it is stored. */
export function StoredClipRow({ media, onPress }: { media: Media; onPress: () => void }): ReactElement {
  const uploadStatus = useUploadStatus(media.id);
  const locationChip = useLocationChip(media.id);
  const isUploaded = uploadStatus.state === 'uploaded';
  return (
    <ClipSizeRow
      media={media}
      status={isUploaded ? <StatusChip {...locationChip} /> : <UploadStatusChip status={uploadStatus} />}
      statusLabel={isUploaded ? locationChip.label : getUploadStatusLabel(uploadStatus)}
      onPress={onPress}
    />
  );
}
