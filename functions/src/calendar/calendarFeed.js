import { randomUUID } from 'node:crypto';

import ICAL from 'ical.js';

import { isGroupAvailable } from '../access/groupAccess.js';
import { createRejection } from '../callables/createRejection.js';
import { MAX_IN_FILTER_VALUES, queryCalendarSessions, queryCurrentMemberships } from '../database/queries.js';
import { readDocument, readDocuments, readQuery } from '../database/reads.js';
import { getCalendarLinkRef, getGroupRef, getRsvpRef, getUserRef } from '../database/references.js';
import { createSignedLink } from '../links/signedLinks.js';
import { splitIntoChunks } from '../utils/batches.js';
import { buildCalendarEvent, renderCalendar } from './calendarFiles.js';

const REFRESH_INTERVAL = ICAL.Duration.fromData({ hours: 1 });
// Calendar apps differ in which of each pair they read.
const FEED_PROPERTIES = {
  name: 'Courtfolk',
  'x-wr-calname': 'Courtfolk',
  'refresh-interval': REFRESH_INTERVAL,
  'x-published-ttl': REFRESH_INTERVAL.toString(),
};
// The attendance arrays of a large group would be most of the response, so the user's RSVPs are read instead.
const FEED_FIELDS = ['groupId', 'startAt', 'endAt', 'venue', 'status', 'calendarSequence'];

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

function buildFeedEvent(context, { rsvp, group, session }) {
  const event = buildCalendarEvent(context, group, session);
  if (session.status === 'cancelled') {
    // Some calendars ignore STATUS in a subscription.
    return { ...event, summary: `Cancelled: ${event.summary}` };
  }
  return rsvp.status === 'in' && !rsvp.waitlisted ? event : { ...event, status: 'TENTATIVE' };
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
  const sessions = sessionLists.flat().filter(session => groupsById.has(session.groupId));
  const rsvps = await readDocuments(
    context,
    sessions.map(({ id }) => getRsvpRef(context, id, userId)),
    ['status', 'waitlisted'],
  );
  const events = sessions
    .map((session, index) => ({ session, rsvp: rsvps[index], group: groupsById.get(session.groupId) }))
    .filter(({ rsvp }) => rsvp !== null && rsvp.status !== 'out')
    .map(entry => buildFeedEvent(context, entry));
  return renderCalendar(events, FEED_PROPERTIES);
}
