import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText, MAX_FONT_SCALE } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { colors, spacing, withOpacity } from '@/constants/theme';
import { formatBytes, formatCount } from '@/domain/formatting';
import { FREE_PROGRAM_LIMIT, FREE_QUOTA_BYTES, PLUS_QUOTA_BYTES } from '@/domain/limits';

/** Two cards fit a sheet on a 320 dp screen. With larger text they wrap. */
const MIN_CARD_WIDTH = 120;

interface PlanCardProps {
  name: string;
  status: string;
  color: string;
  features: string[];
}

function PlanCard({ name, status, color, features }: PlanCardProps): ReactElement {
  const minWidth = MIN_CARD_WIDTH * Math.min(MAX_FONT_SCALE, useWindowDimensions().fontScale);
  const tintStyle = { borderColor: withOpacity(color, 0.3), backgroundColor: withOpacity(color, 0.07) };
  return (
    <Card style={[styles.card, tintStyle, { minWidth }]}>
      <View style={styles.heading}>
        <AppText variant="title" color={color}>
          {name}
        </AppText>
        <AppText variant="label" color={colors.textSecondary}>
          {status}
        </AppText>
      </View>
      {features.map((feature) => (
        <View key={feature} style={styles.feature}>
          <Icon name="checkmark" size={16} color={color} />
          <AppText variant="secondary" style={styles.featureText}>
            {feature}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

/** Compares the Free plan with Plus, for a user on the Free plan. */
export function PlanComparison(): ReactElement {
  return (
    <View style={styles.row}>
      <PlanCard
        name="Free"
        status="Your plan"
        color={colors.text}
        features={[`${formatBytes(FREE_QUOTA_BYTES)} of video`, formatCount(FREE_PROGRAM_LIMIT, 'program'), 'No ads']}
      />
      <PlanCard
        name="Plus"
        status="Coming later"
        color={colors.plus}
        features={[`${formatBytes(PLUS_QUOTA_BYTES)} of video`, 'Unlimited programs', 'No ads']}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  card: { flex: 1, gap: spacing.sm, padding: 14 },
  heading: { gap: 2, marginBottom: spacing.xs },
  feature: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  featureText: { flex: 1 },
});
