import {
  areSignUpsOpen,
  countLocalDaysBetween,
  getPollVote,
  getRsvp,
  isAcceptingRsvps,
  isAllocationPending,
  isSessionUpcoming,
} from '@courtfolk/functions/domain';

import { MAX_LISTED_UPCOMING_SESSIONS, NEXT_SESSION_COUNT } from '../../api/queries';
import { convertToPhoneDateTime } from '../../utils/phoneTime';
import { selectUserId } from '../auth/authSlice';
import { selectAreGroupsLoaded, selectMemberships } from '../groups/groupsSlice';
import { selectOpenPolls } from '../polls/pollsSlice';
import { selectRsvpPrompt } from '../rsvps/rsvpPromptsSlice';
import { selectQueuedRsvp } from '../rsvps/rsvpQueueSlice';
import { selectIsGroupExpanded } from '../sessions/expandedGroupsSlice';
import {
  selectAllNextSessions,
  selectAreNextSessionsLoaded,
  selectNextSessions,
} from '../sessions/sessionsSlice';
import { SCHEDULE_PAGE_DAY_COUNT, selectScheduleDayCount } from './scheduleSlice';

/** Returns the `sessions` whose date at the court is less than `dayCount` days after the phone's date. */
export function filterWithinDays(sessions, dayCount, currentTime) {
  const currentDateTime = convertToPhoneDateTime(currentTime);
  return sessions.filter(
    session => countLocalDaysBetween(currentDateTime, session.localStartDateTime) < dayCount,
  );
}

/**
 * The limit of a group's next-sessions listener. It doubles until the result reaches past Schedule's last day,
 * so the listed days are complete, and the result shows whether later sessions exist.
 */
export function selectNextSessionLimit(state, groupId, currentTime) {
  if (selectIsGroupExpanded(state, groupId)) {
    return MAX_LISTED_UPCOMING_SESSIONS;
  }
  const listedSessions = filterWithinDays(
    selectNextSessions(state, groupId),
    selectScheduleDayCount(state),
    currentTime,
  );
  let limitCount = NEXT_SESSION_COUNT;
  while (limitCount <= listedSessions.length) {
    limitCount *= 2;
  }
  return limitCount;
}

export function selectIsScheduleLoaded(state) {
  return (
    selectAreGroupsLoaded(state) &&
    selectMemberships(state).every(
      ({ groupId, status }) => status !== 'active' || selectAreNextSessionsLoaded(state, groupId),
    )
  );
}

function selectNeedsAnswer(state, session, currentTime) {
  const hasAnswer =
    selectQueuedRsvp(state, session.id) !== undefined ||
    getRsvp(session, selectUserId(state)).status !== null;
  return (
    isAcceptingRsvps(session, currentTime) &&
    areSignUpsOpen(session, currentTime) &&
    (!hasAnswer || selectRsvpPrompt(state, session.id) !== undefined)
  );
}

/** Counts the polls, and the sessions of the next 14 days, that need an answer in `groupId` or else in all groups. */
export function selectUnansweredCount(state, currentTime, groupId) {
  const sessions = groupId ? selectNextSessions(state, groupId) : selectAllNextSessions(state);
  const unansweredSessions = filterWithinDays(sessions, SCHEDULE_PAGE_DAY_COUNT, currentTime).filter(
    session => selectNeedsAnswer(state, session, currentTime),
  );
  const unansweredPolls = selectOpenPolls(state, currentTime, groupId).filter(
    poll => getPollVote(poll, selectUserId(state)) === null,
  );
  return unansweredSessions.length + unansweredPolls.length;
}

/** The upcoming sessions in which the user has a spot or a queued "I'm In". Compare results with shallowEqual. */
export function selectAttendedSessions(state, currentTime) {
  const userId = selectUserId(state);
  return selectAllNextSessions(state).filter(session => {
    const queuedRsvp = selectQueuedRsvp(state, session.id);
    const hasSpot = session.confirmedUserIds.includes(userId);
    const isIn = queuedRsvp
      ? queuedRsvp.status === 'in' && (hasSpot || !isAllocationPending(session))
      : hasSpot;
    return isIn && isSessionUpcoming(session, currentTime);
  });
}
