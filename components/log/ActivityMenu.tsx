import { useState, type ReactElement } from 'react';

import { ActionSheet } from '@/components/ui/ActionSheet';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import type { Activity } from '@/domain/records/log';
import { useMediaImport } from '@/hooks/import/useMediaImport';
import { useSession } from '@/hooks/session/useSession';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { getActivityTitle } from '@/lib/activities/activityText';
import { describeMediaDeletion } from '@/lib/activities/describeDeletion';
import { selectMediaOfActivity } from '@/lib/log/selectors';

interface ActivityMenuProps {
  activity: Activity;
  isVisible: boolean;
  onClose: () => void;
}

export function ActivityMenu({ activity, isVisible, onClose }: ActivityMenuProps): ReactElement {
  const navigation = useRootNavigation();
  const importMedia = useMediaImport();
  const { log, deleteRecord } = useSession();
  const [confirmation, setConfirmation] = useState({ isVisible: false, message: '' });
  const closeConfirmation = (): void => setConfirmation({ ...confirmation, isVisible: false });
  const deleteActivity = useAsyncAction(() => deleteRecord('activities', activity.id).then(closeConfirmation));
  const activityId = activity.id;

  function openConfirmation(): void {
    const mediaList = selectMediaOfActivity(log.getState(), activityId);
    deleteActivity.clearError();
    setConfirmation({ isVisible: true, message: describeMediaDeletion(log.getState(), mediaList) });
  }

  return (
    <>
      <ActionSheet
        isVisible={isVisible}
        title={getActivityTitle(activity)}
        onClose={onClose}
        actions={[
          { title: 'Record more', icon: 'videocam', onPress: () => navigation.navigate('Record', { activityId }) },
          { title: 'Import more', icon: 'images', onPress: () => importMedia({ activityId }) },
          { title: 'Delete session', icon: 'trash', isDestructive: true, onPress: openConfirmation },
        ]}
      />
      <ConfirmDialog
        {...confirmation}
        title="Delete this session?"
        confirmLabel="Delete for good"
        isBusy={deleteActivity.isRunning}
        errorMessage={deleteActivity.errorMessage}
        onConfirm={deleteActivity.run}
        onCancel={closeConfirmation}
      />
    </>
  );
}
