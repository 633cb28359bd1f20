import { createSelector, createSlice } from '@reduxjs/toolkit';

import { isSessionOpen } from '@courtfolk/functions/domain';

import { membershipEnded } from '../../sharedActions';
import { selectUserId } from '../auth/authSlice';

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

/** Returns undefined until loaded. */
export const selectNextSessionIds = (state, groupId) => state.cache.sessions.nextIdsByGroupId[groupId];

export const selectAreUpcomingSessionsLoaded = (state, groupId) =>
  groupId in state.cache.sessions.upcomingIdsByGroupId;

/** Returns `{ lateMinutes, sentAt }`, or undefined if the user has not sent "On my way". */
export const selectOnMyWay = (state, sessionId, userId) =>
  state.cache.sessions.onMyWayBySessionId[sessionId]?.[userId];

const selectSessionsByStart = createSelector(
  state => state.cache.sessions.sessionsById,
  sessionsById => Object.values(sessionsById).sort((first, second) => first.startAt - second.startAt),
);

/** Every cached session of the group, earliest first. */
export const selectGroupSessions = createSelector(
  [selectSessionsByStart, (state, groupId) => groupId],
  (sessions, groupId) => sessions.filter(session => session.groupId === groupId),
);

/** The earliest open session of any group. One in progress comes first only if the user is in. */
export function selectUpNextSession(state, currentTime) {
  const openSessions = selectSessionsByStart(state).filter(session => isSessionOpen(session, currentTime));
  const isUserIn = session => session.confirmedUserIds.includes(selectUserId(state));
  return openSessions.find(session => session.startAt > currentTime || isUserIn(session)) ?? openSessions[0];
}
