import { useId, useLayoutEffect } from 'react';
import { create } from 'zustand';

import { getUserMessage } from '@/domain/errors';

export interface Toast {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
}

interface ToastState {
  toast: Toast | null;
  /** The mounted outlets in mounting order: the app's, then one for each open sheet. */
  outletIds: string[];
  /** `outletIds` at the time of `showToast`. A sheet that opens later does not take the toast over. */
  eligibleOutletIds: string[];
}

const useToastStore = create<ToastState>(() => ({ toast: null, outletIds: [], eligibleOutletIds: [] }));

/** Replaces the current toast. */
export function showToast(toast: Toast): void {
  useToastStore.setState(({ outletIds }) => ({ toast, eligibleOutletIds: outletIds }));
}

export function showErrorToast(error: unknown): void {
  showToast({ message: getUserMessage(error), isError: true });
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}

export function useCurrentToast(): Toast | null {
  return useToastStore((state) => state.toast);
}

function selectActiveOutletId({ outletIds, eligibleOutletIds }: ToastState): string | undefined {
  return outletIds.filter((id) => eligibleOutletIds.includes(id)).at(-1) ?? outletIds[0];
}

/** Registers the calling component as an outlet, and returns the current toast if that outlet must render it. */
export function useToastOutlet(): Toast | null {
  const outletId = useId();
  useLayoutEffect(() => {
    useToastStore.setState(({ outletIds }) => ({ outletIds: [...outletIds, outletId] }));
    return () => useToastStore.setState(({ outletIds }) => ({ outletIds: outletIds.filter((id) => id !== outletId) }));
  }, [outletId]);
  return useToastStore((state) => (selectActiveOutletId(state) === outletId ? state.toast : null));
}
