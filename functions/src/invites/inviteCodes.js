import { randomInt } from 'node:crypto';

import {
  hasDigitInEachHalf,
  INVITE_CODE_ALPHABET,
  INVITE_CODE_LENGTH,
  INVITE_LIFETIME_MS,
  MAX_ACTIVE_INVITES_PER_GROUP,
} from '../../domain/index.js';
import { requireGroupAdmin } from '../access/groupAccess.js';
import { readMembership } from '../access/membershipReads.js';
import { createRejection } from '../callables/createRejection.js';
import { queryActiveInvites } from '../database/queries.js';
import { readDocument, readQuery } from '../database/reads.js';
import { getInviteRef } from '../database/references.js';

async function generateUnusedCode(context) {
  const code = Array.from(
    { length: INVITE_CODE_LENGTH },
    () => INVITE_CODE_ALPHABET[randomInt(INVITE_CODE_ALPHABET.length)],
  ).join('');
  const isUsable = hasDigitInEachHalf(code) && !(await readDocument(context, getInviteRef(context, code)));
  return isUsable ? code : generateUnusedCode(context);
}

/** Repeating a `requestId` returns the invite that it created. */
export async function createInvite(context, { groupId }) {
  const { transaction, callerId, requestId = null, currentTime } = context;
  await requireGroupAdmin(context, groupId);
  const activeInvites = await readQuery(context, queryActiveInvites(context, groupId));
  const existingInvite = requestId && activeInvites.find(invite => invite.requestId === requestId);
  if (existingInvite) {
    return { code: existingInvite.code, expiresAt: existingInvite.expiresAt };
  }
  if (activeInvites.length >= MAX_ACTIVE_INVITES_PER_GROUP) {
    throw createRejection(
      'invite-limit',
      `group ${groupId} has ${MAX_ACTIVE_INVITES_PER_GROUP} active invites`,
    );
  }

  const code = await generateUnusedCode(context);
  const expiresAt = currentTime + INVITE_LIFETIME_MS;
  transaction.create(getInviteRef(context, code), {
    code,
    groupId,
    requestId,
    createdBy: callerId,
    expiresAt: new Date(expiresAt),
    revoked: false,
    uses: 0,
  });
  return { code, expiresAt };
}

export async function revokeInvite(context, { code }) {
  const invite = await readDocument(context, getInviteRef(context, code));
  const membership = invite && (await readMembership(context, invite.groupId, context.callerId));
  // A non-member cannot tell whether a code exists, which would bypass redeemInvite's attempt limit.
  if (membership?.status !== 'active') {
    throw createRejection('invite-not-found', `invite ${code} does not exist in any of the caller's groups`);
  }
  await requireGroupAdmin(context, invite.groupId);
  context.transaction.update(invite.ref, { revoked: true });
}
