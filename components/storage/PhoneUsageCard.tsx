import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/ErrorText';
import { colors, radii, spacing } from '@/constants/theme';
import { formatBytes } from '@/domain/formatting';
import { useSession } from '@/hooks/session/useSession';
import { useSessionSelection } from '@/hooks/session/useSessionSelection';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { showToast } from '@/hooks/useToast';
import { LOCAL_RETENTION_DAYS } from '@/lib/localMedia/cleanup';
import { computePhoneUsage } from '@/lib/localMedia/phoneUsage';

import { UsageCard } from './UsageCard';

export function PhoneUsageCard(): ReactElement {
  const session = useSession();
  const usage = useSessionSelection(({ localFiles }) =>
    computePhoneUsage(localFiles.getState().filesByMediaId.values()),
  );
  const freeSpace = useAsyncAction(async () => {
    const freedBytes = await session.freePhoneSpace();
    showToast({ message: `Freed ${formatBytes(freedBytes)}. The clips are still in the cloud.` });
  });

  const parts = [
    { label: 'Backed up', bytes: usage.removableBytes, color: colors.accent },
    { label: 'Kept on phone', bytes: usage.keptBytes, color: colors.success },
    { label: 'Not backed up', bytes: usage.notBackedUpBytes, color: colors.warning },
  ].filter(({ bytes }) => bytes > 0);
  const totalBytes = parts.reduce((sum, { bytes }) => sum + bytes, 0);

  return (
    <UsageCard icon="phone-portrait" title="On this phone" usedBytes={totalBytes} caption="of clips">
      {parts.length > 0 && (
        <View aria-hidden style={styles.bar}>
          {parts.map(({ label, bytes, color }) => (
            <View key={label} style={[styles.barPart, { flex: bytes / totalBytes, backgroundColor: color }]} />
          ))}
        </View>
      )}
      {parts.map(({ label, bytes, color }) => (
        <View key={label} accessible accessibilityLabel={`${label}: ${formatBytes(bytes)}`} style={styles.legendRow}>
          <View style={[styles.dot, { backgroundColor: color }]} />
          <AppText variant="secondary" style={styles.legendLabel}>
            {label}
          </AppText>
          <AppText variant="secondaryStrong" isTabular>
            {formatBytes(bytes)}
          </AppText>
        </View>
      ))}
      <AppText variant="secondary" color={colors.textSecondary}>
        Backed-up clips leave the phone after {LOCAL_RETENTION_DAYS} days without being opened, and then play from the
        cloud.
      </AppText>
      {usage.removableBytes > 0 && (
        <Button
          label={`Free ${formatBytes(usage.removableBytes)} on this phone`}
          variant="secondary"
          isBusy={freeSpace.isRunning}
          onPress={freeSpace.run}
        />
      )}
      <ErrorText message={freeSpace.errorMessage} />
    </UsageCard>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 2, height: 6, borderRadius: radii.pill, overflow: 'hidden' },
  barPart: { minWidth: spacing.xs },
  legendRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  dot: { width: spacing.sm, height: spacing.sm, borderRadius: radii.pill },
  legendLabel: { flex: 1 },
});
