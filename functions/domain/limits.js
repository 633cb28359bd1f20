import { MINUTE_MS, SECOND_MS } from './timeUnits.js';

/** Text lengths in Unicode code points. firestore.rules repeats `displayName`. */
export const TEXT_LIMITS = {
  displayName: { min: 1, max: 40 },
  groupName: { min: 2, max: 60 },
  groupDescription: { min: 0, max: 300 },
  venueName: { min: 1, max: 60 },
  venueAddress: { min: 0, max: 200 },
  venueNotes: { min: 0, max: 200 },
  sessionNote: { min: 0, max: 500 },
  cancelReason: { min: 0, max: 200 },
  guestName: { min: 1, max: 40 },
  message: { min: 1, max: 500 },
  reportReason: { min: 0, max: 500 },
};

/** Checked before normalization, whose time is quadratic in a run of combining marks. In UTF-16 code units. */
export const MAX_INPUT_TEXT_LENGTH = 5000;
export const MAX_INPUT_ARRAY_LENGTH = 200;

export const MIN_DURATION_MIN = 30;
export const MAX_DURATION_MIN = 360;
export const DEFAULT_DURATION_MIN = 90;
export const MIN_CAPACITY = 2;
export const MAX_CAPACITY = 64;
export const MAX_WEEK_COUNT = 26;
export const MAX_RSVP_OPEN_DAYS = 14;

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MS = 10 * MINUTE_MS;
export const SIGN_IN_CODE_COOLDOWN_MS = 30 * SECOND_MS;
export const MAX_SIGN_IN_ATTEMPTS = 5;
export const MAX_SIGN_IN_CODES_PER_EMAIL_PER_HOUR = 5;
export const DEFAULT_MAX_SIGN_IN_CODES_PER_HOUR = 2000;
export const DEFAULT_MAX_SIGN_IN_CODES_PER_IP_PER_HOUR = 200;

export const MAX_FAILED_INVITE_CODES_PER_HOUR = 10;
export const MAX_GROUPS_PER_USER = 30;
export const MAX_MEMBERS_PER_GROUP = 1000;
export const MAX_APPROVALS_PER_REQUEST = 200;
export const MAX_ACTIVE_INVITES_PER_GROUP = 20;
export const MAX_VENUES_PER_GROUP = 100;
export const MAX_UPCOMING_SESSIONS_PER_GROUP = 200;
export const MAX_JOIN_REQUESTS_PER_DAY = 3;
export const MAX_PENDING_REQUESTS_PER_GROUP = 1000;
/** Proposals and edits of a time or venue, per user and group, by role. */
export const MAX_SCHEDULE_CHANGES_PER_HOUR = { member: 20, admin: 100 };
/** Keeps an edit of a series within Firestore's 10 MiB per commit. */
export const MAX_PROMOTIONS_PER_EDIT = 2000;

export const MAX_ADDRESSES_PER_EMAIL_INVITE = 100;
export const MAX_EMAIL_INVITES_PER_ADMIN_PER_DAY = 200;
export const DEFAULT_MAX_EMAIL_INVITES_PER_DAY = 2000;
export const CALENDAR_FEED_HISTORY_DAYS = 30;

export const MAX_GUESTS_PER_MEMBER = 3;
export const NEW_GROUP_GUESTS_PER_MEMBER = 1;
export const MAX_GUESTS_PER_SESSION = 64;
/** Answers for other players and guest changes, per user and group. */
export const MAX_ATTENDANCE_CHANGES_PER_HOUR = 100;

export const MESSAGE_RATE_WINDOW_MS = 10 * MINUTE_MS;
export const MAX_MESSAGES_PER_WINDOW = 30;
export const MAX_ANNOUNCEMENTS_PER_HOUR = 10;
export const MAX_REPORTS_PER_DAY = 10;
/** firestore.rules repeats it. */
export const MAX_BLOCKED_USERS = 200;

export const MIN_POLL_DAYS = 2;
export const MAX_POLL_DAYS = 7;
export const MAX_OPEN_POLLS_PER_GROUP = 10;

export const MAX_ROUND_PLAYERS = 64;
export const MAX_ROUND_COURTS = 16;
export const MAX_ROUNDS_PER_SESSION = 30;
