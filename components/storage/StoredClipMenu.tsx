import { useState, type ReactElement } from 'react';

import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';
import { formatBytes } from '@/domain/formatting';
import type { Media } from '@/domain/records/log';
import { useKeepOnPhoneAction } from '@/hooks/session/useKeepOnPhoneAction';
import { useLog } from '@/hooks/session/useLog';
import { useMediaExport } from '@/hooks/sharing/useMediaExport';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { describeMedia } from '@/lib/activities/activityText';
import { isOnlyMediaOfActivity } from '@/lib/storage/clipDeletion';

import { DeleteClipsSheet } from './DeleteClipsSheet';

/** `media` outlives `isVisible`, so that the menu keeps its content while it closes. */
export interface ClipMenuState {
  media: Media;
  isVisible: boolean;
}

export function StoredClipMenu({ media, isVisible, onClose }: ClipMenuState & { onClose: () => void }): ReactElement {
  const navigation = useRootNavigation();
  const [confirmation, setConfirmation] = useState<{ isVisible: boolean } | null>(null);
  const isOnlyMedia = useLog((log) => isOnlyMediaOfActivity(log, media));
  const keepAction = useKeepOnPhoneAction(media.id);
  const { saveToPhotos, runningAction } = useMediaExport(media);

  const actions: SheetAction[] = [
    {
      title: 'Open session',
      icon: 'play',
      onPress: () => navigation.navigate('ActivityDetails', { activityId: media.activityId, mediaId: media.id }),
    },
    keepAction,
    { title: 'Save to Photos', icon: 'download', isDisabled: runningAction !== null, onPress: saveToPhotos },
    {
      title: isOnlyMedia ? 'Delete session' : 'Delete clip',
      subtitle: `Frees ${formatBytes(media.bytes)}`,
      icon: 'trash',
      isDestructive: true,
      onPress: () => setConfirmation({ isVisible: true }),
    },
  ];

  return (
    <>
      <ActionSheet isVisible={isVisible} title={describeMedia(media)} actions={actions} onClose={onClose} />
      {confirmation && (
        <DeleteClipsSheet
          {...confirmation}
          mediaList={[media]}
          onClose={() => setConfirmation({ isVisible: false })}
          onDismissed={() => setConfirmation(null)}
        />
      )}
    </>
  );
}
