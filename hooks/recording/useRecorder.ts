import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import { useAddRehearsal } from '@/hooks/programs/useAddRehearsal';
import { useSession } from '@/hooks/session/useSession';
import { useServices } from '@/hooks/useServices';
import { showErrorToast } from '@/hooks/useToast';
import type { RootParamList } from '@/lib/navigation/routes';
import { ClipSaver } from '@/lib/recording/clipSaver';
import { Recorder } from '@/lib/recording/recorder';

const KEEP_AWAKE_TAG = 'camera';

/** Creates the screen's recorder. It is active while the screen is focused and the app is in the foreground. */
export function useRecorder(params: RootParamList['Record']): { recorder: Recorder; lastMediaId: string | null } {
  const session = useSession();
  const { camera, fileStore, keepAwake } = useServices();
  const addRehearsal = useAddRehearsal();
  const isFocused = useIsFocused();
  const [lastMediaId, setLastMediaId] = useState<string | null>(null);

  const [recorder] = useState(() => {
    const clipSaver = new ClipSaver({
      session,
      fileStore,
      activityId: params?.activityId ?? null,
      async onSaved(media) {
        setLastMediaId(media.id);
        if (params?.rehearsalProgramId) await addRehearsal(params.rehearsalProgramId, media.id);
      },
      onSecondaryError: showErrorToast,
    });
    return new Recorder({ camera, fileStore, clipSaver });
  });

  useEffect(() => {
    if (!isFocused) return;
    recorder.activate().catch(showErrorToast);
    const subscription = AppState.addEventListener('change', (appState) => {
      // iOS continues to capture while it is `inactive`, as under Control Center or a low battery alert.
      if (appState === 'active') recorder.activate().catch(showErrorToast);
      if (appState === 'background') recorder.deactivate();
    });
    return () => {
      subscription.remove();
      recorder.deactivate();
    };
  }, [isFocused, recorder]);

  // A parent waits with the camera ready for minutes, so the screen stays on between takes too.
  const isCameraMounted = useStore(recorder.store, (state) => state.mount !== null);
  useEffect(() => {
    if (!isCameraMounted) return;
    keepAwake.activate(KEEP_AWAKE_TAG).catch(showErrorToast);
    return () => void keepAwake.deactivate(KEEP_AWAKE_TAG).catch(showErrorToast);
  }, [isCameraMounted, keepAwake]);

  return { recorder, lastMediaId };
}
