import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { colors, spacing } from '@/constants/theme';

/** Why something did not reach the cloud, above the buttons that resolve it. */
export function IssueActions({ reason, children }: { reason: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.container}>
      <View style={styles.reasonRow}>
        <Icon name="alert-circle" size={18} color={colors.danger} />
        <AppText variant="secondary" color={colors.danger} style={styles.reason}>
          {reason}
        </AppText>
      </View>
      <View style={styles.buttons}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md },
  reasonRow: { flexDirection: 'row', gap: 6 },
  reason: { flex: 1 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
