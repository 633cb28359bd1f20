import { getSessionPhase, isOnMyWayWindowOpen, MINUTE_MS } from '@courtfolk/functions/domain';

import { Pill } from '../../../components/Pill';

const PILL_PROPS_BY_PHASE = {
  playing: { tone: 'accent', icon: 'play', label: 'Playing now' },
  completed: { tone: 'neutral', icon: 'flag-checkered', label: 'Completed' },
  cancelled: { tone: 'error', icon: 'close', label: 'Cancelled' },
};

/** Names the session's phase, and counts down its last hour. Renders nothing before then. */
export function PhasePill({ session, currentTime }) {
  const phase = getSessionPhase(session, currentTime);
  if (phase !== 'scheduled') {
    return <Pill {...PILL_PROPS_BY_PHASE[phase]} />;
  }
  const remainingMinutes = Math.ceil((session.startAt - currentTime) / MINUTE_MS);
  return (
    isOnMyWayWindowOpen(session, currentTime) && (
      <Pill tone="accent" label={`Starts in ${remainingMinutes} min`} />
    )
  );
}
