import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ElementBadge } from '@/components/elements/ElementBadge';
import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { colors, spacing, withOpacity } from '@/constants/theme';
import type { SkatingElement } from '@/domain/elements/element';

/** A longer code goes under the name, where it has the row's full width. */
const MAX_LEADING_CODE_LENGTH = 7;

interface ElementLineProps {
  element: SkatingElement | undefined;
  title: string;
  detail: string;
  position?: number | null;
  trailing?: ReactNode;
  /** What screen readers say for `trailing`. */
  trailingLabel?: string;
  isSelected?: boolean;
  onPress?: () => void;
}

/** One element of a program, a sheet or a rehearsal, as a row of a `ListGroup`. */
export function ElementLine({
  element,
  title,
  detail,
  position,
  trailing,
  trailingLabel,
  isSelected,
  onPress,
}: ElementLineProps): ReactElement {
  const hasLongCode = element !== undefined && element.code.length > MAX_LEADING_CODE_LENGTH;
  const accessibilityLabel = [position, title, element?.code, detail, trailingLabel].filter(Boolean).join(', ');
  const content = (
    <>
      {position !== undefined && (
        <AppText variant="secondaryStrong" color={colors.textMuted} isTabular isCentered style={styles.position}>
          {position}
        </AppText>
      )}
      <View style={styles.badge}>
        <ElementBadge element={hasLongCode ? { ...element, code: '' } : element} />
      </View>
      <View style={styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        {hasLongCode && <ElementBadge element={element} size="small" />}
        {detail !== '' && (
          <AppText variant="secondary" color={colors.textMuted} isTabular>
            {detail}
          </AppText>
        )}
      </View>
      <View>{trailing}</View>
    </>
  );

  return onPress ? (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      aria-selected={isSelected}
      onPress={() => onPress()}
      style={[styles.row, isSelected && styles.selected]}
    >
      {content}
    </Touchable>
  ) : (
    <View accessible accessibilityLabel={accessibilityLabel} style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 56, flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: 10 },
  selected: { backgroundColor: withOpacity(colors.accent, 0.15) },
  position: { minWidth: 16 },
  badge: { minWidth: 68 },
  text: { flex: 1, alignItems: 'flex-start', gap: 2 },
});
