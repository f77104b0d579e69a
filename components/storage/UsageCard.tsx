import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { colors, spacing } from '@/constants/theme';
import { formatBytes } from '@/domain/formatting';

interface UsageCardProps {
  icon: IconName;
  title: string;
  usedBytes: number;
  /** Follows the used amount, as in "of 500 MB". */
  caption: string;
  children: ReactNode;
}

export function UsageCard({ icon, title, usedBytes, caption, children }: UsageCardProps): ReactElement {
  return (
    <Card>
      <View style={styles.heading}>
        <Icon name={icon} size={16} color={colors.accent} />
        <AppText variant="label" color={colors.textSecondary} role="heading">
          {title}
        </AppText>
      </View>
      <View accessible accessibilityLabel={`${title}: ${formatBytes(usedBytes)} ${caption}`} style={styles.amount}>
        <AppText variant="display" isTabular>
          {formatBytes(usedBytes)}
        </AppText>
        <AppText color={colors.textMuted}>{caption}</AppText>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  amount: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
});
