import { useCallback } from 'react';

import { useDraft } from '@/hooks/session/useDraft';
import { useSession } from '@/hooks/session/useSession';
import { useSelectedSkater } from '@/hooks/skaters/useSelectedSkater';
import { useServices } from '@/hooks/useServices';
import { type DraftFields, EMPTY_DRAFT, getDraftName, studioDraftSchema } from '@/lib/studio/studioDraft';

export interface StudioDraft {
  fields: DraftFields;
  /** Null while nothing is saved. */
  exportId: string | null;
  updateDraft(changes: Partial<DraftFields>): void;
  clearDraft(): void;
}

/** The selected skater's unfinished video. */
export function useStudioDraft(): StudioDraft {
  const draftName = getDraftName(useSelectedSkater().id);
  const { createId } = useServices();
  const { drafts } = useSession();
  const { draft, saveDraft, clearDraft } = useDraft(draftName, studioDraftSchema);

  // The saved draft is read at the time of the call, because a music upload can finish after later edits.
  const updateDraft = useCallback(
    (changes: Partial<DraftFields>) => {
      const savedDraft = studioDraftSchema.safeParse(drafts.store.getState()[draftName]).data;
      saveDraft({ ...EMPTY_DRAFT, ...savedDraft, ...changes, exportId: createId() });
    },
    [createId, draftName, drafts, saveDraft],
  );

  return { fields: draft ?? EMPTY_DRAFT, exportId: draft?.exportId ?? null, updateDraft, clearDraft };
}
