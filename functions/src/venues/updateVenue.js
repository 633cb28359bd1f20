import { buildVenueSummary, canEditVenue, pickChangedFields } from '../../domain/index.js';
import { createRejection } from '../callables/createRejection.js';
import { queryOpenSessionsAtVenue } from '../database/queries.js';
import { readQuery } from '../database/reads.js';
import { requireGroupMember } from '../groups/groupAccess.js';
import { writeSessionEdit } from '../sessions/sessionWrites.js';
import { requireVenue } from './venueAccess.js';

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

  const sessions = await readQuery(context, queryOpenSessionsAtVenue(context, venueId));
  const venueSummary = buildVenueSummary({ ...venue, ...changes });
  context.transaction.update(venue.ref, changes);
  sessions.forEach(session => writeSessionEdit(context, session, { venue: venueSummary }));
}
