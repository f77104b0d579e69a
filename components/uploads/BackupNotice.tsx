import type { ReactNode } from 'react';

import { Notice, OfflineNote } from '@/components/ui/Notice';
import { getMessageForCode } from '@/domain/errors';
import { formatCount } from '@/domain/formatting';
import { useIsOnline } from '@/hooks/session/useIsOnline';
import { useLog } from '@/hooks/session/useLog';
import { useSessionSelection } from '@/hooks/session/useSessionSelection';
import { useUnsentWork } from '@/hooks/session/useUnsentWork';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import type { AccountSession } from '@/lib/session/accountSession';

function hasQuotaRefusal({ uploads }: AccountSession): boolean {
  const transfers = Object.values(uploads.getState().transfers);
  return transfers.some((transfer) => transfer?.state === 'failed' && transfer.code === 'quotaExceeded');
}

/** Tells what is not in the cloud yet and why. Renders nothing when everything is. */
export function BackupNotice(): ReactNode {
  const navigation = useRootNavigation();
  const isOnline = useIsOnline();
  const { clipCount, issueCount } = useUnsentWork();
  const hasActivities = useLog((log) => log.activities.size > 0);
  const isQuotaFull = useSessionSelection(hasQuotaRefusal);
  const isWaitingForWifi = useSessionSelection(({ uploads }) => uploads.getState().pauseReason === 'wifi');
  const clipText = `${formatCount(clipCount, 'clip')} not backed up`;

  if (issueCount > 0) {
    return (
      <Notice
        tone="error"
        title={clipCount > 0 ? clipText : "Some changes didn't sync"}
        message={isQuotaFull ? getMessageForCode('quotaExceeded') : 'See what happened and what to do.'}
        onPress={() => navigation.navigate('SyncIssues')}
      />
    );
  }

  if (clipCount === 0) {
    return !isOnline && hasActivities && <OfflineNote message="Keep recording and labelling. It all syncs later." />;
  }

  const onlineMessage = isWaitingForWifi ? 'Waiting for Wi-Fi.' : 'Uploading. Keep Rinkreel open until it finishes.';
  return (
    <Notice
      tone={isOnline && !isWaitingForWifi ? 'info' : 'warning'}
      icon={isOnline ? 'cloud-upload' : 'cloud-offline'}
      title={clipText}
      message={isOnline ? onlineMessage : 'Offline. Saved on this phone for now.'}
      onPress={() => navigation.navigate('Storage')}
    />
  );
}
