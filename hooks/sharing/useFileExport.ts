import { useState } from 'react';
import { Linking } from 'react-native';

import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useServices } from '@/hooks/useServices';
import { showErrorToast, showToast } from '@/hooks/useToast';

type ExportAction = 'save' | 'share';

export interface FileExport {
  saveToPhotos: () => void;
  share: () => void;
  runningAction: ExportAction | null;
}

export function showPhotosPermissionToast(): void {
  showToast({
    message: 'Rinkreel isn’t allowed to add to Photos.',
    isError: true,
    action: { label: 'Settings', onPress: () => void Linking.openSettings() },
  });
}

/** Saves or shares the local file that `getFileUri` provides, and reports the result or the failure in a toast. */
export function useFileExport(getFileUri: () => Promise<string>, contentType: string): FileExport {
  const { photoLibrary, shareSheet } = useServices();
  const [lastAction, setLastAction] = useState<ExportAction | null>(null);

  async function saveFile(fileUri: string): Promise<void> {
    if ((await photoLibrary.saveFile(fileUri)) === 'saved') return showToast({ message: 'Saved to Photos' });
    showPhotosPermissionToast();
  }

  const { run, isRunning } = useAsyncAction((action: ExportAction) => {
    setLastAction(action);
    return getFileUri()
      .then((fileUri) => (action === 'save' ? saveFile(fileUri) : shareSheet.shareFile(fileUri, contentType)))
      .catch(showErrorToast);
  });

  return { saveToPhotos: () => run('save'), share: () => run('share'), runningAction: isRunning ? lastAction : null };
}
