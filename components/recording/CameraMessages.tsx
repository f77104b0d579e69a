import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import type { IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { colors } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { showToast } from '@/hooks/useToast';
import type { Recorder } from '@/lib/recording/recorder';
import type { RecorderNotice } from '@/lib/recording/recorderState';
import type { LiveTracking } from '@/lib/tracking/liveTracking';

import { CameraPill } from './CameraPill';

const NOTICE_TEXTS: Record<RecorderNotice, string> = {
  lowDisk: 'Your phone is almost full. Free some space to record more.',
  interrupted: 'Recording was interrupted. Your clip is saved.',
  clipLost: "That clip wasn't saved. Rinkreel looks for it the next time it starts.",
};

const STATUS_MESSAGES = {
  starting: { icon: 'videocam', text: 'Opening camera…', color: colors.textSecondary },
  saving: { icon: 'download', text: 'Saving clip…', color: colors.text },
  off: { icon: 'eye-off', text: 'Tracking is off. Recording still works.', color: colors.warning },
  noTarget: { icon: 'scan', text: 'Tap the skater to follow', color: colors.accent },
  lost: { icon: 'alert-circle', text: 'Tap skater again', color: colors.warning },
} satisfies Record<string, { icon: IconName; text: string; color: string }>;

/** Says why the last take ended, and what the camera and the tracker are doing. */
export function CameraMessages({ recorder, tracking }: { recorder: Recorder; tracking: LiveTracking }): ReactElement {
  const navigation = useRootNavigation();
  const { phase, notice, isTrackingAvailable } = useStore(recorder.store);
  const trackingStatus = useStore(tracking.store, (state) => state.status);
  const liveStatus = isTrackingAvailable ? trackingStatus : 'off';
  const isLive = phase.status === 'ready' || phase.status === 'recording';
  const status = isLive ? liveStatus : phase.status === 'saving' ? 'saving' : 'starting';
  const noticeText = notice && phase.status !== 'saving' ? NOTICE_TEXTS[notice] : null;

  const statusText = status === 'tracking' ? 'Following' : STATUS_MESSAGES[status].text;
  useAnnouncement(noticeText ? `${noticeText} ${statusText}` : statusText);

  function followNearestSkater(): void {
    if (!tracking.findTarget()) showToast({ message: 'No skater in view. Point the camera at them.', isError: true });
  }

  return (
    <>
      {noticeText && (
        <CameraPill icon="warning" color={colors.warning} text={noticeText}>
          {notice === 'lowDisk' && (
            <IconButton
              icon="chevron-forward"
              variant="overlay"
              accessibilityLabel="Free up space"
              onPress={() => navigation.navigate('Storage')}
            />
          )}
        </CameraPill>
      )}
      {status === 'tracking' ? (
        <IconButton
          icon="contract"
          variant="overlay"
          accessibilityLabel="Stop following"
          onPress={() => tracking.clearTarget()}
          style={styles.stopButton}
        />
      ) : (
        <CameraPill {...STATUS_MESSAGES[status]}>
          {(status === 'noTarget' || status === 'lost') && (
            <IconButton
              icon="locate"
              variant="overlay"
              accessibilityLabel="Follow nearest skater"
              onPress={followNearestSkater}
            />
          )}
          {status === 'off' && phase.status === 'ready' && (
            <IconButton
              icon="refresh"
              variant="overlay"
              accessibilityLabel="Turn tracking on"
              onPress={recorder.restartCamera}
            />
          )}
        </CameraPill>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  stopButton: { alignSelf: 'flex-end' },
});
