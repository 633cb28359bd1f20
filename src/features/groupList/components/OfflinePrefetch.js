import { useSelector } from 'react-redux';

import { getInOrMaybeUserIds } from '@courtfolk/functions/domain';

import { selectUserId } from '../../auth/authSlice';
import { useMembers } from '../../members/hooks/useMembers';
import { selectMemberNames } from '../../members/membersSlice';
import { useVenues } from '../../venues/hooks/useVenues';
import { selectVenues } from '../../venues/venuesSlice';

const MAX_REFRESHED_MEMBER_COUNT = 100;

function MembersListener({ groupId }) {
  useMembers(groupId);
  return null;
}

function VenuesListener({ groupId }) {
  useVenues(groupId);
  return null;
}

/** A larger roster than MAX_REFRESHED_MEMBER_COUNT is read only once, and only for a user who may attend. */
function selectNeedsMembers(state, group, session) {
  const namesByUserId = selectMemberNames(state, group.id);
  const playerIds = getInOrMaybeUserIds(session);
  if (group.memberCount > MAX_REFRESHED_MEMBER_COUNT) {
    return !namesByUserId && playerIds.includes(selectUserId(state));
  }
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
  return (
    <>
      {needsMembers && <MembersListener groupId={group.id} />}
      {!hasVenue && <VenuesListener groupId={group.id} />}
    </>
  );
}
