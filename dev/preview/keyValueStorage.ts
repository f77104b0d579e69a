import { createStore, delMany, keys, promisifyRequest, set } from 'idb-keyval';

import type { KeyValueStorage } from '@/lib/session/deviceServices';

/** Uses IndexedDB, because AsyncStorage's browser version is limited to the 5 MB of `localStorage`. */
export function createPreviewKeyValueStorage(): KeyValueStorage {
  const store = createStore('rinkreel-key-value', 'entries');
  return {
    getAllKeys: () => keys<string>(store),
    // One range is read, as AsyncStorage makes one native call, instead of one request per key.
    async multiGet(requestedKeys) {
      if (requestedKeys.length === 0) return [];
      const sortedKeys = [...requestedKeys].sort();
      const range = IDBKeyRange.bound(sortedKeys[0], sortedKeys.at(-1));
      const [storedKeys, values] = await store('readonly', (entries) =>
        Promise.all([promisifyRequest(entries.getAllKeys(range)), promisifyRequest<string[]>(entries.getAll(range))]),
      );
      const valuesByKey = new Map(storedKeys.map((key, index) => [key, values[index]]));
      return requestedKeys.map((key) => [key, valuesByKey.get(key) ?? null]);
    },
    setItem: (key, value) => set(key, value, store),
    multiRemove: (removedKeys) => delMany([...removedKeys], store),
  };
}
