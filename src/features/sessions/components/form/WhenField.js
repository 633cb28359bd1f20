import { useController } from 'react-hook-form';

import { DEFAULT_SERIES_OPEN_DAYS, getLocalDate, getLocalWeekday } from '@courtfolk/functions/domain';

import { ChipGroup } from '../../../../components/ChipGroup';
import { Field } from '../../../../components/Field';
import { DateField } from './DateField';
import { PollDaysField } from './PollDaysField';
import { WeeklyFields } from './WeeklyFields';

const SCHEDULE_TYPES = [
  { value: 'once', label: 'One day', DateComponent: DateField, defaultOpenDayCount: null },
  {
    value: 'weekly',
    label: 'Every week',
    DateComponent: WeeklyFields,
    defaultOpenDayCount: DEFAULT_SERIES_OPEN_DAYS,
  },
  { value: 'poll', label: 'Find a day', DateComponent: PollDaysField, defaultOpenDayCount: null },
];

function getScheduleType(value) {
  return SCHEDULE_TYPES.find(type => type.value === value);
}

/** Chooses the proposal's `scheduleType` and shows its date fields, which receive the props of DateField. */
export function WhenField(dateProps) {
  const { control, value: localStartDateTime } = dateProps;
  const { field } = useController({ control, name: 'scheduleType', rules: { deps: ['localStartDateTime'] } });
  const weekdays = useController({ control, name: 'weekdays' }).field;
  const localDates = useController({ control, name: 'localDates' }).field;
  const opening = useController({ control, name: 'rsvpOpenDaysBefore' }).field;
  const { DateComponent, defaultOpenDayCount } = getScheduleType(field.value);

  function chooseScheduleType(value) {
    if (value === 'weekly' && weekdays.value.length === 0) {
      weekdays.onChange([getLocalWeekday(localStartDateTime)]);
    }
    if (value === 'poll' && field.value !== 'poll') {
      localDates.onChange([getLocalDate(localStartDateTime)]);
    }
    if (opening.value === defaultOpenDayCount) {
      opening.onChange(getScheduleType(value).defaultOpenDayCount);
    }
    field.onChange(value);
  }

  return (
    <>
      <Field label="When">
        <ChipGroup label="When" options={SCHEDULE_TYPES} value={field.value} onChange={chooseScheduleType} />
      </Field>
      <DateComponent {...dateProps} />
    </>
  );
}
