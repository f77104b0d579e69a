import { useStore } from 'zustand';

import { useSession } from './useSession';

export interface LocalCopy {
  isOnPhone: boolean;
  isKept: boolean;
  /** Null unless the original is being downloaded. */
  downloadFraction: number | null;
}

/** The state of a Media's original on this device. `mediaFiles.setKeptOnPhone` and `getLocalUri` change it. */
export function useLocalCopy(mediaId: string): LocalCopy {
  const { localFiles, mediaFiles } = useSession();
  const file = useStore(localFiles, ({ filesByMediaId }) => filesByMediaId.get(mediaId));
  const downloadFraction = useStore(mediaFiles.downloads, (fractions) => fractions[mediaId] ?? null);
  return { isOnPhone: file !== undefined, isKept: file?.isKept ?? false, downloadFraction };
}
