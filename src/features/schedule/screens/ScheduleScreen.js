import { StyleSheet } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';

import { RetryBanner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Note } from '../../../components/Note';
import { Overline } from '../../../components/Overline';
import { Screen } from '../../../components/Screen';
import { ScreenBody } from '../../../components/ScreenBody';
import { SectionList } from '../../../components/SectionList';
import { Stack } from '../../../components/Stack';
import { selectIsOffline } from '../../../connection/connectionSlice';
import { LoadingState } from '../../../connection/LoadingState';
import { OfflineBanner } from '../../../connection/OfflineBanner';
import { useAccountSubscriptions } from '../../../connection/useSubscription';
import { useCurrentTime } from '../../../hooks/timeHooks';
import { SPACING } from '../../../theme/metrics';
import { formatLocalDateTime } from '../../../utils/dateFormats';
import { OpenPollList } from '../../polls/components/OpenPollList';
import { selectOpenPolls } from '../../polls/pollsSlice';
import { getDayName } from '../../sessions/sessionFormats';
import { DayStrip } from '../components/DayStrip';
import { ScheduleEmptyState } from '../components/ScheduleEmptyState';
import { ScheduleHeader } from '../components/ScheduleHeader';
import { ScheduleRow } from '../components/ScheduleRow';
import { useDayScroll } from '../hooks/useDayScroll';
import { useSchedule } from '../hooks/useSchedule';
import { selectAttendedSessions, selectIsScheduleLoaded } from '../scheduleSelectors';
import { SCHEDULE_PAGE_DAY_COUNT } from '../scheduleSlice';

function formatDayHeading(sessions, currentTime) {
  const { localStartDateTime } = sessions[0];
  const dayNames = sessions.map(session => getDayName(session, currentTime));
  return dayNames.every(Boolean)
    ? dayNames[0]
    : `${formatLocalDateTime(localStartDateTime, 'longWeekday')}, ${formatLocalDateTime(localStartDateTime, 'monthDay')}`;
}

function ScheduleFooter({ dayCount, showLaterDays }) {
  const isOffline = useSelector(selectIsOffline);
  const isLoaded = useSelector(selectIsScheduleLoaded);
  // The cache is complete only for the first page, and only for groups that have loaded.
  const isPartial = isOffline && (dayCount > SCHEDULE_PAGE_DAY_COUNT || !isLoaded);
  return (
    <Stack gap="xs" style={styles.footer}>
      {showLaterDays && <Button label="Show later sessions" variant="secondary" onPress={showLaterDays} />}
      {isPartial && (
        <Note
          icon="cloud-off-outline"
          justify="center"
          message="More sessions may show when you're back online."
        />
      )}
    </Stack>
  );
}

export function ScheduleScreen() {
  const currentTime = useCurrentTime();
  const { memberships, nextSessions } = useAccountSubscriptions();
  const isLoaded = useSelector(selectIsScheduleLoaded);
  const attendedSessions = useSelector(state => selectAttendedSessions(state, currentTime), shallowEqual);
  const polls = useSelector(state => selectOpenPolls(state, currentTime), shallowEqual);
  const { days, dayCount, showLaterDays } = useSchedule(currentTime);
  const { selectedDate, scrollToDate, listProps } = useDayScroll(days);
  const subscription = memberships.error ? memberships : nextSessions;

  const sections = days.map(({ localDate, sessions }) => ({
    key: localDate,
    header: <Overline title={formatDayHeading(sessions, currentTime)} />,
    items: sessions,
    renderItem: session => (
      <ScheduleRow session={session} attendedSessions={attendedSessions} currentTime={currentTime} />
    ),
  }));

  const listHeader = (
    <Stack gap="xs">
      <OfflineBanner />
      {subscription.error && (
        <RetryBanner message="Couldn't update every group's sessions." onRetry={subscription.retry} />
      )}
      <OpenPollList polls={polls} hasGroupNames />
    </Stack>
  );

  return (
    <Screen>
      <ScheduleHeader attendedSessions={attendedSessions} currentTime={currentTime} />
      {days.length > 0 ? (
        <>
          <DayStrip
            days={days}
            dayCount={dayCount}
            selectedDate={selectedDate}
            currentTime={currentTime}
            onSelect={scrollToDate}
          />
          <SectionList
            sections={sections}
            bottomPadding={SPACING.md}
            ListHeaderComponent={listHeader}
            ListFooterComponent={<ScheduleFooter dayCount={dayCount} showLaterDays={showLaterDays} />}
            {...listProps}
          />
        </>
      ) : (
        <ScreenBody>
          {isLoaded && listHeader}
          {isLoaded ? (
            (polls.length === 0 || showLaterDays) && <ScheduleEmptyState showLaterDays={showLaterDays} />
          ) : (
            <LoadingState subject="your schedule" shape="rows" subscription={subscription} />
          )}
        </ScreenBody>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { paddingTop: SPACING.md },
});
