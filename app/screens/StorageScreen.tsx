import { useMemo, useState, type ReactElement } from 'react';

import { CloudUsageCard } from '@/components/storage/CloudUsageCard';
import { FreeSpaceSheet } from '@/components/storage/FreeSpaceSheet';
import { PhoneUsageCard } from '@/components/storage/PhoneUsageCard';
import { MAX_LISTED_CLIP_COUNT, StoredClipList } from '@/components/storage/StoredClipList';
import { StoredClipMenu, type ClipMenuState } from '@/components/storage/StoredClipMenu';
import { WifiWaitNotice } from '@/components/storage/WifiWaitNotice';
import { EmptyState } from '@/components/ui/EmptyState';
import { OfflineNote } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import type { Media } from '@/domain/records/log';
import { useIsOnline } from '@/hooks/session/useIsOnline';
import { useLog } from '@/hooks/session/useLog';
import { useUnsentMedia } from '@/hooks/session/useUnsentWork';
import { listLargestMedia } from '@/lib/localMedia/phoneUsage';
import type { RootScreenProps } from '@/lib/navigation/routes';

export function StorageScreen({ navigation }: RootScreenProps<'Storage'>): ReactElement {
  const isOnline = useIsOnline();
  const mediaById = useLog((log) => log.media);
  const unsentMedia = useUnsentMedia();
  const largestMedia = useMemo(() => listLargestMedia(mediaById, MAX_LISTED_CLIP_COUNT), [mediaById]);
  const [isFreeingSpace, setIsFreeingSpace] = useState(false);
  const [menu, setMenu] = useState<ClipMenuState | null>(null);
  const openMenu = (media: Media): void => setMenu({ media, isVisible: true });

  return (
    <Screen header={<ScreenHeader title="Storage" onBack={navigation.goBack} />}>
      {!isOnline && <OfflineNote message="Uploads continue when you have a connection." />}
      <WifiWaitNotice />
      <CloudUsageCard onFreeSpace={() => setIsFreeingSpace(true)} />
      <PhoneUsageCard />
      <StoredClipList title={`Not backed up yet · ${unsentMedia.length}`} mediaList={unsentMedia} onSelect={openMenu} />
      <StoredClipList title="Largest clips" mediaList={largestMedia} onSelect={openMenu} />
      {mediaById.size === 0 && (
        <EmptyState
          icon="film"
          title="No clips yet"
          message="Record or import one from the Log, and its size shows here."
        />
      )}
      <FreeSpaceSheet isVisible={isFreeingSpace} onClose={() => setIsFreeingSpace(false)} />
      {menu && <StoredClipMenu {...menu} onClose={() => setMenu({ ...menu, isVisible: false })} />}
    </Screen>
  );
}
