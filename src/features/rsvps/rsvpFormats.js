import { getRsvp, isAllocationPending, RSVP_LABELS } from '@courtfolk/functions/domain';

export function formatRsvpPrompt({ rejectedStatus, storedStatus }) {
  const result =
    storedStatus === null
      ? `your “${RSVP_LABELS[rejectedStatus]}” wasn't saved`
      : `your answer is still “${RSVP_LABELS[storedStatus]}”`;
  return `The time or venue changed, so ${result}. Can you make it?`;
}

export const RSVP_OPTIONS = [
  { status: 'in', icon: 'check', selectedIcon: 'check-circle' },
  { status: 'maybe', icon: 'help', selectedIcon: 'help-circle' },
  { status: 'out', icon: 'close', selectedIcon: 'close-circle' },
];

/** Like getRsvp, but a Take turns request has `isRequest` and no `waitlistPosition`. */
export function getDisplayedRsvp(session, userId) {
  const { status, waitlistPosition } = getRsvp(session, userId);
  const isRequest = waitlistPosition !== null && isAllocationPending(session);
  return { status, isRequest, waitlistPosition: isRequest ? null : waitlistPosition };
}
