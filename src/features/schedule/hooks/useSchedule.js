import groupBy from 'lodash/groupBy';
import { useDispatch, useSelector } from 'react-redux';

import { countLocalDaysBetween, getLocalDate, isSessionUpcoming } from '@courtfolk/functions/domain';

import { convertToPhoneDateTime } from '../../../utils/phoneTime';
import { selectAllNextSessions } from '../../sessions/sessionsSlice';
import { filterWithinDays } from '../scheduleSelectors';
import { SCHEDULE_PAGE_DAY_COUNT, scheduleDayCountChanged, selectScheduleDayCount } from '../scheduleSlice';

/**
 * Returns the listed `days` as `{ localDate, sessions }`, without empty days. `showLaterDays` is null unless a
 * later session exists, and adds a page that starts on that session's day.
 */
export function useSchedule(currentTime) {
  const dispatch = useDispatch();
  const dayCount = useSelector(selectScheduleDayCount);
  const sessions = useSelector(selectAllNextSessions).filter(session =>
    isSessionUpcoming(session, currentTime),
  );
  const listedSessions = filterWithinDays(sessions, dayCount, currentTime);
  const laterSession = sessions.find(session => !listedSessions.includes(session));
  const sessionsByDate = groupBy(listedSessions, session => getLocalDate(session.localStartDateTime));
  const days = Object.keys(sessionsByDate)
    .sort()
    .map(localDate => ({ localDate, sessions: sessionsByDate[localDate] }));

  function showLaterDays() {
    const dayOffset = countLocalDaysBetween(
      convertToPhoneDateTime(currentTime),
      laterSession.localStartDateTime,
    );
    dispatch(scheduleDayCountChanged(dayOffset + SCHEDULE_PAGE_DAY_COUNT));
  }

  return { days, dayCount, showLaterDays: laterSession ? showLaterDays : null };
}
