import { useMemo } from 'react';

import type { Segment } from '@/domain/records/log';
import { useSession } from '@/hooks/session/useSession';
import { showErrorToast, showToast } from '@/hooks/useToast';
import type { NewRecord } from '@/lib/log/logEditor';
import type { SegmentChanges } from '@/lib/playback/segmentEdits';
import type { AccountSession } from '@/lib/session/accountSession';

/** Edits that save at once. A failure shows a toast. Each function keeps its identity. */
export interface SegmentActions {
  addSegment: (fields: NewRecord<'segments'>, onAdded?: (segmentId: string) => void) => void;
  /** `buildChanges` receives the segment as it is at the time of the call. */
  updateSegment: (segmentId: string, buildChanges: (segment: Segment) => SegmentChanges) => void;
  /** Offers Undo, which recreates the segment under a new id because a deleted id cannot be reused. */
  deleteSegment: (segmentId: string, onRestored?: (segmentId: string) => void) => void;
}

function createSegmentActions({ log, createRecord, updateRecord, deleteRecord }: AccountSession): SegmentActions {
  const addSegment: SegmentActions['addSegment'] = (fields, onAdded) => {
    createRecord('segments', fields).then(({ id }) => onAdded?.(id), showErrorToast);
  };

  return {
    addSegment,
    updateSegment(segmentId, buildChanges) {
      const segment = log.getState().segments.get(segmentId);
      if (segment) updateRecord('segments', segmentId, buildChanges(segment)).catch(showErrorToast);
    },
    deleteSegment(segmentId, onRestored) {
      const segment = log.getState().segments.get(segmentId);
      if (!segment) return;
      const action = { label: 'Undo', onPress: () => addSegment(segment, onRestored) };
      deleteRecord('segments', segmentId).then(() => showToast({ message: 'Segment removed', action }), showErrorToast);
    },
  };
}

export function useSegmentActions(): SegmentActions {
  const session = useSession();
  return useMemo(() => createSegmentActions(session), [session]);
}
