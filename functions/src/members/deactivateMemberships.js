import { FieldValue } from 'firebase-admin/firestore';

import { queryActiveInvites } from '../database/queries.js';
import { readQuery } from '../database/reads.js';
import { getGroupRef } from '../database/references.js';
import { requireOtherAdmin } from './requireOtherAdmin.js';

async function readOwnInvites(context, { groupId, userId }) {
  const invites = await readQuery(context, queryActiveInvites(context, groupId));
  return invites.filter(({ createdBy }) => createdBy === userId);
}

/** Ends active `memberships` and revokes the invite codes that their users created. */
export async function deactivateMemberships(context, memberships, removalReason) {
  const { transaction } = context;
  await requireOtherAdmin(context, memberships);
  const invites = await Promise.all(memberships.map(membership => readOwnInvites(context, membership)));

  invites.flat().forEach(({ ref }) => transaction.update(ref, { revoked: true }));
  for (const { ref, groupId } of memberships) {
    transaction.update(ref, { status: 'removed', role: 'member', removalReason });
    transaction.update(getGroupRef(context, groupId), { memberCount: FieldValue.increment(-1) });
  }
}
