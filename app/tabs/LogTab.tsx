import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AddMediaSheet } from '@/components/import/AddMediaSheet';
import { ActivityList } from '@/components/log/ActivityList';
import { AddButton } from '@/components/log/AddButton';
import { SkaterSwitcherButton } from '@/components/skaters/SkaterSwitcherButton';
import { StorageMeter } from '@/components/storage/StorageMeter';
import { Button } from '@/components/ui/Button';
import { EmptyState, LoadingState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { BackupNotice } from '@/components/uploads/BackupNotice';
import { spacing } from '@/constants/theme';
import type { Media } from '@/domain/records/log';
import { useLog } from '@/hooks/session/useLog';
import { useSelectedSkater } from '@/hooks/skaters/useSelectedSkater';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { showToast } from '@/hooks/useToast';
import { formatMediaCount } from '@/lib/activities/activityText';
import { selectActivitiesOfSkater } from '@/lib/log/selectors';

const BackupSummary = memo(function BackupSummary(): ReactElement {
  const navigation = useRootNavigation();
  return (
    <View style={styles.summary}>
      <StorageMeter onPress={() => navigation.navigate('Storage')} />
      <BackupNotice />
    </View>
  );
});

function NoActivities(): ReactElement {
  const navigation = useRootNavigation();
  const isDownloaded = useLog((log) => log.isDownloaded);

  if (!isDownloaded) return <LoadingState label="Getting your log…" />;
  return (
    <EmptyState icon="videocam" title="No sessions yet. Record your first one.">
      <Button
        label="Start recording"
        variant="secondary"
        icon="videocam"
        onPress={() => navigation.navigate('Record')}
      />
    </EmptyState>
  );
}

function SkaterActivities({ header }: { header: ReactElement }): ReactElement {
  const skaterId = useSelectedSkater().id;
  const activities = useLog((log) => selectActivitiesOfSkater(log, skaterId));

  if (activities.length === 0) {
    return (
      <Screen header={header}>
        <BackupSummary />
        <NoActivities />
      </Screen>
    );
  }
  return (
    <Screen header={header} layout="fill">
      <ActivityList skaterId={skaterId} activities={activities} header={<BackupSummary />} />
    </Screen>
  );
}

function AddMedia(): ReactElement {
  const navigation = useRootNavigation();
  const [isAdding, setIsAdding] = useState(false);

  // An import is filed under its day of filming, which may be far down the list.
  function announceImport(importedMedia: Media[]): void {
    const activityId = importedMedia[0]?.activityId;
    if (activityId === undefined) return;
    showToast({
      message: `Imported ${formatMediaCount(importedMedia)}`,
      action: { label: 'Open', onPress: () => navigation.navigate('ActivityDetails', { activityId }) },
    });
  }

  return (
    <>
      <AddButton onPress={() => setIsAdding(true)} />
      <AddMediaSheet
        isVisible={isAdding}
        title="Add to the log"
        onImported={announceImport}
        onClose={() => setIsAdding(false)}
      />
    </>
  );
}

export function LogTab(): ReactElement {
  return (
    <View style={styles.tab}>
      <SkaterActivities header={<ScreenHeader title="Log" action={<SkaterSwitcherButton />} />} />
      <AddMedia />
    </View>
  );
}

const styles = StyleSheet.create({
  tab: { flex: 1 },
  summary: { gap: spacing.sm, marginBottom: spacing.xs },
});
