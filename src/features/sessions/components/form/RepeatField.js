import { useWatch } from 'react-hook-form';

import { addLocalWeeks, sessionSchema } from '@courtfolk/functions/domain';

import { useValidValue } from '../../../../forms/fieldHooks';
import { formatLocalDateTime } from '../../../../utils/dateFormats';
import { NumberChoiceField } from './NumberChoiceField';

const WEEK_COUNT_OPTIONS = [
  { value: 1, label: 'Just once' },
  { value: 4, label: '4 weeks' },
  { value: 12, label: '12 weeks' },
];

function formatSeriesHint(localStartDateTime, weekCount) {
  const lastStart = addLocalWeeks(localStartDateTime, weekCount - 1);
  return `Every ${formatLocalDateTime(lastStart, 'longWeekday')} until ${formatLocalDateTime(lastStart, 'monthDay')}`;
}

export function RepeatField({ control }) {
  const localStartDateTime = useWatch({ control, name: 'localStartDateTime' });
  const weekCount = useValidValue(control, 'weekCount', sessionSchema.fields.weekCount);
  return (
    <NumberChoiceField
      control={control}
      name="weekCount"
      label="Repeat weekly"
      hint={weekCount > 1 && formatSeriesHint(localStartDateTime, weekCount)}
      options={WEEK_COUNT_OPTIONS}
      unit="weeks"
    />
  );
}
