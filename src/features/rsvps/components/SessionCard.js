import { useNavigation } from '@react-navigation/native';
import { useRecyclingState } from '@shopify/flash-list';
import { memo } from 'react';
import { useSelector } from 'react-redux';

import {
  areSignUpsOpen,
  countWaitlistedPlayers,
  formatConfirmedCount,
  formatDuration,
  getSessionPhase,
  isAllocationPending,
} from '@courtfolk/functions/domain';

import { AvatarStack } from '../../../components/AvatarStack';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/Row';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { SPACING } from '../../../theme/metrics';
import { createStylesHook } from '../../../theme/ThemeProvider';
import { selectMemberNames } from '../../members/membersSlice';
import { MessageNotice } from '../../messages/components/MessageNotices';
import { CapacityMeter } from '../../sessions/components/CapacityMeter';
import { PhasePill } from '../../sessions/components/PhasePill';
import {
  formatHeadcount,
  formatNonLocalTimeZone,
  formatSessionStart,
  joinDetails,
} from '../../sessions/sessionFormats';
import { useOwnRsvp } from '../hooks/useOwnRsvp';
import { DateTile } from './DateTile';
import { OwnRsvpPill } from './OwnRsvpPill';
import { RsvpControls } from './RsvpControls';
import { OpeningPill, PlayersNeededPill } from './SignUpPills';

function ConfirmedAvatars({ session }) {
  const memberNames = useSelector(state => selectMemberNames(state, session.groupId));
  const players = [
    ...session.confirmedUserIds.map(id => ({ id, name: memberNames?.[id] })),
    ...session.confirmedGuests,
  ];
  return <AvatarStack players={players} />;
}

function formatCardHeadcount(session) {
  const waitlistCount = countWaitlistedPlayers(session);
  return waitlistCount > 0
    ? joinDetails(
        formatConfirmedCount(session),
        `${waitlistCount} ${isAllocationPending(session) ? 'asked' : 'waiting'}`,
      )
    : formatHeadcount(session);
}

function UnmemoizedSessionCard({ session, currentTime }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const ownRsvp = useOwnRsvp(session, currentTime);
  const { needsAnswer } = ownRsvp;
  // The buttons stay after an RSVP, so a wrong tap can be corrected and the list does not jump.
  const [retainsControls, setRetainsControls] = useRecyclingState(needsAnswer, [session.id]);
  const phase = getSessionPhase(session, currentTime);
  const hasControls = needsAnswer || retainsControls;
  const hasRsvpPill = !hasControls && (phase === 'scheduled' || ownRsvp.isPending);

  return (
    <Card style={phase === 'playing' && styles.playing}>
      <Touchable
        accessibilityHint="Opens the session"
        onPress={() => navigation.navigate('Session', { groupId: session.groupId, sessionId: session.id })}
        style={styles.summary}
      >
        <Row gap="sm">
          <DateTile localDateTime={session.localStartDateTime} labelFormat="month" isFilled />
          <Stack gap="xxs" isFlexible>
            <Row gap="xxs" justify="space-between" isWrapping>
              <Text variant="button">{formatSessionStart(session, currentTime, 'weekday')}</Text>
              {phase !== 'scheduled' && <PhasePill session={session} currentTime={currentTime} />}
              {hasRsvpPill && <OwnRsvpPill ownRsvp={ownRsvp} />}
              {!areSignUpsOpen(session, currentTime) && (
                <OpeningPill session={session} currentTime={currentTime} />
              )}
              <PlayersNeededPill session={session} currentTime={currentTime} />
            </Row>
            <Text variant="caption" color="textMuted">
              {joinDetails(
                formatNonLocalTimeZone(session),
                session.venue.name,
                formatDuration(session.durationMin),
                session.seriesId && 'Weekly',
              )}
            </Text>
          </Stack>
        </Row>
        <CapacityMeter session={session} />
        <Row>
          <Text variant="caption" color="textMuted" style={styles.footerText}>
            {formatCardHeadcount(session)}
          </Text>
          <ConfirmedAvatars session={session} />
        </Row>
      </Touchable>
      <MessageNotice session={session} />
      {hasControls && (
        <RsvpControls
          key={session.id}
          session={session}
          currentTime={currentTime}
          onAnswer={() => setRetainsControls(true)}
        />
      )}
    </Card>
  );
}

/** The card of a group's next `session`, which is scheduled or in progress. */
export const SessionCard = memo(UnmemoizedSessionCard);

const useStyles = createStylesHook(colors => ({
  playing: { borderColor: colors.primaryText },
  summary: { gap: SPACING.sm },
  footerText: { flex: 1 },
}));
