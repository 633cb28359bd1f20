import groupBy from 'lodash/groupBy';
import partition from 'lodash/partition';

import {
  addLocalDays,
  addLocalWeeks,
  countLocalDaysBetween,
  getSessionPhase,
  parseLocalDateTime,
} from '@courtfolk/functions/domain';

import { formatLocalDateTime } from '../../utils/dateFormats';
import { convertToPhoneDateTime } from '../../utils/phoneTime';

const WEEK_DAY_COUNT = 7;
const UNFOLDED_DAY_COUNT = 14;
const WEEK_TITLES = ['This week', 'Next week'];

/** Returns the `sessions` that have not ended, with those in progress first. */
function listUpcomingSessions(sessions, currentTime) {
  const isPlaying = session => getSessionPhase(session, currentTime) === 'playing';
  return partition(
    sessions.filter(session => session.endAt > currentTime),
    isPlaying,
  ).flat();
}

function getWeekStart(localDateTime) {
  const daysSinceMonday = (parseLocalDateTime(localDateTime).getUTCDay() + 6) % WEEK_DAY_COUNT;
  return addLocalDays(localDateTime, -daysSinceMonday);
}

/** Returns `{ index, title, sessions }` for each week of `sessions`. The week of `weekStart` has index 0. */
function groupByWeek(sessions, weekStart) {
  const sessionsByIndex = groupBy(sessions, ({ localStartDateTime }) =>
    // A session in progress can have started in the previous week.
    Math.max(Math.floor(countLocalDaysBetween(weekStart, localStartDateTime) / WEEK_DAY_COUNT), 0),
  );
  return Object.keys(sessionsByIndex)
    .map(Number)
    .map(index => ({
      index,
      title:
        WEEK_TITLES[index] ?? `Week of ${formatLocalDateTime(addLocalWeeks(weekStart, index), 'monthDay')}`,
      sessions: sessionsByIndex[index],
    }));
}

/**
 * Splits the `sessions` (in start order) that have not ended into `nextSession`, the first that is not cancelled,
 * `nearWeeks`, with the others within UNFOLDED_DAY_COUNT days, and `laterWeeks`, with `laterCount` sessions.
 */
export function buildAgenda(sessions, currentTime) {
  const phoneDateTime = convertToPhoneDateTime(currentTime);
  const weekStart = getWeekStart(phoneDateTime);
  const upcomingSessions = listUpcomingSessions(sessions, currentTime);
  const nextSession = upcomingSessions.find(session => session.status !== 'cancelled');
  const [nearSessions, laterSessions] = partition(
    upcomingSessions.filter(session => session !== nextSession),
    session => countLocalDaysBetween(phoneDateTime, session.localStartDateTime) < UNFOLDED_DAY_COUNT,
  );
  const nearWeeks = groupByWeek(nearSessions, weekStart);
  const laterWeeks = groupByWeek(laterSessions, weekStart).map(week =>
    nearWeeks.some(({ index }) => index === week.index) ? { ...week, title: 'Later that week' } : week,
  );
  return {
    isEmpty: upcomingSessions.length === 0,
    nextSession,
    nearWeeks,
    laterWeeks,
    laterCount: laterSessions.length,
  };
}
