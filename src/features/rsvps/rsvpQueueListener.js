import isUndefined from 'lodash/isUndefined';
import omitBy from 'lodash/omitBy';

import { isAllocationPending, RSVP_LABELS } from '@courtfolk/functions/domain';

import { getErrorMessage } from '../../api/errorMessages';
import { getErrorCode, isRetryableError, logUnexpectedError } from '../../api/errors';
import { showProtectedErrorToast, showToast } from '../../components/toasts';
import {
  appForegrounded,
  selectHasNetwork,
  selectIsAuthenticated,
  selectIsOffline,
} from '../../connection/connectionSlice';
import { getRetryDelay } from '../../utils/timing';
import { formatAbsoluteStart } from '../sessions/sessionFormats';
import { selectSession } from '../sessions/sessionsSlice';
import { rsvpPromptAdded } from './rsvpPromptsSlice';
import {
  rsvpConfirmed,
  rsvpDequeued,
  rsvpQueued,
  selectQueuedRsvp,
  selectRsvpQueue,
  selectUnsentRsvps,
} from './rsvpQueueSlice';

/** A replay can finish on any screen, so its toast names the session if that is still cached. */
function describeSession(state, sessionId) {
  const session = selectSession(state, sessionId);
  return session ? formatAbsoluteStart(session) : 'a session';
}

function describeRejection(error) {
  return getErrorCode(error) === 'rsvp-conflict'
    ? `You answered “${RSVP_LABELS[error.details.status]}” on another phone, and that answer stands.`
    : getErrorMessage(error);
}

function dropRejectedEntry({ sessionId, groupId, status, sequenceNumber }, error, { dispatch, getState }) {
  if (getErrorCode(error) === 'session-changed') {
    const { status: storedStatus, revision } = error.details;
    dispatch(rsvpPromptAdded({ sessionId, groupId, rejectedStatus: status, storedStatus, revision }));
  }
  dispatch(rsvpDequeued(sequenceNumber));
  showProtectedErrorToast(
    `Your answer for ${describeSession(getState(), sessionId)} wasn't saved. ${describeRejection(error)}`,
  );
}

/** Sends one queue `entry` once. After a retryable failure the entry stays unsent. */
async function sendEntry(entry, { dispatch, getState, extra: { api, logger, flushStorage } }) {
  const { sessionId, status, baseRevision, sequenceNumber } = entry;
  // A later tap, an earlier attempt's response or a sign-out can replace the entry during any await.
  const isEntryCurrent = () => selectQueuedRsvp(getState(), sessionId) === entry;

  // The sequence number is stored first: if it were reused after a restart, the server would ignore that RSVP.
  await flushStorage();
  if (!isEntryCurrent()) {
    return;
  }

  try {
    const { deviceId } = selectRsvpQueue(getState());
    const response = await api.setRsvp(
      // A callable encodes undefined as null, which is not a valid `baseRevision`.
      omitBy({ sessionId, status, baseRevision, deviceId, sequenceNumber }, isUndefined),
    );
    if (!isEntryCurrent()) {
      return;
    }
    const session = selectSession(getState(), sessionId);
    const isCacheStale = session?.revision < response.revision;
    dispatch(
      isCacheStale
        ? rsvpConfirmed({ sequenceNumber, revision: response.revision })
        : rsvpDequeued(sequenceNumber),
    );
    // The server also reports a Take turns request as `waitlisted`.
    if (response.waitlisted && !(session && isAllocationPending(session))) {
      showToast(`You're on the waitlist for ${describeSession(getState(), sessionId)}.`);
    }
  } catch (error) {
    logUnexpectedError(logger, `Sending the RSVP for the session ${sessionId} failed`, error);
    if (isEntryCurrent() && !isRetryableError(error)) {
      dropRejectedEntry(entry, error, { dispatch, getState });
    }
  }
}

const selectCanSend = state => selectHasNetwork(state) && selectIsAuthenticated(state);

async function sendWithBackoff(entry, listenerApi) {
  function isEntrySendable() {
    const state = listenerApi.getState();
    return selectCanSend(state) && selectUnsentRsvps(state).includes(entry);
  }

  for (let attemptCount = 1; isEntrySendable(); attemptCount += 1) {
    await sendEntry(entry, listenerApi);
    await listenerApi.delay(getRetryDelay(attemptCount));
  }
}

function shouldReplayQueue(action, state, previousState) {
  return (
    appForegrounded.match(action) ||
    selectCanSend(state) !== selectCanSend(previousState) ||
    selectIsOffline(state) !== selectIsOffline(previousState)
  );
}

/** Sends each new RSVP, and replays the queue when connectivity changes or the app returns to the foreground. */
export const rsvpQueueListener = {
  predicate: (action, state, previousState) =>
    rsvpQueued.match(action) || shouldReplayQueue(action, state, previousState),

  async effect(action, listenerApi) {
    const state = listenerApi.getState();
    if (rsvpQueued.match(action)) {
      // A new entry never waits for an older request, because the server orders them by `sequenceNumber`.
      await sendWithBackoff(selectQueuedRsvp(state, action.payload.sessionId), listenerApi);
    } else {
      // Ends every running backoff, so that each entry has one.
      listenerApi.cancelActiveListeners();
      await Promise.all(selectUnsentRsvps(state).map(entry => sendWithBackoff(entry, listenerApi)));
    }
  },
};
