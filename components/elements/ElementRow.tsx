import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { CATEGORY_STYLES } from '@/constants/categoryStyles';
import { colors, spacing } from '@/constants/theme';
import type { SkatingElement } from '@/domain/elements/element';
import { MAX_ELEMENT_CODE_LENGTH } from '@/domain/limits';

import { ElementBadge } from './ElementBadge';

interface ElementRowProps {
  element: SkatingElement;
  isSelected?: boolean;
  onPress: () => void;
  /** A second control, beside the row. */
  action?: ReactNode;
}

export function ElementRow({ element, isSelected = false, onPress, action }: ElementRowProps): ReactElement {
  const { icon, color } = CATEGORY_STYLES[element.category];
  const hasShortCode = element.code !== '' && element.code.length <= MAX_ELEMENT_CODE_LENGTH;
  return (
    <View style={styles.row}>
      <Touchable accessibilityLabel={element.name} aria-selected={isSelected} onPress={onPress} style={styles.target}>
        <Icon name={icon} color={color} />
        <AppText variant="bodyStrong" color={isSelected ? colors.accent : colors.text} style={styles.name}>
          {element.name}
        </AppText>
        {isSelected && <Icon name="checkmark" color={colors.accent} />}
        {hasShortCode && <ElementBadge element={element} />}
      </Touchable>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  target: {
    flex: 1,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xs,
  },
  name: { flex: 1 },
});
