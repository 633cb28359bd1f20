import { addLocalDays, addLocalWeeks, getLocalDate, getLocalTime, getLocalWeekday } from './localDateTime.js';
import { isSessionEditable } from './sessions.js';
import { DAYS_PER_WEEK } from './timeUnits.js';

/**
 * Returns the `{ session, localStartDateTime }` of each session that "This and following" covers when
 * `firstSession` moves to `localStartDateTime`. `series` holds its sessions of every status, in any order.
 * A new date puts each later week on that weekday and keeps its time. A new time keeps its date.
 */
export function planFollowingSessions(firstSession, { series, localStartDateTime, currentTime }) {
  const isDateChanged = getLocalDate(localStartDateTime) !== getLocalDate(firstSession.localStartDateTime);
  const isTimeChanged = getLocalTime(localStartDateTime) !== getLocalTime(firstSession.localStartDateTime);
  const laterSessions = series
    .filter(({ startAt }) => startAt > firstSession.startAt)
    .sort((first, second) => first.startAt - second.startAt);

  // A cancelled session is counted before it is left out, so that its week stays empty.
  return [firstSession, ...laterSessions]
    .map((session, weekIndex) => {
      const weeklyStart = addLocalWeeks(localStartDateTime, weekIndex);
      const date = getLocalDate(isDateChanged ? weeklyStart : session.localStartDateTime);
      const time = getLocalTime(isTimeChanged ? weeklyStart : session.localStartDateTime);
      return { session, localStartDateTime: `${date}T${time}` };
    })
    .filter(({ session }) => isSessionEditable(session, currentTime));
}

/** Returns every start of a proposal in order. Each of `weekdays` begins on or after `localStartDateTime`. */
export function listProposedStarts({ localStartDateTime, weekCount, weekdays }) {
  const days = Array.from({ length: weekCount * DAYS_PER_WEEK }, (value, index) =>
    addLocalDays(localStartDateTime, index),
  );
  return days.filter(start =>
    (weekdays ?? [getLocalWeekday(localStartDateTime)]).includes(getLocalWeekday(start)),
  );
}
