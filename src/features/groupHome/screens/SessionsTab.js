import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';

import { formatCount, SPORTS } from '@courtfolk/functions/domain';

import { CourtTile } from '../../../components/art/CourtArt';
import { RetryBanner } from '../../../components/Banner';
import { Button, TextButton } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Note } from '../../../components/Note';
import { Overline } from '../../../components/Overline';
import { SectionHeader } from '../../../components/SectionHeader';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { selectIsOffline } from '../../../connection/connectionSlice';
import { LoadingState } from '../../../connection/LoadingState';
import { useAccountSubscriptions } from '../../../connection/useSubscription';
import { useCurrentTime } from '../../../hooks/timeHooks';
import { SPACING } from '../../../theme/metrics';
import { useGroup } from '../../groups/GroupContext';
import { OpenPollList } from '../../polls/components/OpenPollList';
import { selectOpenPolls } from '../../polls/pollsSlice';
import { SessionCard } from '../../rsvps/components/SessionCard';
import { SessionRow } from '../../rsvps/components/SessionRow';
import { useAllUpcomingSessions } from '../../sessions/hooks/groupSessionHooks';
import { usePastSessions } from '../../sessions/hooks/usePastSessions';
import {
  selectAreClosedSessionsLoaded,
  selectAreNextSessionsLoaded,
  selectHasUnloadedSessions,
  selectGroupSessions,
} from '../../sessions/sessionsSlice';
import { buildAgenda } from '../buildAgenda';
import { FirstSteps } from '../components/FirstSteps';
import { TabList } from '../components/TabList';

/** Loads the next page of `past` (a usePastSessions result), or says why it cannot. */
function PastSessionsFooter({ past }) {
  const isOffline = useSelector(selectIsOffline);
  if (past.isComplete) {
    return null;
  }
  if (isOffline) {
    return <Note justify="center" icon="cloud-off-outline" message="Earlier sessions need a connection." />;
  }
  if (past.error) {
    return <RetryBanner message="Couldn't load past sessions." onRetry={past.retry} />;
  }
  return (
    <Button
      label="Show earlier sessions"
      variant="secondary"
      isLoading={past.isFetching}
      onPress={past.loadNextPage}
    />
  );
}

function NoUpcomingSessions({ hasHistory, invites }) {
  const { group, isAdmin } = useGroup();
  if (isAdmin && !hasHistory) {
    return <FirstSteps invites={invites} />;
  }
  return (
    <EmptyState
      art={<CourtTile sport={group.sport} />}
      title="Nothing planned yet"
      message={`Got a ${SPORTS[group.sport].courtNoun}? Propose a session and see who's in.`}
    />
  );
}

function buildWeekSection({ title, sessions }, renderRow) {
  const header = <Overline title={title} />;
  return { key: title, itemType: 'session', header, items: sessions, renderItem: renderRow };
}

/** Returns a section for each visible week of `agenda`. The toggle precedes the later weeks, so it never moves. */
function buildWeekSections(
  { nearWeeks, laterWeeks, laterCount },
  { renderRow, isPartial, isLaterShown, onToggleLater },
) {
  const hasLater = laterCount > 0 || isPartial;
  const laterText = isPartial ? 'later sessions' : formatCount(laterCount, 'later session');
  const toggle = (
    <TextButton
      label={`${isLaterShown ? 'Hide' : 'Show'} ${laterText}`}
      aria-expanded={isLaterShown}
      onPress={onToggleLater}
    />
  );
  const nearSections = nearWeeks.map((week, index) => ({
    ...buildWeekSection(week, renderRow),
    footer: hasLater && index === nearWeeks.length - 1 && toggle,
  }));
  return [
    ...nearSections,
    hasLater &&
      nearWeeks.length === 0 && {
        ...buildWeekSection({ title: 'Later', sessions: [] }, renderRow),
        footer: toggle,
      },
    ...(isLaterShown ? laterWeeks.map(week => buildWeekSection(week, renderRow)) : []),
  ];
}

export function SessionsTab({ invites }) {
  const { group } = useGroup();
  const currentTime = useCurrentTime();
  const sessions = useSelector(state => selectGroupSessions(state, group.id));
  const areNextLoaded = useSelector(state => selectAreNextSessionsLoaded(state, group.id));
  const areClosedLoaded = useSelector(state => selectAreClosedSessionsLoaded(state, group.id));
  const isPartial = useSelector(state => selectHasUnloadedSessions(state, group.id));
  const subscription = useAccountSubscriptions().nextSessions;
  const polls = useSelector(state => selectOpenPolls(state, currentTime, group.id), shallowEqual);
  const agenda = buildAgenda(sessions, currentTime);
  const { nextSession } = agenda;
  const [isLaterShown, setIsLaterShown] = useState(false);
  useAllUpcomingSessions(isLaterShown && isPartial ? group.id : null);
  const isOffline = useSelector(selectIsOffline);
  const past = usePastSessions(group.id, currentTime);
  const areOthersPending = !isOffline && (!areClosedLoaded || (!past.isLoaded && !past.error));
  // With no session to list, the cancelled and past ones decide which empty state applies.
  const isLoading = !areNextLoaded || (sessions.length + past.sessions.length === 0 && areOthersPending);
  const isEmpty = !isLoading && agenda.isEmpty;

  const renderRow = session => <SessionRow session={session} currentTime={currentTime} />;
  const weekSections = buildWeekSections(agenda, {
    renderRow,
    isPartial,
    isLaterShown,
    onToggleLater: () => setIsLaterShown(!isLaterShown),
  });
  const upcomingHeader = isEmpty ? (
    <NoUpcomingSessions hasHistory={past.sessions.length > 0 || !past.isLoaded} invites={invites} />
  ) : (
    <SectionHeader title="Upcoming" />
  );
  const description = (
    <Text variant="caption" color="textMuted" style={styles.description}>
      {group.description}
    </Text>
  );

  return (
    <TabList
      sections={[
        group.description !== '' && { key: 'description', header: description },
        polls.length > 0 && { key: 'polls', header: <OpenPollList polls={polls} /> },
        !(isEmpty && polls.length > 0) && { key: 'upcoming', header: upcomingHeader },
        nextSession && {
          key: 'nextSession',
          header: <SessionCard session={nextSession} currentTime={currentTime} />,
        },
        ...weekSections,
        (isLoading || (isLaterShown && isPartial)) && {
          key: 'loading',
          header: <LoadingState subject={isLoading ? 'sessions' : 'the rest'} subscription={subscription} />,
        },
        past.sessions.length > 0 && {
          key: 'past',
          header: <SectionHeader title="Past" />,
          items: past.sessions,
          renderItem: renderRow,
        },
        !isLoading && {
          key: 'footer',
          header: (
            <Stack style={styles.footer}>
              <PastSessionsFooter past={past} />
            </Stack>
          ),
        },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  description: { paddingTop: SPACING.md },
  footer: { paddingTop: SPACING.sm },
});
