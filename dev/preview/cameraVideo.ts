import { createStore, get, set } from 'idb-keyval';

/** Keeps the download out of the launch. */
const PRELOAD_DELAY_MS = 1500;

async function loadVideo(videoUrl: string): Promise<Blob> {
  const store = createStore('rinkreel-camera', 'videos');
  const storedVideo = await get<Blob>(videoUrl, store);
  if (storedVideo && !navigator.onLine) return storedVideo;

  const response = await fetch(videoUrl);
  if (!response.ok) throw new Error(`videoUrl ${videoUrl} returned HTTP status ${response.status}`);
  const video = await response.blob();
  await set(videoUrl, video, store);
  return video;
}

/** Stores the video at `videoUrl`, so that the camera works offline. Returns a function that gets its object URL. */
export function preloadCameraVideo(videoUrl: string): () => Promise<string> {
  let objectUrl: string | undefined;
  const getObjectUrl = async (): Promise<string> => (objectUrl ??= URL.createObjectURL(await loadVideo(videoUrl)));
  setTimeout(() => void Promise.allSettled([getObjectUrl()]), PRELOAD_DELAY_MS);
  return getObjectUrl;
}
