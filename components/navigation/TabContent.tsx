import { useNavigationState } from '@react-navigation/native';
import { useDeferredValue, type ReactElement, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { LogStoreContext } from '@/hooks/session/useLog';
import { usePausableStore } from '@/hooks/session/usePausableStore';
import { useSession } from '@/hooks/session/useSession';
import { SettingsContext } from '@/hooks/session/useSetting';

/**
 * Keeps a hidden tab from delaying the visible screen. It renders a change of skater at low priority, so that it is
 * ready when selected, and renders a change of the log only once it is selected.
 */
export function TabContent({ routeKey, children }: { routeKey: string; children: ReactNode }): ReactElement {
  const session = useSession();
  // The selected tab stays current below a pushed screen, because the back gesture reveals it before it has focus.
  const isHidden = useNavigationState(({ routes, index }) => routes[index]?.key !== routeKey);
  const logStore = usePausableStore(session.log, isHidden);
  const settings = useStore(session.settings.store);
  const deferredSettings = useDeferredValue(settings);
  return (
    <LogStoreContext value={logStore}>
      <SettingsContext value={isHidden ? deferredSettings : settings}>{children}</SettingsContext>
    </LogStoreContext>
  );
}
