import sortBy from 'lodash/sortBy';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useSelector } from 'react-redux';

import { getRsvp } from '@courtfolk/functions/domain';

import { PlaceholderScreen } from '../../../components/Screen';
import { SearchScreen } from '../../../components/SearchScreen';
import { LoadingState } from '../../../connection/LoadingState';
import { useCurrentTime } from '../../../hooks/timeHooks';
import { PlayerRow } from '../../members/components/PlayerRow';
import { useMembers } from '../../members/hooks/useMembers';
import { getDisplayName } from '../../members/membersSlice';
import { getDisplayedRsvp } from '../../rsvps/rsvpFormats';
import { selectSession } from '../../sessions/sessionsSlice';
import { formatStatus } from '../attendanceFormats';
import { PlayerSheet } from '../components/PlayerSheet';
import { usePlayerLookup } from '../hooks/usePlayerLookup';

function MemberSearch({ session, members }) {
  const currentTime = useCurrentTime();
  const getPlayer = usePlayerLookup(session, currentTime);
  const [selectedUserId, setSelectedUserId] = useState(null);
  // The order uses the session at opening, so that a row does not move when it is answered.
  const [initialSession] = useState(session);
  const sortedMembers = sortBy(members, ({ id }) => getRsvp(initialSession, id).status === 'in');

  function selectMember(userId) {
    Keyboard.dismiss();
    setSelectedUserId(userId);
  }

  return (
    <SearchScreen
      title="Add player"
      searchLabel="Search members"
      items={sortedMembers}
      getSearchText={getDisplayName}
      renderItem={({ id, displayName }) => (
        <PlayerRow
          userId={id}
          displayName={displayName}
          subtitle={formatStatus(getDisplayedRsvp(session, id))}
          // The user answers with their own RSVP buttons.
          {...(!getPlayer(id).isCurrentUser && { hasChevron: true, onPress: () => selectMember(id) })}
        />
      )}
    >
      {selectedUserId && (
        <PlayerSheet
          key={selectedUserId}
          session={session}
          player={getPlayer(selectedUserId)}
          getPlayer={getPlayer}
          currentTime={currentTime}
          onClose={() => setSelectedUserId(null)}
        />
      )}
    </SearchScreen>
  );
}

/** Lets an organiser find a member and answer for them. The Session screen below it keeps the session live. */
export function AddPlayerScreen({ route }) {
  const { groupId, sessionId } = route.params;
  const session = useSelector(state => selectSession(state, sessionId));
  const { members, subscription } = useMembers(groupId);

  if (!session || !members) {
    return (
      <PlaceholderScreen>
        <LoadingState subject="members" shape="rows" subscription={subscription} />
      </PlaceholderScreen>
    );
  }
  return <MemberSearch session={session} members={members} />;
}
