import { useRef, useState } from 'react';

import { getUserMessage } from '@/domain/errors';

export interface AsyncAction<Arguments extends unknown[]> {
  /** Starts the action unless it is running. A failure sets `errorMessage`. */
  run: (...actionArguments: Arguments) => void;
  isRunning: boolean;
  errorMessage: string | null;
  clearError: () => void;
}

export function useAsyncAction<Arguments extends unknown[]>(
  action: (...actionArguments: Arguments) => Promise<unknown>,
  formatError: (error: unknown) => string = getUserMessage,
): AsyncAction<Arguments> {
  const [isRunning, setIsRunning] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  // State changes only at the next render, which a double tap can precede.
  const isLocked = useRef(false);

  async function runAction(...actionArguments: Arguments): Promise<void> {
    if (isLocked.current) return;
    isLocked.current = true;
    setIsRunning(true);
    setErrorMessage(null);
    try {
      await action(...actionArguments);
    } catch (error) {
      setErrorMessage(formatError(error));
    } finally {
      isLocked.current = false;
      setIsRunning(false);
    }
  }

  return {
    run: (...actionArguments) => void runAction(...actionArguments),
    isRunning,
    errorMessage,
    clearError: () => setErrorMessage(null),
  };
}
