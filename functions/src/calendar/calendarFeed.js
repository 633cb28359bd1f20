import { randomUUID } from 'node:crypto';

import { ICalEventStatus } from 'ical-generator';

import { getInOrMaybeUserIds, HOUR_MS, SECOND_MS } from '../../domain/index.js';
import { isGroupAvailable } from '../access/groupAccess.js';
import { createRejection } from '../callables/createRejection.js';
import { MAX_IN_FILTER_VALUES, queryCalendarSessions, queryCurrentMemberships } from '../database/queries.js';
import { readDocument, readDocuments, readQuery } from '../database/reads.js';
import { getCalendarLinkRef, getGroupRef, getUserRef } from '../database/references.js';
import { createSignedLink } from '../links/signedLinks.js';
import { splitIntoChunks } from '../utils/batches.js';
import { buildCalendarEvent, renderCalendar } from './calendarFiles.js';

const REFRESH_INTERVAL_SECONDS = HOUR_MS / SECOND_MS;
const FEED_FIELDS = [
  'groupId',
  'startAt',
  'endAt',
  'venue',
  'status',
  'calendarSequence',
  'confirmedUserIds',
  'waitlistedUserIds',
  'maybeUserIds',
];

/** A feed's token names the user's current `linkId`, so a new id ends the previous link. */
export async function createCalendarLink(context, { shouldRotateToken }) {
  const { transaction, callerId: userId, requestId = null } = context;
  const linkRef = getCalendarLinkRef(context, userId);
  const link = await readDocument(context, linkRef);
  const isRetry = requestId !== null && link?.requestId === requestId;
  const linkId = link === null || (shouldRotateToken && !isRetry) ? randomUUID() : link.linkId;
  if (linkId !== link?.linkId) {
    transaction.set(linkRef, { userId, linkId, requestId });
  }
  return { url: `${createSignedLink(context, 'calendar', { userId, linkId })}.ics` };
}

function buildFeedEvent(context, { userId, group, session }) {
  const event = buildCalendarEvent(context, group, session);
  if (session.status === 'cancelled') {
    // Some calendars ignore STATUS in a subscription.
    return { ...event, summary: `Cancelled: ${event.summary}` };
  }
  return session.confirmedUserIds.includes(userId) ? event : { ...event, status: ICalEventStatus.TENTATIVE };
}

/** Returns the feed for the claims of a calendar link. It holds no names, notes or tokens. */
export async function renderCalendarFeed(context, { userId, linkId }) {
  const [[link, user], memberships] = await Promise.all([
    readDocuments(context, [getCalendarLinkRef(context, userId), getUserRef(context, userId)]),
    readQuery(context, queryCurrentMemberships(context, userId)),
  ]);
  if (user === null || link?.linkId !== linkId) {
    throw createRejection('invalid-link', `linkId is not the current calendar link of user ${userId}`);
  }

  const groupIds = memberships.filter(({ status }) => status === 'active').map(({ groupId }) => groupId);
  const [groups, ...sessionLists] = await Promise.all([
    readDocuments(
      context,
      groupIds.map(groupId => getGroupRef(context, groupId)),
    ),
    ...splitIntoChunks(groupIds, MAX_IN_FILTER_VALUES).map(chunk =>
      readQuery(context, queryCalendarSessions(context, chunk).select(...FEED_FIELDS)),
    ),
  ]);
  const groupsById = new Map(groups.filter(isGroupAvailable).map(group => [group.id, group]));
  const events = sessionLists
    .flat()
    .filter(session => groupsById.has(session.groupId) && getInOrMaybeUserIds(session).includes(userId))
    .map(session => buildFeedEvent(context, { userId, group: groupsById.get(session.groupId), session }));
  return renderCalendar(events, { name: 'Courtfolk', ttl: REFRESH_INTERVAL_SECONDS });
}
