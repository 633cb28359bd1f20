/** Returns the fields of the caller's pending membership of `group`. */
export function buildJoinRequest({ caller, currentTime }, group) {
  return {
    groupId: group.id,
    groupName: group.name,
    userId: caller.id,
    displayName: caller.displayName,
    role: 'member',
    status: 'pending',
    requestedAt: new Date(currentTime),
    joinedAt: null,
  };
}
