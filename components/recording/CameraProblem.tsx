import type { ReactElement } from 'react';
import { Linking } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import type { IconName } from '@/components/ui/Icon';
import { Screen } from '@/components/ui/Screen';
import { getUserMessage } from '@/domain/errors';
import { showErrorToast } from '@/hooks/useToast';
import type { Recorder } from '@/lib/recording/recorder';
import type { RecorderPhase } from '@/lib/recording/recorderState';

type ProblemPhase = Extract<RecorderPhase, { status: 'needsPermission' | 'startFailed' | 'saveFailed' }>;

interface Problem {
  icon: IconName;
  title: string;
  message: string;
  actions: { label: string; run: () => Promise<void> | void }[];
}

const PERMISSION_REASON = 'The camera films the skating, and the microphone picks up the music to match rehearsals.';

export function isProblemPhase(phase: RecorderPhase): phase is ProblemPhase {
  return phase.status === 'needsPermission' || phase.status === 'startFailed' || phase.status === 'saveFailed';
}

function describeProblem(phase: ProblemPhase, recorder: Recorder): Problem {
  if (phase.status === 'startFailed') {
    return {
      icon: 'videocam-off',
      title: "The camera didn't start",
      message: 'Another app or a call may be using it.',
      actions: [{ label: 'Retry', run: recorder.restartCamera }],
    };
  }
  if (phase.status === 'saveFailed') {
    return {
      icon: 'alert-circle',
      title: "Your clip isn't saved yet",
      message: `${getUserMessage(phase.error)} If you close the camera, Rinkreel tries again the next time it starts.`,
      actions: [{ label: 'Retry', run: () => recorder.retrySave() }],
    };
  }
  const request = (): Promise<void> => recorder.requestPermission();
  if (phase.permission === 'undetermined') {
    const actions = [{ label: 'Continue', run: request }];
    return { icon: 'videocam', title: 'Camera and microphone', message: PERMISSION_REASON, actions };
  }
  const openSettings = { label: 'Open Settings', run: () => Linking.openSettings() };
  return {
    icon: 'lock-closed',
    title: 'Allow the camera and microphone',
    message: `${PERMISSION_REASON} Rinkreel needs both to record.`,
    actions: phase.permission === 'denied' ? [{ label: 'Allow access', run: request }, openSettings] : [openSettings],
  };
}

interface CameraProblemProps {
  phase: ProblemPhase;
  recorder: Recorder;
  onClose: () => void;
}

/** Takes the camera's place when recording cannot go on without the user. */
export function CameraProblem({ phase, recorder, onClose }: CameraProblemProps): ReactElement {
  const { actions, ...description } = describeProblem(phase, recorder);
  return (
    <Screen>
      <EmptyState {...description}>
        {actions.map(({ label, run }, index) => (
          <Button
            key={label}
            label={label}
            variant={index === 0 ? 'primary' : 'secondary'}
            onPress={() => void run()?.catch(showErrorToast)}
          />
        ))}
        <Button label="Close camera" variant="plain" onPress={onClose} />
      </EmptyState>
    </Screen>
  );
}
