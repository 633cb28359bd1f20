import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatConfirmedCount, getSessionPhase, isAcceptingRsvps } from '@courtfolk/functions/domain';

import { Row } from '../../../components/Row';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useIsCompactLayout } from '../../../hooks/accessibilityHooks';
import { SIZES, SPACING } from '../../../theme/metrics';
import { formatLocalDateTime } from '../../../utils/dateFormats';
import { UnreadMessagesNote } from '../../messages/components/MessageNotices';
import { PhasePill } from '../../sessions/components/PhasePill';
import { formatNonLocalTimeZone, formatSessionStart, joinDetails } from '../../sessions/sessionFormats';
import { DateTile } from './DateTile';
import { QuickRsvp } from './QuickRsvp';
import { hasPlayersNeededPill, PlayersNeededPill } from './SignUpPills';

function UnmemoizedSessionRow({ session, currentTime }) {
  const navigation = useNavigation();
  const isCompact = useIsCompactLayout();
  const { id: sessionId, groupId, localStartDateTime } = session;
  const phase = getSessionPhase(session, currentTime);
  const hasEnded = session.endAt <= currentTime;
  const isCancelled = phase === 'cancelled';
  const startText = hasEnded
    ? formatSessionStart(session, currentTime, 'weekday')
    : formatLocalDateTime(localStartDateTime, 'time');
  const isOpen = isAcceptingRsvps(session, currentTime);
  const color = isOpen ? 'text' : 'textMuted';
  const phasePill = phase !== 'scheduled' && <PhasePill session={session} currentTime={currentTime} />;
  const isPillBelowText = isOpen || isCompact;

  return (
    <View style={[styles.row, !isCompact && styles.singleLine]}>
      <Touchable
        accessibilityHint="Opens the session"
        onPress={() => navigation.navigate('Session', { groupId, sessionId })}
        style={[styles.summary, !isCompact && styles.flexible]}
      >
        <DateTile
          localDateTime={localStartDateTime}
          labelFormat={hasEnded ? 'month' : 'weekday'}
          color={color}
        />
        <Stack isFlexible>
          <Row isWrapping style={styles.title}>
            <Text variant="bodyStrong" color={color} style={isCancelled && styles.struckThrough}>
              {startText}
            </Text>
            {!isCancelled && (
              <Text variant="caption" color="textMuted">
                {formatConfirmedCount(session)}
              </Text>
            )}
          </Row>
          <Text variant="caption" color="textMuted">
            {joinDetails(
              formatNonLocalTimeZone(session),
              session.venue.name,
              isCancelled && session.cancelReason,
            )}
          </Text>
          <UnreadMessagesNote sessionId={sessionId} />
          {phasePill && isPillBelowText && <Row style={styles.stackedPill}>{phasePill}</Row>}
          {hasPlayersNeededPill(session, currentTime) && (
            <Row style={styles.stackedPill}>
              <PlayersNeededPill session={session} currentTime={currentTime} />
            </Row>
          )}
        </Stack>
        {!isPillBelowText && phasePill}
      </Touchable>
      {isOpen && (
        <Row justify="flex-end">
          <QuickRsvp session={session} currentTime={currentTime} />
        </Row>
      )}
    </View>
  );
}

/** A compact row for a `session` in any phase. Until it ends, the row omits the month: list it under its week. */
export const SessionRow = memo(UnmemoizedSessionRow);

const styles = StyleSheet.create({
  row: { gap: SPACING.xs, paddingVertical: SPACING.sm },
  singleLine: { flexDirection: 'row' },
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, minHeight: SIZES.touchTarget },
  title: { alignItems: 'baseline', columnGap: 6, rowGap: 0 },
  flexible: { flex: 1 },
  struckThrough: { textDecorationLine: 'line-through' },
  stackedPill: { marginTop: SPACING.xxs },
});
