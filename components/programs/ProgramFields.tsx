import type { ReactElement } from 'react';

import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TextField } from '@/components/ui/TextField';
import { programTypeSchema, type Program } from '@/domain/records/programs';
import { PROGRAM_TYPE_LABELS } from '@/lib/programs/sheetText';

const TYPE_OPTIONS = programTypeSchema.options.map((value) => ({ value, label: PROGRAM_TYPE_LABELS[value] }));

export type ProgramDraft = Pick<Program, 'name' | 'type'>;

interface ProgramFieldsProps {
  draft: ProgramDraft;
  nameErrorMessage: string | undefined;
  onChange: (draft: ProgramDraft) => void;
}

export function ProgramFields({ draft, nameErrorMessage, onChange }: ProgramFieldsProps): ReactElement {
  return (
    <>
      <TextField
        label="Program name"
        placeholder="The music’s title"
        value={draft.name}
        errorMessage={nameErrorMessage}
        autoCapitalize="words"
        returnKeyType="done"
        onChangeText={(name) => onChange({ ...draft, name })}
      />
      <SegmentedControl
        accessibilityLabel="Program type"
        options={TYPE_OPTIONS}
        value={draft.type}
        onChange={(type) => onChange({ ...draft, type })}
      />
    </>
  );
}
