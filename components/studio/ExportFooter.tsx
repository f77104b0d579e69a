import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/ErrorText';
import { Notice, OfflineNote } from '@/components/ui/Notice';
import type { StudioClip } from '@/domain/studio/studioClip';
import { useIsOnline } from '@/hooks/session/useIsOnline';
import { useUploadStatus } from '@/hooks/session/useUploadStatus';
import { findExportBlocker } from '@/lib/studio/exportBlocker';

interface ExportFooterProps {
  clips: readonly StudioClip[];
  isUploadingMusic: boolean;
  isBusy: boolean;
  errorMessage: string | null;
  onExport: () => void;
}

/** The Export button, with the reason whenever it is disabled. */
export function ExportFooter({
  clips,
  isUploadingMusic,
  isBusy,
  errorMessage,
  onExport,
}: ExportFooterProps): ReactElement {
  const isOnline = useIsOnline();
  const blocker = findExportBlocker(clips, useUploadStatus(clips.map((clip) => clip.media.id)));
  return (
    <>
      {!isOnline && <OfflineNote message="Connect to export. Your draft is saved." />}
      {isOnline && blocker && <Notice tone="warning" {...blocker} />}
      <ErrorText message={errorMessage} />
      <Button
        label={isUploadingMusic ? 'Waiting for the music…' : 'Export video'}
        icon="film"
        isBusy={isBusy}
        isDisabled={!isOnline || blocker !== null || isUploadingMusic}
        onPress={onExport}
      />
    </>
  );
}
