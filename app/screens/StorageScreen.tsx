import { useMemo, useState, type ReactElement } from 'react';

import { CloudUsageCard } from '@/components/storage/CloudUsageCard';
import { PhoneUsageCard } from '@/components/storage/PhoneUsageCard';
import { StoredClipMenu } from '@/components/storage/StoredClipMenu';
import { StoredClipRow } from '@/components/storage/StoredClipRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListGroup } from '@/components/ui/ListRow';
import { OfflineNote } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { Media } from '@/domain/records/log';
import { useIsOnline } from '@/hooks/session/useIsOnline';
import { useLog } from '@/hooks/session/useLog';
import { useUnsentMedia } from '@/hooks/session/useUnsentWork';
import { listLargestMedia } from '@/lib/localMedia/phoneUsage';
import type { RootScreenProps } from '@/lib/navigation/routes';

const MAX_SECTION_ROW_COUNT = 20;

export function StorageScreen({ navigation }: RootScreenProps<'Storage'>): ReactElement {
  const isOnline = useIsOnline();
  const mediaById = useLog((log) => log.media);
  const unsentMedia = useUnsentMedia();
  const largestMedia = useMemo(() => listLargestMedia(mediaById, MAX_SECTION_ROW_COUNT), [mediaById]);
  // The clip outlives `isOpen`, so that the menu keeps its content while it closes.
  const [menu, setMenu] = useState<{ media: Media; isOpen: boolean } | null>(null);

  function renderSection(title: string, mediaList: readonly Media[]): ReactElement | false {
    return (
      mediaList.length > 0 && (
        <>
          <SectionHeader title={title} />
          <ListGroup>
            {mediaList.slice(0, MAX_SECTION_ROW_COUNT).map((media) => (
              <StoredClipRow key={media.id} media={media} onPress={() => setMenu({ media, isOpen: true })} />
            ))}
          </ListGroup>
        </>
      )
    );
  }

  return (
    <Screen header={<ScreenHeader title="Storage" onBack={navigation.goBack} />}>
      {!isOnline && <OfflineNote message="Uploads continue when you have a connection." />}
      <CloudUsageCard />
      <PhoneUsageCard />
      {renderSection(`Not backed up yet · ${unsentMedia.length}`, unsentMedia)}
      {renderSection('Largest clips', largestMedia)}
      {mediaById.size === 0 && (
        <EmptyState
          icon="film"
          title="No clips yet"
          message="Record or import one from the Log, and its size shows here."
        />
      )}
      {menu && (
        <StoredClipMenu
          media={menu.media}
          isVisible={menu.isOpen}
          onClose={() => setMenu({ ...menu, isOpen: false })}
        />
      )}
    </Screen>
  );
}
