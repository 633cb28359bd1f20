import {
  formatCount,
  MAX_ACTIVE_INVITES_PER_GROUP,
  MAX_ADDRESSES_PER_EMAIL_INVITE,
  MAX_ANNOUNCEMENTS_PER_HOUR,
  MAX_APPROVALS_PER_REQUEST,
  MAX_ATTENDANCE_CHANGES_PER_HOUR,
  MAX_CAPACITY,
  MAX_EMAIL_INVITES_PER_ADMIN_PER_DAY,
  MAX_FAILED_INVITE_CODES_PER_HOUR,
  MAX_GROUPS_PER_USER,
  MAX_GUESTS_PER_MEMBER,
  MAX_GUESTS_PER_SESSION,
  MAX_JOIN_REQUESTS_PER_DAY,
  MAX_MEMBERS_PER_GROUP,
  MAX_MESSAGES_PER_WINDOW,
  MAX_OPEN_POLLS_PER_GROUP,
  MAX_PENDING_REQUESTS_PER_GROUP,
  MAX_POLL_DAYS,
  MAX_PROMOTIONS_PER_EDIT,
  MAX_REPORTS_PER_DAY,
  MAX_ROUND_COURTS,
  MAX_ROUND_PLAYERS,
  MAX_ROUNDS_PER_SESSION,
  MAX_RSVP_OPEN_DAYS,
  MAX_SIGN_IN_ATTEMPTS,
  MAX_SIGN_IN_CODES_PER_EMAIL_PER_HOUR,
  MAX_UPCOMING_SESSIONS_PER_GROUP,
  MAX_VENUES_PER_GROUP,
  MAX_WEEK_COUNT,
  MESSAGE_RATE_WINDOW_MS,
  MIN_CAPACITY,
  MIN_POLL_DAYS,
  MINUTE_MS,
  TEXT_LIMITS,
} from '@courtfolk/functions/domain';

import { formatLocalDateTime } from '../utils/dateFormats';
import { getErrorCode, isConnectionError } from './errors';

export const OFFLINE_MESSAGE = "You're offline. This needs a connection.";
const UNREACHABLE_MESSAGE = "Couldn't reach Courtfolk. Check your connection.";
const ATTEMPT_LIMIT_MESSAGE = `That code had ${MAX_SIGN_IN_ATTEMPTS} wrong tries. Send a new one.`;

const formatLengthMessage = ({ max }) => `Keep it to ${max} characters.`;
const formatNameMessage = ({ min, max }) => `Enter a name of ${min} to ${max} characters.`;

