import { useNavigation } from '@react-navigation/native';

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

/** Warns if any session of `proposal` overlaps one of `sessions`, and offers to open the first. */
export function OverlapWarning({ control, proposal, sessions }) {
  const navigation = useNavigation();
  const currentTime = useCurrentTime();
  const durationMin = useValidValue(control, 'durationMin', sessionSchema.fields.durationMin);
  const overlappingSessions = durationMin
    ? findOverlappingSessions(sessions, { ...proposal, durationMin }, currentTime)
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
