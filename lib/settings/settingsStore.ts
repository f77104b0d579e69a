import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AccountStorage } from '@/lib/sync/accountStorage';

const SETTINGS_SECTION = 'settings';
const SETTINGS_NAME = 'current';

const settingsSchema = z.object({
  /** May name a deleted skater. */
  selectedSkaterId: z.string().nullable().default(null),
  isWifiOnly: z.boolean().default(false),
  isStorageSaverEnabled: z.boolean().default(false),
});

/** One account's preferences on this device. They do not sync. */
export type Settings = z.infer<typeof settingsSchema>;

export interface SettingsStore {
  store: StoreApi<Settings>;
  /** Applies `changes` at once. After a rejection they last until the session closes. */
  update(changes: Partial<Settings>): Promise<void>;
}

export async function loadSettings(storage: AccountStorage): Promise<SettingsStore> {
  const { valuesByName } = await storage.readSection(SETTINGS_SECTION, settingsSchema);
  const store = createStore<Settings>(() => valuesByName.get(SETTINGS_NAME) ?? settingsSchema.parse({}));
  return {
    store,
    update(changes) {
      store.setState(changes);
      return storage.write(SETTINGS_SECTION, SETTINGS_NAME, store.getState());
    },
  };
}
