import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { colors, spacing } from '@/constants/theme';
import { useElapsedMs } from '@/hooks/recording/useElapsedMs';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { estimateProgress } from '@/lib/segmentation/progressEstimate';

const TITLE = 'Finding jumps and spins…';

interface AutoSegmentProgressProps {
  startedAtMs: number;
  videoDurationMs: number;
}

export function AutoSegmentProgress({ startedAtMs, videoDurationMs }: AutoSegmentProgressProps): ReactElement {
  const elapsedMs = useElapsedMs(startedAtMs);
  useAnnouncement(TITLE);
  return (
    <Card>
      <View style={styles.row}>
        <ActivityIndicator aria-hidden color={colors.accent} />
        <View style={styles.text}>
          <AppText variant="bodyStrong">{TITLE}</AppText>
          <AppText variant="secondary" color={colors.textMuted}>
            You can leave this screen meanwhile.
          </AppText>
        </View>
      </View>
      <ProgressBar fraction={estimateProgress(elapsedMs, videoDurationMs)} accessibilityLabel="Auto-segment progress" />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: 2 },
});
