import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { useServices } from '../../../services/ServicesContext';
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

/** Returns the dialog texts for a change to `status` that the user could not undo, or null. */
function getLossWarning(session, { isConfirmed, waitlistPosition }, status) {
  const waitlistCount = session.waitlistedUserIds.length;
  if (status === 'in') {
    return null;
  }
  if (isConfirmed && waitlistCount > 0) {
    return SPOT_WARNING;
  }
  return waitlistPosition !== null && waitlistPosition < waitlistCount ? WAITLIST_WARNING : null;
}

/**
 * Returns `ownRsvp` (see useOwnRsvp), `chooseStatus(status)`, which queues an RSVP to `session`, and
 * `confirmation`, which the caller passes to an RsvpConfirmDialog. `onAnswer` is called when an RSVP is queued.
 */
export function useRsvpChoice(session, { onAnswer } = {}) {
  const { hapticService } = useServices();
  const dispatch = useDispatch();
  const ownRsvp = useOwnRsvp(session);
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
    const warning = getLossWarning(session, ownRsvp, status);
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
  return { ownRsvp, chooseStatus, confirmation };
}
