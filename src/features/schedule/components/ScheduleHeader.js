import { useState } from 'react';
import { useSelector } from 'react-redux';

import { DAYS_PER_WEEK, formatCount } from '@courtfolk/functions/domain';

import { IconButton } from '../../../components/IconButton';
import { RootHeader } from '../../../components/RootHeader';
import { CalendarSheet } from '../../calendar/components/CalendarSheet';
import { joinDetails } from '../../sessions/sessionFormats';
import { filterWithinDays, selectUnansweredCount } from '../scheduleSelectors';

export function ScheduleHeader({ attendedSessions, currentTime }) {
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const unansweredCount = useSelector(state => selectUnansweredCount(state, currentTime));
  const gameCount = filterWithinDays(attendedSessions, DAYS_PER_WEEK, currentTime).length;
  const summary = joinDetails(
    gameCount > 0 && `${formatCount(gameCount, 'game')} this week`,
    unansweredCount > 0 && `${unansweredCount} to answer`,
  );
  return (
    <>
      <RootHeader
        title="Schedule"
        caption={summary || 'All your groups'}
        action={
          <IconButton
            icon="calendar-sync-outline"
            label="Calendar subscription"
            onPress={() => setIsCalendarOpen(true)}
          />
        }
      />
      {isCalendarOpen && <CalendarSheet onClose={() => setIsCalendarOpen(false)} />}
    </>
  );
}
