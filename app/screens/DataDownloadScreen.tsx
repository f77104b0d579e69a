import type { ReactElement } from 'react';

import { ArchiveCard } from '@/components/more/ArchiveCard';
import { UnsentWorkCard } from '@/components/more/UnsentWorkCard';
import { Button } from '@/components/ui/Button';
import { LoadingState } from '@/components/ui/EmptyState';
import { ErrorText } from '@/components/ui/ErrorText';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { OfflineNote } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { formatBytes } from '@/domain/formatting';
import { useArchiveStatus } from '@/hooks/account/useArchiveStatus';
import { useIsOnline } from '@/hooks/session/useIsOnline';
import { useLog } from '@/hooks/session/useLog';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import type { RootScreenProps } from '@/lib/navigation/routes';

export function DataDownloadScreen({ navigation }: RootScreenProps<'DataDownload'>): ReactElement {
  const isOnline = useIsOnline();
  const usedBytes = useLog((log) => log.account?.usedBytes ?? 0);
  const { status, errorMessage, requestArchive, fetchLink } = useArchiveStatus();
  const request = useAsyncAction(requestArchive);
  const isDone = status?.state === 'done';

  const footer = status?.state !== 'running' && (
    <>
      <ErrorText message={request.errorMessage} />
      <Button
        label={isDone ? 'Make a new download' : 'Prepare my download'}
        variant={isDone ? 'secondary' : 'primary'}
        isDisabled={!isOnline}
        isBusy={request.isRunning}
        onPress={request.run}
      />
    </>
  );

  return (
    <Screen header={<ScreenHeader title="Download my data" onBack={navigation.goBack} />} footer={footer}>
      {!isOnline && <OfflineNote message="Your download needs a connection." />}
      <UnsentWorkCard consequence="The download holds only what has reached the cloud." />
      {status && <ArchiveCard status={status} fetchLink={fetchLink} />}
      <ErrorText message={errorMessage} />
      <SectionHeader title="One zip file, by link" />
      <ListGroup>
        <ListRow
          icon="videocam"
          title="Your original videos and photos"
          subtitle={`About ${formatBytes(usedBytes)}, unchanged, sorted by skater and date`}
        />
        <ListRow
          icon="document-text"
          title="Your whole log"
          subtitle="Sessions, labels, comments, programs and feedback, as JSON files"
        />
      </ListGroup>
      {isOnline && !status && !errorMessage && <LoadingState label="Looking for an earlier download…" />}
    </Screen>
  );
}
