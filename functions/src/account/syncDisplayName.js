import { queryCurrentMemberships } from '../database/queries.js';
import { readDocument, readQuery } from '../database/reads.js';
import { getUserRef } from '../database/references.js';
import { runTransaction } from '../database/transactions.js';
import { writeRosterEntries } from '../database/writeRosterEntries.js';

/** Copies a changed display name to the user's memberships and rosters. */
export async function syncDisplayName(services, { params: { userId }, data: { before, after } }) {
  if (before.data().displayName === after.data().displayName) {
    return;
  }
  await runTransaction(services, async context => {
    // Triggers are unordered, so `after` can be older than the stored document.
    const user = await readDocument(context, getUserRef(context, userId));
    const memberships = await readQuery(context, queryCurrentMemberships(context, userId));
    for (const membership of memberships) {
      const { displayName } = user;
      context.transaction.update(membership.ref, { displayName });
      writeRosterEntries(context, membership.groupId, [{ ...membership, displayName }]);
    }
  });
}
