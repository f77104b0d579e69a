import { useCallback } from 'react';

import { QUEUED_MATCH_RESULT, type Rehearsal } from '@/domain/records/programs';
import { useSession } from '@/hooks/session/useSession';

/** Returns a function that adds a video to a program as a rehearsal. The server matches it once it is uploaded. */
export function useAddRehearsal(): (programId: string, mediaId: string) => Promise<Rehearsal> {
  const session = useSession();
  return useCallback(
    (programId, mediaId) =>
      session.createRecord('rehearsals', { programId, mediaId, manualOffsetMs: null, ...QUEUED_MATCH_RESULT }),
    [session],
  );
}
