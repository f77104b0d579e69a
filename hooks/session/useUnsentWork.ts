import { listUnsentMedia, summarizeUnsentWork, type UnsentWork } from '@/lib/session/unsentWork';
import type { Media } from '@/domain/records/log';

import { useSessionSelection } from './useSessionSelection';

/** Counts what exists only on this device. */
export function useUnsentWork(): UnsentWork {
  return useSessionSelection(summarizeUnsentWork);
}

/** The videos and photos that exist only on this device. */
export function useUnsentMedia(): readonly Media[] {
  return useSessionSelection(listUnsentMedia);
}
