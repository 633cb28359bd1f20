import maxBy from 'lodash/maxBy';

import {
  addLocalDays,
  getLocalTime,
  addLocalMinutes,
  addLocalWeeks,
  countLocalDaysBetween,
  DAY_MS,
  DAYS_PER_WEEK,
  DEFAULT_DURATION_MIN,
  findRuleError,
  getLocalDate,
  getStartErrorCode,
  HOUR_MS,
  isCapacityAllowed,
  isSessionUpcoming,
  listProposedStarts,
  MINUTE_MS,
} from '@courtfolk/functions/domain';

import { convertToPhoneDateTime, isPhoneInTimeZone, parsePhoneDateTime } from '../../utils/phoneTime';

const DEFAULT_START_TIME = '18:00';

/** The field that shows each of the server's rejections of a session form. */
export const SESSION_FIELDS_BY_ERROR_CODE = {
  'venue-not-found': 'venueId',
  'start-in-past': 'localStartDateTime',
  'start-too-far': 'localStartDateTime',
  'start-nonexistent': 'localStartDateTime',
  'end-in-past': 'durationMin',
  'capacity-below-confirmed': 'capacity',
};

/** Returns the next `startTime` (HH:mm) that is more than an hour away at a court in `timeZone`. */
export function getDefaultStart(currentTime, timeZone, startTime = DEFAULT_START_TIME) {
  // The clock at a court in another zone can be a day ahead of the phone's.
  const maxClockLeadMs = isPhoneInTimeZone(timeZone) ? 0 : DAY_MS;
  const earliestStart = convertToPhoneDateTime(currentTime + maxClockLeadMs + HOUR_MS);
  const sameDayStart = `${getLocalDate(earliestStart)}T${startTime}`;
  return sameDayStart > earliestStart ? sameDayStart : addLocalDays(sameDayStart, 1);
}

/** Returns the first later week's occurrence of `localStartDateTime` that is in the future. */
export function getNextWeeklyStart(localStartDateTime, currentTime) {
  const currentDateTime = convertToPhoneDateTime(currentTime);
  const elapsedWeekCount = Math.floor(
    countLocalDaysBetween(localStartDateTime, currentDateTime) / DAYS_PER_WEEK,
  );
  const candidate = addLocalWeeks(localStartDateTime, Math.max(elapsedWeekCount, 1));
  return candidate > currentDateTime ? candidate : addLocalWeeks(candidate, 1);
}

/** Exact on a phone in `timeZone`. Elsewhere it misses a clock change during the session. */
export function estimateLocalEnd(localStartDateTime, durationMin, timeZone) {
  return isPhoneInTimeZone(timeZone)
    ? convertToPhoneDateTime(parsePhoneDateTime(localStartDateTime).getTime() + durationMin * MINUTE_MS)
    : addLocalMinutes(localStartDateTime, durationMin);
}

/** A phone in another zone cannot convert court time, so it leaves this check to the server. */
export function findStartErrors(localStartDateTime, timeZone) {
  if (!isPhoneInTimeZone(timeZone)) {
    return [];
  }
  const startAt = parsePhoneDateTime(localStartDateTime).getTime();
  const isNonexistent = convertToPhoneDateTime(startAt) !== localStartDateTime;
  const errorCode = isNonexistent ? 'start-nonexistent' : getStartErrorCode(startAt, Date.now());
  return errorCode ? [{ field: 'localStartDateTime', errorCode }] : [];
}

export function findCapacityErrors(capacity, session) {
  const details = { confirmedCount: session.counts.in };
  return isCapacityAllowed(session, capacity)
    ? []
    : [{ field: 'capacity', errorCode: 'capacity-below-confirmed', details }];
}

export function findRuleErrors(values, isSeries) {
  const ruleError = findRuleError(values, isSeries);
  return ruleError ? [ruleError] : [];
}

/** The form edits the date and the time apart. The one that still equals `baseSession`'s follows `latestSession`. */
export function rebaseStart(localStartDateTime, baseSession, latestSession) {
  const [date, time] = [getLocalDate, getLocalTime].map(getPart => {
    const isEdited = getPart(localStartDateTime) !== getPart(baseSession.localStartDateTime);
    return getPart(isEdited ? localStartDateTime : latestSession.localStartDateTime);
  });
  return `${date}T${time}`;
}

/** Returns the upcoming `sessions` at the proposal's venue that overlap any of its sessions. */
export function findOverlappingSessions(sessions, proposal, currentTime) {
  const { venueId, localStartDateTime, durationMin, weekCount = 1, weekdays } = proposal;
  const starts = listProposedStarts({ localStartDateTime, weekCount, weekdays });
  const isOverlapping = session =>
    starts.some(
      start =>
        start < session.localEndDateTime && session.localStartDateTime < addLocalMinutes(start, durationMin),
    );
  return sessions.filter(
    session =>
      session.venueId === venueId && isSessionUpcoming(session, currentTime) && isOverlapping(session),
  );
}

/** Returns the one of `sessions` (earliest first) that a repeat of `templateSession` would duplicate, if any. */
export function findNextSession(sessions, templateSession, currentTime) {
  const { seriesId, startAt, localStartDateTime } = templateSession;
  const repeat = {
    ...templateSession,
    localStartDateTime: getNextWeeklyStart(localStartDateTime, currentTime),
  };
  const isLaterWeek = session =>
    seriesId !== null &&
    session.seriesId === seriesId &&
    session.startAt > startAt &&
    isSessionUpcoming(session, currentTime);
  return sessions.find(isLaterWeek) ?? findOverlappingSessions(sessions, repeat, currentTime)[0];
}

/** Sessions store no creation time, so this is the latest start, skipping the later weeks of a series. */
function findLastProposedSession(sessions) {
  const activeSessions = sessions.filter(session => session.status !== 'cancelled');
  const firstWeeks = activeSessions.filter(({ id, seriesId }) => seriesId === null || seriesId === id);
  return maxBy(firstWeeks, 'startAt') ?? maxBy(activeSessions, 'startAt');
}

/** Returns the last venue and start time among the group's `sessions`, on the first day without an overlap. */
export function getDefaultVenueAndStart({ sessions, venues, timeZone, currentTime }) {
  const lastSession = findLastProposedSession(sessions);
  const venue = venues.find(({ id }) => id === lastSession?.venueId) ?? venues[0];
  const venueId = venue?.id ?? '';
  const startTime = lastSession && getLocalTime(lastSession.localStartDateTime);
  const hasOverlap = localStartDateTime => {
    const proposal = { venueId, localStartDateTime, durationMin: DEFAULT_DURATION_MIN };
    return findOverlappingSessions(sessions, proposal, currentTime).length > 0;
  };

  let localStartDateTime = getDefaultStart(currentTime, timeZone, startTime);
  while (hasOverlap(localStartDateTime)) {
    localStartDateTime = addLocalDays(localStartDateTime, 1);
  }
  return { venueId, localStartDateTime };
}
