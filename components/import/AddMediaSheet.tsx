import type { ReactElement } from 'react';

import { ActionSheet } from '@/components/ui/ActionSheet';
import type { Media } from '@/domain/records/log';
import { useMediaImport } from '@/hooks/import/useMediaImport';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import type { PickMediaOptions } from '@/lib/import/mediaPicker';

interface AddMediaSheetProps {
  isVisible: boolean;
  title: string;
  /** With it, the new clips join that Activity. */
  activityId?: string;
  onImported?: (importedMedia: Media[]) => void;
  onClose: () => void;
}

export function AddMediaSheet({ activityId, onImported, ...sheetProps }: AddMediaSheetProps): ReactElement {
  const navigation = useRootNavigation();
  const importMedia = useMediaImport();

  async function importFrom(source: PickMediaOptions['source']): Promise<void> {
    const importedMedia = await importMedia({ source, activityId });
    if (importedMedia.length > 0) onImported?.(importedMedia);
  }

  return (
    <ActionSheet
      {...sheetProps}
      actions={[
        {
          title: 'Record',
          subtitle: 'Tap the skater and the view follows',
          icon: 'videocam',
          onPress: () => navigation.navigate('Record', { activityId }),
        },
        {
          title: 'Import',
          subtitle: 'Videos and photos from your library',
          icon: 'images',
          onPress: () => importFrom('photos'),
        },
        {
          title: 'Browse files',
          subtitle: 'Videos from downloads or a drive',
          icon: 'folder-open',
          onPress: () => importFrom('files'),
        },
      ]}
    />
  );
}
