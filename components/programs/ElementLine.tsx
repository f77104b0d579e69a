import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ElementBadge } from '@/components/elements/ElementBadge';
import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { colors, spacing, withOpacity } from '@/constants/theme';
import type { SkatingElement } from '@/domain/elements/element';

/** A longer code goes under the name, where it has the row's full width. */
const MAX_LEADING_CODE_LENGTH = 7;
/** With less width for the name at the default text size, `trailing` wraps under it. */
const MIN_TEXT_WIDTH = 104;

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
  const minWidth = MIN_TEXT_WIDTH * useWindowDimensions().fontScale;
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
      <View style={styles.body}>
        <View style={[styles.text, { flexBasis: minWidth }]}>
          <AppText variant="bodyStrong">{title}</AppText>
          {hasLongCode && <ElementBadge element={element} size="small" />}
          {detail !== '' && (
            <AppText variant="secondary" color={colors.textMuted} isTabular>
              {detail}
            </AppText>
          )}
        </View>
        {trailing && <View>{trailing}</View>}
      </View>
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
  body: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
  text: { flexGrow: 1, flexShrink: 1, alignItems: 'flex-start', gap: 2 },
});
