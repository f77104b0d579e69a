import { type ReactElement, type ReactNode, useEffect, useState } from 'react';

import { ExportButtons } from '@/components/playback/ExportButtons';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { ErrorText } from '@/components/ui/ErrorText';
import { IconButton } from '@/components/ui/IconButton';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { OfflineNote } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { renderStudioContract } from '@/domain/api/studio';
import type { StudioExport } from '@/domain/records/studio';
import { formatDateRange } from '@/domain/studio/dateRange';
import { isInProgress } from '@/domain/studio/exportStatus';
import { useIsOnline } from '@/hooks/session/useIsOnline';
import { useSession } from '@/hooks/session/useSession';
import { useFileExport } from '@/hooks/sharing/useFileExport';
import { useExportStatus } from '@/hooks/studio/useExportStatus';
import { useFirstClip } from '@/hooks/studio/useFirstClip';
import { useStudioDraft } from '@/hooks/studio/useStudioDraft';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useServices } from '@/hooks/useServices';
import { showErrorToast, showToast } from '@/hooks/useToast';
import { createDraftFromExport } from '@/lib/studio/studioDraft';
import { downloadExport, getExportDirectory } from '@/lib/studio/studioFiles';

import { ExportPlayer } from './ExportPlayer';
import { ExportStatusCard } from './ExportStatusCard';
import { TitlePoster } from './TitlePoster';
import { VideoFrame } from './VideoFrame';

/** Without a video to play, the frame leaves room for the message and the next actions. */
const FRAME_HEIGHT_FRACTIONS = { done: 0.54, queued: 0.5, rendering: 0.5, failed: 0.34, expired: 0.34 };

export function ExportDetails({ studioExport }: { studioExport: StudioExport }): ReactElement {
  const { id, title, format, outputKey } = studioExport;
  const navigation = useRootNavigation();
  const services = useServices();
  const { accountId, deleteRecord, pull } = useSession();
  const { fields: draftFields, updateDraft } = useStudioDraft();
  const isOnline = useIsOnline();
  const status = useExportStatus(studioExport);
  const firstClip = useFirstClip(studioExport);
  const fileExport = useFileExport(() => downloadExport(services, accountId, id), 'video/mp4');
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const rerender = useAsyncAction(async () => {
    await services.callFunction(renderStudioContract, { exportId: id });
    await pull(['studioExports']);
  });

  // A download that cannot be removed now is removed when this screen next closes.
  useEffect(
    () => () => void Promise.allSettled([services.fileStore.delete(getExportDirectory(accountId))]),
    [accountId, services],
  );

  function editCopy(): void {
    updateDraft(createDraftFromExport(studioExport));
    if (draftFields.clipIds.length > 0) {
      showToast({
        message: 'Your draft was replaced',
        action: { label: 'Undo', onPress: () => updateDraft(draftFields) },
      });
    }
    navigation.navigate('StudioClips');
  }

  function deleteExport(): void {
    setIsConfirmingDeletion(false);
    navigation.goBack();
    deleteRecord('studioExports', id).catch(showErrorToast);
  }

  function renderFooter(): ReactNode {
    if (isInProgress(status)) return !isOnline && <OfflineNote message="Progress will update when you reconnect." />;
    if (status === 'done') {
      return (
        <>
          {!isOnline && <OfflineNote message="Saving and sharing need a connection." />}
          <ExportButtons fileExport={fileExport} isDisabled={!isOnline} />
        </>
      );
    }
    return (
      <>
        {!isOnline && <OfflineNote message="Exporting needs a connection." />}
        <ErrorText message={rerender.errorMessage} />
        <Button
          label={status === 'failed' ? 'Retry' : 'Export again'}
          icon="refresh"
          isBusy={rerender.isRunning}
          isDisabled={!isOnline}
          onPress={rerender.run}
        />
      </>
    );
  }

  const deleteButton = (
    <IconButton icon="trash-outline" accessibilityLabel="Delete video" onPress={() => setIsConfirmingDeletion(true)} />
  );
  return (
    <Screen
      header={
        <ScreenHeader
          title={title}
          subtitle={formatDateRange(studioExport)}
          onBack={navigation.goBack}
          action={deleteButton}
        />
      }
      footer={renderFooter()}
    >
      <VideoFrame format={format} heightFraction={FRAME_HEIGHT_FRACTIONS[status]}>
        {status === 'done' && outputKey ? (
          <ExportPlayer outputKey={outputKey} />
        ) : (
          <TitlePoster title={title} format={format} dateRange={studioExport} firstClip={firstClip} />
        )}
      </VideoFrame>
      <ExportStatusCard studioExport={studioExport} status={status} />
      {!isInProgress(status) && (
        <ListGroup>
          <ListRow icon="create" title="Edit a copy" subtitle="Change clips, music or format" onPress={editCopy} />
        </ListGroup>
      )}
      <ConfirmDialog
        isVisible={isConfirmingDeletion}
        title="Delete this video?"
        message="Your clips stay in your log, and copies that you saved or shared are kept."
        confirmLabel="Delete"
        onConfirm={deleteExport}
        onCancel={() => setIsConfirmingDeletion(false)}
      />
    </Screen>
  );
}
