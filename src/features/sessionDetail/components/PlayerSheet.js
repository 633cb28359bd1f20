import { useState } from 'react';
import { useSelector } from 'react-redux';

import {
  canManageSession,
  canOverrideRsvp,
  getGuestErrorCode,
  getRsvp,
  isAcceptingRsvps,
  isAnswerAllowed,
} from '@courtfolk/functions/domain';

import { getErrorCodeMessage } from '../../../api/errorMessages';
import { Avatar } from '../../../components/Avatar';
import { CardList } from '../../../components/CardList';
import { ListRow, MenuRow } from '../../../components/ListRow';
import { Note } from '../../../components/Note';
import { Pill } from '../../../components/Pill';
import { Sheet } from '../../../components/Sheet';
import { selectIsOffline } from '../../../connection/connectionSlice';
import { useFetch } from '../../../connection/useSubscription';
import { useServices } from '../../../services/ServicesContext';
import { formatTimeAgo } from '../../../utils/dateFormats';
import { forceLeftToRight } from '../../../utils/text';
import { useGroup } from '../../groups/GroupContext';
import { PersonActionList } from '../../moderation/components/PersonActionList';
import { usePersonActions } from '../../moderation/moderationActions';
import { getDisplayedRsvp } from '../../rsvps/rsvpFormats';
import { formatStatus } from '../attendanceFormats';
import { AddGuestDialog, formatAddGuestLabel } from './AddGuestDialog';
import { AnswerForPlayer } from './AnswerForPlayer';

function formatAnswerTime({ rsvp, getPlayer, currentTime }) {
  const timeAgo = formatTimeAgo(rsvp.updatedAt, currentTime);
  if (rsvp.actorId === rsvp.userId) {
    return `Answered ${timeAgo}`;
  }
  const actor = getPlayer(rsvp.actorId);
  return `Set by ${actor.isCurrentUser ? 'you' : actor.name} ${timeAgo}`;
}

/** Reads one RSVP document, so that the reads of a visit do not grow with the group. */
function PlayerAnswer({ session, player, getPlayer, membership, canAnswer, currentTime }) {
  const { api } = useServices();
  const isOffline = useSelector(selectIsOffline);
  const { id, name, badge } = player;
  const currentRsvp = getDisplayedRsvp(session, id);
  const [rsvp, setRsvp] = useState(currentRsvp.status ? undefined : null);
  const { error } = useFetch(
    api.fetchRsvp,
    currentRsvp.status && { sessionId: session.id, userId: id },
    setRsvp,
  );

  function formatSubtitle() {
    if (rsvp !== undefined) {
      return rsvp && formatAnswerTime({ rsvp, getPlayer, currentTime });
    }
    if (isOffline) {
      return "We'll show when they answered once you're back online.";
    }
    return error ? "Couldn't load when they answered. We'll keep trying." : 'Checking when they answered…';
  }

  return (
    <>
      <CardList>
        <ListRow
          leading={<Avatar userId={id} name={name} size={48} />}
          title={formatStatus(currentRsvp)}
          subtitle={formatSubtitle()}
          badge={badge && <Pill tone={badge.tone} icon="run-fast" label={badge.description} />}
        />
      </CardList>
      {canAnswer &&
        (canOverrideRsvp(rsvp, membership) ? (
          <AnswerForPlayer session={session} player={player} getPlayer={getPlayer} />
        ) : (
          <Note icon="lock-outline" message={getErrorCodeMessage('own-out-protected')} />
        ))}
    </>
  );
}

/** The answer of `player` (see PlayerFace), who is a member, and what the user can do for them. */
export function PlayerSheet({ session, player, getPlayer, currentTime, onClose }) {
  const { group, membership } = useGroup();
  const [isAddingGuest, setIsAddingGuest] = useState(false);
  const { id, name, isCurrentUser } = player;
  const personActions = usePersonActions({ userId: id, name });
  const isOpen = isAcceptingRsvps(session, currentTime);
  const canAddGuest =
    isOpen &&
    isAnswerAllowed(session, { status: 'in', membership, currentTime }) &&
    getGuestErrorCode(session, { group, membership, hostUserId: id }) === null;

  if (isAddingGuest) {
    return <AddGuestDialog session={session} host={player} onClose={onClose} />;
  }
  return (
    <Sheet title={isCurrentUser ? forceLeftToRight(`${name} (you)`) : name} onClose={onClose}>
      <PlayerAnswer
        key={getRsvp(session, id).status}
        session={session}
        player={player}
        getPlayer={getPlayer}
        membership={membership}
        canAnswer={isOpen && !isCurrentUser && canManageSession(session, membership)}
        currentTime={currentTime}
      />
      {canAddGuest && (
        <CardList>
          <MenuRow
            icon="account-plus-outline"
            label={formatAddGuestLabel(player)}
            hasChevron
            onPress={() => setIsAddingGuest(true)}
          />
        </CardList>
      )}
      <PersonActionList actions={personActions} />
    </Sheet>
  );
}
