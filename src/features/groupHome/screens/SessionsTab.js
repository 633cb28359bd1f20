import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { getSessionPhase, SPORTS } from '@courtfolk/functions/domain';

import { CourtTile } from '../../../components/art/CourtArt';
import { RetryBanner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Note } from '../../../components/Note';
import { SectionHeader } from '../../../components/SectionHeader';
import { Text } from '../../../components/Text';
import { selectIsOffline } from '../../../connection/connectionSlice';
import { LoadingState } from '../../../connection/LoadingState';
import { useCurrentTime } from '../../../hooks/timeHooks';
import { SPACING } from '../../../theme/metrics';
import { useGroup } from '../../groups/GroupContext';
import { SessionCard } from '../../rsvps/components/SessionCard';
import { usePastSessions } from '../../sessions/hooks/usePastSessions';
import { selectAreUpcomingSessionsLoaded, selectGroupSessions } from '../../sessions/sessionsSlice';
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

/** Returns the `sessions` that have not ended, with those in progress first. */
function listUpcomingSessions(sessions, currentTime) {
  const isPlaying = session => getSessionPhase(session, currentTime) === 'playing';
  return [
    ...sessions.filter(isPlaying),
    ...sessions.filter(session => session.endAt > currentTime && !isPlaying(session)),
  ];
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

export function SessionsTab({ subscription, invites }) {
  const { group } = useGroup();
  const currentTime = useCurrentTime();
  const sessions = useSelector(state => selectGroupSessions(state, group.id));
  const isUpcomingLoaded = useSelector(state => selectAreUpcomingSessionsLoaded(state, group.id));
  const upcomingSessions = listUpcomingSessions(sessions, currentTime);
  const isOffline = useSelector(selectIsOffline);
  const past = usePastSessions(group.id, currentTime);
  const isPastPending = !past.isLoaded && !past.error && !isOffline;
  // With no session to list, the first past page decides which empty state applies.
  const isLoading = !isUpcomingLoaded || (sessions.length + past.sessions.length === 0 && isPastPending);
  const isEmpty = !isLoading && upcomingSessions.length === 0;

  const cardProps = {
    hasSeparateCards: true,
    renderItem: session => <SessionCard session={session} currentTime={currentTime} />,
  };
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
        { key: 'upcoming', header: upcomingHeader, items: upcomingSessions, ...cardProps },
        isLoading && {
          key: 'loading',
          header: <LoadingState subject="sessions" subscription={subscription} />,
        },
        past.sessions.length > 0 && {
          key: 'past',
          header: <SectionHeader title="Past" />,
          items: past.sessions,
          ...cardProps,
        },
        !isLoading && { key: 'footer', header: <PastSessionsFooter past={past} /> },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  description: { paddingTop: SPACING.md },
});
