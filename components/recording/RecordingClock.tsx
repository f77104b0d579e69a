import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { OverlayText } from '@/components/playback/OverlayText';
import { Icon } from '@/components/ui/Icon';
import { colors, radii, spacing } from '@/constants/theme';
import { formatCount } from '@/domain/formatting';
import { useElapsedMs } from '@/hooks/recording/useElapsedMs';
import { useIsOnline } from '@/hooks/session/useIsOnline';
import { useLog } from '@/hooks/session/useLog';
import { useUnsentWork } from '@/hooks/session/useUnsentWork';
import { formatTime } from '@/lib/playback/timeText';
import {
  computeRemainingMinutes,
  MAX_CLIP_DURATION_MS,
  type RecordingProfile,
} from '@/lib/recording/recordingProfiles';

interface RecordingClockProps {
  /** Null between takes. */
  startedAtMs: number | null;
  profile: RecordingProfile;
}

function describeCloudSpace(minutes: number, isOnline: boolean): string {
  if (minutes === 0) return 'Cloud storage is full. Clips are saved on this phone.';
  return `${isOnline ? '' : 'Offline. '}Cloud storage has room for ${formatCount(minutes, 'minute')} of video.`;
}

/** The elapsed time of the take, and how much more video fits in the cloud. */
export function RecordingClock({ startedAtMs, profile }: RecordingClockProps): ReactElement {
  const elapsedMs = useElapsedMs(startedAtMs);
  const account = useLog((log) => log.account);
  const { clipBytes } = useUnsentWork();
  const isOnline = useIsOnline();

  // The earlier clips of a long take are already counted as unsent or used bytes.
  const unsavedMs = elapsedMs % MAX_CLIP_DURATION_MS;
  const minutes =
    account && computeRemainingMinutes(account.quotaBytes - account.usedBytes - clipBytes, unsavedMs, profile);
  const color = minutes === 0 ? colors.warning : colors.text;

  return (
    <View pointerEvents="none" style={styles.clock}>
      {startedAtMs !== null && (
        <View style={[styles.pill, styles.elapsed]}>
          <OverlayText role="timer" variant="heading">
            {formatTime(elapsedMs, 0)}
          </OverlayText>
        </View>
      )}
      {minutes !== null && (
        <View accessible role="status" aria-label={describeCloudSpace(minutes, isOnline)} style={styles.pill}>
          <Icon name={isOnline ? 'cloud' : 'cloud-offline'} size={14} color={color} />
          <OverlayText color={color}>
            {minutes === 0 ? 'Full · saves on phone' : `${isOnline ? '' : 'Offline · '}${minutes} min left`}
          </OverlayText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  clock: { alignItems: 'center', gap: spacing.xs },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.overlayPanel,
  },
  elapsed: { paddingHorizontal: spacing.lg, backgroundColor: colors.action },
});
