import { create } from 'zustand';

import { getUserMessage } from '@/domain/errors';

export interface Toast {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
}

const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

/** Replaces the current toast. An open sheet covers it. */
export function showToast(toast: Toast): void {
  useToastStore.setState({ toast });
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
