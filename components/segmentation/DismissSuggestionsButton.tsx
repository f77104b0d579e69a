import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { formatCount } from '@/domain/formatting';
import type { Segment } from '@/domain/records/log';
import { useSegmentActions } from '@/hooks/activity/useSegmentActions';
import { useSession } from '@/hooks/session/useSession';
import { showErrorToast, showToast } from '@/hooks/useToast';

/** An automatic segment is only a suggestion until the user gives it an element, an outcome or a comment. */
function isSuggestion({ source, elementId, outcome, comment }: Segment): boolean {
  return source === 'auto' && elementId === null && outcome === null && comment === '';
}

/** Deletes the suggestions among `segments`, and offers Undo. It renders nothing when there are none. */
export function DismissSuggestionsButton({ segments }: { segments: readonly Segment[] }): ReactNode {
  const { deleteRecord } = useSession();
  const { addSegment } = useSegmentActions();
  const suggestions = segments.filter(isSuggestion);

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
