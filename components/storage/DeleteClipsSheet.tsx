import { useRef, useState, type ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/ErrorText';
import { Sheet } from '@/components/ui/Sheet';
import { colors } from '@/constants/theme';
import type { Media } from '@/domain/records/log';
import { useLog } from '@/hooks/session/useLog';
import { useSession } from '@/hooks/session/useSession';
import { showPhotosPermissionToast } from '@/hooks/sharing/useFileExport';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useServices } from '@/hooks/useServices';
import { showToast } from '@/hooks/useToast';
import { formatMediaCount } from '@/lib/activities/activityText';
import { deleteClip, describeClipDeletion } from '@/lib/storage/clipDeletion';

interface DeleteClipsSheetProps {
  mediaList: readonly Media[];
  isVisible: boolean;
  onClose: () => void;
  /** Unmount the sheet here, so that the next one does not show a cancelled save that is still running. */
  onDismissed: () => void;
}

/** Confirms the deletion of `mediaList`, and offers to save each file to Photos before it is deleted. */
export function DeleteClipsSheet({ mediaList, isVisible, onClose, onDismissed }: DeleteClipsSheetProps): ReactElement {
  const session = useSession();
  const { photoLibrary } = useServices();
  const message = useLog((log) => describeClipDeletion(log, mediaList));
  const [savingIndex, setSavingIndex] = useState<number | null>(null);
  const isCancelled = useRef(false);
  const countText = formatMediaCount(mediaList);

  const deletion = useAsyncAction(async ({ shouldSave }: { shouldSave: boolean }) => {
    for (const [index, media] of mediaList.entries()) {
      // An earlier run may have deleted some of the clips before it failed.
      if (!session.log.getState().media.has(media.id)) continue;
      setSavingIndex(shouldSave ? index : null);
      if (shouldSave) {
        const fileUri = await session.mediaFiles.getLocalUri(media.id);
        if (isCancelled.current) return;
        if ((await photoLibrary.saveFile(fileUri)) === 'permissionDenied') return showPhotosPermissionToast();
      }
      if (isCancelled.current) return;
      await deleteClip(session, media);
    }
    onClose();
    showToast({ message: shouldSave ? `Moved ${countText} to Photos` : `Deleted ${countText}` });
  });

  function cancelDeletion(): void {
    isCancelled.current = true;
    onClose();
  }

  const isSaving = deletion.isRunning && savingIndex !== null;
  return (
    <Sheet isVisible={isVisible} title={`Delete ${countText}?`} onClose={cancelDeletion} onDismissed={onDismissed}>
      <AppText color={colors.textSecondary} aria-live="polite">
        {isSaving ? `Saving ${savingIndex + 1} of ${mediaList.length} to Photos. Keep Rinkreel open.` : message}
      </AppText>
      <ErrorText message={deletion.errorMessage} />
      <Button
        label="Save to Photos, then delete"
        variant="accent"
        isBusy={isSaving}
        onPress={() => deletion.run({ shouldSave: true })}
      />
      <Button
        label="Delete without saving"
        variant="destructive"
        isDisabled={deletion.isRunning}
        onPress={() => deletion.run({ shouldSave: false })}
      />
      <Button label="Cancel" variant="secondary" onPress={cancelDeletion} />
    </Sheet>
  );
}
