import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ElementBadge } from '@/components/elements/ElementBadge';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { colors } from '@/constants/theme';
import type { SkatingElement } from '@/domain/elements/element';
import { formatCount } from '@/domain/formatting';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { isSameJson } from '@/lib/log/equality';
import type { ElementSummary } from '@/lib/progress/elementSummaries';
import { formatLandingRate, getSuccessLabel } from '@/lib/progress/progressText';

import { rowStyles } from './rowStyles';
import { TREND_STYLES } from './TrendChip';

const MAX_BADGE_CODE_LENGTH = 6;

/** The badge of a long code, such as a combination's, leaves no room for a name beside it on a small phone. */
export function hasLongCode({ code }: SkatingElement): boolean {
  return code.length > MAX_BADGE_CODE_LENGTH;
}

/** Every edit recomputes all summaries, so the props are compared by value. */
export const ElementRow = memo(function ElementRow({ summary }: { summary: ElementSummary }): ReactElement {
  const navigation = useRootNavigation();
  const { element, attemptCount, landingRate, landingTrend } = summary;
  const rateText =
    landingRate && `${formatLandingRate(landingRate)} ${getSuccessLabel(element.category).toLowerCase()}`;
  const trendStyle = landingTrend && TREND_STYLES[landingTrend.direction];
  const labelParts = [element.name, formatCount(attemptCount, 'attempt'), rateText, trendStyle?.label];

  return (
    <Touchable
      accessibilityLabel={labelParts.filter(Boolean).join(', ')}
      onPress={() => navigation.push('ElementProgress', { elementId: element.id })}
      style={rowStyles.row}
    >
      {!hasLongCode(element) && <ElementBadge element={element} />}
      <View style={rowStyles.text}>
        {hasLongCode(element) && (
          <View style={rowStyles.details}>
            <ElementBadge element={element} size="small" />
          </View>
        )}
        <AppText variant="bodyStrong">{element.name}</AppText>
        <View style={rowStyles.details}>
          <AppText variant="secondary" color={colors.textMuted} isTabular>
            {rateText ?? 'No outcomes yet'}
          </AppText>
          {trendStyle && <Icon name={trendStyle.icon} size={16} color={trendStyle.color ?? colors.textMuted} />}
        </View>
      </View>
      <View style={styles.count}>
        <AppText variant="heading" isTabular>
          {attemptCount}
        </AppText>
        <AppText variant="secondary" color={colors.textMuted} maxFontSizeMultiplier={1.3} style={styles.unit}>
          {attemptCount === 1 ? 'attempt' : 'attempts'}
        </AppText>
      </View>
    </Touchable>
  );
}, isSameJson);

const styles = StyleSheet.create({
  count: { alignItems: 'flex-end' },
  unit: { fontSize: 11, lineHeight: 14 },
});
