import { useEffect, useRef, useState } from 'react';

import { useServices } from '@/hooks/useServices';
import type { AudioPlayer } from '@/lib/studio/audioPlayer';

import { useObjectUrl } from './useObjectUrl';

export type MusicStatus = { state: 'loading' | 'failed' } | { state: 'ready'; durationMs: number };

/** Streams the stored music `key` from `playFromMs`. With a null `playFromMs` it is paused. */
export function useMusicPlayer(key: string, playFromMs: number | null): MusicStatus {
  const { createAudioPlayer } = useServices();
  const urlRequest = useObjectUrl(key);
  const url = urlRequest.state === 'ready' ? urlRequest.value : null;
  const player = useRef<AudioPlayer | null>(null);
  const [status, setStatus] = useState<MusicStatus>({ state: 'loading' });

  useEffect(() => {
    if (url === null) return;
    player.current = createAudioPlayer(url, {
      onLoad: (durationMs) => setStatus({ state: 'ready', durationMs }),
      onError: () => setStatus({ state: 'failed' }),
    });
    return () => {
      player.current?.release();
      player.current = null;
      setStatus({ state: 'loading' });
    };
  }, [createAudioPlayer, url]);

  useEffect(() => {
    if (playFromMs === null) player.current?.pause();
    else if (status.state === 'ready') player.current?.play(playFromMs);
  }, [playFromMs, status.state]);

  return urlRequest.state === 'failed' ? { state: 'failed' } : status;
}
