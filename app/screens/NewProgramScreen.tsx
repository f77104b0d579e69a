import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';

import { ProgramFields, type ProgramDraft } from '@/components/programs/ProgramFields';
import { ProgramLimitSheet } from '@/components/programs/ProgramLimitSheet';
import { ReferenceField } from '@/components/programs/ReferenceField';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { ErrorText } from '@/components/ui/ErrorText';
import { OfflineNote } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { getErrorCode } from '@/domain/errors';
import { nameSchema } from '@/domain/records/fields';
import { useIsOnline } from '@/hooks/session/useIsOnline';
import { useLog } from '@/hooks/session/useLog';
import { useSession } from '@/hooks/session/useSession';
import { useSelectedSkater } from '@/hooks/skaters/useSelectedSkater';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useServices } from '@/hooks/useServices';
import type { RootScreenProps } from '@/lib/navigation/routes';
import { createProgram } from '@/lib/programs/programEdits';

export function NewProgramScreen({ navigation }: RootScreenProps<'NewProgram'>): ReactElement {
  const session = useSession();
  const { callFunction, createId } = useServices();
  const skater = useSelectedSkater();
  const isOnline = useIsOnline();
  // Every attempt sends the same id, so a retry after a lost response creates no second program.
  const [programId] = useState(createId);
  const [draft, setDraft] = useState<ProgramDraft>({ name: '', type: 'free' });
  const [referenceMediaId, setReferenceMediaId] = useState('');
  const [phase, setPhase] = useState<'editing' | 'submitted' | 'limitReached' | 'created'>('editing');
  const [leaveAction, setLeaveAction] = useState<NavigationAction | null>(null);
  const reference = useLog((log) => log.media.get(referenceMediaId));
  const nameErrorMessage = nameSchema.safeParse(draft.name).error?.issues[0]?.message;
  const hasSubmitted = phase !== 'editing';

  const creation = useAsyncAction(async () => {
    setPhase('submitted');
    if (nameErrorMessage || !reference) return;
    try {
      await createProgram(session, callFunction, { ...draft, id: programId, skaterId: skater.id, referenceMediaId });
      setPhase('created');
    } catch (error) {
      if (getErrorCode(error) !== 'programLimitReached') throw error;
      setPhase('limitReached');
    }
  });

  usePreventRemove(draft.name.trim() !== '' && phase !== 'created', ({ data }) => setLeaveAction(data.action));
  useEffect(() => {
    if (phase === 'created') navigation.replace('ProgramDetails', { programId });
  }, [navigation, phase, programId]);

  return (
    <Screen
      header={<ScreenHeader title="New program" subtitle={skater.name} onBack={navigation.goBack} />}
      footer={
        <>
          {isOnline && <ErrorText message={creation.errorMessage} />}
          <Button label="Create program" isBusy={creation.isRunning} isDisabled={!isOnline} onPress={creation.run} />
        </>
      }
    >
      {!isOnline && <OfflineNote message="A new program needs a connection." />}
      <ProgramFields draft={draft} nameErrorMessage={hasSubmitted ? nameErrorMessage : undefined} onChange={setDraft} />
      <ReferenceField
        skaterId={skater.id}
        video={reference}
        errorMessage={hasSubmitted && !reference ? 'Choose a reference video.' : null}
        onChange={(video) => setReferenceMediaId(video.id)}
      />
      <ProgramLimitSheet isVisible={phase === 'limitReached'} onClose={() => setPhase('submitted')} />
      <ConfirmDialog
        isVisible={leaveAction !== null}
        title="Discard this program?"
        message="It hasn’t been created yet. Any video that you added stays in the log."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        onConfirm={() => leaveAction && navigation.dispatch(leaveAction)}
        onCancel={() => setLeaveAction(null)}
      />
    </Screen>
  );
}
