import { useCallback } from 'react';

import { type AsyncValue, useAsyncValue } from '@/hooks/session/useAsyncValue';
import { useIsOnline } from '@/hooks/session/useIsOnline';
import { useServices } from '@/hooks/useServices';

/** The download URL of the stored object `key`. It is requested again when the connection or `reloadCount` changes. */
export function useObjectUrl(key: string, reloadCount = 0): AsyncValue<string> {
  const { mediaStore } = useServices();
  const isOnline = useIsOnline();
  const loadUrl = useCallback(() => mediaStore.getUrl(key), [key, mediaStore]);
  return useAsyncValue(`${key} ${reloadCount}`, `${isOnline}`, loadUrl);
}
