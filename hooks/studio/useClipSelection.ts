import { useMemo } from 'react';

import { type DateRange, isInDateRange } from '@/domain/studio/dateRange';
import type { StudioClip } from '@/domain/studio/studioClip';
import { useToday } from '@/hooks/useToday';
import { getDefaultDateRange } from '@/lib/studio/studioDraft';

import { useStudioClips } from './useStudioClips';
import type { StudioDraft } from './useStudioDraft';

export interface ClipSelection {
  allClips: StudioClip[];
  dateRange: DateRange;
  clipsInRange: StudioClip[];
  /** In playback order, without clips that were deleted or are outside `dateRange`. */
  selectedClips: StudioClip[];
  selectClips(clips: readonly StudioClip[]): void;
}

export function useClipSelection({ fields, updateDraft }: StudioDraft): ClipSelection {
  const allClips = useStudioClips();
  const today = useToday();
  const defaultRange = useMemo(() => getDefaultDateRange(allClips, today), [allClips, today]);
  const { dateFrom, dateTo } = fields.dateRange ?? defaultRange;
  const clipsInRange = useMemo(
    () => allClips.filter((clip) => isInDateRange(clip.date, { dateFrom, dateTo })),
    [allClips, dateFrom, dateTo],
  );
  const dateRange = { dateFrom, dateTo };
  return {
    allClips,
    dateRange,
    clipsInRange,
    selectedClips: fields.clipIds.flatMap((clipId) => clipsInRange.find((clip) => clip.id === clipId) ?? []),
    // The range is saved too, so that the default moving on with the calendar never drops a selected clip.
    selectClips: (clips) => updateDraft({ dateRange, clipIds: clips.map((clip) => clip.id) }),
  };
}
