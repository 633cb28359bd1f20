// The instants that follow from a session's start and sign-up rules. runSessionTimers acts on them.

import {
  CHASE_LEAD_MS,
  findRuleError,
  getAllocationTime,
  INVITATION_LEAD_DAYS,
  isAllocationPending,
  RENEWAL_LEAD_DAYS,
} from '../../domain/index.js';
import { createRejection } from '../callables/createRejection.js';
import { getInstantDaysBefore } from './sessionSchedule.js';
import { convertToLocalDateTime } from './timeZoneConversion.js';

function convertToDate(instant) {
  return instant === null ? null : new Date(instant);
}

function keepIfFuture(instant, currentTime) {
  return instant > currentTime ? instant : null;
}

export function assertRulesValid(session, isSeries) {
  const error = findRuleError(session, isSeries);
  if (error !== null) {
    throw createRejection(error.errorCode, `${error.field} conflicts with the session's other rules`);
  }
}

/** Only the first session of a proposal is announced as new. */
export function isLaterOccurrence({ id, seriesId, proposal }) {
  return seriesId !== null && id !== (proposal?.id ?? seriesId);
}

function getOpeningTime(session) {
  return session.rsvpOpenDaysBefore === null
    ? null
    : getInstantDaysBefore(session, session.rsvpOpenDaysBefore);
}

/** An invitation that is overdue goes out at once. */
export function getInvitationTime(session, currentTime) {
  const defaultTime = isLaterOccurrence(session)
    ? getInstantDaysBefore(session, INVITATION_LEAD_DAYS)
    : currentTime;
  return getOpeningTime(session) ?? defaultTime;
}

export function buildChaseFields({ startAt }, currentTime) {
  return { chaseAt: convertToDate(keepIfFuture(startAt - CHASE_LEAD_MS, currentTime)) };
}

export function buildRenewalFields(lastSession, currentTime) {
  return {
    renewalAt: convertToDate(keepIfFuture(getInstantDaysBefore(lastSession, RENEWAL_LEAD_DAYS), currentTime)),
  };
}

function buildRequestPeriod(requestsOpenAt, { startAt, timeZone }) {
  const allocateAt = getAllocationTime(requestsOpenAt, Number(startAt));
  return {
    requestsOpenAt: new Date(requestsOpenAt),
    allocateAt: new Date(allocateAt),
    localAllocationDateTime: convertToLocalDateTime(allocateAt, timeZone),
  };
}

export function buildInitialTimerFields(session, { currentTime, isLastOfSeries }) {
  const rsvpOpensAt = getOpeningTime(session);
  const inviteAt = keepIfFuture(getInvitationTime(session, currentTime), currentTime);
  return {
    rsvpOpensAt: convertToDate(rsvpOpensAt),
    inviteAt: convertToDate(inviteAt),
    lastInvitedAt: inviteAt === null ? new Date(currentTime) : null,
    ...buildChaseFields(session, currentTime),
    ...(isLastOfSeries ? buildRenewalFields(session, currentTime) : { renewalAt: null }),
    ...(session.allocationMode === 'roundRobin' &&
      buildRequestPeriod(Math.max(rsvpOpensAt, currentTime), session)),
  };
}

/** Spots that were given out stay given. A period that is running keeps its beginning. */
function moveRequestPeriod(previous, session, currentTime) {
  const isSwitchedOn = previous.allocationMode !== 'roundRobin';
  if (session.allocationMode !== 'roundRobin' || !(isSwitchedOn || isAllocationPending(previous))) {
    return {};
  }
  const isRunning = !isSwitchedOn && previous.requestsOpenAt <= currentTime;
  const openingTime = keepIfFuture(getOpeningTime(session), currentTime);
  return buildRequestPeriod(openingTime ?? (isRunning ? previous.requestsOpenAt : currentTime), session);
}

/** Returns the timers of `session` after an edit of the start, the opening or the allocation of `previous`. */
export function buildMovedTimerFields(previous, session, currentTime) {
  const rsvpOpensAt = getOpeningTime(session);
  const isInvitationOwed = Boolean(previous.inviteAt) || rsvpOpensAt > currentTime;
  return {
    rsvpOpensAt: convertToDate(rsvpOpensAt),
    inviteAt: isInvitationOwed ? new Date(getInvitationTime(session, currentTime)) : null,
    ...(session.localStartDateTime !== previous.localStartDateTime && buildChaseFields(session, currentTime)),
    ...(previous.renewalAt && { renewalAt: new Date(getInstantDaysBefore(session, RENEWAL_LEAD_DAYS)) }),
    ...moveRequestPeriod(previous, session, currentTime),
  };
}
