import { useState } from 'react';

import { TextButton } from '../../../../components/Button';
import { Field } from '../../../../components/Field';
import { useCurrentTime } from '../../../../hooks/timeHooks';
import { formatLocalDateTime } from '../../../../utils/dateFormats';
import { convertToPhoneDateTime } from '../../../../utils/phoneTime';
import { CalendarPicker, getEarliestDateTime } from './CalendarPicker';
import { DateStrip } from './DateStrip';

/** Changes the date of the local date-time `value`, from a strip of days or the platform's calendar. */
export function DateField({ value, isInCourtTimeZone, onChange }) {
  const currentTime = useCurrentTime();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  // Remounting the strip moves it to a date picked from the calendar.
  const [pickCount, setPickCount] = useState(0);

  function confirmDate(localDateTime) {
    onChange(localDateTime);
    setPickCount(pickCount + 1);
  }

  const calendarButton = (
    <TextButton
      label={formatLocalDateTime(value, 'longMonth')}
      aria-label={`${formatLocalDateTime(value, 'longMonth')}, open calendar`}
      icon="calendar-month-outline"
      onPress={() => setIsPickerOpen(true)}
    />
  );

  return (
    <Field label="Date" action={calendarButton}>
      <DateStrip
        key={pickCount}
        value={value}
        earliestDateTime={getEarliestDateTime(currentTime, isInCourtTimeZone)}
        todayDateTime={isInCourtTimeZone ? convertToPhoneDateTime(currentTime) : null}
        onChange={onChange}
      />
      {isPickerOpen && (
        <CalendarPicker
          title="Date"
          value={value}
          isInCourtTimeZone={isInCourtTimeZone}
          onChange={confirmDate}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Field>
  );
}
