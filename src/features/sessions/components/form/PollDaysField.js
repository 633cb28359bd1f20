import xor from 'lodash/xor';
import { useController } from 'react-hook-form';

import { getLocalDate, MAX_POLL_DAYS, MIN_POLL_DAYS } from '@courtfolk/functions/domain';

import { Field } from '../../../../components/Field';
import { useCurrentTime } from '../../../../hooks/timeHooks';
import { convertToPhoneDateTime } from '../../../../utils/phoneTime';
import { getEarliestDateTime } from './CalendarPicker';
import { DateStrip } from './DateStrip';

/** The `localDates` of a poll, from a strip of days around the local date-time `value`. */
export function PollDaysField({ control, value, isInCourtTimeZone }) {
  const currentTime = useCurrentTime();
  const { field, fieldState } = useController({
    control,
    name: 'localDates',
    rules: { deps: ['localStartDateTime'] },
  });
  const dayCount = field.value.length;
  return (
    <Field
      label="Days"
      hint={dayCount < MIN_POLL_DAYS ? `Choose ${MIN_POLL_DAYS} to ${MAX_POLL_DAYS}` : `${dayCount} chosen`}
      errorMessage={dayCount > MAX_POLL_DAYS ? fieldState.error?.message : undefined}
    >
      <DateStrip
        value={value}
        selectedDates={field.value}
        earliestDateTime={getEarliestDateTime(currentTime, isInCourtTimeZone)}
        todayDateTime={isInCourtTimeZone ? convertToPhoneDateTime(currentTime) : null}
        onChange={dateTime => field.onChange(xor(field.value, [getLocalDate(dateTime)]).sort())}
      />
    </Field>
  );
}
