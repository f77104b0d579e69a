import type { ReactElement } from 'react';

import { FailedUploadCard } from '@/components/sync/FailedUploadCard';
import { RefusedEditCard } from '@/components/sync/RefusedEditCard';
import { SyncInterruptionNotice } from '@/components/sync/SyncInterruptionNotice';
import { UnreadableDataNotice } from '@/components/sync/UnreadableDataNotice';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { formatCount } from '@/domain/formatting';
import { useSessionSelection } from '@/hooks/session/useSessionSelection';
import { useUnsentWork } from '@/hooks/session/useUnsentWork';
import type { RootScreenProps } from '@/lib/navigation/routes';
import { listFailedUploads, type UnsentWork } from '@/lib/session/unsentWork';
import { listRefusedEntries } from '@/lib/sync/refusedEdits';

function NoIssuesState({ clipCount, editCount }: UnsentWork): ReactElement {
  const waitingItems = [
    clipCount > 0 && formatCount(clipCount, 'clip'),
    editCount > 0 && formatCount(editCount, 'change'),
  ].filter(Boolean);
  if (waitingItems.length === 0) {
    return (
      <EmptyState
        icon="cloud-done"
        title="Everything is backed up"
        message="All your clips and changes are in the cloud."
      />
    );
  }
  return (
    <EmptyState
      icon="cloud-upload"
      title="Nothing needs your attention"
      message={`Waiting to sync: ${waitingItems.join(' and ')}.`}
    />
  );
}

export function SyncIssuesScreen({ navigation }: RootScreenProps<'SyncIssues'>): ReactElement {
  const unsentWork = useUnsentWork();
  const failedUploads = useSessionSelection(listFailedUploads);
  const refusedEntries = useSessionSelection(({ outbox }) => listRefusedEntries(outbox.getState().entries));

  return (
    <Screen header={<ScreenHeader title="Sync issues" onBack={navigation.goBack} />}>
      <SyncInterruptionNotice />
      <UnreadableDataNotice />
      {refusedEntries.length > 0 && <SectionHeader title="Changes not saved to the cloud" />}
      {refusedEntries.map((entry) => (
        <RefusedEditCard key={entry.sequence} entry={entry} />
      ))}
      {failedUploads.length > 0 && <SectionHeader title="Clips not uploaded" />}
      {failedUploads.map((media) => (
        <FailedUploadCard key={media.id} media={media} />
      ))}
      {unsentWork.issueCount === 0 && <NoIssuesState {...unsentWork} />}
    </Screen>
  );
}
