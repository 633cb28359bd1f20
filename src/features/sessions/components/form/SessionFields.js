import { useFormState } from 'react-hook-form';

import { formatDuration, sessionFields, SPORTS, TEXT_LIMITS } from '@courtfolk/functions/domain';

import { TextField } from '../../../../components/TextField';
import { useValidValue } from '../../../../forms/fieldHooks';
import { useGroup } from '../../../groups/GroupContext';
import { formatCourtUse } from '../../sessionFormats';
import { NumberChoiceField } from './NumberChoiceField';
import { StartFields } from './StartFields';
import { VenueField } from './VenueField';

const NO_LIMIT_OPTION = { value: null, label: 'No limit' };

/** The fields that Propose and Edit share, with the sport's shortcuts. `children` are extra fields. */
export function SessionFields({ control, venues, timeZone, DateComponent, children }) {
  const { sport } = useGroup().group;
  const { durationShortcuts, capacityShortcuts, exampleNote } = SPORTS[sport];
  const capacity = useValidValue(control, 'capacity', sessionFields.capacity);
  // Remounting StartFields moves its date strip when the form is reset to another start.
  const defaultStart = useFormState({ control }).defaultValues.localStartDateTime;

  return (
    <>
      <VenueField control={control} venues={venues} />
      <StartFields key={defaultStart} control={control} timeZone={timeZone} DateComponent={DateComponent} />
      <NumberChoiceField
        control={control}
        name="durationMin"
        label="Duration"
        options={durationShortcuts.map(value => ({ value, label: formatDuration(value) }))}
        unit="minutes"
      />
      <NumberChoiceField
        control={control}
        name="capacity"
        label="Capacity (optional)"
        hint={formatCourtUse(sport, capacity)}
        options={[NO_LIMIT_OPTION, ...capacityShortcuts.map(value => ({ value, label: String(value) }))]}
        unit="players"
      />
      {children}
      <TextField
        control={control}
        name="note"
        label="Note (optional)"
        placeholder={`e.g. ${exampleNote}`}
        characterLimit={TEXT_LIMITS.sessionNote.max}
        multiline
      />
    </>
  );
}
