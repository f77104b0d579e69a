import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LogDownloadState } from '@/components/log/LogDownloadState';
import { SkaterSwitcherButton } from '@/components/skaters/SkaterSwitcherButton';
import { ExportRow } from '@/components/studio/ExportRow';
import { NewVideoCard } from '@/components/studio/NewVideoCard';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { OfflineNote } from '@/components/ui/Notice';
import { Screen, useBottomInset } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { spacing } from '@/constants/theme';
import { EXPORT_LIFETIME_DAYS } from '@/domain/studio/limits';
import { useIsOnline } from '@/hooks/session/useIsOnline';
import { useLog } from '@/hooks/session/useLog';
import { useSelectedSkater } from '@/hooks/skaters/useSelectedSkater';
import { useStudioClips } from '@/hooks/studio/useStudioClips';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { selectActivitiesOfSkater, selectStudioExportsOfSkater } from '@/lib/log/selectors';

/** The cover pictures come from the latest activities only, so that opening the tab stays fast on a large log. */
const COVER_ACTIVITY_COUNT = 8;

export function StudioTab(): ReactElement {
  const navigation = useRootNavigation();
  const skaterId = useSelectedSkater().id;
  const studioExports = useLog((log) => selectStudioExportsOfSkater(log, skaterId));
  const hasActivities = useLog((log) => selectActivitiesOfSkater(log, skaterId).length > 0);
  const isDownloaded = useLog((log) => log.isDownloaded);
  const recentClips = useStudioClips(COVER_ACTIVITY_COUNT);
  const isOnline = useIsOnline();
  const paddingBottom = useBottomInset() + spacing.xl;
  const header = <ScreenHeader title="Studio" action={<SkaterSwitcherButton />} />;

  if (!hasActivities && studioExports.length === 0) {
    return (
      <Screen header={header}>
        {isDownloaded ? (
          <EmptyState
            icon="film"
            title="Your highlights start here"
            message="Record a session, then turn it into a video to share."
          >
            <Button
              label="Start recording"
              variant="secondary"
              icon="videocam"
              onPress={() => navigation.navigate('Record')}
            />
          </EmptyState>
        ) : (
          <LogDownloadState />
        )}
      </Screen>
    );
  }

  return (
    <Screen header={header} layout="fill">
      <FlashList
        data={studioExports}
        keyExtractor={(studioExport) => studioExport.id}
        contentContainerStyle={{ ...styles.list, paddingBottom }}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <View style={styles.introduction}>
            {!isOnline && <OfflineNote message="You can work on a draft. Exporting needs a connection." />}
            <NewVideoCard coverVideos={[...new Set(recentClips.map((clip) => clip.media))]} />
            <SectionHeader title="Your videos" />
          </View>
        }
        ListEmptyComponent={
          <ListGroup>
            <ListRow
              icon="film"
              title="No videos yet"
              subtitle={`Each one you export stays here for ${EXPORT_LIFETIME_DAYS} days.`}
            />
          </ListGroup>
        }
        renderItem={({ item }) => (
          <ExportRow studioExport={item} onPress={() => navigation.navigate('StudioExport', { exportId: item.id })} />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  introduction: { gap: spacing.md, marginBottom: spacing.sm },
});
