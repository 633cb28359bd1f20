import { StyleSheet } from 'react-native';

import {
  areSignUpsOpen,
  countFreeSpots,
  countMissingPlayers,
  countWaitlistedPlayers,
  formatConfirmedCount,
  formatCount,
  formatOtherCounts,
  isAcceptingRsvps,
  isAllocationPending,
  isSessionUpcoming,
} from '@courtfolk/functions/domain';

import { Card } from '../../../components/Card';
import { Pill } from '../../../components/Pill';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { useAnnouncement } from '../../../hooks/accessibilityHooks';
import { FONT_FAMILIES } from '../../../theme/typography';
import { OnMyWayButton } from '../../onMyWay/components/OnMyWayButton';
import { RsvpControls } from '../../rsvps/components/RsvpControls';
import { OpeningPill, PlayersNeededPill } from '../../rsvps/components/SignUpPills';
import { CapacityMeter } from '../../sessions/components/CapacityMeter';
import { formatHeadcount } from '../../sessions/sessionFormats';
import { useHasCourts } from './LineUpCourts';
import { PlayAgainButton } from './PlayAgainButton';
import { TakeTurnsBanner } from './TakeTurnsBanner';

function AvailabilityPill({ session, currentTime }) {
  if (!areSignUpsOpen(session, currentTime)) {
    return <OpeningPill session={session} currentTime={currentTime} />;
  }
  if (isAllocationPending(session)) {
    return <Pill tone="info" icon="scale-balance" label="Take turns" />;
  }
  const freeSpotCount = countFreeSpots(session);
  const waitlistCount = countWaitlistedPlayers(session);
  if (freeSpotCount === Infinity || countMissingPlayers(session) > 0) {
    return null;
  }
  if (freeSpotCount > 0) {
    return <Pill tone="success" label={`${formatCount(freeSpotCount, 'spot')} left`} />;
  }
  return <Pill tone="info" label={waitlistCount > 0 ? `${waitlistCount} on waitlist` : 'Full'} />;
}

/** The live headcount, with the RSVP buttons while the session is upcoming and "Play again" afterwards. */
export function HeadcountCard({ session, currentTime }) {
  const isUpcoming = isSessionUpcoming(session, currentTime);
  const hasCourts = useHasCourts(session);
  useAnnouncement(formatHeadcount(session));

  return (
    <Card>
      <Row justify="space-between" isWrapping>
        <Text variant="heading" style={styles.headcount}>
          {formatConfirmedCount(session)}
          <Text variant="heading" color="textMuted" style={styles.otherCounts}>
            {` · ${formatOtherCounts(session)}`}
          </Text>
        </Text>
        {isUpcoming && (
          <Row gap="xxs" isWrapping>
            <PlayersNeededPill session={session} currentTime={currentTime} />
            <AvailabilityPill session={session} currentTime={currentTime} />
          </Row>
        )}
      </Row>
      {isUpcoming ? (
        <>
          {!hasCourts && !isAllocationPending(session) && <CapacityMeter session={session} />}
          {isAcceptingRsvps(session, currentTime) && (
            <RsvpControls session={session} currentTime={currentTime} />
          )}
          {isAllocationPending(session) && (
            <TakeTurnsBanner key={session.id} session={session} currentTime={currentTime} />
          )}
          <OnMyWayButton session={session} currentTime={currentTime} />
        </>
      ) : (
        <PlayAgainButton session={session} currentTime={currentTime} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  headcount: { flexShrink: 1 },
  otherCounts: { fontFamily: FONT_FAMILIES.medium },
});
