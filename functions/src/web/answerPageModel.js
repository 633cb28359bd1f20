import {
  areSignUpsOpen,
  buildSessionDeepLink,
  countFreeSpots,
  countWaitlistedPlayers,
  findLastTurn,
  formatConfirmedCount,
  formatGuestLoss,
  formatGuestName,
  formatOtherCounts,
  formatPlayersNeeded,
  getFirstName,
  getRsvp,
  isAcceptingRsvps,
  isAllocationPending,
  isAnswerAllowed,
  RSVP_LABELS,
  RSVP_STATUSES,
} from '../../domain/index.js';
import { readMemberships } from '../access/membershipReads.js';
import { createAnswerLink } from '../links/signedLinks.js';
import { readDueAllocation, readTurnHistory } from '../rsvps/allocation.js';
import { buildSessionCard, describeSignUps, formatCourtDate } from '../sessions/sessionFormatting.js';

const MAX_LISTED_NAMES = 40;
const MAX_SEGMENT_COUNT = 16;
const NAME_LIST_FORMAT = new Intl.ListFormat('en-GB');
const SELECTED_STYLES = { in: 'primary', maybe: 'warning', out: 'inverse' };

async function readPlayerNames(context, session, userId) {
  const otherIds = session.confirmedUserIds.filter(id => id !== userId);
  const memberships = await readMemberships(context, session.groupId, otherIds.slice(0, MAX_LISTED_NAMES));
  const names = [
    ...memberships.map(({ displayName }) => getFirstName(displayName)),
    ...session.confirmedGuests.map(formatGuestName),
    otherIds.length > MAX_LISTED_NAMES && `${otherIds.length - MAX_LISTED_NAMES} more`,
    session.confirmedUserIds.includes(userId) && (session.counts.in > 1 ? 'you' : 'Just you so far'),
  ];
  const emptyText = isAllocationPending(session)
    ? `${countWaitlistedPlayers(session)} asked to play.`
    : 'Nobody is in yet.';
  return NAME_LIST_FORMAT.format(names.filter(Boolean)) || emptyText;
}

function listMeterSegments({ capacity, counts }) {
  if (capacity > MAX_SEGMENT_COUNT) {
    return [
      { size: counts.in, isFilled: true },
      { size: capacity - counts.in, isFilled: false },
    ];
  }
  return Array.from({ length: capacity ?? 0 }, (value, index) => ({ size: 1, isFilled: index < counts.in }));
}

function describeOwnAnswer(session, { status, waitlistPosition }, firstName) {
  if (session.status === 'cancelled') {
    return { tone: 'error', title: 'This session is cancelled.', text: session.cancelReason };
  }
  if (waitlistPosition && isAllocationPending(session)) {
    return {
      tone: 'info',
      title: `You've asked to play, ${firstName}.`,
      text: "We'll email you the result.",
    };
  }
  if (waitlistPosition) {
    return {
      tone: 'info',
      title: `You're number ${waitlistPosition} on the waitlist, ${firstName}.`,
      text: "We'll email you if a spot opens up.",
    };
  }
  const banners = {
    in: { tone: 'success', title: `You're in, ${firstName}.` },
    maybe: { tone: 'warning', icon: 'maybe', title: `You're a maybe, ${firstName}.` },
    out: { tone: 'neutral', icon: 'out', title: `You're out, ${firstName}.` },
  };
  const text =
    countFreeSpots(session) === 0 && !isAllocationPending(session)
      ? "It's full. “I'm In” joins the waitlist."
      : '';
  return banners[status] ?? { title: `Are you in, ${firstName}?`, text };
}

