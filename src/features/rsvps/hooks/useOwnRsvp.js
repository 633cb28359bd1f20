import { useSelector } from 'react-redux';

import { getRsvp } from '@courtfolk/functions/domain';

import { selectUserId } from '../../auth/authSlice';
import { selectQueuedRsvp } from '../rsvpQueueSlice';

/**
 * Returns the user's answer to `session`, with a queued tap laid over the server's record:
 * `status` (null if unanswered), `isPending`, `hasSpot` and `waitlistPosition`.
 */
export function useOwnRsvp(session) {
  const userId = useSelector(selectUserId);
  const entry = useSelector(state => selectQueuedRsvp(state, session.id));
  const storedRsvp = getRsvp(session, userId);
  const status = entry?.status ?? storedRsvp.status;
  // Only the server gives out spots and waitlist positions.
  const isStoredIn = status === 'in' && storedRsvp.status === 'in';
  return {
    status,
    isPending: entry !== undefined,
    hasSpot: isStoredIn && storedRsvp.waitlistPosition === null,
    waitlistPosition: isStoredIn ? storedRsvp.waitlistPosition : null,
  };
}
