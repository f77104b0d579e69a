import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

export interface PreviewPlayback {
  /** True while the clips or the music alone are playing. */
  isActive: boolean;
  clipIndex: number | null;
  /** Null stops playback. */
  playClip(clipIndex: number | null): void;
  playMusic(): void;
  stop(): void;
}

/** What the editor is playing. It stops when the app leaves the foreground, where the players pause by themselves. */
export function usePreviewPlayback(): PreviewPlayback {
  const [target, setTarget] = useState<number | 'music' | null>(null);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') setTarget(null);
    });
    return () => subscription.remove();
  }, []);

  return {
    isActive: target !== null,
    clipIndex: typeof target === 'number' ? target : null,
    playClip: setTarget,
    playMusic: () => setTarget('music'),
    stop: () => setTarget(null),
  };
}
