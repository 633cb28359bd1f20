import { useSelector } from 'react-redux';

import { getInOrMaybeUserIds } from '@courtfolk/functions/domain';

import { useMembers } from '../../members/hooks/useMembers';
import { selectMemberNames } from '../../members/membersSlice';
import { useVenuesPrefetch } from '../../venues/hooks/useVenues';
import { selectVenues } from '../../venues/venuesSlice';

function MembersListener({ groupId }) {
  useMembers(groupId);
  return null;
}

function selectNeedsMembers(state, group, session) {
  const namesByUserId = selectMemberNames(state, group.id);
  const playerIds = getInOrMaybeUserIds(session);
  return (
    !namesByUserId ||
    Object.keys(namesByUserId).length !== group.memberCount ||
    playerIds.some(userId => !(userId in namesByUserId))
  );
}

/** Caches the members and venues that `session` needs offline. It reads nothing while the cache has them. */
export function OfflinePrefetch({ group, session }) {
  const needsMembers = useSelector(state => selectNeedsMembers(state, group, session));
  const hasVenue = useSelector(state =>
    selectVenues(state, group.id)?.some(({ id }) => id === session.venueId),
  );
  useVenuesPrefetch(hasVenue ? null : group.id);
  return needsMembers && <MembersListener groupId={group.id} />;
}
