import { useState, type ReactElement } from 'react';

import { FormSheet } from '@/components/activity/FormSheet';
import { nameSchema } from '@/domain/records/fields';
import type { Program } from '@/domain/records/programs';
import { useSession } from '@/hooks/session/useSession';

import { ProgramFields, type ProgramDraft } from './ProgramFields';

export function RenameProgramSheet({ program, onClose }: { program: Program; onClose: () => void }): ReactElement {
  const { updateRecord } = useSession();
  const [draft, setDraft] = useState<ProgramDraft>({ name: program.name, type: program.type });
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const nameErrorMessage = nameSchema.safeParse(draft.name).error?.issues[0]?.message;

  async function saveDraft(): Promise<void> {
    setHasSubmitted(true);
    if (nameErrorMessage) return;
    await updateRecord('programs', program.id, draft);
    onClose();
  }

  return (
    <FormSheet
      title="Name and type"
      hasChanges={draft.name !== program.name || draft.type !== program.type}
      onSave={saveDraft}
      onClose={onClose}
    >
      <ProgramFields draft={draft} nameErrorMessage={hasSubmitted ? nameErrorMessage : undefined} onChange={setDraft} />
    </FormSheet>
  );
}
