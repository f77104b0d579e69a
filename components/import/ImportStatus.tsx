import type { ReactNode } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { colors, radii, spacing } from '@/constants/theme';
import { clearImportFailures, useImportState } from '@/hooks/import/useMediaImport';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAndroidBack } from '@/hooks/useAndroidBack';

const FAILURES_TITLE = 'Not imported';

/** Shows an import's progress, then the files that it skipped. It is not a Modal, which iOS would drop under a picker. */
export function ImportStatus(): ReactNode {
  const { progressText, failures } = useImportState();
  useAndroidBack(failures.length > 0, clearImportFailures);
  useAnnouncement(progressText ?? (failures.length > 0 ? FAILURES_TITLE : null));

  if (progressText !== null) {
    return (
      <View pointerEvents="none" style={[styles.host, styles.progressHost]}>
        <Card style={[styles.card, styles.progress]}>
          <ActivityIndicator color={colors.accent} aria-hidden />
          <AppText variant="secondaryStrong" style={styles.progressText}>
            {progressText}
          </AppText>
        </Card>
      </View>
    );
  }

  if (failures.length === 0) return null;
  return (
    <View role="alertdialog" aria-modal aria-label={FAILURES_TITLE} style={[styles.host, styles.backdrop]}>
      <Card style={[styles.card, styles.failures]}>
        <AppText variant="heading" role="heading">
          {FAILURES_TITLE}
        </AppText>
        <ScrollView contentContainerStyle={styles.list}>
          {failures.map(({ fileName, message, existingMedia }, failureIndex) => (
            <Notice key={failureIndex} tone={existingMedia ? 'info' : 'error'} title={fileName} message={message} />
          ))}
        </ScrollView>
        <Button label="OK" variant="secondary" onPress={clearImportFailures} />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  host: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center', padding: spacing.lg },
  // At about the height of a toast: above the tab bar and the Log's add button.
  progressHost: { bottom: '23%', justifyContent: 'flex-end' },
  backdrop: { backgroundColor: colors.backdrop },
  card: { borderColor: colors.borderStrong, backgroundColor: colors.sheet },
  progress: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.md, borderRadius: radii.pill },
  progressText: { flexShrink: 1 },
  failures: { alignSelf: 'stretch', maxHeight: '80%' },
  list: { gap: spacing.sm },
});
