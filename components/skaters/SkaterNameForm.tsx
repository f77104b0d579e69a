import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/TextField';
import type { SkaterProfile } from '@/domain/records/log';
import { parseSkaterName } from '@/domain/skaterNames';
import { useLog } from '@/hooks/session/useLog';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { selectSkaters } from '@/lib/log/selectors';

interface SkaterNameFormProps {
  /** The skater to rename. Without it, the form is for a new one. */
  skater?: SkaterProfile;
  submitLabel: string;
  onEdit?: () => void;
  onSubmit: (name: string) => Promise<void>;
}

export function SkaterNameForm({ skater, submitLabel, onEdit, onSubmit }: SkaterNameFormProps): ReactElement {
  const otherSkaters = useLog(selectSkaters).filter(({ id }) => id !== skater?.id);
  const [nameText, setNameText] = useState(skater?.name ?? '');
  const submit = useAsyncAction(() => onSubmit(parseSkaterName(nameText, otherSkaters)));
  return (
    <>
      <TextField
        label="Skater name"
        placeholder="First name or nickname"
        value={nameText}
        onChangeText={(text) => {
          setNameText(text);
          submit.clearError();
          onEdit?.();
        }}
        onSubmitEditing={() => submit.run()}
        errorMessage={submit.errorMessage}
        autoFocus={!skater}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
      />
      <Button label={submitLabel} isBusy={submit.isRunning} onPress={submit.run} />
    </>
  );
}
