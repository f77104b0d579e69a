import { createVideoPlayer, type VideoPlayer } from 'expo-video';

import type { FrameExtractor } from '@/lib/playback/frameExtractor';

const LOAD_TIMEOUT_MS = 30_000;

function waitUntilLoaded(player: VideoPlayer): Promise<void> {
  return new Promise((resolve, reject) => {
    const timeout = setTimeout(
      () => settlePromise(`The video did not load within ${LOAD_TIMEOUT_MS} ms`),
      LOAD_TIMEOUT_MS,
    );
    const subscription = player.addListener('statusChange', ({ status, error }) =>
      handleStatus(status, error?.message),
    );

    function settlePromise(errorMessage?: string): void {
      clearTimeout(timeout);
      subscription.remove();
      if (errorMessage === undefined) resolve();
      else reject(new Error(errorMessage));
    }

    function handleStatus(status: VideoPlayer['status'], errorMessage = 'The video failed to load'): void {
      if (status === 'readyToPlay') settlePromise();
      if (status === 'error') settlePromise(errorMessage);
    }

    handleStatus(player.status);
  });
}

/** Extracts through expo-video, because expo-video-thumbnails returns only keyframes on Android. */
export function createDeviceFrameExtractor(): FrameExtractor {
  return {
    async extractFrames({ uri, timesMs, maxSize }) {
      const player = createVideoPlayer({ uri });
      try {
        // iOS returns no frames until the video has loaded.
        await waitUntilLoaded(player);
        const timesSeconds = timesMs.map((timeMs) => timeMs / 1000);
        const frames = await player.generateThumbnailsAsync(timesSeconds, { maxWidth: maxSize, maxHeight: maxSize });
        if (frames.length !== timesMs.length) {
          throw new Error(`Expected ${timesMs.length} frames, received ${frames.length}`);
        }
        return frames;
      } finally {
        player.release();
      }
    },
  };
}
