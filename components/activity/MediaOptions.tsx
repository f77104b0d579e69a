import { useState, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { ErrorText } from '@/components/ui/ErrorText';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { UploadStatusChip } from '@/components/uploads/UploadStatusChip';
import { colors } from '@/constants/theme';
import { formatBytes } from '@/domain/formatting';
import type { Media } from '@/domain/records/log';
import { useLocalCopy, type LocalCopy } from '@/hooks/session/useLocalCopy';
import { useSession } from '@/hooks/session/useSession';
import { useUploadStatus } from '@/hooks/session/useUploadStatus';
import { useMediaExport } from '@/hooks/sharing/useMediaExport';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { describeMediaDeletion } from '@/lib/activities/describeDeletion';

interface MediaOptionsProps {
  media: Media;
  /** False for an Activity's only Media, which is deleted with its Activity from the Log. */
  canDelete: boolean;
}

function describeLocalCopy({ isOnPhone, isKept, downloadFraction }: LocalCopy, bytes: number): string {
  if (downloadFraction !== null) return `Downloading ${Math.floor(100 * downloadFraction)}%`;
  if (isKept) return `${formatBytes(bytes)} · always available offline`;
  return isOnPhone
    ? `${formatBytes(bytes)} · once uploaded, leaves the phone after 7 days unopened`
    : `${formatBytes(bytes)} · in the cloud only`;
}

export function MediaOptions({ media, canDelete }: MediaOptionsProps): ReactElement {
  const { log, mediaFiles, deleteRecord, retryUpload } = useSession();
  const uploadStatus = useUploadStatus(media.id);
  const localCopy = useLocalCopy(media.id);
  const { saveToPhotos, share, runningAction } = useMediaExport(media);
  const keeping = useAsyncAction((isKept: boolean) => mediaFiles.setKeptOnPhone(media.id, isKept));
  const deleting = useAsyncAction(() => deleteRecord('media', media.id));
  const [deletionWarning, setDeletionWarning] = useState<string | null>(null);
  const spinner = <ActivityIndicator color={colors.accent} />;

  return (
    <>
      <SectionHeader title={`This ${media.kind}`} trailing={<UploadStatusChip status={uploadStatus} />} />
      {uploadStatus.state === 'failed' && (
        <Notice tone="error" message={uploadStatus.message}>
          <Button label="Retry upload" variant="secondary" shape="pill" onPress={() => retryUpload(media.id)} />
        </Notice>
      )}
      <ListGroup>
        <ListRow
          title="Save to Photos"
          icon="download"
          trailing={runningAction === 'save' && spinner}
          onPress={saveToPhotos}
        />
        <ListRow title="Share" icon="share-outline" trailing={runningAction === 'share' && spinner} onPress={share} />
        <SwitchRow
          title="Keep on phone"
          subtitle={describeLocalCopy(localCopy, media.bytes)}
          icon="phone-portrait"
          value={localCopy.isKept || (keeping.isRunning && !localCopy.isOnPhone)}
          isDisabled={keeping.isRunning}
          onChange={keeping.run}
        />
        {canDelete && (
          <ListRow
            title={`Delete ${media.kind}`}
            icon="trash"
            trailing={null}
            isDestructive
            onPress={() => setDeletionWarning(describeMediaDeletion(log.getState(), [media]))}
          />
        )}
      </ListGroup>
      <ErrorText message={keeping.errorMessage} />
      <ConfirmDialog
        isVisible={canDelete && deletionWarning !== null}
        title={`Delete this ${media.kind}?`}
        message={deletionWarning ?? ''}
        confirmLabel="Delete"
        isBusy={deleting.isRunning}
        errorMessage={deleting.errorMessage}
        onConfirm={deleting.run}
        onCancel={() => setDeletionWarning(null)}
      />
    </>
  );
}
