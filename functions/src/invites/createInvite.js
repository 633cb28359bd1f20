import { randomInt } from 'node:crypto';

import {
  INVITE_CODE_ALPHABET,
  INVITE_CODE_LENGTH,
  INVITE_LIFETIME_MS,
  MAX_ACTIVE_INVITES_PER_GROUP,
} from '../../domain/index.js';
import { createRejection } from '../callables/createRejection.js';
import { queryActiveInvites } from '../database/queries.js';
import { countDocuments, readDocument } from '../database/reads.js';
import { getInviteRef } from '../database/references.js';
import { requireGroupAdmin } from '../groups/groupAccess.js';

async function generateUnusedCode(context) {
  const code = Array.from(
    { length: INVITE_CODE_LENGTH },
    () => INVITE_CODE_ALPHABET[randomInt(INVITE_CODE_ALPHABET.length)],
  ).join('');
  const existingInvite = await readDocument(context, getInviteRef(context, code));
  return existingInvite ? generateUnusedCode(context) : code;
}

export async function createInvite(context, { groupId }) {
  const { transaction, callerId, currentTime } = context;
  await requireGroupAdmin(context, groupId);
  if ((await countDocuments(context, queryActiveInvites(context, groupId))) >= MAX_ACTIVE_INVITES_PER_GROUP) {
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
    createdBy: callerId,
    expiresAt: new Date(expiresAt),
    revoked: false,
    uses: 0,
  });
  return { code, expiresAt };
}
