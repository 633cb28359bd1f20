import { useSelector } from 'react-redux';

import { areSignUpsOpen } from '@courtfolk/functions/domain';

import { selectUserId } from '../../auth/authSlice';
import { getDisplayedRsvp } from '../rsvpFormats';
import { selectRsvpPrompt } from '../rsvpPromptsSlice';
import { selectQueuedRsvp } from '../rsvpQueueSlice';

/**
 * Returns the user's RSVP to `session`, where a queue entry overrides the server's record:
 * `status` (null without an RSVP), `needsAnswer`, `isPending`, `isConfirmed`, `isRequest`,
 * `waitlistPosition` and any `prompt`.
 */
export function useOwnRsvp(session, currentTime) {
  const userId = useSelector(selectUserId);
  const entry = useSelector(state => selectQueuedRsvp(state, session.id));
  const prompt = useSelector(state => selectRsvpPrompt(state, session.id));
  const storedRsvp = getDisplayedRsvp(session, userId);
  const status = entry?.status ?? storedRsvp.status;
  // Only the server confirms a player or assigns a waitlist position.
  const isStoredIn = status === 'in' && storedRsvp.status === 'in';
  return {
    status,
    prompt,
    needsAnswer: areSignUpsOpen(session, currentTime) && (status === null || prompt !== undefined),
    isPending: entry !== undefined,
    isConfirmed: isStoredIn && session.confirmedUserIds.includes(userId),
    isRequest: isStoredIn && storedRsvp.isRequest,
    waitlistPosition: isStoredIn ? storedRsvp.waitlistPosition : null,
  };
}
