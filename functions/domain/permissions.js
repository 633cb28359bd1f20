export function canManageSession(session, membership) {
  return membership.role === 'admin' || session.proposerId === membership.userId;
}

export function canEditVenue(venue, membership) {
  return membership.role === 'admin' || venue.createdBy === membership.userId;
}
