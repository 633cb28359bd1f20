import { createRejection } from '../callables/createRejection.js';
import { readDocument } from '../database/reads.js';
import { getVenueRef } from '../database/references.js';

export async function requireVenue(context, venueId) {
  const venue = await readDocument(context, getVenueRef(context, venueId));
  if (venue === null) {
    throw createRejection('venue-not-found', `venue ${venueId} does not exist`);
  }
  return venue;
}

/** The read also makes the transaction conflict with a concurrent deleteVenue. */
export async function requireGroupVenue(context, groupId, venueId) {
  const venue = await requireVenue(context, venueId);
  if (venue.groupId !== groupId) {
    throw createRejection('venue-not-found', `venue ${venueId} does not belong to group ${groupId}`);
  }
  return venue;
}
