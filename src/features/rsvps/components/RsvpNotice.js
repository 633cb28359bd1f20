import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { areSignUpsOpen, countFreeSpots, isAllocationPending } from '@courtfolk/functions/domain';

import { Note } from '../../../components/Note';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { selectIsOffline } from '../../../connection/connectionSlice';
import { useDebouncedValue } from '../../../hooks/timeHooks';
import { formatOpeningNotice } from '../signUpFormats';
import { OwnRsvpPill } from './OwnRsvpPill';

// An RSVP that the server confirms within this time never shows as pending.
const PENDING_DELAY_MS = 1000;

/** The line under the RSVP buttons: pending, the opening, a request, the waitlist position, or that the session is full. */
export function RsvpNotice({ session, currentTime, ownRsvp, color }) {
  const isOffline = useSelector(selectIsOffline);
  const isSlow = useDebouncedValue(ownRsvp.isPending, PENDING_DELAY_MS);

  function renderPillNotice(message) {
    return (
      <Row>
        <OwnRsvpPill ownRsvp={ownRsvp} pendingIcon="sync" />
        <Text variant="caption" color={color} style={styles.message}>
          {message}
        </Text>
      </Row>
    );
  }

  if (ownRsvp.isPending && isOffline) {
    return renderPillNotice("We'll send this when you're back online.");
  }
  if (ownRsvp.isPending && isSlow) {
    return renderPillNotice("Still sending. We'll keep trying.");
  }
  if (!areSignUpsOpen(session, currentTime)) {
    const message = formatOpeningNotice(session, currentTime);
    return ownRsvp.status ? (
      renderPillNotice(message)
    ) : (
      <Note icon="lock-clock" color={color} message={message} />
    );
  }
  if (ownRsvp.isRequest) {
    return renderPillNotice("We'll tell you if you get a spot.");
  }
  if (isAllocationPending(session)) {
    return (
      !ownRsvp.isConfirmed && <Note icon="scale-balance" color={color} message="“I'm In” asks for a spot." />
    );
  }
  if (ownRsvp.waitlistPosition) {
    return renderPillNotice("We'll tell you if a spot opens up.");
  }
  if (countFreeSpots(session) === 0 && !ownRsvp.isConfirmed) {
    return (
      <Note icon="information-outline" color={color} message="It's full. “I'm In” joins the waitlist." />
    );
  }
  return null;
}

const styles = StyleSheet.create({
  message: { flex: 1 },
});
