import type { ReactNode } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { Button } from '@/components/ui/Button';
import { formatCount } from '@/domain/formatting';
import type { Segment } from '@/domain/records/log';
import { useSegmentActions } from '@/hooks/activity/useSegmentActions';
import { useLog } from '@/hooks/session/useLog';
import { useSession } from '@/hooks/session/useSession';
import { showErrorToast, showToast } from '@/hooks/useToast';
import { selectSegmentsOfMedia } from '@/lib/log/selectors';

/** An automatic segment is only a suggestion until the user gives it an element, an outcome, a comment or a mark. */
function isSuggestion(segment: Segment): boolean {
  const { source, elementId, outcome, comment, takeoffMs, landingMs, isAirTimeEstimated } = segment;
  const hasManualMark = !isAirTimeEstimated && (takeoffMs !== null || landingMs !== null);
  return source === 'auto' && elementId === null && outcome === null && comment === '' && !hasManualMark;
}

/** Deletes a video's suggestions, and offers Undo. It renders nothing when there are none. */
export function DismissSuggestionsButton({ mediaId }: { mediaId: string }): ReactNode {
  const { deleteRecord } = useSession();
  const { addSegment } = useSegmentActions();
  const suggestions = useLog(useShallow((log) => selectSegmentsOfMedia(log, mediaId).filter(isSuggestion)));

  async function dismissSuggestions(): Promise<void> {
    await Promise.all(suggestions.map(({ id }) => deleteRecord('segments', id)));
    showToast({
      message: `${formatCount(suggestions.length, 'segment')} dismissed`,
      action: { label: 'Undo', onPress: () => suggestions.forEach((segment) => addSegment(segment)) },
    });
  }

  if (suggestions.length === 0) return null;
  return (
    <Button
      label={`Dismiss ${suggestions.length} unlabelled`}
      icon="close-circle"
      variant="secondary"
      shape="pill"
      onPress={() => void dismissSuggestions().catch(showErrorToast)}
    />
  );
}
