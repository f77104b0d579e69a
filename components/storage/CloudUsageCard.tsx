import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { colors } from '@/constants/theme';
import { formatBytes } from '@/domain/formatting';
import { FEEDBACK_BONUS_BYTES } from '@/domain/limits';
import { computeAvailableBytes } from '@/domain/quota';
import { useLog } from '@/hooks/session/useLog';
import { useRootNavigation } from '@/hooks/useRootNavigation';

import { getMeterColor } from './StorageMeter';
import { UsageCard } from './UsageCard';

export function CloudUsageCard(): ReactNode {
  const navigation = useRootNavigation();
  const account = useLog((log) => log.account);
  if (!account) return null;

  const fraction = account.usedBytes / account.quotaBytes;
  return (
    <UsageCard
      icon="cloud"
      title="In the cloud"
      usedBytes={account.usedBytes}
      caption={`of ${formatBytes(account.quotaBytes)}`}
    >
      <ProgressBar fraction={fraction} color={getMeterColor(fraction)} accessibilityLabel="Cloud storage used" />
      <AppText variant="secondary" color={colors.textSecondary}>
        {formatBytes(computeAvailableBytes(account))} left for videos, photos and Studio music.
      </AppText>
      {!account.feedbackBonusGranted && (
        <Button
          label={`Get ${formatBytes(FEEDBACK_BONUS_BYTES)} for feedback`}
          icon="gift"
          variant="accent"
          onPress={() => navigation.navigate('Feedback')}
        />
      )}
    </UsageCard>
  );
}
