import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ElementBadge } from '@/components/elements/ElementBadge';
import { AppText } from '@/components/ui/AppText';
import { colors, spacing } from '@/constants/theme';
import type { Segment } from '@/domain/records/log';
import { useElementResolver } from '@/hooks/elements/useElementResolver';
import { rankElementIds } from '@/lib/activities/logItems';

const MAX_BADGE_COUNT = 3;

/** Shows the most attempted elements of `segments`, and counts the others. */
export function ActivityBadges({ segments }: { segments: readonly Segment[] }): ReactNode {
  const resolveElement = useElementResolver();
  const elementIds = rankElementIds(segments);
  if (elementIds.length === 0) return null;
  return (
    <View style={styles.badges}>
      {elementIds.slice(0, MAX_BADGE_COUNT).map((elementId, badgeIndex) => (
        // With the index as the key, a recycled row updates its badges instead of mounting new ones.
        <ElementBadge key={badgeIndex} element={resolveElement(elementId)} size="small" />
      ))}
      {elementIds.length > MAX_BADGE_COUNT && (
        <AppText variant="secondaryStrong" color={colors.textMuted}>
          +{elementIds.length - MAX_BADGE_COUNT}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
