import { useState, type ReactElement } from 'react';

import { FormSheet } from '@/components/activity/FormSheet';
import { RangeFields } from '@/components/timeline/RangeFields';
import type { ProgramItem } from '@/domain/records/programs';
import type { Clip } from '@/hooks/playback/useClipPlayer';
import { useSession } from '@/hooks/session/useSession';
import { formatRangeText, parseRangeText, type RangeFieldError, type RangeText } from '@/lib/playback/rangeEditing';
import { setItemRange } from '@/lib/programs/programEdits';
import { getItemRange } from '@/lib/programs/programItems';

interface ItemTimesSheetProps {
  item: ProgramItem;
  /** Without the reference video, the times have no upper limit. */
  clip: Clip | undefined;
  onClose: () => void;
}

export function ItemTimesSheet({ item, clip, onClose }: ItemTimesSheetProps): ReactElement {
  const session = useSession();
  const [draft, setDraft] = useState<{ text: RangeText; error?: RangeFieldError } | null>(null);
  const text = draft?.text ?? formatRangeText(getItemRange(item));

  async function saveTimes(): Promise<void> {
    const { range, error } = parseRangeText(text, clip?.timing.durationMs ?? Infinity);
    if (error) return setDraft({ text, error });
    await setItemRange(session, item, range);
    onClose();
  }

  return (
    <FormSheet title="Edit times" hasChanges={draft !== null} onSave={saveTimes} onClose={onClose}>
      <RangeFields
        text={text}
        error={draft?.error}
        onChange={(newText) => setDraft({ text: newText })}
        getPositionMs={clip && (() => clip.controller.getPositionMs())}
      />
    </FormSheet>
  );
}
