import { deriveDocumentId } from '../database/deriveDocumentId.js';
import { readDocument } from '../database/reads.js';
import { getGroupRef, getMembershipRef } from '../database/references.js';
import { buildJoinRequest } from '../members/buildJoinRequest.js';
import { enforceGroupLimit } from '../members/membershipLimits.js';
import { assertTimeZoneExists } from './assertTimeZoneExists.js';

export async function createGroup(context, { requestId, ...fields }) {
  const { transaction, callerId, currentTime } = context;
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
    memberCount: 1,
    createdBy: callerId,
    createdAt: new Date(currentTime),
    deletedAt: null,
  });
  transaction.create(getMembershipRef(context, groupId, callerId), {
    ...buildJoinRequest(context, { id: groupId, name: fields.name }),
    role: 'admin',
    status: 'active',
    joinedAt: new Date(currentTime),
  });
  return { groupId };
}