/** Returns the warning for a player who stops being In, or null. A request is no loss, unless guests go with it. */
function describeLoss(session, userId) {
  const { status, waitlistPosition } = getRsvp(session, userId);
  const guestText = formatGuestLoss(session, userId);
  const buildWarning = (title, text) => ({ tone: 'warning', title, text: `${text} ${guestText}`.trim() });
  if (status !== 'in') {
    return null;
  }
  if (waitlistPosition && isAllocationPending(session)) {
    return guestText ? buildWarning('Withdraw your request?', '') : null;
  }
  if (waitlistPosition) {
    return buildWarning('Leave the waitlist?', "If you come back, you'll be last in line.");
  }
  const hasWaitlist = countWaitlistedPlayers(session) > 0 && !isAllocationPending(session);
  return buildWarning(
    'Give up your spot?',
    hasWaitlist
      ? "It goes straight to the first player on the waitlist. If you come back, you'll be last in line."
      : 'Anyone else can then take it.',
  );
}

/** Returns the banner about an opening or an allocation that is ahead, or null. */
async function describeRules(context, session, userId) {
  const text = session.status === 'scheduled' && describeSignUps(session, context.currentTime);
  if (!text) {
    return null;
  }
  if (!areSignUpsOpen(session, context.currentTime)) {
    return { tone: 'info', title: 'Not open yet', text };
  }
  const lastTurn = findLastTurn(await readTurnHistory(context, session), userId);
  const lastTurnText = lastTurn
    ? `Your last spot: ${formatCourtDate(lastTurn.localStartDateTime)}.`
    : "You haven't had a spot recently.";
  return { tone: 'info', title: 'Take turns', text: `${text} ${lastTurnText}` };
}

/** Returns the step that confirms `chosenStatus`, or null if that is already the answer. */
function buildConfirmation(session, userId, chosenStatus) {
  const ownRsvp = getRsvp(session, userId);
  if (chosenStatus === ownRsvp.status) {
    return null;
  }
  return {
    status: chosenStatus,
    label: `Confirm: ${RSVP_LABELS[chosenStatus]}`,
    warning: describeLoss(session, userId),
    cancelLabel: ownRsvp.status === null ? 'Choose another answer' : 'Keep my answer',
  };
}

function listChoices(session, userId, statuses) {
  const ownRsvp = getRsvp(session, userId);
  return statuses.map(status => {
    const isSelected = status === ownRsvp.status;
    return {
      status,
      isSelected,
      label: RSVP_LABELS[status],
      style: isSelected ? SELECTED_STYLES[status] : 'muted-fill',
      needsConfirmation: !isSelected && describeLoss(session, userId) !== null,
    };
  });
}

/** `chosenStatus` is the email button that opened the page. `notice` is a banner about a rejected answer. */
export async function buildAnswerPageModel(
  context,
  { user, group, membership, chosenStatus, notice, ...options },
) {
  const { currentTime } = context;
  // Shows the result of an allocation whose timer is late. Its revision stays that of the stored session.
  const session = { ...options.session, ...(await readDueAllocation(context, options.session)) };
  const ownRsvp = getRsvp(session, user.id);
  const statuses = RSVP_STATUSES.filter(
    status =>
      isAcceptingRsvps(session, currentTime) && isAnswerAllowed(session, { status, membership, currentTime }),
  );
  const { address, notes } = session.venue;
  return {
    title: 'Your answer',
    card: buildSessionCard(group, session),
    banners: [
      notice,
      session.announcement && { tone: 'info', title: 'Announcement', text: session.announcement.text },
      describeOwnAnswer(session, ownRsvp, getFirstName(user.displayName)),
      await describeRules(context, session, user.id),
    ],
    baseRevision: session.revision,
    confirmation: statuses.includes(chosenStatus) && buildConfirmation(session, user.id, chosenStatus),
    choices: listChoices(session, user.id, statuses),
    headcount: {
      confirmed: formatConfirmedCount(session),
      others: formatOtherCounts(session),
      playersNeeded: formatPlayersNeeded(session),
      segments: listMeterSegments(session),
      names: await readPlayerNames(context, session, user.id),
    },
    notes: [session.note, notes].filter(Boolean),
    directionsUrl:
      address && `https://www.google.com/maps/search/?api=1&query=${encodeURIComponent(address)}`,
    appLink: buildSessionDeepLink(group.id, session.id),
    pageUrl: createAnswerLink(context, user.id, session.id),
  };
}
