import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { CATEGORY_STYLES, UNLABELLED_COLOR } from '@/constants/categoryStyles';
import { getTintStyle, radii, spacing } from '@/constants/theme';
import { getShortLabel, type SkatingElement } from '@/domain/elements/element';

interface ElementBadgeProps {
  /** Without an element the badge is a neutral question mark. */
  element: SkatingElement | undefined;
  /**
   * `regular` stands beside the element's name and shows the category icon when there is no code.
   * `small` stands alone and shows the name when there is no code.
   */
  size?: 'regular' | 'small';
}

export function ElementBadge({ element, size = 'regular' }: ElementBadgeProps): ReactElement {
  const { color, icon } = element
    ? CATEGORY_STYLES[element.category]
    : ({ color: UNLABELLED_COLOR, icon: 'help' } as const);
  const text = element && (size === 'small' ? getShortLabel(element) : element.code);
  return (
    <View style={[styles.badge, styles[size], getTintStyle(color)]}>
      {text ? (
        <AppText variant="secondaryStrong" color={color} numberOfLines={1} maxFontSizeMultiplier={1.5}>
          {text}
        </AppText>
      ) : (
        <Icon name={icon} size={size === 'small' ? 13 : 18} color={color} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.thumbnail, borderWidth: 1 },
  regular: { minWidth: 52, maxWidth: 140, minHeight: 34, paddingHorizontal: spacing.sm },
  small: { flexShrink: 1, minWidth: 28, minHeight: 24, paddingHorizontal: 6 },
});
