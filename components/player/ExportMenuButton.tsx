import { useState, type ReactElement } from 'react';

import { OverlayButton } from '@/components/playback/OverlayButton';
import { ActionSheet } from '@/components/ui/ActionSheet';
import type { Media } from '@/domain/records/log';
import { useLocalCopy } from '@/hooks/session/useLocalCopy';
import { useMediaExport } from '@/hooks/sharing/useMediaExport';

interface ExportMenuButtonProps {
  media: Media;
  onOpen?: () => void;
}

/** Saves or shares the original file. It shows the progress of the download that a cloud file needs first. */
export function ExportMenuButton({ media, onOpen }: ExportMenuButtonProps): ReactElement {
  const { saveToPhotos, share, runningAction } = useMediaExport(media);
  const { downloadFraction } = useLocalCopy(media.id);
  const [isMenuVisible, setIsMenuVisible] = useState(false);

  function openMenu(): void {
    if (runningAction !== null) return;
    onOpen?.();
    setIsMenuVisible(true);
  }

  return (
    <>
      <OverlayButton
        icon="share-outline"
        caption={downloadFraction === null ? undefined : `${Math.floor(100 * downloadFraction)}%`}
        accessibilityLabel="Save or share"
        onPress={openMenu}
      />
      <ActionSheet
        isVisible={isMenuVisible}
        title={`Original ${media.kind}`}
        actions={[
          { title: 'Save to Photos', icon: 'download', onPress: saveToPhotos },
          { title: 'Share', icon: 'share-outline', onPress: share },
        ]}
        onClose={() => setIsMenuVisible(false)}
      />
    </>
  );
}
