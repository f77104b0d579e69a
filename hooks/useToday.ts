import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { getToday } from '@/domain/calendarDates';

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Returns today's calendar date, and updates when the app returns to the foreground on a later day. */
export function useToday(): string {
  return useSyncExternalStore(subscribeToAppState, getToday);
}
