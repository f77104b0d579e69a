import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ErrorText } from '@/components/ui/ErrorText';
import { Notice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { colors } from '@/constants/theme';
import type { ArchiveStatus } from '@/domain/api/account';
import { formatBytes } from '@/domain/formatting';
import { useIsOnline } from '@/hooks/session/useIsOnline';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useServices } from '@/hooks/useServices';

interface ArchiveCardProps {
  status: ArchiveStatus;
  fetchLink: () => Promise<string | null>;
}

export function ArchiveCard({ status, fetchLink }: ArchiveCardProps): ReactNode {
  const { shareSheet } = useServices();
  const isOnline = useIsOnline();
  const sendLink = useAsyncAction(async (consumeLink: (url: string) => Promise<unknown>) => {
    const url = await fetchLink();
    if (url !== null) await consumeLink(url);
  });

  switch (status.state) {
    case 'none':
      return null;
    case 'failed':
      return <Notice tone="error" title="We couldn't finish your download" message="Nothing was lost. Try again." />;
    case 'running':
      return (
        <Card>
          <AppText variant="heading">Packing your data… {Math.floor(status.progressFraction * 100)}%</AppText>
          <ProgressBar fraction={status.progressFraction} accessibilityLabel="Packing your data" />
          <AppText variant="secondary" color={colors.textSecondary}>
            You can leave this screen or close the app. The link will be here when you return.
          </AppText>
        </Card>
      );
    case 'done':
      return (
        <Card>
          <AppText variant="heading">Your download is ready</AppText>
          <AppText variant="secondary" color={colors.textSecondary}>
            {formatBytes(status.bytes)}, made {format(status.createdAt, 'MMM d')} and kept until{' '}
            {format(status.expiresAt, 'MMM d')}. Anyone with the link can open it until{' '}
            {format(status.urlExpiresAt, 'MMM d, h:mm a')}.
          </AppText>
          <Button
            label="Open link"
            icon="download"
            isDisabled={!isOnline}
            onPress={() => sendLink.run((url) => Linking.openURL(url))}
          />
          <Button
            label="Share link"
            icon="share-outline"
            variant="secondary"
            isDisabled={!isOnline}
            onPress={() => sendLink.run((url) => shareSheet.shareText(url))}
          />
          <ErrorText message={sendLink.errorMessage} />
        </Card>
      );
  }
}
