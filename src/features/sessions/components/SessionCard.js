import { useNavigation } from '@react-navigation/native';
import { useRecyclingState } from '@shopify/flash-list';
import { memo } from 'react';
import { View } from 'react-native';

import { getSessionPhase, isSessionOpen } from '@courtfolk/functions/domain';

import { Card } from '../../../components/Card';
import { Row } from '../../../components/Row';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { createStylesHook } from '../../../theme/createStylesHook';
import { RADII, SIZES, SPACING } from '../../../theme/metrics';
import { formatDayOfMonth, formatDuration, formatLocalDateTime } from '../../../utils/dateFormats';
import { OwnRsvpPill } from '../../rsvps/components/OwnRsvpPill';
import { RsvpControls } from '../../rsvps/components/RsvpControls';
import { useOwnRsvp } from '../../rsvps/hooks/useOwnRsvp';
import { formatForeignTimeZone, formatHeadcount, formatSessionStart, joinDetails } from '../sessionFormats';
import { AvatarStack } from './AvatarStack';
import { CapacityMeter } from './CapacityMeter';
import { PhasePill } from './PhasePill';

function DateTile({ localDateTime, color }) {
  const styles = useStyles();
  return (
    <View style={styles.dateTile}>
      <Text variant="pill" color="textMuted" maxFontSizeMultiplier={1.5} style={styles.month}>
        {formatLocalDateTime(localDateTime, 'month')}
      </Text>
      <Text variant="title" color={color}>
        {formatDayOfMonth(localDateTime)}
      </Text>
    </View>
  );
}

function UnmemoizedSessionCard({ session, currentTime }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const ownRsvp = useOwnRsvp(session);
  // The buttons stay after the first answer, so a mis-tap can be corrected and the list does not jump.
  const [wasUnanswered] = useRecyclingState(ownRsvp.status === null, [session.id]);
  const phase = getSessionPhase(session, currentTime);
  const isOpen = isSessionOpen(session, currentTime);
  const isCancelled = phase === 'cancelled';
  const hasControls = isOpen && wasUnanswered;
  const titleColor = isOpen ? 'text' : 'textMuted';

  return (
    <Card style={phase === 'playing' && styles.playing}>
      <Touchable
        accessibilityHint="Opens the session"
        onPress={() => navigation.navigate('Session', { groupId: session.groupId, sessionId: session.id })}
        style={styles.summary}
      >
        <Row gap="sm">
          <DateTile localDateTime={session.localStartDateTime} color={titleColor} />
          <Stack gap="xxs" isFlexible>
            <Row gap="xxs" justify="space-between" isWrapping>
              <Text variant="button" color={titleColor} style={isCancelled && styles.struckThrough}>
                {formatSessionStart(session, currentTime, 'weekday')}
              </Text>
              {phase !== 'scheduled' && <PhasePill session={session} currentTime={currentTime} />}
              {phase === 'scheduled' && !hasControls && <OwnRsvpPill ownRsvp={ownRsvp} />}
            </Row>
            <Text variant="caption" color="textMuted">
              {joinDetails(
                formatForeignTimeZone(session),
                session.venue.name,
                formatDuration(session.durationMin),
                session.seriesId && 'Weekly',
              )}
            </Text>
          </Stack>
        </Row>
        {isOpen && <CapacityMeter session={session} />}
        <Row>
          <Text variant="caption" color="textMuted" style={styles.footerText}>
            {isCancelled ? session.cancelReason || 'This session is off.' : formatHeadcount(session)}
          </Text>
          {!isCancelled && <AvatarStack groupId={session.groupId} userIds={session.confirmedUserIds} />}
        </Row>
      </Touchable>
      {hasControls && <RsvpControls key={session.id} session={session} />}
    </Card>
  );
}

export const SessionCard = memo(UnmemoizedSessionCard);

const useStyles = createStylesHook(colors => ({
  playing: { borderColor: colors.primaryText },
  summary: { gap: SPACING.sm },
  dateTile: {
    minWidth: SIZES.control,
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
    paddingVertical: 6,
    borderRadius: RADII.control,
    backgroundColor: colors.surfaceMuted,
  },
  month: { textTransform: 'uppercase', letterSpacing: 0.6 },
  struckThrough: { textDecorationLine: 'line-through' },
  footerText: { flex: 1 },
}));
