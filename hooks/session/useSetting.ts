import { createContext, useCallback, useContext } from 'react';
import { useStore } from 'zustand';

import { showErrorToast } from '@/hooks/useToast';
import type { Settings } from '@/lib/settings/settingsStore';

import { useSession } from './useSession';

/** Replaces the session's current settings in a part of the tree. */
export const SettingsContext = createContext<Settings | null>(null);

/** Like `useState`, for one persisted setting of the signed-in account. A failed save shows a toast. */
export function useSetting<Name extends keyof Settings>(name: Name): [Settings[Name], (value: Settings[Name]) => void] {
  const { settings } = useSession();
  const providedSettings = useContext(SettingsContext);
  const value = useStore(settings.store, (currentSettings) => (providedSettings ?? currentSettings)[name]);
  const setValue = useCallback(
    (newValue: Settings[Name]) => void settings.update({ [name]: newValue }).catch(showErrorToast),
    [name, settings],
  );
  return [value, setValue];
}
