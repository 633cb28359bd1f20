import { addLocalDays, getLatestStartTime, getLocalDate, getLocalTime } from '@courtfolk/functions/domain';

import { useCurrentTime } from '../../../../hooks/timeHooks';
import { useServices } from '../../../../services/ServicesContext';
import { convertToPhoneDateTime, parsePhoneDateTime } from '../../../../utils/phoneTime';

/** At a court in another zone it can still be yesterday. */
export function getEarliestDateTime(currentTime, isInCourtTimeZone) {
  return addLocalDays(convertToPhoneDateTime(currentTime), isInCourtTimeZone ? 0 : -1);
}

/** The platform's calendar, which changes the date of the local date-time `value`. Mount it to open it. */
export function CalendarPicker({ title, value, isInCourtTimeZone, onChange, onClose }) {
  const { DateTimePicker } = useServices();
  const currentTime = useCurrentTime();

  function confirmDate(date) {
    onClose();
    onChange(`${getLocalDate(convertToPhoneDateTime(date))}T${getLocalTime(value)}`);
  }

  return (
    <DateTimePicker
      mode="date"
      title={title}
      value={parsePhoneDateTime(getLocalDate(value))}
      minimumDate={parsePhoneDateTime(getLocalDate(getEarliestDateTime(currentTime, isInCourtTimeZone)))}
      maximumDate={new Date(getLatestStartTime(currentTime))}
      onConfirm={confirmDate}
      onDismiss={onClose}
    />
  );
}
