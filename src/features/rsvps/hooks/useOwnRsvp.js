import { useSelector } from 'react-redux';

import { getRsvp } from '@courtfolk/functions/domain';

import { selectUserId } from '../../auth/authSlice';
import { selectRsvpPrompt } from '../rsvpPromptsSlice';
import { selectQueuedRsvp } from '../rsvpQueueSlice';

/**
 * Returns the user's RSVP to `session`, where a queue entry overrides the server's record:
 * `status` (null without an RSVP), `needsAnswer`, `isPending`, `isConfirmed`,
 * `waitlistPosition` and any `prompt`.
 */
export function useOwnRsvp(session) {
  const userId = useSelector(selectUserId);
  const entry = useSelector(state => selectQueuedRsvp(state, session.id));
  const prompt = useSelector(state => selectRsvpPrompt(state, session.id));
  const storedRsvp = getRsvp(session, userId);
  const status = entry?.status ?? storedRsvp.status;
  // Only the server confirms a player or assigns a waitlist position.
  const isStoredIn = status === 'in' && storedRsvp.status === 'in';
  return {
    status,
    prompt,
    needsAnswer: status === null || prompt !== undefined,
    isPending: entry !== undefined,
    isConfirmed: isStoredIn && storedRsvp.waitlistPosition === null,
    waitlistPosition: isStoredIn ? storedRsvp.waitlistPosition : null,
  };
}
