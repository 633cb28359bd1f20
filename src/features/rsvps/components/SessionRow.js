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
import { PhasePill } from '../../sessions/components/PhasePill';
import { formatNonLocalTimeZone, formatSessionStart, joinDetails } from '../../sessions/sessionFormats';
import { DateTile } from './DateTile';
import { QuickRsvp } from './QuickRsvp';

function formatDetails(session) {
  // No-break spaces keep the count on one line.
  const outcome =
    session.status === 'cancelled'
      ? session.cancelReason
      : formatConfirmedCount(session).replaceAll(' ', '\u00a0');
  return joinDetails(formatNonLocalTimeZone(session), session.venue.name, outcome);
}

function UnmemoizedSessionRow({ session, currentTime }) {
  const navigation = useNavigation();
  const isCompact = useIsCompactLayout();
  const { id: sessionId, groupId, localStartDateTime } = session;
  const phase = getSessionPhase(session, currentTime);
  const hasEnded = session.endAt <= currentTime;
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
          <Text variant="bodyStrong" color={color} style={phase === 'cancelled' && styles.struckThrough}>
            {hasEnded
              ? formatSessionStart(session, currentTime, 'weekday')
              : formatLocalDateTime(localStartDateTime, 'time')}
          </Text>
          <Text variant="caption" color="textMuted">
            {formatDetails(session)}
          </Text>
          {phasePill && isPillBelowText && <Row style={styles.stackedPill}>{phasePill}</Row>}
        </Stack>
        {!isPillBelowText && phasePill}
      </Touchable>
      {isOpen && (
        <Row justify="flex-end">
          <QuickRsvp session={session} />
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
  flexible: { flex: 1 },
  struckThrough: { textDecorationLine: 'line-through' },
  stackedPill: { marginTop: SPACING.xxs },
});
