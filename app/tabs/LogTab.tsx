import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AddMediaSheet } from '@/components/import/AddMediaSheet';
import { ActivityList } from '@/components/log/ActivityList';
import { AddButton } from '@/components/log/AddButton';
import { NoActivities } from '@/components/log/NoActivities';
import { SkaterSwitcherButton } from '@/components/skaters/SkaterSwitcherButton';
import { StorageMeter } from '@/components/storage/StorageMeter';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { BackupNotice } from '@/components/uploads/BackupNotice';
import { spacing } from '@/constants/theme';
import { useImportAnnouncement } from '@/hooks/log/useImportAnnouncement';
import { useLog } from '@/hooks/session/useLog';
import { useSelectedSkater } from '@/hooks/skaters/useSelectedSkater';
import { useRootNavigation } from '@/hooks/useRootNavigation';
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

function AddMediaControl(): ReactElement {
  const announceImport = useImportAnnouncement();
  const [isAdding, setIsAdding] = useState(false);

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
      <AddMediaControl />
    </View>
  );
}

const styles = StyleSheet.create({
  tab: { flex: 1 },
  summary: { gap: spacing.sm, marginBottom: spacing.xs },
});
