import { formatCount, formatDuration } from '@courtfolk/functions/domain';

import { Banner } from '../../../../components/Banner';
import { Stack } from '../../../../components/Stack';
import { useReveal } from '../../../../components/useReveal';
import { formatAbsoluteStart } from '../../sessionFormats';

const DESCRIBE_CHANGE_BY_FIELD_NAME = {
  venueId: ({ venue }) => `changed the venue to ${venue.name}.`,
  localStartDateTime: session => `moved this to ${formatAbsoluteStart(session)}.`,
  durationMin: ({ durationMin }) => `changed the duration to ${formatDuration(durationMin)}.`,
  capacity: ({ capacity }) =>
    capacity === null ? 'removed the capacity.' : `changed the capacity to ${capacity}.`,
  minPlayerCount: ({ minPlayerCount }) =>
    minPlayerCount === null
      ? 'removed the players needed.'
      : `changed the players needed to ${minPlayerCount}.`,
  rsvpOpenDaysBefore: ({ rsvpOpenDaysBefore: dayCount }) =>
    `set sign-ups to open ${dayCount === null ? 'right away' : `${formatCount(dayCount, 'day')} before`}.`,
  allocationMode: ({ allocationMode }) =>
    `switched to ${allocationMode === 'roundRobin' ? 'Take turns' : 'First come'}.`,
  note: ({ note }) => (note === '' ? 'removed the note.' : `changed the note to “${note}”`),
};

/** Shows another member's value of each of `fieldNames` in `session`. `onAccept(fieldName)` takes it. */
export function ConflictBanners({ session, fieldNames, onAccept }) {
  const { ref, revealView } = useReveal();
  return (
    <Stack ref={ref} gap="xs" onLayout={revealView}>
      {fieldNames.map(fieldName => (
        <Banner
          key={fieldName}
          tone="warning"
          icon="account-edit-outline"
          message={`Someone else ${DESCRIBE_CHANGE_BY_FIELD_NAME[fieldName](session)}`}
          action={{ label: 'Use theirs', onPress: () => onAccept(fieldName) }}
        />
      ))}
    </Stack>
  );
}
