import { useEffect, useEffectEvent, useState } from 'react';

import type { Media } from '@/domain/records/log';
import { useSession } from '@/hooks/session/useSession';
import { useRootNavigation } from '@/hooks/useRootNavigation';

/** Returns a function that opens the camera. Once that closes, `onRecorded` receives the last clip, if there is one. */
export function useVideoRecording(onRecorded: (video: Media) => void): () => void {
  const navigation = useRootNavigation();
  const { log, localFiles } = useSession();
  const [earlierMedia, setEarlierMedia] = useState<ReadonlyMap<string, Media> | null>(null);

  const reportRecording = useEffectEvent(() => {
    if (!earlierMedia) return;
    setEarlierMedia(null);
    // A clip that arrived from another device meanwhile has no file here.
    const { filesByMediaId } = localFiles.getState();
    const [lastVideo] = [...log.getState().media.values()]
      .filter(({ id }) => !earlierMedia.has(id) && filesByMediaId.has(id))
      .sort((first, second) => second.createdAt.localeCompare(first.createdAt));
    if (lastVideo) onRecorded(lastVideo);
  });
  useEffect(() => navigation.addListener('focus', () => reportRecording()), [navigation]);

  return () => {
    setEarlierMedia(log.getState().media);
    navigation.navigate('Record');
  };
}
