import { useState } from 'react';
import { useController } from 'react-hook-form';

import { planFollowingSessions } from '@courtfolk/functions/domain';

import { RetryBanner } from '../../../../components/Banner';
import { ChipGroup } from '../../../../components/ChipGroup';
import { Field } from '../../../../components/Field';
import { Note } from '../../../../components/Note';
import { useSubscription } from '../../../../connection/useSubscription';
import { useCurrentTime } from '../../../../hooks/timeHooks';
import { useServices } from '../../../../services/ServicesContext';
import { formatSessionDates } from '../../sessionFormats';

const SCOPE_OPTIONS = [
  { value: 'single', label: 'This session' },
  { value: 'following', label: 'This and following' },
];

/** States the sessions that "This and following" covers, on the dates that they will have. */
function FollowingDates({ session, localStartDateTime }) {
  const { api } = useServices();
  const currentTime = useCurrentTime();
  const [series, setSeries] = useState(null);
  const { groupId, seriesId } = session;
  const { error, retry } = useSubscription(api.subscribeToSeries, { groupId, seriesId }, setSeries);

  if (error) {
    return <RetryBanner message="Couldn't load the later weeks." onRetry={retry} />;
  }
  const message = series
    ? formatSessionDates(planFollowingSessions(session, { series, localStartDateTime, currentTime }))
    : 'Looking up the later weeks…';
  return <Note aria-live="polite" icon="repeat" color="text" message={message} />;
}

/** `localStartDateTime` is the start that `session` moves to. `isLocked` offers only the current scope. */
export function SeriesScopeField({
  control,
  label,
  session,
  localStartDateTime = session.localStartDateTime,
  isLocked = false,
}) {
  const { field } = useController({ control, name: 'scope' });
  const options = SCOPE_OPTIONS.filter(({ value }) => !isLocked || value === field.value);
  return (
    <Field label={label} hint={isLocked && 'Your last save may have gone through'}>
      <ChipGroup label={label} options={options} value={field.value} onChange={field.onChange} />
      {field.value === 'following' && (
        <FollowingDates session={session} localStartDateTime={localStartDateTime} />
      )}
    </Field>
  );
}
