// A roster is `{ groupId, members }`: a copy of a group's active memberships that one read returns.
// `members` holds an entry for each user id.

export function buildRosterEntry({ displayName, role, joinedAt }) {
  return { displayName, role, joinedAt: Number(joinedAt) };
}

export function buildRosterDocument(groupId, activeMemberships) {
  const entries = activeMemberships.map(membership => [membership.userId, buildRosterEntry(membership)]);
  return { groupId, members: Object.fromEntries(entries) };
}
