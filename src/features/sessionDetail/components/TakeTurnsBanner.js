import { useState } from 'react';
import { useSelector } from 'react-redux';

import { findLastTurn } from '@courtfolk/functions/domain';

import { Banner } from '../../../components/Banner';
import { useFetch } from '../../../connection/useSubscription';
import { useServices } from '../../../services/ServicesContext';
import { formatLocalDateTime } from '../../../utils/dateFormats';
import { selectUserId } from '../../auth/authSlice';
import { formatAllocationNotice } from '../../rsvps/signUpFormats';

/** `lastTurn` can be an upcoming session whose spots are already given out. */
function formatLastTurn(lastTurn, currentTime) {
  if (!lastTurn) {
    return "You haven't had a turn recently.";
  }
  const date = formatLocalDateTime(lastTurn.localStartDateTime, 'monthDay');
  return lastTurn.startAt > currentTime ? `You have a spot on ${date}.` : `You last played on ${date}.`;
}

/** The rule of a `session` whose allocation is pending. The user's last turn is omitted until it has loaded. */
export function TakeTurnsBanner({ session, currentTime }) {
  const { api } = useServices();
  const userId = useSelector(selectUserId);
  const [history, setHistory] = useState(null);
  useFetch(api.fetchTurnHistory, { groupId: session.groupId, startAt: session.startAt }, setHistory);

  const sentences = [
    formatAllocationNotice(session, currentTime),
    'Whoever has gone longest without a game goes first.',
    history && formatLastTurn(findLastTurn(history, userId), currentTime),
  ];
  return <Banner tone="info" icon="clock-outline" message={sentences.filter(Boolean).join(' ')} />;
}
