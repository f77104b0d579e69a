import type { InitialState } from '@react-navigation/native';
import { useEffect, type ReactElement, type ReactNode } from 'react';

import { FirstDownloadScreen } from '@/app/auth/FirstDownloadScreen';
import { FirstSkaterScreen } from '@/app/auth/FirstSkaterScreen';
import { RootNavigator } from '@/app/navigation/RootNavigator';
import { ImportStatus } from '@/components/import/ImportStatus';
import { Button } from '@/components/ui/Button';
import { EmptyState, LoadingState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { clearImportFailures } from '@/hooks/import/useMediaImport';
import { useRecordingRecovery } from '@/hooks/recording/useRecordingRecovery';
import { useHideSplashScreen } from '@/hooks/session/useHideSplashScreen';
import { useLog } from '@/hooks/session/useLog';
import { useOpenedSession } from '@/hooks/session/useOpenedSession';
import { SessionContext } from '@/hooks/session/useSession';
import { useServices } from '@/hooks/useServices';
import { showErrorToast, showToast } from '@/hooks/useToast';
import { ACCOUNT_DELETED_MESSAGE } from '@/lib/account/deleteAccount';

interface NavigationProps {
  initialNavigationState?: InitialState;
}

function SkaterLog({ initialNavigationState }: NavigationProps): ReactElement {
  useRecordingRecovery();
  useEffect(() => clearImportFailures, []);
  return (
    <>
      <RootNavigator initialState={initialNavigationState} />
      <ImportStatus />
    </>
  );
}

function SessionContent(props: NavigationProps): ReactElement {
  const hasSkater = useLog((log) => log.skaterProfiles.size > 0);
  const isDownloaded = useLog((log) => log.isDownloaded);
  if (hasSkater) return <SkaterLog {...props} />;
  return isDownloaded ? <FirstSkaterScreen /> : <FirstDownloadScreen />;
}

/** Everything that a signed-in user sees. */
export function AccountRoot({ accountId, ...navigationProps }: NavigationProps & { accountId: string }): ReactNode {
  const { auth } = useServices();
  const openedSession = useOpenedSession(accountId, () => {
    auth.signOut().then(() => showToast({ message: ACCOUNT_DELETED_MESSAGE }), showErrorToast);
  });
  useHideSplashScreen(openedSession.state !== 'opening');

  switch (openedSession.state) {
    case 'opening':
      return (
        <Screen>
          <LoadingState label="Opening your log…" />
        </Screen>
      );
    case 'failed':
      return (
        <Screen>
          <EmptyState icon="alert-circle" title="Couldn't open your log" message={openedSession.message}>
            <Button label="Try again" onPress={openedSession.retry} />
            <Button label="Sign out" variant="plain" onPress={() => auth.signOut().catch(showErrorToast)} />
          </EmptyState>
        </Screen>
      );
    case 'open':
      return (
        <SessionContext value={openedSession.session}>
          <SessionContent {...navigationProps} />
        </SessionContext>
      );
  }
}
