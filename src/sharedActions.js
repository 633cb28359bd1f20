// Actions that slices of many features handle.
import { createAction } from '@reduxjs/toolkit';

/** The payload is the new user id, or null. Every slice with one account's data resets on this action. */
export const accountChanged = createAction('account/changed');

/**
 * The payload is `{ groupId, groupName, reason }`, where `reason` is 'removed', 'left', 'groupDeleted' or
 * 'requestClosed', which also needs the membership's `requestedAt`.
 * Every slice with a group's data purges it on this action.
 */
export const membershipEnded = createAction('membership/ended');

/** Discards every stored copy of server data. */
export const cacheCleared = createAction('cache/cleared');
