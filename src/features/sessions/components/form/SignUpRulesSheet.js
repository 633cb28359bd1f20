import { useController } from 'react-hook-form';

import {
  addLocalDays,
  DEFAULT_SERIES_OPEN_DAYS,
  formatCount,
  MAX_CAPACITY,
  MAX_RSVP_OPEN_DAYS,
  MIN_CAPACITY,
} from '@courtfolk/functions/domain';

import { Button } from '../../../../components/Button';
import { CardList } from '../../../../components/CardList';
import { Field } from '../../../../components/Field';
import { Icon } from '../../../../components/Icon';
import { IconTile } from '../../../../components/IconTile';
import { ListRow } from '../../../../components/ListRow';
import { Sheet } from '../../../../components/Sheet';
import { Stack } from '../../../../components/Stack';
import { formatLocalDateTime } from '../../../../utils/dateFormats';
import { StepperChoiceField } from './StepperChoiceField';

const OPENING_OPTIONS = [
  { value: null, label: 'Right away' },
  ...[2, DEFAULT_SERIES_OPEN_DAYS].map(value => ({ value, label: formatCount(value, 'day') })),
];
const MIN_PLAYER_OPTIONS = [
  { value: null, label: 'Any' },
  ...[2, 4, 8].map(value => ({ value, label: String(value) })),
];
const ALLOCATION_OPTIONS = [
  {
    mode: 'fifo',
    icon: 'lightning-bolt-outline',
    title: 'First come',
    subtitle: 'Spots go in the order people answer.',
  },
  {
    mode: 'roundRobin',
    icon: 'scale-balance',
    title: 'Take turns',
    subtitle: 'After a day, spots go to whoever has waited longest.',
  },
];

function formatOpening(localStartDateTime, dayCount) {
  if (dayCount === null) {
    return 'Nobody has to wait to sign up.';
  }
  const [startDay, openingDay] = [0, -dayCount].map(dayOffset =>
    formatLocalDateTime(addLocalDays(localStartDateTime, dayOffset), 'longWeekday'),
  );
  const time = formatLocalDateTime(localStartDateTime, 'time');
  return `${startDay}'s opens ${formatCount(dayCount, 'day')} before, on ${openingDay} at ${time}.`;
}

function AllocationModeField({ value, errorMessage, onChange }) {
  const label = 'When more want to play than fit';
  return (
    <Field label={label} errorMessage={errorMessage}>
      <Stack role="radiogroup" aria-label={label}>
        <CardList>
          {ALLOCATION_OPTIONS.map(({ mode, icon, title, subtitle }) => (
            <ListRow
              key={mode}
              role="radio"
              aria-label={title}
              aria-checked={mode === value}
              accessibilityHint={subtitle}
              leading={<IconTile icon={icon} tone={mode === value ? 'primary' : 'neutral'} />}
              title={title}
              subtitle={subtitle}
              trailing={<Icon name={mode === value ? 'radiobox-marked' : 'radiobox-blank'} size={24} />}
              onPress={() => onChange(mode)}
            />
          ))}
        </CardList>
      </Stack>
    </Field>
  );
}

/** Edits the rules in `control` directly, so closing the sheet in any way retains them. */
export function SignUpRulesSheet({
  control,
  localStartDateTime,
  capacity,
  isPoll,
  errorMessagesByField,
  onClose,
}) {
  const opening = useController({ control, name: 'rsvpOpenDaysBefore' }).field;
  const minPlayerCount = useController({ control, name: 'minPlayerCount' }).field;
  const allocationMode = useController({ control, name: 'allocationMode' }).field;
  const getFieldProps = ({ name, value, onChange }) => ({
    value,
    onChange,
    errorMessage: errorMessagesByField[name],
  });

  return (
    <Sheet title="Sign-up rules" onClose={onClose}>
      {!isPoll && (
        <StepperChoiceField
          label="Sign-ups open"
          options={OPENING_OPTIONS}
          unit="day"
          min={1}
          max={MAX_RSVP_OPEN_DAYS}
          description={formatOpening(localStartDateTime, opening.value)}
          {...getFieldProps(opening)}
        />
      )}
      <StepperChoiceField
        label="Players needed"
        options={MIN_PLAYER_OPTIONS}
        unit="player"
        min={MIN_CAPACITY}
        max={capacity ?? MAX_CAPACITY}
        {...getFieldProps(minPlayerCount)}
      />
      {!isPoll && <AllocationModeField {...getFieldProps(allocationMode)} />}
      <Button label="Done" onPress={onClose} />
    </Sheet>
  );
}
