import type { AudioPlayer, AudioPlayerListener } from '@/lib/studio/audioPlayer';

export function createPreviewAudioPlayer(url: string, { onLoad, onError }: AudioPlayerListener): AudioPlayer {
  const audio = new Audio(url);
  const abortController = new AbortController();
  const { signal } = abortController;
  audio.loop = true;
  audio.addEventListener('loadedmetadata', () => onLoad(audio.duration * 1000), { signal });
  audio.addEventListener('error', () => onError(), { signal });

  return {
    play(startMs) {
      audio.currentTime = startMs / 1000;
      // The promise rejects when `pause` comes first. A real failure also fires the error event.
      void Promise.allSettled([audio.play()]);
    },
    pause: () => audio.pause(),
    release() {
      abortController.abort();
      audio.pause();
    },
  };
}
