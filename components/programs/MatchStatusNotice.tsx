import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/ErrorText';
import { Notice, OfflineNote } from '@/components/ui/Notice';
import { matchRehearsalContract } from '@/domain/api/programs';
import type { Program, Rehearsal } from '@/domain/records/programs';
import { useRehearsalStatus } from '@/hooks/programs/useRehearsalStatus';
import { useIsOnline } from '@/hooks/session/useIsOnline';
import { useSession } from '@/hooks/session/useSession';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useServices } from '@/hooks/useServices';

import { REHEARSAL_STATUS_STYLES } from './rehearsalStatusStyles';

interface MatchStatusNoticeProps {
  program: Program;
  rehearsal: Rehearsal;
  onEditOffset: () => void;
}

/** Shows the live state of the match, and what the user can do about it. */
export function MatchStatusNotice({ program, rehearsal, onEditOffset }: MatchStatusNoticeProps): ReactElement {
  const navigation = useRootNavigation();
  const { callFunction } = useServices();
  const { waitForOutbox, pull } = useSession();
  const isOnline = useIsOnline();
  const { kind, label, message } = useRehearsalStatus(rehearsal, program);
  const { icon, tone } = REHEARSAL_STATUS_STYLES[kind];

  const matching = useAsyncAction(async () => {
    await waitForOutbox([program.id, rehearsal.id]);
    await callFunction(matchRehearsalContract, { rehearsalId: rehearsal.id });
    await pull(['rehearsals']);
  });

  if (kind === 'aligned') {
    return <Notice tone={tone} icon={icon} title={label} message={message} onPress={onEditOffset} />;
  }

  const hasAnalysisFailed = rehearsal.unmatchedReason === 'analysisFailed';
  const retryProps = { isBusy: matching.isRunning, isDisabled: !isOnline, onPress: matching.run };
  return (
    <>
      <Notice tone={tone} icon={icon} title={label} message={message} />
      {kind === 'uploadFailed' && <Button label="See what to do" onPress={() => navigation.navigate('SyncIssues')} />}
      {hasAnalysisFailed && <Button {...retryProps} label="Match again" />}
      {hasAnalysisFailed && !isOnline && <OfflineNote message="Matching needs a connection." />}
      <Button
        label="Set the offset by hand"
        icon="options"
        variant={kind === 'unmatched' && !hasAnalysisFailed ? 'primary' : 'secondary'}
        onPress={onEditOffset}
      />
      {kind === 'matching' && <Button {...retryProps} label="Taking long? Match again" variant="plain" />}
      <ErrorText message={matching.errorMessage} />
    </>
  );
}
