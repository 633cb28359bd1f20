import { Pill } from '../../../components/Pill';

const PILL_PROPS_BY_STATUS = {
  in: { tone: 'success', icon: 'check', label: "You're in" },
  maybe: { tone: 'warning', icon: 'help', label: 'Maybe' },
  out: { tone: 'neutral', icon: 'close', label: "You're out" },
};

/** Summarises the result of useOwnRsvp. Without a `pendingIcon`, a pending RSVP shows its own icon. */
export function OwnRsvpPill({ ownRsvp: { status, isPending, isRequest, waitlistPosition }, pendingIcon }) {
  if (isPending) {
    return <Pill tone="warning" icon={pendingIcon ?? PILL_PROPS_BY_STATUS[status].icon} label="pending" />;
  }
  if (isRequest) {
    return <Pill tone="info" icon="scale-balance" label="You asked" />;
  }
  if (waitlistPosition) {
    return <Pill tone="info" label={`Waitlist #${waitlistPosition}`} />;
  }
  return status && <Pill {...PILL_PROPS_BY_STATUS[status]} />;
}
