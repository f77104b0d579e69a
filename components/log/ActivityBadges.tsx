import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ElementBadge } from '@/components/elements/ElementBadge';
import { AppText } from '@/components/ui/AppText';
import { colors, spacing } from '@/constants/theme';
import { getShortLabel } from '@/domain/elements/element';
import type { Segment } from '@/domain/records/log';
import { useElementResolver } from '@/hooks/elements/useElementResolver';
import { countFittingBadges, rankElementIds } from '@/lib/activities/logItems';

/** Shows the most attempted elements of `segments`, and counts the others. */
export function ActivityBadges({ segments }: { segments: readonly Segment[] }): ReactNode {
  const resolveElement = useElementResolver();
  const elements = rankElementIds(segments).flatMap((elementId) => resolveElement(elementId) ?? []);
  if (elements.length === 0) return null;
  const badgeCount = countFittingBadges(elements.map(getShortLabel));
  return (
    <View style={styles.badges}>
      {elements.slice(0, badgeCount).map((element, badgeIndex) => (
        // With the index as the key, a recycled row updates its badges instead of mounting new ones.
        <ElementBadge key={badgeIndex} element={element} size="small" />
      ))}
      {elements.length > badgeCount && (
        <AppText variant="secondaryStrong" color={colors.textMuted}>
          +{elements.length - badgeCount}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
