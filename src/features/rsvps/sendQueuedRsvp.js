import { getErrorMessage, isRetryableError } from '../../api/errorMessages';
import { showErrorToast, showToast } from '../../components/toasts';
import { selectSession } from '../sessions/sessionsSlice';
import { rsvpConfirmed, rsvpDequeued, selectQueuedRsvp, selectRsvpQueue } from './rsvpQueueSlice';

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
        showToast("The session is full, so you're on the waitlist.");
      }
    } catch (error) {
      if (isEntryCurrent() && !isRetryableError(error)) {
        dispatch(rsvpDequeued(sequenceNumber));
        showErrorToast(`Your answer wasn't saved. ${getErrorMessage(error)}`);
      }
    }
  };
}
