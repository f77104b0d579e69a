import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { colors } from '@/constants/theme';
import { getMessageForCode } from '@/domain/errors';
import { formatBytes } from '@/domain/formatting';
import { FEEDBACK_BONUS_BYTES } from '@/domain/limits';
import { computeAvailableBytes } from '@/domain/quota';
import { useLog } from '@/hooks/session/useLog';
import { useSessionSelection } from '@/hooks/session/useSessionSelection';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { computeQuotaShortage, type QuotaShortage } from '@/lib/storage/quotaShortage';

import { getMeterColor } from './StorageMeter';
import { UsageCard } from './UsageCard';

function describeShortage({ clipCount, missingBytes }: QuotaShortage): string {
  const condition = `once there is ${formatBytes(missingBytes)} more room`;
  return clipCount === 1
    ? `1 clip is waiting on this phone. It uploads by itself ${condition}.`
    : `${clipCount} clips are waiting on this phone. They upload by themselves ${condition}.`;
}

/** The use of the quota, and the two ways to get more of it. */
export function CloudUsageCard({ onFreeSpace }: { onFreeSpace: () => void }): ReactNode {
  const navigation = useRootNavigation();
  const account = useLog((log) => log.account);
  const shortage = useSessionSelection(computeQuotaShortage);
  if (!account) return null;

  const { usedBytes, quotaBytes, feedbackBonusGranted } = account;
  const fraction = usedBytes / quotaBytes;
  return (
    <UsageCard icon="cloud" title="In the cloud" usedBytes={usedBytes} caption={`of ${formatBytes(quotaBytes)}`}>
      <ProgressBar
        fraction={fraction}
        color={shortage ? colors.warning : getMeterColor(fraction)}
        accessibilityLabel="Cloud storage used"
      />
      {shortage && (
        <AppText variant="bodyStrong" color={colors.warning}>
          {getMessageForCode('quotaExceeded')}
        </AppText>
      )}
      <AppText variant="secondary" color={colors.textSecondary}>
        {shortage
          ? describeShortage(shortage)
          : `${formatBytes(computeAvailableBytes(account))} left for videos, photos and Studio music.`}
      </AppText>
      {!feedbackBonusGranted && (
        <Button
          label={`Get ${formatBytes(FEEDBACK_BONUS_BYTES)} for feedback`}
          icon="gift"
          variant={shortage ? 'primary' : 'accent'}
          onPress={() => navigation.navigate('Feedback')}
        />
      )}
      {usedBytes > 0 && (
        <Button
          label="Free cloud space"
          variant={shortage && feedbackBonusGranted ? 'primary' : 'secondary'}
          onPress={onFreeSpace}
        />
      )}
    </UsageCard>
  );
}
