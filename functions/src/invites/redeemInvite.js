import { FieldValue } from 'firebase-admin/firestore';

import { DAY_MS, MAX_FAILED_INVITE_CODES_PER_HOUR, MAX_JOIN_REQUESTS_PER_DAY } from '../../domain/index.js';
import { isGroupAvailable, readGroupAccess } from '../access/groupAccess.js';
import { runCallerTransaction } from '../access/userAccess.js';
import { createRejection } from '../callables/createRejection.js';
import { recordAttempt, requireMemberRateLimit, requireRateLimit } from '../callables/rateLimits.js';
import { parseSnapshot } from '../database/reads.js';
import { getInviteRateLimitRef, getInviteRef, getMembershipRef } from '../database/references.js';
import { enqueueEvent } from '../database/transactions.js';
import { buildJoinRequest } from '../members/joinRequests.js';
import {
  enforceGroupLimit,
  enforceMemberLimit,
  enforcePendingRequestLimit,
} from '../members/membershipLimits.js';

async function createJoinRequest(context, { group, invite, previousMembership }) {
  const { transaction, callerId } = context;
  enforceMemberLimit(group, 1);
  const rateLimit = await requireMemberRateLimit(context, group.id, {
    keys: ['joinRequest'],
    maxCount: MAX_JOIN_REQUESTS_PER_DAY,
    windowMs: DAY_MS,
    errorCode: 'join-request-limit',
  });
  await enforcePendingRequestLimit(context, group.id);
  await enforceGroupLimit(context);

  recordAttempt(context, rateLimit);
  transaction.set(getMembershipRef(context, group.id, callerId), {
    ...buildJoinRequest(context, group),
    ...(previousMembership?.removalReason === 'removed' && { wasRemoved: true }),
  });
  transaction.update(invite.ref, { uses: FieldValue.increment(1) });
  enqueueEvent(context, { type: 'joinRequested', groupId: group.id, userId: callerId });
}

/** Returns `{ response }`, or the `{ errorCode, reason }` of a code that cannot be redeemed. */
async function attemptRedemption(context, code) {
  const rateLimit = await requireRateLimit(context, {
    ref: getInviteRateLimitRef(context, context.callerId),
    maxCount: MAX_FAILED_INVITE_CODES_PER_HOUR,
    errorCode: 'invite-attempt-limit',
  });

  function recordFailure(errorCode, reason) {
    recordAttempt(context, rateLimit);
    return { errorCode, reason };
  }

  // Read without a lock, because many users redeem one code at once and each increments `uses`. A request
  // that overlaps the code's revocation can succeed; it still needs an admin's approval.
  const invite = parseSnapshot(await getInviteRef(context, code).get());
  if (invite === null) {
    return recordFailure('invite-not-found', 'does not exist');
  }
  const { group, membership } = await readGroupAccess(context, invite.groupId);
  if (!isGroupAvailable(group)) {
    return recordFailure('invite-not-found', 'belongs to a deleted group');
  }
  if (membership !== null && membership.status !== 'removed') {
    return { response: { groupId: group.id, groupName: group.name, status: membership.status } };
  }
  if (invite.revoked) {
    return recordFailure('invite-revoked', 'is revoked');
  }
  if (context.currentTime >= invite.expiresAt) {
    return recordFailure('invite-expired', 'has expired');
  }

  await createJoinRequest(context, { group, invite, previousMembership: membership });
  return { response: { groupId: group.id, groupName: group.name, status: 'pending' } };
}

export async function redeemInvite(callableContext, { code }) {
  const { response, errorCode, reason } = await runCallerTransaction(callableContext, context =>
    attemptRedemption(context, code),
  );
  // Thrown after the commit, which records the failed attempt.
  if (errorCode) {
    throw createRejection(errorCode, `invite ${code} ${reason}`);
  }
  return response;
}
