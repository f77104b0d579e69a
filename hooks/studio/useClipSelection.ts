import { useMemo, useState } from 'react';

import { type DateRange, getEnclosingDateRange, isInDateRange } from '@/domain/studio/dateRange';
import type { StudioClip } from '@/domain/studio/studioClip';
import { useToday } from '@/hooks/useToday';
import { getDefaultDateRange } from '@/lib/studio/studioDraft';

import { useStudioClips } from './useStudioClips';
import type { StudioDraft } from './useStudioDraft';

export interface ClipSelection {
  allClips: StudioClip[];
  /** Filters the clips on offer. */
  dateRange: DateRange;
  /** The dates below the video's title: the range that the user chose, or else that of the selected clips. */
  titleDateRange: DateRange;
  clipsInRange: StudioClip[];
  /** In playback order, without clips that were deleted or are outside `dateRange`. */
  selectedClips: StudioClip[];
  selectClips(clips: readonly StudioClip[]): void;
}

function useClipsInRange(clips: StudioClip[], { dateFrom, dateTo }: DateRange): StudioClip[] {
  return useMemo(
    () => clips.filter((clip) => isInDateRange(clip.date, { dateFrom, dateTo })),
    [clips, dateFrom, dateTo],
  );
}

export function useClipSelection({ fields, updateDraft }: StudioDraft): ClipSelection {
  const allClips = useStudioClips();
  const today = useToday();
  const defaultRange = useMemo(() => getDefaultDateRange(allClips, today), [allClips, today]);
  // Every edit of the draft creates a new array, so the memo depends on the ids as text.
  const clipIdsText = fields.clipIds.join(',');
  const draftClips = useMemo(
    () => clipIdsText.split(',').flatMap((clipId) => allClips.find((clip) => clip.id === clipId) ?? []),
    [allClips, clipIdsText],
  );
  const draftDates = draftClips.map((clip) => clip.date);
  // The default moves on with the calendar, so it is extended to the draft's clips, and stays so if they are deselected.
  const [initialDraftDates] = useState(draftDates);
  const dateRange =
    fields.dateRange ??
    getEnclosingDateRange([defaultRange.dateFrom, defaultRange.dateTo, ...initialDraftDates, ...draftDates]);
  const clipsInRange = useClipsInRange(allClips, dateRange);
  const selectedClips = useClipsInRange(draftClips, dateRange);
  return {
    allClips,
    dateRange,
    titleDateRange: fields.dateRange === null && draftDates.length > 0 ? getEnclosingDateRange(draftDates) : dateRange,
    clipsInRange,
    selectedClips,
    selectClips: (clips) => updateDraft({ clipIds: clips.map((clip) => clip.id) }),
  };
}
