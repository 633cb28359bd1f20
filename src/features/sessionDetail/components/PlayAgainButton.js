import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useSelector } from 'react-redux';

import { Button } from '../../../components/Button';
import { Dialog } from '../../../components/Dialog';
import { useAllUpcomingSessions } from '../../sessions/hooks/groupSessionHooks';
import { formatAbsoluteStart } from '../../sessions/sessionFormats';
import { findNextSession } from '../../sessions/sessionFormRules';
import { selectGroupSessions } from '../../sessions/sessionsSlice';

/** Repeats an ended or cancelled `session`. If its next one already exists, offers that first. */
export function PlayAgainButton({ session, currentTime }) {
  const navigation = useNavigation();
  const { groupId } = session;
  useAllUpcomingSessions(groupId);
  const sessions = useSelector(state => selectGroupSessions(state, groupId));
  const nextSession = findNextSession(sessions, session, currentTime);
  const [isOfferOpen, setIsOfferOpen] = useState(false);

  function openProposal() {
    setIsOfferOpen(false);
    navigation.navigate('ProposeSession', { groupId, templateSessionId: session.id });
  }

  function openNextSession() {
    setIsOfferOpen(false);
    navigation.replace('Session', { groupId, sessionId: nextSession.id });
  }

  return (
    <>
      <Button
        label={session.status === 'cancelled' ? 'Propose another time' : 'Play again'}
        icon="replay"
        onPress={nextSession ? () => setIsOfferOpen(true) : openProposal}
      />
      {isOfferOpen && nextSession && (
        <Dialog
          icon="calendar-check-outline"
          tone="success"
          title="The next one is planned"
          message={`${formatAbsoluteStart(nextSession)} at ${nextSession.venue.name}.`}
          onClose={() => setIsOfferOpen(false)}
        >
          <Button label="Open that session" onPress={openNextSession} />
          <Button label="Propose a different one" variant="secondary" onPress={openProposal} />
          <Button label="Not now" variant="text" onPress={() => setIsOfferOpen(false)} />
        </Dialog>
      )}
    </>
  );
}
