import {
  areSignUpsOpen,
  countMissingPlayers,
  formatPlayersNeeded,
  isSessionUpcoming,
} from '@courtfolk/functions/domain';

import { Pill } from '../../../components/Pill';
import { formatOpeningLabel } from '../signUpFormats';

/** For a `session` whose sign-ups have not opened. */
export function OpeningPill({ session, currentTime }) {
  return <Pill tone="neutral" icon="lock-clock" label={formatOpeningLabel(session, currentTime)} />;
}

/** False before the opening, when every session is short of players and members cannot change that. */
export function hasPlayersNeededPill(session, currentTime) {
  return (
    session.minPlayerCount !== null &&
    isSessionUpcoming(session, currentTime) &&
    areSignUpsOpen(session, currentTime)
  );
}

/** "Need 1 more" or "Game on". Renders nothing unless hasPlayersNeededPill. */
export function PlayersNeededPill({ session, currentTime, isOnSport = false }) {
  if (!hasPlayersNeededPill(session, currentTime)) {
    return null;
  }
  const tone = countMissingPlayers(session) > 0 ? 'warning' : 'success';
  return <Pill tone={isOnSport ? 'overlay' : tone} label={formatPlayersNeeded(session)} />;
}
