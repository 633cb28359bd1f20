import { useState } from 'react';

import { addLocalDays, getLatestStartTime, getLocalDate, getLocalTime } from '@courtfolk/functions/domain';

import { TextButton } from '../../../../components/Button';
import { Field } from '../../../../components/Field';
import { useCurrentTime } from '../../../../hooks/timeHooks';
import { useServices } from '../../../../services/ServicesContext';
import { formatLocalDateTime } from '../../../../utils/dateFormats';
import { convertToPhoneDateTime, parsePhoneDateTime } from '../../../../utils/phoneTime';
import { DateStrip } from './DateStrip';

/** Changes the date of the local date-time `value`, from a strip of days or the platform's calendar. */
export function DateField({ value, isInCourtTimeZone, onChange }) {
  const { DateTimePicker } = useServices();
  const currentTime = useCurrentTime();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  // Remounting the strip moves it to a date picked from the calendar.
  const [pickCount, setPickCount] = useState(0);
  const phoneDateTime = convertToPhoneDateTime(currentTime);
  // At a court in another zone it can still be yesterday.
  const earliestDateTime = isInCourtTimeZone ? phoneDateTime : addLocalDays(phoneDateTime, -1);

  function confirmDate(date) {
    setIsPickerOpen(false);
    onChange(`${getLocalDate(convertToPhoneDateTime(date))}T${getLocalTime(value)}`);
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
        earliestDateTime={earliestDateTime}
        todayDateTime={isInCourtTimeZone ? phoneDateTime : null}
        onChange={onChange}
      />
      {isPickerOpen && (
        <DateTimePicker
          mode="date"
          title="Date"
          value={parsePhoneDateTime(getLocalDate(value))}
          minimumDate={parsePhoneDateTime(getLocalDate(earliestDateTime))}
          maximumDate={new Date(getLatestStartTime(currentTime))}
          onConfirm={confirmDate}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </Field>
  );
}
