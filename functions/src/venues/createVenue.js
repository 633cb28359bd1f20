import { MAX_VENUES_PER_GROUP } from '../../domain/index.js';
import { createRejection } from '../callables/createRejection.js';
import { deriveDocumentId } from '../database/deriveDocumentId.js';
import { countDocuments, readDocument } from '../database/reads.js';
import { getVenueRef } from '../database/references.js';
import { requireGroupMember } from '../groups/groupAccess.js';

export async function createVenue(context, { requestId, groupId, ...fields }) {
  const { firestore, transaction, callerId } = context;
  await requireGroupMember(context, groupId);

  const venueId = deriveDocumentId(callerId, requestId, groupId);
  const venueRef = getVenueRef(context, venueId);
  if (await readDocument(context, venueRef)) {
    return { venueId };
  }
  const venuesQuery = firestore.collection('venues').where('groupId', '==', groupId);
  if ((await countDocuments(context, venuesQuery)) >= MAX_VENUES_PER_GROUP) {
    throw createRejection('venue-limit', `group ${groupId} has ${MAX_VENUES_PER_GROUP} venues`);
  }

  transaction.create(venueRef, { ...fields, groupId, createdBy: callerId });
  return { venueId };
}
