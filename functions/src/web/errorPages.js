import { formatCount, MAX_GROUPS_PER_USER, MAX_MEMBERS_PER_GROUP } from '../../domain/index.js';
import { MAX_LEAVE_EMAILS_PER_HOUR } from './leavePage.js';
import { buildMessagePage } from './pages.js';

const INVALID_LINK = [
  404,
  "This link doesn't work",
  'Part of it may be missing. Open it again from your most recent email.',
];
const NO_ACCESS = [
  403,
  'This is no longer available',
  "The group was deleted, or you're not a member of it any more.",
];

/** The `[statusCode, title, text]` of the page for each rejection. None of them shows group data. */
export const PAGES_BY_ERROR_CODE = {
  'invalid-link': INVALID_LINK,
  'expired-link': [410, 'This link has expired', 'Ask for a new one, and use it when it arrives.'],
  'used-link': [
    410,
    'This link has been used',
    'If that was you, it worked and there is nothing more to do.',
  ],
  'withdrawn-link': [410, 'This invitation is no longer open', 'Ask whoever invited you to send a new one.'],
  'account-deleted': NO_ACCESS,
  'group-not-found': NO_ACCESS,
  'not-group-member': NO_ACCESS,
  'session-not-found': NO_ACCESS,
  'poll-not-found': NO_ACCESS,
  'poll-closed': [410, 'This poll has closed', 'If a day was picked, we have emailed you about it.'],
  'session-ended': [
    410,
    'This session has ended',
    "Its link no longer works. We'll email you about the next one.",
  ],
  'last-admin': [
    409,
    "You're the only admin",
    'A group needs an admin. In the app, make someone else an admin first, or delete the group.',
  ],
  'member-limit': [
    409,
    'This group is full',
    `A group can have up to ${formatCount(MAX_MEMBERS_PER_GROUP, 'member')}.`,
  ],
  'group-limit': [
    409,
    "You're in too many groups",
    `You can be in ${MAX_GROUPS_PER_USER}. Leave one, then open this link again.`,
  ],
  'leave-email-limit': [
    429,
    'Check your inbox',
    `We've already emailed you the link to leave. You can ask for it ${MAX_LEAVE_EMAILS_PER_HOUR} times an hour.`,
  ],
  'invalid-request': [400, "That didn't work", 'Go back, reload the page and try again.'],
};

const SERVER_ERROR = [500, 'Something went wrong on our side', 'Try again in a moment.'];

export function buildErrorPage({ logger }, error) {
  const page = PAGES_BY_ERROR_CODE[error.details?.errorCode];
  if (!page) {
    logger.error('web failed', error);
  }
  const [statusCode, title, text] = page ?? SERVER_ERROR;
  return buildMessagePage(title, [text], { statusCode });
}
