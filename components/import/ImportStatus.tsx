import type { ReactNode } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { colors, radii, spacing } from '@/constants/theme';
import { clearImportFailures, useImportState } from '@/hooks/import/useMediaImport';
import { useAndroidBack } from '@/hooks/useAndroidBack';

/** Shows an import's progress, then the files that it refused. It is no modal, which iOS would drop under a picker. */
export function ImportStatus(): ReactNode {
  const { progressText, failures } = useImportState();
  const paddingTop = useSafeAreaInsets().top + spacing.sm;
  useAndroidBack(failures.length > 0, clearImportFailures);

  if (progressText !== null) {
    return (
      <View pointerEvents="none" style={[styles.host, { paddingTop }]}>
        <Card aria-live="polite" style={[styles.card, styles.progress]}>
          <ActivityIndicator color={colors.accent} aria-hidden />
          <AppText variant="secondaryStrong">{progressText}</AppText>
        </Card>
      </View>
    );
  }

  if (failures.length === 0) return null;
  return (
    <View aria-modal style={[styles.host, styles.backdrop, { paddingTop }]}>
      <Card style={[styles.card, styles.failures]}>
        <AppText variant="heading" role="heading">
          Not imported
        </AppText>
        <ScrollView contentContainerStyle={styles.list}>
          {failures.map(({ fileName, message }, failureIndex) => (
            <Notice key={failureIndex} tone="error" title={fileName} message={message} />
          ))}
        </ScrollView>
        <Button label="OK" variant="secondary" onPress={clearImportFailures} />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, alignItems: 'center', padding: spacing.lg },
  backdrop: { justifyContent: 'center', backgroundColor: colors.backdrop },
  card: { borderColor: colors.borderStrong, backgroundColor: colors.sheet },
  progress: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.md, borderRadius: radii.pill },
  failures: { alignSelf: 'stretch', maxHeight: '80%' },
  list: { gap: spacing.sm },
});
