import { FieldValue } from 'firebase-admin/firestore';

import { buildRosterEntry } from '../../domain/index.js';
import { getRosterRef } from './references.js';

/**
 * Copies the new state of changed `memberships` to their group's roster. Every transaction that starts or ends an
 * active membership, or changes its name or role, must call this.
 */
export function writeRosterEntries(context, groupId, memberships) {
  const entries = memberships.map(membership => [
    membership.userId,
    membership.status === 'active' ? buildRosterEntry(membership) : FieldValue.delete(),
  ]);
  const fields = { groupId, members: Object.fromEntries(entries) };
  context.transaction.set(getRosterRef(context, groupId), fields, { merge: true });
}
