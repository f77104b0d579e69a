import type { Segment } from '@/domain/records/log';
import { useSession } from '@/hooks/session/useSession';
import { showErrorToast, showToast } from '@/hooks/useToast';
import type { NewRecord } from '@/lib/log/logEditor';
import type { SegmentChanges } from '@/lib/playback/segmentEdits';

/** Edits that save at once. A failure shows a toast. */
export interface SegmentActions {
  addSegment: (fields: NewRecord<'segments'>, onAdded?: (segmentId: string) => void) => void;
  updateSegment: (segment: Segment, changes: SegmentChanges) => void;
  /** Offers Undo, which recreates the segment under a new id because a deleted id cannot be reused. */
  deleteSegment: (segment: Segment, onRestored?: (segmentId: string) => void) => void;
}

export function useSegmentActions(): SegmentActions {
  const { createRecord, updateRecord, deleteRecord } = useSession();

  const addSegment: SegmentActions['addSegment'] = (fields, onAdded) => {
    createRecord('segments', fields).then(({ id }) => onAdded?.(id), showErrorToast);
  };

  return {
    addSegment,
    updateSegment(segment, changes) {
      updateRecord('segments', segment.id, changes).catch(showErrorToast);
    },
    deleteSegment(segment, onRestored) {
      const action = { label: 'Undo', onPress: () => addSegment(segment, onRestored) };
      deleteRecord('segments', segment.id).then(
        () => showToast({ message: 'Segment removed', action }),
        showErrorToast,
      );
    },
  };
}
