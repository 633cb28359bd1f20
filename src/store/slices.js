import mapValues from 'lodash/mapValues';
import { array, number, object, string } from 'yup';

import {
  documentIdSchema,
  parseGroup,
  parseSession,
  parseUser,
  RSVP_STATUSES,
} from '@courtfolk/functions/domain';

import { connectionReducer, lastSyncReducer } from '../connection/connectionSlice';
import { authReducer } from '../features/auth/authSlice';
import { CODE_LIMIT_ERROR_CODES, pendingSignInReducer } from '../features/auth/pendingSignInSlice';
import { groupNoticesReducer } from '../features/groups/groupNoticesSlice';
import { groupsReducer } from '../features/groups/groupsSlice';
import { invitesReducer } from '../features/invites/invitesSlice';
import { linksReducer } from '../features/links/linksSlice';
import { joinRequestsReducer } from '../features/members/joinRequestsSlice';
import { membersReducer } from '../features/members/membersSlice';
import { messagesReducer } from '../features/messages/messagesSlice';
import {
  formerGroupIdReducer,
  notificationLimitReducer,
  notificationsReducer,
  unreadCountReducer,
  unreadThreadsReducer,
} from '../features/notifications/notificationsSlice';
import { pollsReducer } from '../features/polls/pollsSlice';
import { profileReducer } from '../features/profile/profileSlice';
import { roundsReducer } from '../features/rounds/roundsSlice';
import { rsvpPromptsReducer } from '../features/rsvps/rsvpPromptsSlice';
import { rsvpQueueReducer } from '../features/rsvps/rsvpQueueSlice';
import { scheduleDayCountReducer } from '../features/schedule/scheduleSlice';
import { expandedGroupsReducer } from '../features/sessions/expandedGroupsSlice';
import { pastSessionsReducer } from '../features/sessions/pastSessionsSlice';
import { sessionsReducer } from '../features/sessions/sessionsSlice';
import { APPEARANCE_OPTIONS, settingsReducer } from '../features/settings/settingsSlice';
import { termsReducer } from '../features/terms/termsSlice';
import { venuesReducer } from '../features/venues/venuesSlice';
import {
  trimMembers,
  trimNotifications,
  trimPolls,
  trimRounds,
  trimSessions,
  trimVenues,
} from './cacheBounds';

const APPEARANCES = APPEARANCE_OPTIONS.map(option => option.value);

const queueEntrySchema = object({
  sessionId: documentIdSchema,
  groupId: documentIdSchema,
  status: string().required().oneOf(RSVP_STATUSES),
  baseRevision: number().integer(),
  sequenceNumber: number().required().integer(),
  revision: number().defined().nullable(),
}).strict();

const rsvpPromptSchema = object({
  sessionId: documentIdSchema,
  groupId: documentIdSchema,
  rejectedStatus: string().required().oneOf(RSVP_STATUSES),
  storedStatus: string().defined().nullable().oneOf(RSVP_STATUSES),
  revision: number().required(),
});

function dropCorruptEntries(rsvpQueue) {
  return { ...rsvpQueue, entries: rsvpQueue.entries.filter(entry => queueEntrySchema.isValidSync(entry)) };
}

/**
 * Every slice of the store, by where it is kept. A stored slice is restored only if it matches its `schema`.
 * The optional `trim(slice, siblingSlices)` runs before a write, and `parse(slice)` after a read.
 */
export const SLICES = {
  // Stored state that exists only on this phone, at `state.device`.
  device: {
    auth: { reducer: authReducer, schema: object({ userId: documentIdSchema.nullable() }) },
    rsvpQueue: {
      reducer: rsvpQueueReducer,
      schema: object({
        deviceId: documentIdSchema.nullable(),
        sequenceNumber: number().required().integer(),
        entries: array().required(),
      }),
      parse: dropCorruptEntries,
    },
    pendingSignIn: {
      reducer: pendingSignInReducer,
      schema: object({
        email: string().required(),
        limitErrorCode: string().defined().nullable().oneOf(CODE_LIMIT_ERROR_CODES),
        requestedAt: number().required(),
        verifyRequestId: string().required(),
      }),
    },
    rsvpPrompts: { reducer: rsvpPromptsReducer, schema: array(rsvpPromptSchema) },
    links: { reducer: linksReducer, schema: object({ pendingUrl: string().defined().nullable() }) },
    settings: {
      reducer: settingsReducer,
      schema: object({ appearance: string().required().oneOf(APPEARANCES) }),
    },
  },

  // Stored copies of server data, at `state.cache`. They are reset when the account changes.
  cache: {
    profile: {
      reducer: profileReducer,
      schema: object({ displayName: string().defined() }),
      parse: parseUser,
    },
    terms: { reducer: termsReducer, schema: object({ version: number().required() }) },
    groups: {
      reducer: groupsReducer,
      schema: object({
        membershipsByGroupId: object().required(),
        groupsById: object().required(),
        recentGroupIds: array().required(),
      }),
      parse: slice => ({ ...slice, groupsById: mapValues(slice.groupsById, parseGroup) }),
    },
    members: { reducer: membersReducer, schema: object(), trim: trimMembers },
    polls: { reducer: pollsReducer, schema: object(), trim: trimPolls },
    rounds: { reducer: roundsReducer, schema: object(), trim: trimRounds },
    venues: { reducer: venuesReducer, schema: object(), trim: trimVenues },
    sessions: {
      reducer: sessionsReducer,
      schema: object({
        sessionsById: object().required(),
        nextIdsByGroupId: object().required(),
        upcomingIdsByGroupId: object().required(),
        onMyWayBySessionId: object().required(),
        recentSessionIds: array().required(),
      }),
      trim: trimSessions,
      parse: slice => ({
        isPartialByGroupId: {},
        ...slice,
        sessionsById: mapValues(slice.sessionsById, parseSession),
      }),
    },
    notifications: { reducer: notificationsReducer, schema: array(), trim: trimNotifications },
    unreadCount: { reducer: unreadCountReducer, schema: number() },
    lastSync: { reducer: lastSyncReducer, schema: number() },
  },

  // State that is never stored, at the root.
  memory: {
    connection: { reducer: connectionReducer },
    expandedGroups: { reducer: expandedGroupsReducer },
    formerGroupId: { reducer: formerGroupIdReducer },
    groupNotices: { reducer: groupNoticesReducer },
    invites: { reducer: invitesReducer },
    joinRequests: { reducer: joinRequestsReducer },
    messages: { reducer: messagesReducer },
    notificationLimit: { reducer: notificationLimitReducer },
    pastSessions: { reducer: pastSessionsReducer },
    scheduleDayCount: { reducer: scheduleDayCountReducer },
    unreadThreads: { reducer: unreadThreadsReducer },
  },
};
