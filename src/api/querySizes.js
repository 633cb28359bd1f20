import { MAX_UPCOMING_SESSIONS_PER_GROUP } from '@courtfolk/functions/domain';

export const NEXT_SESSION_COUNT = 5;
export const PAST_SESSION_PAGE_SIZE = 20;
export const NOTIFICATION_PAGE_SIZE = 30;

// Cancelled sessions stay listed but do not count toward the group's limit.
export const MAX_LISTED_UPCOMING_SESSIONS = 2 * MAX_UPCOMING_SESSIONS_PER_GROUP;
