import {
  areSignUpsOpen,
  countMissingPlayers,
  needsPlayers,
  RSVP_REMINDER_INTERVAL_MS,
} from '../../domain/index.js';
import { enqueueEvent } from '../database/transactions.js';

function buildEventFields({ id: sessionId, groupId }) {
  return { groupId, sessionId };
}

function enqueueInvitation(context, session) {
  enqueueEvent(context, { type: 'sessionInvitation', ...buildEventFields(session) });
  return { lastInvitedAt: new Date(context.currentTime) };
}

function enqueueMinimumNotice(context, session) {
  const isReached = countMissingPlayers(session) === 0;
  if (isReached !== session.isMinimumAnnounced) {
    enqueueEvent(context, {
      type: isReached ? 'minimumReached' : 'minimumLost',
      ...buildEventFields(session),
    });
  }
  return { isMinimumAnnounced: isReached };
}

function enqueueChase(context, session) {
  const { currentTime } = context;
  const lastAskedAt = Math.max(session.lastInvitedAt, session.lastRsvpReminderAt);
  const isRecentlyAsked = currentTime < lastAskedAt + RSVP_REMINDER_INTERVAL_MS;
  if (isRecentlyAsked || !needsPlayers(session) || !areSignUpsOpen(session, currentTime)) {
    return {};
  }
  enqueueEvent(context, { type: 'rsvpChase', ...buildEventFields(session) });
  return { lastInvitedAt: new Date(currentTime) };
}

function enqueueReminder(context, session) {
  const eventFields = { ...buildEventFields(session), startAt: new Date(session.startAt) };
  enqueueEvent(context, { type: 'sessionReminder', ...eventFields, isForWaitlist: false });
  if (session.waitlistedUserIds.length > 0) {
    enqueueEvent(context, { type: 'sessionReminder', ...eventFields, isForWaitlist: true });
  }
}

function enqueueRenewal(context, session) {
  enqueueEvent(context, { type: 'seriesEnding', ...buildEventFields(session) });
}

/**
 * A timer is a session field that holds an instant or null. Its action runs in the transaction that clears it,
 * and can return more fields to store. Timers that are due together run in this order.
 */
export const ACTIONS_BY_TIMER = {
  inviteAt: enqueueInvitation,
  minimumCheckAt: enqueueMinimumNotice,
  chaseAt: enqueueChase,
  remindAt: enqueueReminder,
  renewalAt: enqueueRenewal,
};
