import { createStore, delMany, getMany, keys, set } from 'idb-keyval';

import type { KeyValueStorage } from '@/lib/session/deviceServices';

/** Uses IndexedDB, because AsyncStorage's browser version is limited to the 5 MB of `localStorage`. */
export function createPreviewKeyValueStorage(): KeyValueStorage {
  const store = createStore('rinkreel-key-value', 'entries');
  return {
    getAllKeys: () => keys<string>(store),
    async multiGet(requestedKeys) {
      const values = await getMany<string | undefined>([...requestedKeys], store);
      return requestedKeys.map((key, index) => [key, values[index] ?? null]);
    },
    setItem: (key, value) => set(key, value, store),
    multiRemove: (removedKeys) => delMany([...removedKeys], store),
  };
}
