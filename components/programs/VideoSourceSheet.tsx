import { useState, type ReactElement } from 'react';

import { ActionSheet } from '@/components/ui/ActionSheet';
import type { Media } from '@/domain/records/log';
import { useMediaImport } from '@/hooks/import/useMediaImport';
import { useVideoRecording } from '@/hooks/programs/useVideoRecording';
import { showToast } from '@/hooks/useToast';
import type { PickMediaOptions } from '@/lib/import/mediaPicker';

import { LogVideoSheet } from './LogVideoSheet';

const EXCLUDED_VIDEO_MESSAGE = 'This program already uses that video.';

interface VideoSourceSheetProps {
  isVisible: boolean;
  title: string;
  skaterId: string;
  /** Videos that cannot be selected, either from the log or by importing their file again. */
  excludedMediaIds?: readonly string[];
  /** Replaces the default, which records and then selects the last clip. */
  onRecord?: () => void;
  onSelect: (video: Media) => void;
  onClose: () => void;
}

/** Gets one video from the log, the camera or an import. */
export function VideoSourceSheet({
  skaterId,
  excludedMediaIds = [],
  onRecord,
  onSelect,
  ...sheetProps
}: VideoSourceSheetProps): ReactElement {
  const importMedia = useMediaImport();
  const recordVideo = useVideoRecording(onSelect);
  const [isLogVisible, setIsLogVisible] = useState(false);

  async function importVideo(source: PickMediaOptions['source']): Promise<void> {
    const video = (await importMedia({ source, selection: 'singleVideo' })).find((media) => media.kind === 'video');
    if (!video) return;
    if (excludedMediaIds.includes(video.id)) showToast({ message: EXCLUDED_VIDEO_MESSAGE, isError: true });
    else onSelect(video);
  }

  return (
    <>
      <ActionSheet
        {...sheetProps}
        actions={[
          { title: 'From the log', icon: 'albums', onPress: () => setIsLogVisible(true) },
          { title: 'Record', icon: 'videocam', onPress: onRecord ?? recordVideo },
          { title: 'Import', icon: 'images', onPress: () => importVideo('photos') },
          { title: 'Browse files', icon: 'folder-open', onPress: () => importVideo('files') },
        ]}
      />
      <LogVideoSheet
        isVisible={isLogVisible}
        skaterId={skaterId}
        excludedMediaIds={excludedMediaIds}
        onSelect={onSelect}
        onClose={() => setIsLogVisible(false)}
      />
    </>
  );
}
