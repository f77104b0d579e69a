import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { endOfMonth } from 'date-fns/endOfMonth';
import { format } from 'date-fns/format';
import { isSameMonth } from 'date-fns/isSameMonth';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfWeek } from 'date-fns/startOfWeek';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '@/constants/theme';
import { toCalendarDate } from '@/domain/calendarDates';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Touchable } from './Touchable';

const DAYS_PER_WEEK = 7;
const WEEK_COUNT = 6;

/** All dates are `YYYY-MM-DD`. */
export interface CalendarProps {
  value: string;
  onChange: (date: string) => void;
  minDate?: string;
  maxDate?: string;
}

export function Calendar({ value, onChange, minDate, maxDate }: CalendarProps): ReactElement {
  const [month, setMonth] = useState(() => startOfMonth(parseISO(value)));
  const firstDay = startOfWeek(month, { weekStartsOn: 1 });
  const days = Array.from({ length: WEEK_COUNT * DAYS_PER_WEEK }, (_, dayIndex) => addDays(firstDay, dayIndex));

  function renderDay(day: Date): ReactElement {
    const date = toCalendarDate(day);
    if (!isSameMonth(day, month)) return <View key={date} style={styles.cell} />;
    const isSelected = date === value;
    return (
      <Touchable
        key={date}
        accessibilityLabel={format(day, 'EEEE, MMMM d, yyyy')}
        aria-selected={isSelected}
        isDisabled={date < (minDate ?? date) || date > (maxDate ?? date)}
        onPress={() => onChange(date)}
        style={[styles.cell, isSelected && styles.selected]}
      >
        <AppText
          variant="bodyStrong"
          color={isSelected ? colors.textInverse : colors.text}
          isTabular
          maxFontSizeMultiplier={1.5}
        >
          {day.getDate()}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View style={styles.calendar}>
      <View style={styles.header}>
        <IconButton
          icon="chevron-back"
          accessibilityLabel="Previous month"
          isDisabled={minDate !== undefined && toCalendarDate(month) <= minDate}
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <AppText variant="bodyStrong" isCentered style={styles.month}>
          {format(month, 'MMMM yyyy')}
        </AppText>
        <IconButton
          icon="chevron-forward"
          accessibilityLabel="Next month"
          isDisabled={maxDate !== undefined && toCalendarDate(endOfMonth(month)) >= maxDate}
          onPress={() => setMonth(addMonths(month, 1))}
        />
      </View>
      <View aria-hidden style={styles.grid}>
        {days.slice(0, DAYS_PER_WEEK).map((day) => (
          <AppText key={day.getDay()} variant="label" color={colors.textMuted} isCentered style={styles.weekday}>
            {format(day, 'EEEEE')}
          </AppText>
        ))}
      </View>
      <View role="grid" style={styles.grid}>
        {days.map(renderDay)}
      </View>
    </View>
  );
}

// Slightly under one seventh, so that rounding never wraps the seventh column.
const COLUMN_WIDTH = '14.28%';

const styles = StyleSheet.create({
  calendar: { gap: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center' },
  month: { flex: 1 },
  // The days extend into the sheet's padding, which makes each 48 dp wide from a window width of 375 dp.
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -spacing.md },
  weekday: { width: COLUMN_WIDTH },
  cell: {
    width: COLUMN_WIDTH,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.row,
  },
  selected: { backgroundColor: colors.accent },
});
