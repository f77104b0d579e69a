import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AccountStorage } from '@/lib/sync/accountStorage';

const DRAFT_SECTION = 'drafts';

/** Unfinished form input by name, as JSON values. It survives a restart and does not sync. */
export interface DraftStore {
  store: StoreApi<Readonly<Record<string, unknown>>>;
  /** Applies at once. After a rejection the draft lasts until the session closes. */
  save(name: string, value: unknown): Promise<void>;
  remove(name: string): Promise<void>;
}

export async function loadDrafts(storage: AccountStorage): Promise<DraftStore> {
  const { valuesByName } = await storage.readSection(DRAFT_SECTION, z.unknown());
  const store = createStore<Readonly<Record<string, unknown>>>(() => Object.fromEntries(valuesByName));
  return {
    store,
    save(name, value) {
      store.setState({ [name]: value });
      return storage.write(DRAFT_SECTION, name, value);
    },
    remove(name) {
      store.setState({ [name]: undefined });
      return storage.remove(DRAFT_SECTION, [name]);
    },
  };
}
