import { useState } from 'react';
import { useController } from 'react-hook-form';

import { formatTimeZoneName, getLocalDate, getLocalTime, sessionFields } from '@courtfolk/functions/domain';

import { Field } from '../../../../components/Field';
import { Icon } from '../../../../components/Icon';
import { SelectButton } from '../../../../components/SelectButton';
import { useValidValue } from '../../../../forms/fieldHooks';
import { useServices } from '../../../../services/ServicesContext';
import { formatLocalDateTime } from '../../../../utils/dateFormats';
import { convertToPhoneDateTime, isPhoneInTimeZone, parsePhoneDateTime } from '../../../../utils/phoneTime';
import { estimateLocalEnd } from '../../sessionFormRules';
import { DateField } from './DateField';

// The time picker works on a day without a clock change, so that the phone's zone cannot skip a court time.
// It is in the future, because Hermes and the native pickers disagree about past UTC offsets.
const TIME_PICKER_DATE = `${new Date().getFullYear() + 1}-01-15`;

/** The date and the start time, which together are `localStartDateTime` in `timeZone`. `DateComponent` edits the date. */
export function StartFields({ control, timeZone, DateComponent = DateField }) {
  const { DateTimePicker } = useServices();
  const { field, fieldState } = useController({ control, name: 'localStartDateTime' });
  const durationMin = useValidValue(control, 'durationMin', sessionFields.durationMin);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isInCourtTimeZone = isPhoneInTimeZone(timeZone);

  function confirmTime(date) {
    setIsPickerOpen(false);
    field.onChange(`${getLocalDate(field.value)}T${getLocalTime(convertToPhoneDateTime(date))}`);
  }

  return (
    <>
      <DateComponent
        control={control}
        value={field.value}
        isInCourtTimeZone={isInCourtTimeZone}
        onChange={field.onChange}
      />
      <Field
        label="Start time"
        hint={!isInCourtTimeZone && formatTimeZoneName(timeZone)}
        errorMessage={fieldState.error?.message}
      >
        <SelectButton
          label="Start time"
          valueText={formatLocalDateTime(field.value, 'time')}
          detailText={
            durationMin &&
            `ends ${formatLocalDateTime(estimateLocalEnd(field.value, durationMin, timeZone), 'time')}`
          }
          leading={<Icon name="clock-outline" color="textMuted" />}
          hasError={fieldState.invalid}
          onPress={() => setIsPickerOpen(true)}
        />
      </Field>
      {isPickerOpen && (
        <DateTimePicker
          mode="time"
          title="Start time"
          value={parsePhoneDateTime(`${TIME_PICKER_DATE}T${getLocalTime(field.value)}`)}
          onConfirm={confirmTime}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
