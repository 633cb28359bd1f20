import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';

import { formatCount, sessionSchema } from '@courtfolk/functions/domain';

import { Banner } from '../../../../components/Banner';
import { useValidValue } from '../../../../forms/fieldHooks';
import { useAnnouncement } from '../../../../hooks/accessibilityHooks';
import { useCurrentTime } from '../../../../hooks/timeHooks';
import { formatAbsoluteStart } from '../../sessionFormats';
import { findOverlappingSessions } from '../../sessionFormRules';

function formatOverlap(sessions) {
  const [firstSession] = sessions;
  const start = formatAbsoluteStart(firstSession);
  return sessions.length === 1
    ? `Overlaps a session at this venue on ${start}.`
    : `Overlaps ${formatCount(sessions.length, 'session')} at this venue, from ${start}.`;
}

/** Warns if any week of the proposal in `control` overlaps one of `sessions`, and offers to open the first. */
export function OverlapWarning({ control, sessions }) {
  const navigation = useNavigation();
  const currentTime = useCurrentTime();
  const [venueId, localStartDateTime] = useWatch({ control, name: ['venueId', 'localStartDateTime'] });
  const durationMin = useValidValue(control, 'durationMin', sessionSchema.fields.durationMin);
  const weekCount = useValidValue(control, 'weekCount', sessionSchema.fields.weekCount);
  const overlappingSessions = durationMin
    ? findOverlappingSessions(sessions, { venueId, localStartDateTime, durationMin, weekCount }, currentTime)
    : [];
  const message = overlappingSessions.length > 0 ? formatOverlap(overlappingSessions) : undefined;
  useAnnouncement(message);

  if (!message) {
    return null;
  }
  const [{ groupId, id: sessionId }] = overlappingSessions;
  return (
    <Banner
      tone="warning"
      icon="calendar-alert-outline"
      message={message}
      action={{
        label: 'Open',
        accessibilityLabel: 'Open that session',
        onPress: () => navigation.replace('Session', { groupId, sessionId }),
      }}
    />
  );
}
