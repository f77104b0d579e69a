import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SkaterAvatar } from '@/components/skaters/SkaterAvatar';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { colors, spacing } from '@/constants/theme';
import { formatCount } from '@/domain/formatting';
import { useLog } from '@/hooks/session/useLog';

export function AccountCard(): ReactNode {
  const account = useLog((log) => log.account);
  const skaterCount = useLog((log) => log.skaterProfiles.size);
  if (!account) return null;
  return (
    <Card style={styles.card}>
      <SkaterAvatar name={account.email} size={44} isSelected={false} />
      <View style={styles.text}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {account.email}
        </AppText>
        <AppText variant="secondary" color={colors.textMuted}>
          {formatCount(skaterCount, 'skater')} · since {format(account.createdAt, 'MMMM yyyy')}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: 14 },
  text: { flex: 1, gap: spacing.xs / 2 },
});
