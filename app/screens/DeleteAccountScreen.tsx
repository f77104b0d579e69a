import { useState, type ReactElement } from 'react';

import { UnsentWorkCard } from '@/components/more/UnsentWorkCard';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { OfflineNote } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { CountTile, StatTileRow } from '@/components/ui/StatTile';
import { colors } from '@/constants/theme';
import { useIsOnline } from '@/hooks/session/useIsOnline';
import { useLog } from '@/hooks/session/useLog';
import { useSession } from '@/hooks/session/useSession';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useServices } from '@/hooks/useServices';
import { showToast } from '@/hooks/useToast';
import { ACCOUNT_DELETED_MESSAGE, deleteAccount } from '@/lib/account/deleteAccount';
import type { RootScreenProps } from '@/lib/navigation/routes';

export function DeleteAccountScreen({ navigation }: RootScreenProps<'DeleteAccount'>): ReactElement {
  const services = useServices();
  const session = useSession();
  const isOnline = useIsOnline();
  const { account, skaterProfiles, activities, media } = useLog((log) => log);
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useAsyncAction(async () => {
    await deleteAccount(services, session);
    showToast({ message: ACCOUNT_DELETED_MESSAGE });
  });

  return (
    <Screen
      header={<ScreenHeader title="Delete account" onBack={navigation.goBack} />}
      footer={
        <Button
          label="Delete my account"
          variant="destructive"
          icon="trash"
          isDisabled={!isOnline}
          onPress={() => setIsConfirming(true)}
        />
      }
    >
      {!isOnline && <OfflineNote message="Deleting your account needs a connection." />}
      <UnsentWorkCard consequence="Deleting your account erases that too." />
      <AppText variant="title">This deletes everything</AppText>
      <AppText color={colors.textSecondary}>
        You’re signed out right away and this phone is cleared. Your other phones are cleared when they next connect.
        Every video and record leaves our servers within 30 days.
      </AppText>
      <StatTileRow>
        <CountTile noun="Skater" count={skaterProfiles.size} />
        <CountTile noun="Session" count={activities.size} />
        <CountTile noun="Clip" count={media.size} />
      </StatTileRow>
      <ListGroup>
        <ListRow
          icon="download"
          title="Download my data first"
          subtitle="Save the file before you delete: its link stops working"
          onPress={() => navigation.navigate('DataDownload')}
        />
      </ListGroup>
      <ConfirmDialog
        isVisible={isConfirming}
        title="Delete your account?"
        message={`Every clip, label, program and highlight of ${account?.email ?? 'this account'} is deleted. This can't be undone.`}
        confirmLabel="Delete everything"
        cancelLabel="Keep my account"
        isBusy={deletion.isRunning}
        errorMessage={deletion.errorMessage}
        onConfirm={deletion.run}
        onCancel={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
