import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/TextField';
import { parseInput } from '@/domain/parseInput';
import { nameSchema } from '@/domain/records/fields';
import { useAsyncAction } from '@/hooks/useAsyncAction';

interface SkaterNameFormProps {
  initialName?: string;
  submitLabel: string;
  onEdit?: () => void;
  onSubmit: (name: string) => Promise<void>;
}

export function SkaterNameForm({ initialName = '', submitLabel, onEdit, onSubmit }: SkaterNameFormProps): ReactElement {
  const [nameText, setNameText] = useState(initialName);
  const submit = useAsyncAction(() => onSubmit(parseInput(nameSchema, nameText)));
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
        autoFocus={initialName === ''}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
      />
      <Button label={submitLabel} isBusy={submit.isRunning} onPress={submit.run} />
    </>
  );
}
