import { createRejection } from '../callables/createRejection.js';
import { queryOpenSessionsAtVenue } from '../database/queries.js';
import { countDocuments } from '../database/reads.js';
import { requireGroupAdmin } from '../groups/groupAccess.js';
import { requireVenue } from './venueAccess.js';

export async function deleteVenue(context, { venueId }) {
  const venue = await requireVenue(context, venueId);
  await requireGroupAdmin(context, venue.groupId);

  const sessionCount = await countDocuments(context, queryOpenSessionsAtVenue(context, venueId));
  if (sessionCount > 0) {
    throw createRejection('venue-in-use', `venue ${venueId} has ${sessionCount} open sessions`, {
      sessionCount,
    });
  }
  context.transaction.delete(venue.ref);
}
