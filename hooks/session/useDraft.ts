import { useCallback, useMemo } from 'react';
import type { z } from 'zod';
import { useStore } from 'zustand';

import { showErrorToast } from '@/hooks/useToast';

import { useSession } from './useSession';

export interface Draft<Value> {
  /** Null when nothing is saved, or the saved value does not match the schema. */
  draft: Value | null;
  saveDraft(value: Value): void;
  clearDraft(): void;
}

/** Form input that survives leaving the screen and a restart. `schema` must be a constant that does not transform. */
export function useDraft<Value>(name: string, schema: z.ZodType<Value>): Draft<Value> {
  const { drafts } = useSession();
  const savedValue = useStore(drafts.store, (state) => state[name]);
  return {
    draft: useMemo(() => schema.safeParse(savedValue).data ?? null, [savedValue, schema]),
    saveDraft: useCallback((value) => void drafts.save(name, value).catch(showErrorToast), [drafts, name]),
    clearDraft: useCallback(() => void drafts.remove(name).catch(showErrorToast), [drafts, name]),
  };
}
