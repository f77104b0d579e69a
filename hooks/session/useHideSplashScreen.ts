import { hide } from 'expo-splash-screen';
import { useEffect } from 'react';

/** Hides the splash screen, which the entry point keeps visible, once `isReady` is true. */
export function useHideSplashScreen(isReady: boolean): void {
  useEffect(() => {
    if (isReady) hide();
  }, [isReady]);
}
