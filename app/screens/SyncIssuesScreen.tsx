import { useState, type ReactElement } from 'react';

import { CloudUsageCard } from '@/components/storage/CloudUsageCard';
import { FreeSpaceSheet } from '@/components/storage/FreeSpaceSheet';
import { StoredClipList } from '@/components/storage/StoredClipList';
import { StoredClipMenu, type ClipMenuState } from '@/components/storage/StoredClipMenu';
import { FailedUploadCard } from '@/components/sync/FailedUploadCard';
import { RefusedEditCard } from '@/components/sync/RefusedEditCard';
import { SyncInterruptionNotice } from '@/components/sync/SyncInterruptionNotice';
import { UnreadableDataNotice } from '@/components/sync/UnreadableDataNotice';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { Media } from '@/domain/records/log';
import { useSessionSelection } from '@/hooks/session/useSessionSelection';
import { useUnsentWork } from '@/hooks/session/useUnsentWork';
import { formatUnsentCounts } from '@/lib/account/describeUnsentWork';
import type { RootScreenProps } from '@/lib/navigation/routes';
import { listFailedUploads, type UnsentWork } from '@/lib/session/unsentWork';
import { listQuotaRefusedMedia } from '@/lib/storage/quotaShortage';
import { listRefusedEntries } from '@/lib/sync/refusedEdits';

function NoIssuesState({ unsentWork, onDone }: { unsentWork: UnsentWork; onDone: () => void }): ReactElement {
  const countsText = formatUnsentCounts(unsentWork);
  const doneButton = <Button label="Done" variant="secondary" onPress={onDone} />;
  return countsText === '' ? (
    <EmptyState
      icon="cloud-done"
      title="Everything is backed up"
      message="All your clips and changes are in the cloud."
    >
      {doneButton}
    </EmptyState>
  ) : (
    <EmptyState icon="cloud-upload" title="Nothing needs your attention" message={`Waiting to sync: ${countsText}.`}>
      {doneButton}
    </EmptyState>
  );
}

export function SyncIssuesScreen({ navigation }: RootScreenProps<'SyncIssues'>): ReactElement {
  const unsentWork = useUnsentWork();
  const refusedEntries = useSessionSelection(({ outbox }) => listRefusedEntries(outbox.getState().entries));
  const quotaRefusedMedia = useSessionSelection(listQuotaRefusedMedia);
  const otherFailedMedia = useSessionSelection(listFailedUploads).filter((media) => !quotaRefusedMedia.includes(media));
  const [isFreeingSpace, setIsFreeingSpace] = useState(false);
  const [menu, setMenu] = useState<ClipMenuState | null>(null);
  const openMenu = (media: Media): void => setMenu({ media, isVisible: true });

  return (
    <Screen header={<ScreenHeader title="Sync issues" onBack={navigation.goBack} />}>
      <SyncInterruptionNotice />
      <UnreadableDataNotice />
      {quotaRefusedMedia.length > 0 && <CloudUsageCard onFreeSpace={() => setIsFreeingSpace(true)} />}
      <StoredClipList title="Waiting for space" mediaList={quotaRefusedMedia} onSelect={openMenu} />
      {refusedEntries.length > 0 && <SectionHeader title="Changes not saved to the cloud" />}
      {refusedEntries.map((entry) => (
        <RefusedEditCard key={entry.sequence} entry={entry} />
      ))}
      {otherFailedMedia.length > 0 && <SectionHeader title="Clips not uploaded" />}
      {otherFailedMedia.map((media) => (
        <FailedUploadCard key={media.id} media={media} onOpenMenu={() => openMenu(media)} />
      ))}
      {unsentWork.issueCount === 0 && <NoIssuesState unsentWork={unsentWork} onDone={navigation.goBack} />}
      <FreeSpaceSheet isVisible={isFreeingSpace} onClose={() => setIsFreeingSpace(false)} />
      {menu && <StoredClipMenu {...menu} onClose={() => setMenu({ ...menu, isVisible: false })} />}
    </Screen>
  );
}
