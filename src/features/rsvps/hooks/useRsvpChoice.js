import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { formatGuestLoss, isAllocationPending, isAnswerAllowed } from '@courtfolk/functions/domain';

import { useServices } from '../../../services/ServicesContext';
import { selectUserId } from '../../auth/authSlice';
import { selectMembership } from '../../groups/groupsSlice';
import { RSVP_OPTIONS } from '../rsvpFormats';
import { rsvpQueued } from '../rsvpQueueSlice';
import { useOwnRsvp } from './useOwnRsvp';

const SPOT_WARNING = {
  title: 'Give up your spot?',
  message: "It goes straight to the first player on the waitlist. If you come back, you'll be last in line.",
  confirmLabel: 'Give up my spot',
  cancelLabel: 'Keep my spot',
};
const WAITLIST_WARNING = {
  title: 'Leave the waitlist?',
  message: "The players behind you move up. If you come back, you'll be last in line.",
  confirmLabel: 'Leave the waitlist',
  cancelLabel: 'Keep my place',
};
const GUEST_WARNING = {
  title: 'Change your answer?',
  message: 'Guests play only while their host is in.',
  confirmLabel: 'Change my answer',
  cancelLabel: 'Stay in',
};

function getPositionWarning(session, { isConfirmed, waitlistPosition }, userId) {
  if (isAllocationPending(session)) {
    return null;
  }
  const memberCount = session.waitlistedUserIds.length;
  const hasOtherGuests = session.waitlistedGuests.some(({ hostUserId }) => hostUserId !== userId);
  if (isConfirmed && (memberCount > 0 || hasOtherGuests)) {
    return SPOT_WARNING;
  }
  // Waitlisted guests are irrelevant here: a member who returns goes ahead of them.
  return waitlistPosition !== null && waitlistPosition < memberCount ? WAITLIST_WARNING : null;
}

/** Returns the dialog texts if the user would lose a spot, a waitlist position or guests by leaving In, or null. */
function getLossWarning(session, ownRsvp, userId) {
  const positionWarning = getPositionWarning(session, ownRsvp, userId);
  const guestLoss = formatGuestLoss(session, userId);
  if (guestLoss === '') {
    return positionWarning;
  }
  const warning = positionWarning ?? GUEST_WARNING;
  return { ...warning, message: `${warning.message} ${guestLoss}` };
}

/**
 * Returns `ownRsvp` (see useOwnRsvp), the RSVP_OPTIONS that the user can choose as `options`,
 * `chooseStatus(status)`, which queues an RSVP to `session`, and `confirmation`, which the caller passes to an
 * RsvpConfirmDialog. `onAnswer` is called when an RSVP is queued.
 */
export function useRsvpChoice(session, currentTime, { onAnswer } = {}) {
  const { hapticService } = useServices();
  const dispatch = useDispatch();
  const userId = useSelector(selectUserId);
  const ownRsvp = useOwnRsvp(session, currentTime);
  const role = useSelector(state => selectMembership(state, session.groupId)?.role);
  const options = RSVP_OPTIONS.filter(({ status }) =>
    isAnswerAllowed(session, { status, membership: { userId, role }, currentTime }),
  );
  const [unconfirmedChoice, setUnconfirmedChoice] = useState(null);

  function queueRsvp(rsvp) {
    setUnconfirmedChoice(null);
    hapticService.triggerLightImpact();
    onAnswer?.();
    dispatch(rsvpQueued(rsvp));
  }

  function chooseStatus(status) {
    if (status === ownRsvp.status && !ownRsvp.prompt) {
      return;
    }
    const rsvp = { sessionId: session.id, groupId: session.groupId, status, baseRevision: session.revision };
    const warning = ownRsvp.status === 'in' && status !== 'in' && getLossWarning(session, ownRsvp, userId);
    if (warning) {
      setUnconfirmedChoice({ rsvp, warning });
    } else {
      queueRsvp(rsvp);
    }
  }

  const confirmation = unconfirmedChoice && {
    ...unconfirmedChoice.warning,
    onConfirm: () => queueRsvp(unconfirmedChoice.rsvp),
    onClose: () => setUnconfirmedChoice(null),
  };
  return { ownRsvp, options, chooseStatus, confirmation };
}
