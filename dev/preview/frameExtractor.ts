import type { FrameExtractor } from '@/lib/playback/frameExtractor';

function waitForEvent(video: HTMLVideoElement, eventName: 'loadeddata' | 'seeked'): Promise<void> {
  return new Promise((resolve, reject) => {
    video.addEventListener(eventName, () => resolve(), { once: true });
    video.onerror = () => reject(new Error(`The video failed before ${eventName}: ${video.error?.message}`));
  });
}

/** Returns the frames of the video at `uri` as JPEG data URLs of at most `maxSize` pixels on the long side. */
export async function captureVideoFrames(uri: string, timesMs: readonly number[], maxSize: number): Promise<string[]> {
  const video = Object.assign(document.createElement('video'), { crossOrigin: 'anonymous', muted: true, src: uri });
  try {
    await waitForEvent(video, 'loadeddata');
    const scale = Math.min(1, maxSize / Math.max(video.videoWidth, video.videoHeight));
    const canvas = Object.assign(document.createElement('canvas'), {
      width: Math.round(video.videoWidth * scale),
      height: Math.round(video.videoHeight * scale),
    });
    const dataUrls: string[] = [];
    for (const timeMs of timesMs) {
      video.currentTime = timeMs / 1000;
      await waitForEvent(video, 'seeked');
      canvas.getContext('2d')?.drawImage(video, 0, 0, canvas.width, canvas.height);
      dataUrls.push(canvas.toDataURL('image/jpeg', 0.92));
    }
    return dataUrls;
  } finally {
    // A browser keeps a limited number of decoders, and frees this one only when the source is removed.
    video.removeAttribute('src');
    video.load();
  }
}

export function createPreviewFrameExtractor(): FrameExtractor {
  return {
    async extractFrames({ uri, timesMs, maxSize }) {
      return (await captureVideoFrames(uri, timesMs, maxSize)).map((dataUrl) => ({ uri: dataUrl }));
    },
  };
}
