import { FieldValue } from 'firebase-admin/firestore';

import { MAX_FAILED_INVITE_CODES_PER_HOUR } from '../../domain/index.js';
import { createRejection } from '../callables/createRejection.js';
import { readRateLimit, recordAttempt } from '../database/rateLimits.js';
import { parseSnapshot } from '../database/reads.js';
import { getInviteRateLimitRef, getInviteRef, getMembershipRef } from '../database/references.js';
import { isGroupAvailable, readGroupAccess } from '../groups/groupAccess.js';
import { buildJoinRequest } from '../members/buildJoinRequest.js';
import { enforceGroupLimit, enforceMemberLimit } from '../members/membershipLimits.js';
import { enqueueEvent } from '../outbox/enqueueEvent.js';

async function createJoinRequest(context, group, invite) {
  const { transaction, callerId } = context;
  enforceMemberLimit(group, 1);
  await enforceGroupLimit(context);

  transaction.set(getMembershipRef(context, group.id, callerId), buildJoinRequest(context, group));
  transaction.update(invite.ref, { uses: FieldValue.increment(1) });
  enqueueEvent(context, { type: 'joinRequested', groupId: group.id, userId: callerId });
}

export async function redeemInvite(context, { code }) {
  const rateLimit = await readRateLimit(context, getInviteRateLimitRef(context, context.callerId));
  if (rateLimit.attemptTimes.length >= MAX_FAILED_INVITE_CODES_PER_HOUR) {
    const message = `caller sent ${MAX_FAILED_INVITE_CODES_PER_HOUR} failed codes in the last hour`;
    throw createRejection('invite-attempt-limit', message);
  }

  // The rejection is returned instead of thrown, so that the failed attempt is committed.
  function rejectCode(errorCode, reason) {
    recordAttempt(context, rateLimit);
    return createRejection(errorCode, `invite ${code} ${reason}`);
  }

  // Read without a lock, because many users redeem one code at once and each increments `uses`. A request
  // that overlaps the code's revocation can succeed; it still needs an admin's approval.
  const invite = parseSnapshot(await getInviteRef(context, code).get());
  if (invite === null) {
    return rejectCode('invite-not-found', 'does not exist');
  }
  const { group, membership } = await readGroupAccess(context, invite.groupId);
  if (!isGroupAvailable(group)) {
    return rejectCode('invite-not-found', 'belongs to a deleted group');
  }
  if (membership !== null && membership.status !== 'removed') {
    return { groupId: group.id, groupName: group.name, status: membership.status };
  }
  if (invite.revoked) {
    return rejectCode('invite-revoked', 'is revoked');
  }
  if (context.currentTime >= invite.expiresAt) {
    return rejectCode('invite-expired', 'has expired');
  }

  await createJoinRequest(context, group, invite);
  return { groupId: group.id, groupName: group.name, status: 'pending' };
}
