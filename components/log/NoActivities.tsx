import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { spacing } from '@/constants/theme';
import { useMediaImport } from '@/hooks/import/useMediaImport';
import { useImportAnnouncement } from '@/hooks/log/useImportAnnouncement';
import { useLog } from '@/hooks/session/useLog';
import { useRootNavigation } from '@/hooks/useRootNavigation';

import { ADD_BUTTON_SIZE } from './AddButton';
import { LogDownloadState } from './LogDownloadState';

export function NoActivities(): ReactElement {
  const navigation = useRootNavigation();
  const importMedia = useMediaImport();
  const announceImport = useImportAnnouncement();
  const isDownloaded = useLog((log) => log.isDownloaded);

  if (!isDownloaded) return <LogDownloadState />;
  return (
    <View style={styles.state}>
      <EmptyState icon="videocam" title="No sessions yet. Record your first one.">
        <View style={styles.actions}>
          <Button
            label="Record now"
            variant="accent"
            onPress={() => navigation.navigate('Record')}
            style={styles.action}
          />
          <Button
            label="Pick videos"
            variant="secondary"
            onPress={() => importMedia().then(announceImport)}
            style={styles.action}
          />
        </View>
      </EmptyState>
    </View>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, paddingBottom: ADD_BUTTON_SIZE - spacing.lg },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
});
