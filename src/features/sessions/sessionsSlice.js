import { createSelector, createSlice } from '@reduxjs/toolkit';

import { membershipEnded } from '../../sharedActions';

const RECENT_SESSION_COUNT = 20;

/** Keeps the stored object unless `revision` is newer, so that unchanged cards do not re-render. */
function storeSessions(state, sessions) {
  for (const session of sessions) {
    const storedSession = state.sessionsById[session.id];
    if (!storedSession || storedSession.revision < session.revision) {
      state.sessionsById[session.id] = session;
    }
  }
}

function purgeGroup(state, { payload: { groupId } }) {
  const groupSessions = Object.values(state.sessionsById).filter(session => session.groupId === groupId);
  for (const { id } of groupSessions) {
    delete state.sessionsById[id];
    delete state.onMyWayBySessionId[id];
  }
  delete state.nextIdsByGroupId[groupId];
  delete state.upcomingIdsByGroupId[groupId];
  state.recentSessionIds = state.recentSessionIds.filter(id => id in state.sessionsById);
}

const sessionsSlice = createSlice({
  name: 'sessions',
  initialState: {
    sessionsById: {},
    nextIdsByGroupId: {},
    upcomingIdsByGroupId: {},
    onMyWayBySessionId: {},
    recentSessionIds: [],
  },
  reducers: {
    sessionsReceived(state, { payload: { sessions } }) {
      storeSessions(state, sessions);
    },
    nextSessionsReceived(state, { payload: { groupId, sessions } }) {
      storeSessions(state, sessions);
      state.nextIdsByGroupId[groupId] = sessions.map(session => session.id);
    },
    upcomingSessionsReceived(state, { payload: { groupId, sessions } }) {
      storeSessions(state, sessions);
      state.upcomingIdsByGroupId[groupId] = sessions.map(session => session.id);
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
  upcomingSessionsReceived,
  onMyWayReceived,
  sessionOpened,
} = sessionsSlice.actions;
export const sessionsReducer = sessionsSlice.reducer;

export const selectSession = (state, sessionId) => state.cache.sessions.sessionsById[sessionId];

export const selectAreNextSessionsLoaded = (state, groupId) =>
  groupId in state.cache.sessions.nextIdsByGroupId;

export const selectAreUpcomingSessionsLoaded = (state, groupId) =>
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

/**
 * The result of the group's subscribeToUpcomingSessions, which keeps a session that ends while it runs.
 * That listener runs only while the group is open, so offline the next sessions can be newer and are added.
 */
export const selectGroupSessions = createSelector(
  [selectSessionsById, selectUpcomingIds, selectNextIds],
  (sessionsById, upcomingIds = [], nextIds = []) => listSessions(sessionsById, [...upcomingIds, ...nextIds]),
);

export const selectAllNextSessions = createSelector(
  [selectSessionsById, state => state.cache.sessions.nextIdsByGroupId],
  (sessionsById, nextIdsByGroupId) => listSessions(sessionsById, Object.values(nextIdsByGroupId).flat()),
);
