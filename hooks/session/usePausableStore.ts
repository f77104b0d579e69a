import { useLayoutEffect, useMemo } from 'react';
import { createStore, type StoreApi } from 'zustand/vanilla';

/** Returns a view of `source` that reads its current state, but notifies no subscriber while `isPaused`. */
export function usePausableStore<State>(source: StoreApi<State>, isPaused: boolean): StoreApi<State> {
  const notifier = useMemo(() => createStore(source.getState), [source]);

  // As a layout effect, it updates the subscribers before the first paint after a pause.
  useLayoutEffect(() => {
    if (isPaused) return;
    const notifySubscribers = (): void => notifier.setState(source.getState(), true);
    notifySubscribers();
    return source.subscribe(notifySubscribers);
  }, [isPaused, notifier, source]);

  return useMemo(() => ({ ...source, subscribe: notifier.subscribe }), [notifier, source]);
}
