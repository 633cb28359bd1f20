import { StyleSheet } from 'react-native';

import { Banner } from '../../../components/Banner';
import { CollapsingHeaderProvider } from '../../../components/CollapsingHeaderProvider';
import { UnavailableState } from '../../../components/EmptyState';
import { PlaceholderScreen, Screen } from '../../../components/Screen';
import { Stack } from '../../../components/Stack';
import { LoadingState } from '../../../connection/LoadingState';
import { OfflineBanner } from '../../../connection/OfflineBanner';
import { useCurrentTime } from '../../../hooks/timeHooks';
import { SPACING } from '../../../theme/metrics';
import { RoundsRow } from '../../rounds/components/RoundsRow';
import { useLiveSession } from '../../sessions/hooks/useLiveSession';
import { AttendeeList } from '../components/AttendeeList';
import { HeadcountCard } from '../components/HeadcountCard';
import { SessionHeader } from '../components/SessionHeader';
import { SessionInfoCard } from '../components/SessionInfoCard';

function SessionDetail({ session }) {
  const { groupId, venue, note, proposerId, announcement } = session;
  const currentTime = useCurrentTime();

  const summary = (
    <Stack gap="sm" style={styles.summary}>
      <OfflineBanner />
      {session.status === 'cancelled' && (
        <Banner
          tone="error"
          icon="calendar-remove-outline"
          message={
            session.cancelReason ? `Cancelled: ${session.cancelReason}` : 'This session was cancelled.'
          }
        />
      )}
      <HeadcountCard session={session} currentTime={currentTime} />
      <RoundsRow session={session} currentTime={currentTime} />
      <SessionInfoCard groupId={groupId} venue={venue} note={note} proposerId={proposerId} />
      {announcement && <Banner tone="primary" icon="bullhorn-outline" message={announcement.text} />}
    </Stack>
  );

  return (
    <Screen hasArtHeader>
      <CollapsingHeaderProvider>
        <SessionHeader session={session} currentTime={currentTime} />
        <AttendeeList session={session} currentTime={currentTime} header={summary} />
      </CollapsingHeaderProvider>
    </Screen>
  );
}

export function SessionScreen({ route }) {
  const { session, isUnavailable, subscription } = useLiveSession(
    route.params.groupId,
    route.params.sessionId,
  );
  if (session && !isUnavailable) {
    return <SessionDetail session={session} />;
  }
  return (
    <PlaceholderScreen>
      {isUnavailable ? (
        <UnavailableState message="We can't find this session." />
      ) : (
        <LoadingState subject="this session" subscription={subscription} />
      )}
    </PlaceholderScreen>
  );
}

const styles = StyleSheet.create({
  summary: { paddingTop: SPACING.sm },
});
