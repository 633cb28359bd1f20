import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { addLocalDays, countLocalDaysBetween, getLocalDate } from '@courtfolk/functions/domain';

import { Chip } from '../../../../components/Chip';
import { SPACING } from '../../../../theme/metrics';
import { formatDayOfMonth, formatLocalDateTime } from '../../../../utils/dateFormats';

const DAY_COUNT = 21;
// With this many days before it, the initial selection is visible on a narrow phone without scrolling.
const LEADING_DAY_COUNT = 2;

/**
 * A row of days around the initial `value` (a local date-time), none before `earliestDateTime`.
 * The day of `todayDateTime`, if given, is labelled "Today". With `selectedDates`, several days can be ticked.
 */
export function DateStrip({ value, earliestDateTime, todayDateTime, selectedDates, onChange }) {
  const [firstDateTime] = useState(() => {
    const availableDayCount = Math.max(countLocalDaysBetween(earliestDateTime, value), 0);
    return addLocalDays(value, -Math.min(availableDayCount, LEADING_DAY_COUNT));
  });
  const selectedIndex = countLocalDaysBetween(firstDateTime, value);
  const dateTimes = Array.from({ length: DAY_COUNT }, (item, index) =>
    addLocalDays(value, index - selectedIndex),
  );
  const isToday = dateTime => todayDateTime && countLocalDaysBetween(todayDateTime, dateTime) === 0;

  return (
    <ScrollView
      role={selectedDates ? 'group' : 'radiogroup'}
      aria-label="Date"
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.days}
    >
      {dateTimes.map((dateTime, index) => (
        <Chip
          key={dateTime}
          aria-label={formatLocalDateTime(dateTime, 'date')}
          label={isToday(dateTime) ? 'Today' : formatLocalDateTime(dateTime, 'weekday')}
          detail={formatDayOfMonth(dateTime)}
          role={selectedDates ? 'checkbox' : 'radio'}
          isSelected={selectedDates?.includes(getLocalDate(dateTime)) ?? index === selectedIndex}
          onPress={() => onChange(dateTime)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -SPACING.md },
  days: { gap: SPACING.xs, paddingHorizontal: SPACING.md },
});
