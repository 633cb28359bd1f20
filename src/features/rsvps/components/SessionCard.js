import { useNavigation } from '@react-navigation/native';
import { useRecyclingState } from '@shopify/flash-list';
import { memo } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import {
  formatDuration,
  getSessionPhase,
  isAcceptingRsvps,
  isSessionUpcoming,
} from '@courtfolk/functions/domain';

import { Avatar } from '../../../components/Avatar';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/Row';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { RADII, SIZES, SPACING } from '../../../theme/metrics';
import { createStylesHook } from '../../../theme/ThemeProvider';
import { formatDayOfMonth, formatLocalDateTime } from '../../../utils/dateFormats';
import { selectMemberNames } from '../../members/membersSlice';
import { CapacityMeter } from '../../sessions/components/CapacityMeter';
import { PhasePill } from '../../sessions/components/PhasePill';
import {
  formatHeadcount,
  formatNonLocalTimeZone,
  formatSessionStart,
  joinDetails,
} from '../../sessions/sessionFormats';
import { useOwnRsvp } from '../hooks/useOwnRsvp';
import { OwnRsvpPill } from './OwnRsvpPill';
import { RsvpControls } from './RsvpControls';

const MAX_AVATAR_COUNT = 4;

function AvatarStack({ groupId, userIds }) {
  const styles = useStyles();
  const memberNames = useSelector(state => selectMemberNames(state, groupId));
  return (
    <View aria-hidden style={styles.stack}>
      {userIds.slice(0, MAX_AVATAR_COUNT).map(userId => (
        <Avatar key={userId} userId={userId} name={memberNames?.[userId]} size={30} style={styles.avatar} />
      ))}
      {userIds.length > MAX_AVATAR_COUNT && (
        <Text variant="pill" color="textMuted">{` +${userIds.length - MAX_AVATAR_COUNT}`}</Text>
      )}
    </View>
  );
}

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
  const needsAnswer = ownRsvp.status === null || ownRsvp.prompt !== undefined;
  // The buttons stay after an RSVP, so a wrong tap can be corrected and the list does not jump.
  const [retainsControls, setRetainsControls] = useRecyclingState(needsAnswer, [session.id]);
  const phase = getSessionPhase(session, currentTime);
  const isUpcoming = isSessionUpcoming(session, currentTime);
  const isCancelled = phase === 'cancelled';
  const hasControls = isAcceptingRsvps(session, currentTime) && (needsAnswer || retainsControls);
  const hasRsvpPill = !hasControls && (phase === 'scheduled' || ownRsvp.isPending);
  const titleColor = isUpcoming ? 'text' : 'textMuted';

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
              {hasRsvpPill && <OwnRsvpPill ownRsvp={ownRsvp} />}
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
        {isUpcoming && <CapacityMeter session={session} />}
        <Row>
          <Text variant="caption" color="textMuted" style={styles.footerText}>
            {isCancelled ? session.cancelReason || 'This session is off.' : formatHeadcount(session)}
          </Text>
          {!isCancelled && <AvatarStack groupId={session.groupId} userIds={session.confirmedUserIds} />}
        </Row>
      </Touchable>
      {hasControls && (
        <RsvpControls key={session.id} session={session} onAnswer={() => setRetainsControls(true)} />
      )}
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
  stack: { flexDirection: 'row', alignItems: 'center', minHeight: 30 },
  avatar: { marginLeft: -8, borderWidth: 2, borderColor: colors.surface },
}));
