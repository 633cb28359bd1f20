import {
  buildVenueSummary,
  canEditVenue,
  MAX_VENUES_PER_GROUP,
  pickChangedFields,
  recordEdits,
} from '../../domain/index.js';
import { requireGroupAdmin, requireGroupMember } from '../access/groupAccess.js';
import { requireVenue } from '../access/venueAccess.js';
import { createRejection } from '../callables/createRejection.js';
import { getCollection } from '../database/collections.js';
import { queryUpcomingSessionsAtVenue } from '../database/queries.js';
import { countDocuments, readDocument, readQuery } from '../database/reads.js';
import { deriveDocumentId, getVenueRef } from '../database/references.js';
import { addCalendarSequence, writeSessionRevision } from '../database/sessionWrites.js';
import { readOpenPollsAtVenue } from '../polls/pollCallables.js';
import { announceScheduleChanges } from '../sessions/scheduleChanges.js';

export async function createVenue(context, { groupId, ...fields }) {
  const { firestore, transaction, callerId, requestId } = context;
  await requireGroupMember(context, groupId);

  const venueId = deriveDocumentId(callerId, requestId, groupId);
  const venueRef = getVenueRef(context, venueId);
  if (await readDocument(context, venueRef)) {
    return { venueId };
  }
  const venuesQuery = getCollection(firestore, 'venues').where('groupId', '==', groupId);
  if ((await countDocuments(context, venuesQuery)) >= MAX_VENUES_PER_GROUP) {
    throw createRejection('venue-limit', `group ${groupId} has ${MAX_VENUES_PER_GROUP} venues`);
  }

  transaction.create(venueRef, { ...fields, groupId, createdBy: callerId });
  return { venueId };
}

export async function updateVenue(context, { venueId, ...fields }) {
  const venue = await requireVenue(context, venueId);
  const { membership } = await requireGroupMember(context, venue.groupId);
  if (!canEditVenue(venue, membership)) {
    throw createRejection(
      'not-venue-editor',
      `caller is neither an admin nor the creator of venue ${venueId}`,
    );
  }
  const changes = pickChangedFields(venue, fields);
  if (Object.keys(changes).length === 0) {
    return;
  }

  const sessions = await readQuery(context, queryUpcomingSessionsAtVenue(context, venueId));
  const polls = await readOpenPollsAtVenue(context, venue);
  const venueSummary = buildVenueSummary({ ...venue, ...changes });
  const editedFieldNames = 'address' in changes ? ['venueAddress'] : [];
  const edits = sessions.map(session => ({
    session,
    changes: addCalendarSequence(session, {
      venue: venueSummary,
      lastEdits: recordEdits(session, editedFieldNames),
    }),
  }));
  await announceScheduleChanges(context, edits, { membership });
  context.transaction.update(venue.ref, changes);
  polls.forEach(({ ref }) => context.transaction.update(ref, { venue: venueSummary }));
  edits.forEach(edit => writeSessionRevision(context, edit.session, edit.changes));
}

export async function deleteVenue(context, { venueId }) {
  const venue = await requireVenue(context, venueId);
  await requireGroupAdmin(context, venue.groupId);

  const sessionCount = await countDocuments(context, queryUpcomingSessionsAtVenue(context, venueId));
  if (sessionCount > 0) {
    throw createRejection('venue-in-use', `venue ${venueId} has ${sessionCount} upcoming sessions`, {
      sessionCount,
    });
  }
  if ((await readOpenPollsAtVenue(context, venue)).length > 0) {
    throw createRejection('venue-in-poll', `venue ${venueId} has an open poll`);
  }
  context.transaction.delete(venue.ref);
}
