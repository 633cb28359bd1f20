import {
  buildSessionDeepLink,
  countFreeSpots,
  countWaitlistedPlayers,
  formatConfirmedCount,
  formatGuestLoss,
  formatGuestName,
  formatOtherCounts,
  getFirstName,
  getRsvp,
  isAcceptingRsvps,
  RSVP_LABELS,
  RSVP_STATUSES,
} from '../../domain/index.js';
import { readMemberships } from '../access/membershipReads.js';
import { createAnswerLink } from '../links/signedLinks.js';
import { buildSessionCard } from '../sessions/sessionFormatting.js';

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
  return NAME_LIST_FORMAT.format(names.filter(Boolean)) || 'Nobody is in yet.';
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
  const text = countFreeSpots(session) === 0 ? "It's full. “I'm In” joins the waitlist." : '';
  return banners[status] ?? { title: `Are you in, ${firstName}?`, text };
}

function describeLoss(session, { status, waitlistPosition }) {
  if (status !== 'in') {
    return null;
  }
  if (waitlistPosition) {
    return {
      tone: 'warning',
      title: 'Leave the waitlist?',
      text: "If you come back, you'll be last in line.",
    };
  }
  const text =
    countWaitlistedPlayers(session) > 0
      ? "It goes straight to the first player on the waitlist. If you come back, you'll be last in line."
      : 'Anyone else can then take it.';
  return { tone: 'warning', title: 'Give up your spot?', text };
}

/** Returns the step that confirms `chosenStatus`, or null if that is already the answer. */
function buildConfirmation(session, userId, chosenStatus) {
  const ownRsvp = getRsvp(session, userId);
  if (!RSVP_STATUSES.includes(chosenStatus) || chosenStatus === ownRsvp.status) {
    return null;
  }
  const loss = describeLoss(session, ownRsvp);
  return {
    status: chosenStatus,
    label: `Confirm: ${RSVP_LABELS[chosenStatus]}`,
    warning: loss && { ...loss, text: `${loss.text} ${formatGuestLoss(session, userId)}` },
    cancelLabel: ownRsvp.status === null ? 'Choose another answer' : 'Keep my answer',
  };
}

function listChoices(ownRsvp) {
  return RSVP_STATUSES.map(status => {
    const isSelected = status === ownRsvp.status;
    return {
      status,
      isSelected,
      label: RSVP_LABELS[status],
      style: isSelected ? SELECTED_STYLES[status] : 'muted-fill',
      needsConfirmation: ownRsvp.status === 'in' && !isSelected,
    };
  });
}

/** `chosenStatus` is the email button that opened the page. `notice` is a banner about a rejected answer. */
export async function buildAnswerPageModel(context, { user, group, session, chosenStatus, notice }) {
  const ownRsvp = getRsvp(session, user.id);
  const canAnswer = isAcceptingRsvps(session, context.currentTime);
  const { address, notes } = session.venue;
  return {
    title: 'Your answer',
    card: buildSessionCard(group, session),
    banners: [
      notice,
      session.announcement && { tone: 'info', title: 'Announcement', text: session.announcement.text },
      describeOwnAnswer(session, ownRsvp, getFirstName(user.displayName)),
    ],
    baseRevision: session.revision,
    confirmation: canAnswer && buildConfirmation(session, user.id, chosenStatus),
    choices: canAnswer ? listChoices(ownRsvp) : [],
    headcount: {
      confirmed: formatConfirmedCount(session),
      others: formatOtherCounts(session),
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
