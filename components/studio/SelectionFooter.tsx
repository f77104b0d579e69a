import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/ErrorText';
import { colors, spacing } from '@/constants/theme';
import {
  MAX_CLIP_COUNT,
  MAX_TOTAL_CLIP_DURATION_MS,
  sumClipDurationsMs,
  TOTAL_DURATION_MESSAGE,
} from '@/domain/studio/limits';
import type { StudioClip } from '@/domain/studio/studioClip';
import { formatTime } from '@/lib/playback/timeText';

export function SelectionFooter({ clips, onNext }: { clips: readonly StudioClip[]; onNext: () => void }): ReactElement {
  const totalMs = sumClipDurationsMs(clips);
  const isTooLong = totalMs > MAX_TOTAL_CLIP_DURATION_MS;
  return (
    <>
      {isTooLong && <ErrorText message={TOTAL_DURATION_MESSAGE} />}
      <View style={styles.row}>
        <View aria-live="polite" style={styles.summary}>
          <AppText variant="bodyStrong" isTabular>
            {clips.length} of {MAX_CLIP_COUNT} clips
          </AppText>
          <AppText variant="secondary" color={isTooLong ? colors.danger : colors.textMuted} isTabular>
            {formatTime(totalMs, 0)} of {formatTime(MAX_TOTAL_CLIP_DURATION_MS, 0)}
          </AppText>
        </View>
        <Button label="Next" isDisabled={clips.length === 0 || isTooLong} onPress={onNext} style={styles.next} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  summary: { flexGrow: 1, flexShrink: 1, gap: 2 },
  next: { minWidth: '36%' },
});
