import range from 'lodash/range';
import xor from 'lodash/xor';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import {
  addLocalDays,
  DAYS_PER_WEEK,
  formatCount,
  getLocalWeekday,
  listProposedStarts,
  MAX_WEEK_COUNT,
} from '@courtfolk/functions/domain';

import { Chip } from '../../../../components/Chip';
import { Field } from '../../../../components/Field';
import { Note } from '../../../../components/Note';
import { PickerSelect } from '../../../../components/PickerSelect';
import { Row } from '../../../../components/Row';
import { SelectButton } from '../../../../components/SelectButton';
import { Stack } from '../../../../components/Stack';
import { useIsCompactLayout } from '../../../../hooks/accessibilityHooks';
import { SPACING } from '../../../../theme/metrics';
import { formatLocalDateTime } from '../../../../utils/dateFormats';
import { CalendarPicker } from './CalendarPicker';

const WEEK_COUNT_OPTIONS = range(2, MAX_WEEK_COUNT + 1).map(value => ({
  value,
  label: formatCount(value, 'week'),
}));
// These fields move the first session, so they revalidate its start.
const START_RULES = { deps: ['localStartDateTime'] };

/** `localDateTime` is any day, from which the weekdays get their names. */
function WeekdayChips({ localDateTime, weekdays, onChange }) {
  const isCompact = useIsCompactLayout();
  return (
    <Row
      role="group"
      aria-label="Days of the week"
      justify="space-between"
      isWrapping
      style={!isCompact && styles.singleRow}
    >
      {range(1, DAYS_PER_WEEK + 1).map(weekday => {
        const day = addLocalDays(localDateTime, weekday - getLocalWeekday(localDateTime));
        return (
          <Chip
            key={weekday}
            role="checkbox"
            aria-label={formatLocalDateTime(day, 'longWeekday')}
            label={formatLocalDateTime(day, 'weekday')}
            isSelected={weekdays.includes(weekday)}
            isFlexible={isCompact}
            style={isCompact ? styles.compactChip : styles.chip}
            onPress={() => onChange(xor(weekdays, [weekday]).sort())}
          />
        );
      })}
    </Row>
  );
}

function formatDateRange(starts) {
  const [firstDate, lastDate] = [starts[0], starts[starts.length - 1]].map(start =>
    formatLocalDateTime(start, 'date'),
  );
  return `First on ${firstDate}, last on ${lastDate}`;
}

/** The weekdays, From and For of a weekly proposal. From is the date of the local date-time `value`. */
export function WeeklyFields({ control, value, isInCourtTimeZone, onChange }) {
  const { field: weekdays, fieldState } = useController({ control, name: 'weekdays', rules: START_RULES });
  const { field: weekCount } = useController({ control, name: 'weekCount', rules: START_RULES });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const columnStyle = useIsCompactLayout() ? styles.compactColumn : styles.column;
  const starts = listProposedStarts({
    localStartDateTime: value,
    weekCount: weekCount.value,
    weekdays: weekdays.value,
  });

  return (
    <>
      <Field label="Days" errorMessage={fieldState.error?.message}>
        <WeekdayChips localDateTime={value} weekdays={weekdays.value} onChange={weekdays.onChange} />
      </Field>
      <Stack gap="xs">
        <Row isWrapping style={styles.columns}>
          <Stack style={columnStyle}>
            <Field label="From">
              <SelectButton
                label="From"
                valueText={formatLocalDateTime(value, 'date')}
                onPress={() => setIsPickerOpen(true)}
              />
            </Field>
          </Stack>
          <Stack style={columnStyle}>
            <Field label="For">
              <PickerSelect
                label="For"
                options={WEEK_COUNT_OPTIONS}
                value={weekCount.value}
                onChange={weekCount.onChange}
              />
            </Field>
          </Stack>
        </Row>
        {starts.length > 0 && <Note aria-live="polite" icon="repeat" message={formatDateRange(starts)} />}
      </Stack>
      {isPickerOpen && (
        <CalendarPicker
          title="From"
          value={value}
          isInCourtTimeZone={isInCourtTimeZone}
          onChange={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Seven touch targets fit one row of a 360-point screen only with this gap.
  singleRow: { gap: SPACING.xxs / 2 },
  chip: { width: '13%', paddingHorizontal: 0 },
  compactChip: { minWidth: '22%' },
  columns: { alignItems: 'flex-start' },
  column: { flex: 1 },
  compactColumn: { width: '100%' },
});
