import { useEffect, useState, type ReactElement } from 'react';

import { ElementChips } from '@/components/activity/ElementChips';
import { FormSheet } from '@/components/activity/FormSheet';
import { OutcomeOptions } from '@/components/activity/OutcomeOptions';
import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/TextField';
import { MAX_COMMENT_LENGTH } from '@/domain/limits';
import type { Media, Segment } from '@/domain/records/log';
import { useElementResolver } from '@/hooks/elements/useElementResolver';
import { useLog } from '@/hooks/session/useLog';
import { useSession } from '@/hooks/session/useSession';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { showErrorToast } from '@/hooks/useToast';
import { buildLabelChanges, type SegmentChanges } from '@/lib/playback/segmentEdits';

interface AttemptSheetProps {
  media: Media;
  segment: Segment;
  onClose: () => void;
}

/** Edits the label, outcome and comment of the attempt in the player, and leads to its session. */
export function AttemptSheet({ media, segment, onClose }: AttemptSheetProps): ReactElement {
  const navigation = useRootNavigation();
  const { updateRecord } = useSession();
  const skaterId = useLog((log) => log.activities.get(media.activityId)?.skaterId ?? '');
  const [changes, setChanges] = useState<SegmentChanges>({});
  const values = { ...segment, ...changes };
  const element = useElementResolver()(values.elementId);
  const addChanges = (newChanges: SegmentChanges): void => setChanges({ ...changes, ...newChanges });

  // In landscape the keyboard leaves no room for the comment field.
  useEffect(() => {
    navigation.setOptions({ orientation: 'portrait_up' });
    return () => navigation.setOptions({ orientation: 'default' });
  }, [navigation]);

  async function saveAttempt(): Promise<void> {
    await updateRecord('segments', segment.id, { ...changes, comment: changes.comment?.trim() });
    onClose();
  }

  function openSession(): void {
    const params = { activityId: media.activityId, mediaId: media.id };
    saveAttempt().then(() => navigation.popTo('ActivityDetails', params), showErrorToast);
  }

  const hasChanges = Object.keys(changes).length > 0;
  return (
    <FormSheet title="Edit attempt" hasChanges={hasChanges} onSave={saveAttempt} onClose={onClose}>
      <ElementChips
        skaterId={skaterId}
        pickerLabel="Element"
        selectedElementId={values.elementId}
        detectedKind={segment.detectedKind}
        onSelect={(newElement) => addChanges(buildLabelChanges(values, newElement))}
      />
      {element && (
        <OutcomeOptions
          category={element.category}
          value={values.outcome}
          onChange={(outcome) => addChanges({ outcome })}
        />
      )}
      <TextField
        label="Comment"
        value={values.comment}
        placeholder="Free leg late on the take-off"
        multiline
        maxLength={MAX_COMMENT_LENGTH}
        onChangeText={(comment) => addChanges({ comment })}
      />
      <Button
        label={hasChanges ? 'Save and open session' : 'Open session'}
        icon="albums-outline"
        variant="secondary"
        onPress={openSession}
      />
    </FormSheet>
  );
}
