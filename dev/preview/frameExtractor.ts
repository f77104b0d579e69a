import type { FrameExtractor } from '@/lib/playback/frameExtractor';

/** A seek within the displayed frame presents no new one. */
const FRAME_TIMEOUT_MS = 500;

function waitForEvent(video: HTMLVideoElement, eventName: 'loadeddata' | 'seeked'): Promise<void> {
  return new Promise((resolve, reject) => {
    video.addEventListener(eventName, () => resolve(), { once: true });
    video.onerror = () => reject(new Error(`The video failed before ${eventName}: ${video.error?.message}`));
  });
}

/** The `seeked` event can precede the new frame, and a canvas would then draw the previous one. */
async function seekToFrame(video: HTMLVideoElement, timeMs: number): Promise<void> {
  const framePresented = new Promise((resolve) => video.requestVideoFrameCallback(resolve));
  video.currentTime = timeMs / 1000;
  await waitForEvent(video, 'seeked');
  await Promise.race([framePresented, new Promise((resolve) => setTimeout(resolve, FRAME_TIMEOUT_MS))]);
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
      await seekToFrame(video, timeMs);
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
