import { useState, type ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/ErrorText';
import { colors } from '@/constants/theme';
import type { SkaterProfile } from '@/domain/records/log';
import { useLog } from '@/hooks/session/useLog';
import { useSession } from '@/hooks/session/useSession';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { describeSkaterDeletion } from '@/lib/activities/describeDeletion';

import { SkaterNameForm } from './SkaterNameForm';

interface SkaterEditorProps {
  skater: SkaterProfile;
  onEdit: () => void;
  onDone: () => void;
}

/** Renames a skater, or deletes one after a confirmation. The account's only skater cannot be deleted. */
export function SkaterEditor({ skater, onEdit, onDone }: SkaterEditorProps): ReactElement {
  const { log, updateRecord, deleteRecord } = useSession();
  const hasOtherSkaters = useLog((state) => state.skaterProfiles.size > 1);
  const [deletionWarning, setDeletionWarning] = useState<string | null>(null);
  const deleteSkater = useAsyncAction(() => deleteRecord('skaterProfiles', skater.id).then(onDone));

  if (deletionWarning !== null) {
    return (
      <>
        <AppText variant="bodyStrong">Delete {skater.name}?</AppText>
        <AppText color={colors.textSecondary}>{deletionWarning}</AppText>
        <ErrorText message={deleteSkater.errorMessage} />
        <Button
          label="Delete for good"
          variant="destructive"
          isBusy={deleteSkater.isRunning}
          onPress={deleteSkater.run}
        />
        <Button label="Keep skater" variant="secondary" onPress={onDone} />
      </>
    );
  }
  return (
    <>
      <SkaterNameForm
        skater={skater}
        submitLabel="Save name"
        onEdit={onEdit}
        onSubmit={(name) => updateRecord('skaterProfiles', skater.id, { name }).then(onDone)}
      />
      {hasOtherSkaters && (
        <Button
          label="Delete skater"
          variant="destructive"
          icon="trash"
          onPress={() => setDeletionWarning(describeSkaterDeletion(log.getState(), skater.id))}
        />
      )}
      <Button label="Cancel" variant="plain" shape="pill" onPress={onDone} />
    </>
  );
}
