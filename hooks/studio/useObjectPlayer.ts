import { useEvent } from 'expo';
import { useVideoPlayer, type VideoPlayer } from 'expo-video';
import { useState } from 'react';

import { useObjectUrl } from './useObjectUrl';

export interface ObjectPlayer {
  player: VideoPlayer;
  state: 'loading' | 'ready' | 'failed';
  /** Requests the URL and loads it again. */
  reload(): void;
}

/** A player that streams the stored video `key`. */
export function useObjectPlayer(key: string): ObjectPlayer {
  const [reloadCount, setReloadCount] = useState(0);
  const url = useObjectUrl(key, reloadCount);
  const player = useVideoPlayer(url.state === 'ready' ? url.value : null);
  // The events only trigger a render. Their payloads could belong to the previous player.
  useEvent(player, 'statusChange');
  useEvent(player, 'sourceLoad');

  const { status, duration } = player;
  const hasFailed = url.state === 'failed' || status === 'error';
  // `status` returns to loading during a seek, and is idle at the end.
  const state = hasFailed ? 'failed' : duration > 0 ? 'ready' : 'loading';
  return { player, state, reload: () => setReloadCount((count) => count + 1) };
}
