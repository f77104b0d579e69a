import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { spacing } from '@/constants/theme';
import { useMediaImport } from '@/hooks/import/useMediaImport';
import { useImportAnnouncement } from '@/hooks/log/useImportAnnouncement';
import { useLog } from '@/hooks/session/useLog';
import { useRootNavigation } from '@/hooks/useRootNavigation';

import { ADD_BUTTON_SIZE } from './AddButton';
import { LogDownloadState } from './LogDownloadState';

/** In a wider box, the title wraps with a single word on its second line. */
const MAX_WIDTH = 288;

function EmptyLog(): ReactElement {
  const navigation = useRootNavigation();
  const importMedia = useMediaImport();
  const announceImport = useImportAnnouncement();
  return (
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
  );
}

export function NoActivities(): ReactElement {
  const isDownloaded = useLog((log) => log.isDownloaded);
  const maxWidth = MAX_WIDTH * useWindowDimensions().fontScale;
  return <View style={[styles.state, { maxWidth }]}>{isDownloaded ? <EmptyLog /> : <LogDownloadState />}</View>;
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, width: '100%', alignSelf: 'center', paddingBottom: ADD_BUTTON_SIZE - spacing.lg },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
});
