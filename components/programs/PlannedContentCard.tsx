import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { StatusChip } from '@/components/ui/StatusChip';
import { Touchable } from '@/components/ui/Touchable';
import { colors, spacing } from '@/constants/theme';
import { formatCount } from '@/domain/formatting';
import { formatPoints } from '@/domain/ppc/baseValue';
import type { Program } from '@/domain/records/programs';
import { usePlannedContent } from '@/hooks/programs/usePlannedContent';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { describeCounts } from '@/lib/programs/sheetText';

import { BaseValueRow } from './BaseValueRow';

/** Summarizes the sheet and opens it. */
export function PlannedContentCard({ program }: { program: Program }): ReactElement {
  const navigation = useRootNavigation();
  const content = usePlannedContent(program);
  const warningText = content.warnings.length > 0 ? formatCount(content.warnings.length, 'warning') : null;

  return (
    <Touchable
      accessibilityLabel="PPC sheet"
      aria-valuetext={[describeCounts(content), `base value ${formatPoints(content.totalBaseValue)}`, warningText]
        .filter(Boolean)
        .join(', ')}
      onPress={() => navigation.navigate('PlannedContent', { programId: program.id })}
    >
      <Card style={styles.card}>
        <BaseValueRow hundredths={content.totalBaseValue} style={styles.summary}>
          <AppText variant="bodyStrong">PPC sheet</AppText>
          <AppText variant="secondary" color={colors.textMuted}>
            {describeCounts(content)}
          </AppText>
          {warningText && <StatusChip label={warningText} icon="warning" color={colors.warning} />}
        </BaseValueRow>
        <Icon name="chevron-forward" size={18} color={colors.textMuted} />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.md },
  summary: { flex: 1 },
});
