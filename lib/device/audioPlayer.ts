import { createVideoPlayer } from 'expo-video';

import type { AudioPlayer, AudioPlayerListener } from '@/lib/studio/audioPlayer';

/** On iOS and Android, an expo-video player plays a sound file without a view. */
export function createDeviceAudioPlayer(url: string, { onLoad, onError }: AudioPlayerListener): AudioPlayer {
  const player = createVideoPlayer(url);
  player.loop = true;

  // Either event can be the first at which the duration is known.
  function reportState(): void {
    if (player.status === 'error') onError();
    else if (player.duration > 0) onLoad(player.duration * 1000);
  }
  const subscriptions = [
    player.addListener('sourceLoad', reportState),
    player.addListener('statusChange', reportState),
  ];

  return {
    play(startMs) {
      player.currentTime = startMs / 1000;
      player.play();
    },
    pause: () => player.pause(),
    release() {
      for (const subscription of subscriptions) subscription.remove();
      player.pause();
      player.release();
    },
  };
}
