import { NEW_GROUP_GUESTS_PER_MEMBER, pickChangedFields } from '../../domain/index.js';
import { requireGroupAdmin } from '../access/groupAccess.js';
import { createRejection } from '../callables/createRejection.js';
import { getCollection } from '../database/collections.js';
import { readDocument, readQuery } from '../database/reads.js';
import { deriveDocumentId, getGroupRef } from '../database/references.js';
import { createActiveMembership } from '../members/joinRequests.js';
import { enforceGroupLimit } from '../members/membershipLimits.js';

function assertTimeZoneExists(timeZone) {
  try {
    Intl.DateTimeFormat('en-US', { timeZone });
  } catch {
    throw createRejection('invalid-time-zone', `timeZone must be an IANA time zone, received ${timeZone}`);
  }
}

export async function createGroup(context, fields) {
  const { transaction, callerId, requestId, currentTime } = context;
  assertTimeZoneExists(fields.timeZone);

  const groupId = deriveDocumentId(callerId, requestId);
  const groupRef = getGroupRef(context, groupId);
  if (await readDocument(context, groupRef)) {
    return { groupId };
  }
  await enforceGroupLimit(context);

  transaction.create(groupRef, {
    ...fields,
    joinMode: 'adminApproval',
    maxGuestsPerMember: NEW_GROUP_GUESTS_PER_MEMBER,
    memberCount: 1,
    createdBy: callerId,
    createdAt: new Date(currentTime),
    deletedAt: null,
  });
  createActiveMembership(context, { id: groupId, name: fields.name }, 'admin');
  return { groupId };
}

export async function updateGroup(context, { groupId, ...fields }) {
  const { firestore, transaction } = context;
  const { group } = await requireGroupAdmin(context, groupId);
  const changes = pickChangedFields(group, fields);
  if (Object.keys(changes).length === 0) {
    return;
  }

  if ('timeZone' in changes) {
    assertTimeZoneExists(changes.timeZone);
  }
  if ('name' in changes) {
    // A former member can read their own membership, so it keeps the name that they knew.
    const membershipsQuery = getCollection(firestore, 'memberships')
      .where('groupId', '==', groupId)
      .where('status', 'in', ['pending', 'active'])
      .select();
    const memberships = await readQuery(context, membershipsQuery);
    memberships.forEach(({ ref }) => transaction.update(ref, { groupName: changes.name }));
  }
  transaction.update(group.ref, changes);
}
