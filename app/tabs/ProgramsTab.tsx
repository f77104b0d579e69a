import { useState, type ReactElement } from 'react';

import { LogDownloadState } from '@/components/log/LogDownloadState';
import { ProgramCard } from '@/components/programs/ProgramCard';
import { ProgramLimitSheet } from '@/components/programs/ProgramLimitSheet';
import { SkaterSwitcherButton } from '@/components/skaters/SkaterSwitcherButton';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { OfflineNote } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { isProgramLimitReached } from '@/domain/records/programs';
import { useIsOnline } from '@/hooks/session/useIsOnline';
import { useLog } from '@/hooks/session/useLog';
import { useSelectedSkater } from '@/hooks/skaters/useSelectedSkater';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { selectProgramsOfSkater } from '@/lib/log/selectors';

export function ProgramsTab(): ReactElement {
  const navigation = useRootNavigation();
  const skaterId = useSelectedSkater().id;
  const programs = useLog((log) => selectProgramsOfSkater(log, skaterId));
  const isDownloaded = useLog((log) => log.isDownloaded);
  const isAtLimit = useLog((log) => log.account !== null && isProgramLimitReached(log.account.plan, log.programs.size));
  const isOnline = useIsOnline();
  const [isLimitVisible, setIsLimitVisible] = useState(false);

  const newProgramAction = (
    <>
      <Button
        label="New program"
        icon="add"
        variant={programs.length === 0 ? 'primary' : 'secondary'}
        isDisabled={!isOnline}
        onPress={() => (isAtLimit ? setIsLimitVisible(true) : navigation.navigate('NewProgram'))}
      />
      {!isOnline && <OfflineNote message="A new program needs a connection." />}
    </>
  );

  return (
    <Screen header={<ScreenHeader title="Programs" action={<SkaterSwitcherButton />} />}>
      {programs.map((program) => (
        <ProgramCard
          key={program.id}
          program={program}
          onPress={() => navigation.navigate('ProgramDetails', { programId: program.id })}
        />
      ))}
      {programs.length > 0 ? (
        newProgramAction
      ) : isDownloaded ? (
        <EmptyState
          icon="musical-notes"
          title="No programs yet"
          message="Label a run-through once. Get its planned content, and every rehearsal lined up with the music."
        >
          {newProgramAction}
        </EmptyState>
      ) : (
        <LogDownloadState />
      )}
      <ProgramLimitSheet isVisible={isLimitVisible} onClose={() => setIsLimitVisible(false)} />
    </Screen>
  );
}