/** What users read for each `errorCode`: a string, or a function of the rejection's details. */
const MESSAGES_BY_ERROR_CODE = {
  'invalid-request': "That didn't work. Update Courtfolk and try again.",
  'server-error': 'Something went wrong on our side. Try again in a moment.',
  unauthenticated: UNREACHABLE_MESSAGE,
  'account-deleted': 'This account has been deleted.',

  'invalid-email': 'Enter an email address, like maya@example.com.',
  'invalid-sign-in-code': 'Enter the 6 digits from the email.',
  'invalid-display-name': formatNameMessage(TEXT_LIMITS.displayName),
  'email-send-failed': ({ isAddressRefused }) =>
    isAddressRefused
      ? "We couldn't deliver to that address. Check it and try again."
      : "We're having trouble sending email. Try again in a moment.",
  'sign-in-code-network-limit': ({ maxCount }) =>
    `This network can ask for ${maxCount} codes an hour. Try mobile data, or try again later.`,
  'sign-in-code-cooldown': 'You can get one code every 30 seconds. Try again in a moment.',
  'sign-in-code-email-limit': `You can get ${MAX_SIGN_IN_CODES_PER_EMAIL_PER_HOUR} codes an hour. Try again later.`,
  'sign-in-code-total-limit': "We've reached our hourly limit for sign-in emails. Try again later.",
  'sign-in-code-incorrect': ({ remainingAttemptCount }) =>
    remainingAttemptCount === 0 ? ATTEMPT_LIMIT_MESSAGE : "That code isn't right. Check it and try again.",
  'sign-in-code-expired': 'That code has expired or was already used. Send a new one.',
  'sign-in-code-attempt-limit': ATTEMPT_LIMIT_MESSAGE,

  'invalid-group-name': formatNameMessage(TEXT_LIMITS.groupName),
  'invalid-group-description': formatLengthMessage(TEXT_LIMITS.groupDescription),
  'invalid-sport': 'Choose one of the five sports.',
  'invalid-time-zone': "We don't recognise that time zone. Check your phone's date and time settings.",
  'group-not-found': 'This group no longer exists.',
  'not-group-member': "You're no longer in this group.",
  'not-group-admin': 'Only an admin can do that.',
  'last-admin': 'A group needs an admin. Make someone else an admin first.',
  'group-limit': `You can be in ${MAX_GROUPS_PER_USER} groups, counting requests. Leave one first.`,
  'member-limit': `A group can have up to ${formatCount(MAX_MEMBERS_PER_GROUP, 'member')}.`,
  'member-not-found': "They're no longer in this group.",
  'join-request-not-found': 'That request was withdrawn or already answered.',
  'invalid-approval-list': `You can approve up to ${MAX_APPROVALS_PER_REQUEST} requests at a time.`,
  'join-request-limit': `You can ask to join a group ${MAX_JOIN_REQUESTS_PER_DAY} times a day. Try again tomorrow.`,
  'pending-request-limit': `This group has ${formatCount(MAX_PENDING_REQUESTS_PER_GROUP, 'request')} waiting, which is the limit. Try again later.`,

  'invalid-invite-code': 'Enter the link or its 8-character code. Codes never use 0, O, 1, I or L.',
  'invalid-email-list': `Enter 1 to ${MAX_ADDRESSES_PER_EMAIL_INVITE} email addresses.`,
  'email-invite-limit': `You can invite ${MAX_EMAIL_INVITES_PER_ADMIN_PER_DAY} people by email in a day. Share a code instead, or try tomorrow.`,
  'email-invite-total-limit':
    "We've reached our daily limit for invitations. Share a code instead, or try tomorrow.",
  'email-invite-not-found': 'That invitation was already accepted or withdrawn.',
  'invite-not-found': "We can't find that code. Check it and try again.",
  'invite-expired': 'That code has expired. Ask an admin for a new one.',
  'invite-revoked': 'That code was revoked. Ask an admin for a new one.',
  'invite-limit': `A group can have ${MAX_ACTIVE_INVITES_PER_GROUP} active codes. Revoke one first.`,
  'invite-attempt-limit': `You've tried ${MAX_FAILED_INVITE_CODES_PER_HOUR} codes that didn't work. Try again in an hour.`,

  'invalid-venue': 'Choose a venue.',
  'invalid-venue-name': formatNameMessage(TEXT_LIMITS.venueName),
  'invalid-venue-address': formatLengthMessage(TEXT_LIMITS.venueAddress),
  'invalid-venue-notes': formatLengthMessage(TEXT_LIMITS.venueNotes),
  'venue-not-found': 'That venue was deleted.',
  'venue-limit': `A group can have ${MAX_VENUES_PER_GROUP} venues. Ask an admin to delete one.`,
  'venue-in-use': ({ sessionCount }) =>
    `This venue has ${formatCount(sessionCount, 'upcoming session')}. You can delete it once nothing is planned there.`,
  'not-venue-editor': 'Only an admin or the person who added this venue can edit it.',

  'invalid-start': 'Choose a date and a start time.',
  'invalid-duration': 'Sessions last between 30 minutes and 6 hours. Enter 30 to 360.',
  'invalid-capacity': `Enter a number of players from ${MIN_CAPACITY} to ${MAX_CAPACITY}.`,
  'invalid-week-count': `Repeat for 2 to ${MAX_WEEK_COUNT} weeks.`,
  'invalid-weekdays': 'Choose at least one day of the week.',
  'invalid-opening': `Sign-ups can open 1 to ${MAX_RSVP_OPEN_DAYS} days before.`,
  'invalid-min-player-count': `Enter a number of players from ${MIN_CAPACITY} to ${MAX_CAPACITY}.`,
  'minimum-above-capacity': "The players needed can't be more than the capacity.",
  'take-turns-needs-capacity': 'Take turns needs a capacity.',
  'take-turns-needs-opening': 'Weekly sessions that take turns need an opening time.',
  'rsvp-not-open': "Sign-ups haven't opened yet.",
  'invalid-session-note': formatLengthMessage(TEXT_LIMITS.sessionNote),
  'invalid-cancel-reason': formatLengthMessage(TEXT_LIMITS.cancelReason),
  'start-in-past': 'That time has passed. Choose a later one.',
  'end-in-past': 'The session has already run for longer than that.',
  'start-too-far': 'Sessions can start up to 1 year ahead.',
  'start-nonexistent': "The clocks go forward then, so that time doesn't exist. Choose another.",
  'capacity-below-confirmed': ({ confirmedCount }) =>
    `${confirmedCount} players are already in, so the capacity can't be lower.`,
  'session-not-found': 'This session is no longer available.',
  'session-limit': `A group can have up to ${MAX_UPCOMING_SESSIONS_PER_GROUP} upcoming sessions.`,
  'schedule-change-limit': ({ maxCount }) =>
    `You can propose or move sessions ${maxCount} times an hour in a group. Try again later.`,
  'promotion-limit': `One change can move up to ${formatCount(MAX_PROMOTIONS_PER_EDIT, 'player')} off the waitlists. Change fewer weeks at a time.`,
  'edit-conflict': 'Someone else changed this while you were editing.',
  'session-changed': 'The time or venue changed after you answered.',
  'rsvp-conflict': 'You have answered again since, and that answer stands.',
  'session-cancelled': 'The session was cancelled.',
  'session-ended': 'The session has ended.',
  'not-session-manager': 'Only an admin or the person who proposed this session can do that.',

  'own-out-protected': 'They answered Out themselves. Only an admin can change that.',
  'attendance-change-limit': `You can make ${MAX_ATTENDANCE_CHANGES_PER_HOUR} changes for other players and guests in an hour. Try again later.`,
  'invalid-guest-name': formatNameMessage(TEXT_LIMITS.guestName),
  'invalid-guest-allowance': `Choose 0 to ${MAX_GUESTS_PER_MEMBER} guests.`,
  'guest-host-not-in': 'Only a player who is In can bring a guest.',
  'guest-allowance-limit': ({ maxCount }) =>
    maxCount > 0
      ? `Members of this group can bring ${formatCount(maxCount, 'guest')} each.`
      : "Members of this group can't bring guests. Ask the organiser.",
  'guest-limit': `A session can have up to ${MAX_GUESTS_PER_SESSION} guests.`,
  'not-guest-host': 'Only their host or an organiser can remove a guest.',

  'invalid-poll-days': `Choose ${MIN_POLL_DAYS} to ${MAX_POLL_DAYS} days.`,
  'poll-not-found': 'This poll is no longer available.',
  'poll-closed': 'This poll has already closed.',
  'poll-limit': `A group can have ${MAX_OPEN_POLLS_PER_GROUP} open polls. Pick a day or cancel one first.`,
  'venue-in-poll': 'The group is finding a day at this venue. You can delete it once that poll has closed.',

  'invalid-round-number': `A session can have up to ${MAX_ROUNDS_PER_SESSION} rounds.`,
  'invalid-round-players': `Tick enough players for one game, and at most ${MAX_ROUND_PLAYERS}.`,
  'invalid-court-count': `Enter a number from 1 to ${MAX_ROUND_COURTS}.`,
  'mix-not-available': 'Mixing starts 60 minutes before the session, with 3 players In, or 4 for doubles.',
  'round-out-of-order': 'Another organiser has just changed the rounds. Check the latest one.',
  'round-player-not-found': 'Someone you ticked is no longer in the group or the session. Check who is here.',

  'invalid-message': `Write a message of up to ${TEXT_LIMITS.message.max} characters.`,
  'message-not-found': 'That message was deleted.',
  'not-message-author': 'Only an admin or its author can delete a message.',
  'thread-closed': 'Messages close a day after the session ends.',
  'message-limit': `You can send ${MAX_MESSAGES_PER_WINDOW} messages in ${MESSAGE_RATE_WINDOW_MS / MINUTE_MS} minutes. Try again shortly.`,
  'announcement-limit': `You can send ${MAX_ANNOUNCEMENTS_PER_HOUR} announcements an hour. Send it as a message instead.`,
  'invalid-report-reason': formatLengthMessage(TEXT_LIMITS.reportReason),
  'report-limit': `You can send ${MAX_REPORTS_PER_DAY} reports a day. Try again tomorrow.`,

  'on-my-way-not-confirmed': "Only players who are in can say they're on their way.",
  'on-my-way-too-early': 'You can send this from 60 minutes before the start.',
  'on-my-way-cooldown': 'You can send an update every 5 minutes.',
  'rsvp-reminder-cooldown': 'They can be reminded once every 12 hours.',
  'rsvp-reminder-no-recipients': 'Everyone else has answered.',
};

export function getErrorCodeMessage(errorCode, details = {}) {
  // A newer server can send a code that this release does not know.
  const message = MESSAGES_BY_ERROR_CODE[errorCode] ?? MESSAGES_BY_ERROR_CODE['invalid-request'];
  const text = typeof message === 'function' ? message(details) : message;
  // In a weekly series, the rejected session can be another than the one on screen.
  const { localStartDateTime } = details;
  return localStartDateTime ? `${formatLocalDateTime(localStartDateTime, 'date')}: ${text}` : text;
}

export function getErrorMessage(error) {
  return isConnectionError(error)
    ? UNREACHABLE_MESSAGE
    : getErrorCodeMessage(getErrorCode(error) ?? 'server-error', error.details);
}
