import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radii, sizes, spacing } from '@/constants/theme';
import { formatDate } from '@/domain/calendarDates';

import { AppText } from './AppText';
import { Calendar, type CalendarProps } from './Calendar';
import { Icon } from './Icon';
import { Sheet } from './Sheet';
import { Touchable } from './Touchable';

interface DateFieldProps extends CalendarProps {
  label: string;
  style?: StyleProp<ViewStyle>;
}

export function DateField({ label, style, onChange, ...calendarProps }: DateFieldProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const dateText = formatDate(calendarProps.value);

  function selectDate(date: string): void {
    setIsOpen(false);
    onChange(date);
  }

  return (
    <View style={[styles.field, style]}>
      <AppText variant="label" color={colors.textSecondary} aria-hidden>
        {label}
      </AppText>
      <Touchable accessibilityLabel={`${label}: ${dateText}`} onPress={() => setIsOpen(true)} style={styles.input}>
        <Icon name="calendar" size={16} color={colors.textSecondary} />
        <AppText variant="bodyStrong" style={styles.date}>
          {dateText}
        </AppText>
      </Touchable>
      <Sheet isVisible={isOpen} title={label} onClose={() => setIsOpen(false)}>
        <Calendar {...calendarProps} onChange={selectDate} />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  input: {
    minHeight: sizes.textField,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.row,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  date: { flexShrink: 1 },
});
