import { useState, type ReactElement } from 'react';

import { RangeFields } from '@/components/timeline/RangeFields';
import { TextField } from '@/components/ui/TextField';
import { MAX_COMMENT_LENGTH } from '@/domain/limits';
import type { Segment } from '@/domain/records/log';
import { useSession } from '@/hooks/session/useSession';
import { formatRangeText, parseRangeText, type RangeFieldError, type RangeText } from '@/lib/playback/rangeEditing';
import { buildRangeChanges } from '@/lib/playback/segmentEdits';

import { FormSheet } from './FormSheet';

interface SegmentEditorSheetProps {
  segment: Segment;
  durationMs: number;
  shouldFocusComment: boolean;
  onClose: () => void;
}

export function SegmentEditorSheet({
  segment,
  durationMs,
  shouldFocusComment,
  onClose,
}: SegmentEditorSheetProps): ReactElement {
  const { updateRecord } = useSession();
  const [editedRangeText, setEditedRangeText] = useState<RangeText | null>(null);
  const [editedComment, setEditedComment] = useState<string | null>(null);
  const [rangeError, setRangeError] = useState<RangeFieldError | null>(null);
  const rangeText = editedRangeText ?? formatRangeText(segment);

  function changeRangeText(text: RangeText): void {
    setEditedRangeText(text);
    setRangeError(null);
  }

  async function saveSegment(): Promise<void> {
    const { range, error } = parseRangeText(rangeText, durationMs);
    if (error) return setRangeError(error);
    await updateRecord('segments', segment.id, {
      ...buildRangeChanges(segment, range),
      comment: editedComment?.trim(),
    });
    onClose();
  }

  return (
    <FormSheet
      title="Edit segment"
      hasChanges={editedRangeText !== null || editedComment !== null}
      onSave={saveSegment}
      onClose={onClose}
    >
      <RangeFields text={rangeText} error={rangeError} onChange={changeRangeText} />
      <TextField
        label="Comment"
        value={editedComment ?? segment.comment}
        placeholder="Free leg late on the take-off"
        multiline
        autoFocus={shouldFocusComment}
        maxLength={MAX_COMMENT_LENGTH}
        onChangeText={setEditedComment}
      />
    </FormSheet>
  );
}
