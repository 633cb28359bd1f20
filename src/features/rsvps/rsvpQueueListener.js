import { getErrorMessage, isRetryableError } from '../../api/errorMessages';
import { showProtectedErrorToast, showToast } from '../../components/toasts';
import { formatAbsoluteStart } from '../sessions/sessionFormats';
import { selectSession } from '../sessions/sessionsSlice';
import { rsvpConfirmed, rsvpDequeued, selectQueuedRsvp, selectRsvpQueue } from './rsvpQueueSlice';

/** A replay can finish on any screen, so its toast names the session if that is still cached. */
function describeSession(state, sessionId) {
  const session = selectSession(state, sessionId);
  return session ? formatAbsoluteStart(session) : 'a session';
}

/** A thunk that sends one queue `entry` once. After a retryable failure the entry stays unsent. */
export function sendQueuedRsvp(entry) {
  return async (dispatch, getState, { api, flushStorage }) => {
    const { sessionId, status, sequenceNumber } = entry;
    // A later tap, an earlier attempt's response or a sign-out can replace the entry during any await.
    const isEntryCurrent = () => selectQueuedRsvp(getState(), sessionId) === entry;

    // The sequence number is stored first: if it were reused after a restart, the server would ignore that RSVP.
    await flushStorage();
    if (!isEntryCurrent()) {
      return;
    }

    try {
      const { deviceId } = selectRsvpQueue(getState());
      const response = await api.setRsvp({ sessionId, status, deviceId, sequenceNumber });
      if (!isEntryCurrent()) {
        return;
      }
      const isCacheBehind = selectSession(getState(), sessionId)?.revision < response.revision;
      dispatch(
        isCacheBehind
          ? rsvpConfirmed({ sequenceNumber, revision: response.revision })
          : rsvpDequeued(sequenceNumber),
      );
      if (response.waitlisted) {
        showToast(`You're on the waitlist for ${describeSession(getState(), sessionId)}.`);
      }
    } catch (error) {
      if (isEntryCurrent() && !isRetryableError(error)) {
        dispatch(rsvpDequeued(sequenceNumber));
        showProtectedErrorToast(
          `Your answer for ${describeSession(getState(), sessionId)} wasn't saved. ${getErrorMessage(error)}`,
        );
      }
    }
  };
}
