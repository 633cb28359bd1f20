import { useState } from 'react';
import { useSelector } from 'react-redux';

import { getRsvp } from '@courtfolk/functions/domain';

import { Avatar } from '../../../components/Avatar';
import { CardList } from '../../../components/CardList';
import { ListRow } from '../../../components/ListRow';
import { Pill } from '../../../components/Pill';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { selectIsOffline } from '../../../connection/connectionSlice';
import { useFetch } from '../../../connection/useSubscription';
import { useServices } from '../../../services/ServicesContext';
import { formatTimeAgo } from '../../../utils/dateFormats';
import { forceLeftToRight } from '../../../utils/text';

const STATUS_LABELS = { in: 'In', maybe: 'Maybe', out: 'Out' };

function formatStatus({ status, waitlistPosition }) {
  return waitlistPosition
    ? `Number ${waitlistPosition} on the waitlist`
    : (STATUS_LABELS[status] ?? 'No answer yet');
}

/** Reads one RSVP document, so that the reads of a visit do not grow with the group. */
function AnswerTime({ sessionId, userId, currentTime }) {
  const { api } = useServices();
  const isOffline = useSelector(selectIsOffline);
  const [rsvp, setRsvp] = useState();
  const { error } = useFetch(api.fetchRsvp, { sessionId, userId }, setRsvp);

  function formatAnswerTime() {
    if (rsvp) {
      return `Answered ${formatTimeAgo(rsvp.updatedAt, currentTime)}`;
    }
    if (isOffline) {
      return "We'll show when they answered once you're back online.";
    }
    return error ? "Couldn't load when they answered. We'll keep trying." : 'Checking when they answered…';
  }

  return (
    rsvp !== null && (
      <Text variant="caption" color="textMuted">
        {formatAnswerTime()}
      </Text>
    )
  );
}

/** The full name, status, answer time and lateness of `player` (see PlayerFace). */
export function PlayerSheet({ session, player, currentTime, onClose }) {
  const { id, name, isCurrentUser, badge } = player;
  const rsvp = getRsvp(session, id);
  return (
    <Sheet title={isCurrentUser ? forceLeftToRight(`${name} (you)`) : name} onClose={onClose}>
      <CardList>
        <ListRow
          leading={<Avatar userId={id} name={name} size={48} />}
          title={formatStatus(rsvp)}
          badge={badge && <Pill tone={badge.tone} icon="run-fast" label={badge.description} />}
        >
          {rsvp.status && (
            <AnswerTime key={rsvp.status} sessionId={session.id} userId={id} currentTime={currentTime} />
          )}
        </ListRow>
      </CardList>
    </Sheet>
  );
}
