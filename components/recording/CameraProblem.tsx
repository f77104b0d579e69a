import type { ReactElement } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import type { IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { spacing } from '@/constants/theme';
import { getErrorCode, getUserMessage } from '@/domain/errors';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { showErrorToast } from '@/hooks/useToast';
import type { Recorder } from '@/lib/recording/recorder';
import type { RecorderPhase } from '@/lib/recording/recorderState';

type ProblemPhase = Extract<RecorderPhase, { status: 'needsPermission' | 'startFailed' | 'saveFailed' }>;

interface Problem {
  icon: IconName;
  title: string;
  message: string;
  actions: { label: string; onPress: () => Promise<void> | void }[];
}

const PERMISSION_REASON = 'The camera films the skating, and the microphone picks up the music to match rehearsals.';

export function isProblemPhase(phase: RecorderPhase): phase is ProblemPhase {
  return phase.status === 'needsPermission' || phase.status === 'startFailed' || phase.status === 'saveFailed';
}

function describeProblem(phase: ProblemPhase, recorder: Recorder, openStorage: () => void): Problem {
  if (phase.status === 'startFailed') {
    return {
      icon: 'videocam-off',
      title: "The camera didn't start",
      message: 'Another app or a call may be using it.',
      actions: [{ label: 'Retry', onPress: recorder.restartCamera }],
    };
  }
  if (phase.status === 'saveFailed') {
    const retryAction = { label: 'Retry', onPress: () => recorder.retrySave() };
    const isDiskFull = getErrorCode(phase.error) === 'diskFull';
    return {
      icon: 'alert-circle',
      title: "Your clip isn't saved yet",
      message: `${getUserMessage(phase.error)} If you close the camera, Rinkreel tries again the next time it starts.`,
      actions: isDiskFull ? [retryAction, { label: 'Free up space', onPress: openStorage }] : [retryAction],
    };
  }
  const requestPermission = (): Promise<void> => recorder.requestPermission();
  if (phase.permission === 'undetermined') {
    const actions = [{ label: 'Continue', onPress: requestPermission }];
    return { icon: 'videocam', title: 'Camera and microphone', message: PERMISSION_REASON, actions };
  }
  const openSettings = { label: 'Open Settings', onPress: () => Linking.openSettings() };
  return {
    icon: 'lock-closed',
    title: 'Allow the camera and microphone',
    message: `${PERMISSION_REASON} Rinkreel needs both to record.`,
    actions:
      phase.permission === 'denied'
        ? [{ label: 'Allow access', onPress: requestPermission }, openSettings]
        : [openSettings],
  };
}

interface CameraProblemProps {
  phase: ProblemPhase;
  recorder: Recorder;
  onClose: () => void;
}

/** Replaces the camera when recording cannot continue without the user. */
export function CameraProblem({ phase, recorder, onClose }: CameraProblemProps): ReactElement {
  const navigation = useRootNavigation();
  const insets = useSafeAreaInsets();
  const { actions, ...description } = describeProblem(phase, recorder, () => navigation.navigate('Storage'));
  return (
    <>
      <Screen>
        <EmptyState {...description}>
          <View style={styles.actions}>
            {actions.map(({ label, onPress }, index) => (
              <Button
                key={label}
                label={label}
                variant={index === 0 ? 'primary' : 'secondary'}
                onPress={() => void onPress()?.catch(showErrorToast)}
                style={styles.action}
              />
            ))}
          </View>
        </EmptyState>
      </Screen>
      <IconButton
        icon="close"
        variant="overlay"
        accessibilityLabel="Close camera"
        onPress={onClose}
        style={[styles.closeButton, { top: insets.top + spacing.md, left: insets.left + spacing.lg }]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
  closeButton: { position: 'absolute' },
});
