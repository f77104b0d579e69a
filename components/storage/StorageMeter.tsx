import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radii, spacing } from '@/constants/theme';
import { formatBytes } from '@/domain/formatting';
import { useLog } from '@/hooks/session/useLog';

const NEARLY_FULL_FRACTION = 0.9;

export function getMeterColor(usedFraction: number): string {
  return usedFraction >= NEARLY_FULL_FRACTION ? colors.warning : colors.accent;
}

export function StorageMeter({ onPress }: { onPress?: () => void }): ReactNode {
  const account = useLog((log) => log.account);
  if (!account) return null;

  const fraction = account.usedBytes / account.quotaBytes;
  const color = getMeterColor(fraction);
  const usageText = `${formatBytes(account.usedBytes)} / ${formatBytes(account.quotaBytes)}`;
  const meter = (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Icon name="cloud" size={16} color={color} />
        <View style={styles.text}>
          <AppText variant="secondary" color={colors.textSecondary}>
            Storage
          </AppText>
          <AppText variant="secondaryStrong" isTabular>
            {usageText}
          </AppText>
        </View>
        {onPress && <Icon name="chevron-forward" size={14} color={colors.textMuted} />}
      </View>
      <ProgressBar fraction={fraction} color={color} accessibilityLabel="Cloud storage used" />
    </Card>
  );

  if (!onPress) return meter;
  return (
    <Touchable accessibilityLabel={`Storage: ${usageText}`} onPress={onPress}>
      {meter}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingHorizontal: 14, paddingVertical: spacing.md, borderRadius: radii.button },
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 6,
  },
});
