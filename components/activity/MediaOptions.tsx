import { useState, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { UploadStatusChip } from '@/components/uploads/UploadStatusChip';
import { colors } from '@/constants/theme';
import { formatBytes } from '@/domain/formatting';
import type { Activity, Media } from '@/domain/records/log';
import { useKeepOnPhoneAction } from '@/hooks/session/useKeepOnPhoneAction';
import { useLocalCopy } from '@/hooks/session/useLocalCopy';
import { useLog } from '@/hooks/session/useLog';
import { useSession } from '@/hooks/session/useSession';
import { useUploadStatus } from '@/hooks/session/useUploadStatus';
import { useMediaExport } from '@/hooks/sharing/useMediaExport';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { describeMediaDeletion } from '@/lib/activities/describeDeletion';

import { MoveMediaRow } from './MoveMediaRow';

interface MediaOptionsProps {
  media: Media;
  activity: Activity;
  /** False for an Activity's only Media, which is moved or deleted with its Activity. */
  hasSiblings: boolean;
}

export function MediaOptions({ media, activity, hasSiblings }: MediaOptionsProps): ReactElement {
  const navigation = useRootNavigation();
  const { log, deleteRecord, retryUpload } = useSession();
  const hasOtherSkaters = useLog(({ skaterProfiles }) => skaterProfiles.size > 1);
  const uploadStatus = useUploadStatus(media.id);
  const { downloadFraction } = useLocalCopy(media.id);
  const { saveToPhotos, share, runningAction } = useMediaExport(media);
  const keepAction = useKeepOnPhoneAction(media.id);
  const deleting = useAsyncAction(() => deleteRecord('media', media.id));
  const [deletionWarning, setDeletionWarning] = useState<string | null>(null);
  const spinner = <ActivityIndicator color={colors.accent} />;

  return (
    <>
      <SectionHeader
        title={`This ${media.kind} · ${formatBytes(media.bytes)}`}
        trailing={<UploadStatusChip status={uploadStatus} />}
      />
      {uploadStatus.state === 'failed' && (
        <Notice tone="error" message={uploadStatus.message}>
          {uploadStatus.code === 'quotaExceeded' && (
            <Button
              label="Manage storage"
              variant="secondary"
              shape="pill"
              onPress={() => navigation.navigate('Storage')}
            />
          )}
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
        <ListRow
          {...keepAction}
          trailing={downloadFraction !== null && <AppText isTabular>{Math.floor(100 * downloadFraction)}%</AppText>}
        />
        {hasSiblings && hasOtherSkaters && <MoveMediaRow media={media} activity={activity} />}
        {hasSiblings && (
          <ListRow
            title={`Delete ${media.kind}`}
            icon="trash"
            trailing={null}
            isDestructive
            onPress={() => setDeletionWarning(describeMediaDeletion(log.getState(), [media]))}
          />
        )}
      </ListGroup>
      <ConfirmDialog
        isVisible={hasSiblings && deletionWarning !== null}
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
