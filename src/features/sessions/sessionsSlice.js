import { createSelector, createSlice, original } from '@reduxjs/toolkit';
import { replaceEqualDeep } from '@tanstack/react-query';
import { shallowEqual } from 'react-redux';

import { NEXT_SESSION_COUNT } from '../../api/queries';
import { membershipEnded } from '../../sharedActions';
import { selectIsGroupExpanded } from './expandedGroupsSlice';

const RECENT_SESSION_COUNT = 20;

/** Keeps the stored object unless `revision` is newer, and then its unchanged fields, so that memos stay valid. */
function storeSessions(state, sessions) {
  for (const session of sessions) {
    const storedSession = original(state).sessionsById[session.id];
    if (!storedSession || storedSession.revision < session.revision) {
      state.sessionsById[session.id] = replaceEqualDeep(storedSession, session);
    }
  }
}

/** Keeps an equal list, so that the screens that select it do not render again. */
function storeIds(idsByGroupId, groupId, sessions) {
  const ids = sessions.map(session => session.id);
  if (!shallowEqual(original(idsByGroupId)[groupId], ids)) {
    idsByGroupId[groupId] = ids;
  }
}

function purgeGroup(state, { payload: { groupId } }) {
  const groupSessions = Object.values(state.sessionsById).filter(session => session.groupId === groupId);
  for (const { id } of groupSessions) {
    delete state.sessionsById[id];
    delete state.onMyWayBySessionId[id];
  }
  delete state.nextIdsByGroupId[groupId];
  delete state.isPartialByGroupId[groupId];
  delete state.upcomingIdsByGroupId[groupId];
  state.recentSessionIds = state.recentSessionIds.filter(id => id in state.sessionsById);
}

const sessionsSlice = createSlice({
  name: 'sessions',
  initialState: {
    sessionsById: {},
    nextIdsByGroupId: {},
    // Whether a group can have more scheduled sessions than its next ones.
    isPartialByGroupId: {},
    // The other sessions of a group's list.
    upcomingIdsByGroupId: {},
    onMyWayBySessionId: {},
    recentSessionIds: [],
  },
  reducers: {
    sessionsReceived(state, { payload: { sessions } }) {
      storeSessions(state, sessions);
    },
    nextSessionsReceived(state, { payload: { groupId, sessions, isPartial } }) {
      state.isPartialByGroupId[groupId] = isPartial;
      storeSessions(state, sessions);
      storeIds(state.nextIdsByGroupId, groupId, sessions);
    },
    closedSessionsReceived(state, { payload: { groupId, sessions } }) {
      storeSessions(state, sessions);
      storeIds(state.upcomingIdsByGroupId, groupId, sessions);
    },
    /** Keeps a session that has left the next ones in its group's list, also while that list is not open. */
    sessionCancellationFound(state, { payload: { groupId, id } }) {
      state.upcomingIdsByGroupId[groupId] = [
        ...new Set([...(state.upcomingIdsByGroupId[groupId] ?? []), id]),
      ];
    },
    onMyWayReceived(state, { payload: { sessionId, records } }) {
      state.onMyWayBySessionId[sessionId] = Object.fromEntries(
        records.map(({ userId, lateMinutes, sentAt }) => [userId, { lateMinutes, sentAt }]),
      );
    },
    sessionOpened(state, { payload: sessionId }) {
      state.recentSessionIds = [...new Set([sessionId, ...state.recentSessionIds])].slice(
        0,
        RECENT_SESSION_COUNT,
      );
    },
  },
  extraReducers: builder => {
    builder.addCase(membershipEnded, purgeGroup);
  },
});

export const {
  sessionsReceived,
  nextSessionsReceived,
  closedSessionsReceived,
  sessionCancellationFound,
  onMyWayReceived,
  sessionOpened,
} = sessionsSlice.actions;
export const sessionsReducer = sessionsSlice.reducer;

export const selectSession = (state, sessionId) => state.cache.sessions.sessionsById[sessionId];

export const selectAreNextSessionsLoaded = (state, groupId) =>
  groupId in state.cache.sessions.nextIdsByGroupId;

export const selectAreClosedSessionsLoaded = (state, groupId) =>
  groupId in state.cache.sessions.upcomingIdsByGroupId;

/** Returns `{ lateMinutes, sentAt }`, or undefined if the user has not sent "On my way". */
export const selectOnMyWay = (state, sessionId, userId) =>
  state.cache.sessions.onMyWayBySessionId[sessionId]?.[userId];

export const selectSessionsById = state => state.cache.sessions.sessionsById;
export const selectRecentSessionIds = state => state.cache.sessions.recentSessionIds;

/** Returns the sessions of `sessionIds`, once each and earliest first. The stored cache can lack some. */
export function listSessions(sessionsById, sessionIds) {
  return [...new Set(sessionIds)]
    .filter(id => id in sessionsById)
    .map(id => sessionsById[id])
    .sort((first, second) => first.startAt - second.startAt);
}

const selectNextIds = (state, groupId) => state.cache.sessions.nextIdsByGroupId[groupId];
const selectUpcomingIds = (state, groupId) => state.cache.sessions.upcomingIdsByGroupId[groupId];

/** The result of the group's subscribeToNextSessions. */
export const selectNextSessions = createSelector([selectSessionsById, selectNextIds], listSessions);

/** The results of the group's subscribeToNextSessions and subscribeToClosedSessions. */
export const selectGroupSessions = createSelector(
  [selectSessionsById, selectUpcomingIds, selectNextIds],
  (sessionsById, upcomingIds = [], nextIds = []) => listSessions(sessionsById, [...upcomingIds, ...nextIds]),
);

/** True if selectGroupSessions can lack later sessions. */
export function selectHasUnloadedSessions(state, groupId) {
  const isClosedPageFull = selectUpcomingIds(state, groupId)?.length >= NEXT_SESSION_COUNT;
  return (
    Boolean(state.cache.sessions.isPartialByGroupId[groupId]) ||
    (isClosedPageFull && !selectIsGroupExpanded(state, groupId))
  );
}

export const selectAllNextSessions = createSelector(
  [selectSessionsById, state => state.cache.sessions.nextIdsByGroupId],
  (sessionsById, nextIdsByGroupId) => listSessions(sessionsById, Object.values(nextIdsByGroupId).flat()),
);
