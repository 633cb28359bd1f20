import { StyleSheet } from 'react-native';

import {
  countFreeSpots,
  countWaitlistedPlayers,
  formatConfirmedCount,
  formatCount,
  formatOtherCounts,
  isAcceptingRsvps,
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
import { CapacityMeter } from '../../sessions/components/CapacityMeter';
import { formatHeadcount } from '../../sessions/sessionFormats';
import { useHasCourts } from './LineUpCourts';
import { PlayAgainButton } from './PlayAgainButton';

function AvailabilityPill({ session }) {
  const freeSpotCount = countFreeSpots(session);
  const waitlistCount = countWaitlistedPlayers(session);
  if (freeSpotCount === Infinity) {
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
        {isUpcoming && <AvailabilityPill session={session} />}
      </Row>
      {isUpcoming ? (
        <>
          {!hasCourts && <CapacityMeter session={session} />}
          {isAcceptingRsvps(session, currentTime) && <RsvpControls session={session} />}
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
