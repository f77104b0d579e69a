import { useState, type ReactElement } from 'react';

import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { formatBytes } from '@/domain/formatting';
import type { Media } from '@/domain/records/log';
import { useKeepOnPhoneAction } from '@/hooks/session/useKeepOnPhoneAction';
import { useLog } from '@/hooks/session/useLog';
import { useSession } from '@/hooks/session/useSession';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { describeMedia } from '@/lib/activities/activityText';
import { describeMediaDeletion } from '@/lib/activities/describeDeletion';
import { selectMediaOfActivity } from '@/lib/log/selectors';

interface StoredClipMenuProps {
  media: Media;
  isVisible: boolean;
  onClose: () => void;
}

/** The actions on one clip of the Storage screen. Deleting the only clip of a session deletes the session. */
export function StoredClipMenu({ media, isVisible, onClose }: StoredClipMenuProps): ReactElement {
  const navigation = useRootNavigation();
  const session = useSession();
  const [isConfirming, setIsConfirming] = useState(false);
  const isOnlyMedia = useLog((log) => selectMediaOfActivity(log, media.activityId).every(({ id }) => id === media.id));
  const deletionMessage = useLog((log) => describeMediaDeletion(log, [media]));
  const keepAction = useKeepOnPhoneAction(media.id);
  const deletion = useAsyncAction(async () => {
    await (isOnlyMedia
      ? session.deleteRecord('activities', media.activityId)
      : session.deleteRecord('media', media.id));
    setIsConfirming(false);
  });

  const deleteLabel = isOnlyMedia ? 'Delete session' : 'Delete clip';
  const actions: SheetAction[] = [
    {
      title: 'Open session',
      icon: 'play',
      onPress: () => navigation.navigate('ActivityDetails', { activityId: media.activityId, mediaId: media.id }),
    },
    keepAction,
    {
      title: deleteLabel,
      subtitle: `Frees ${formatBytes(media.bytes)}`,
      icon: 'trash',
      isDestructive: true,
      onPress: () => setIsConfirming(true),
    },
  ];

  return (
    <>
      <ActionSheet isVisible={isVisible} title={describeMedia(media)} actions={actions} onClose={onClose} />
      <ConfirmDialog
        isVisible={isConfirming}
        title={`${deleteLabel}?`}
        message={deletionMessage}
        confirmLabel="Delete"
        isBusy={deletion.isRunning}
        errorMessage={deletion.errorMessage}
        onConfirm={deletion.run}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
