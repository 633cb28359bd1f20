import { useNavigation } from '@react-navigation/native';
import { useRecyclingState } from '@shopify/flash-list';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { formatConfirmedCount, isOnMyWayWindowOpen } from '@courtfolk/functions/domain';

import { ListRow } from '../../../components/ListRow';
import { Pill } from '../../../components/Pill';
import { Row } from '../../../components/Row';
import { Stack } from '../../../components/Stack';
import { useIsCompactLayout } from '../../../hooks/accessibilityHooks';
import { SIZES, SPACING } from '../../../theme/metrics';
import { formatLocalDateTime } from '../../../utils/dateFormats';
import { forceLeftToRight } from '../../../utils/text';
import { selectGroup, selectMembership } from '../../groups/groupsSlice';
import { QuickRsvp } from '../../rsvps/components/QuickRsvp';
import { hasPlayersNeededPill, PlayersNeededPill } from '../../rsvps/components/SignUpPills';
import { useOwnRsvp } from '../../rsvps/hooks/useOwnRsvp';
import { PhasePill } from '../../sessions/components/PhasePill';
import { formatNonLocalTimeZone, joinDetails } from '../../sessions/sessionFormats';
import { GroupTile } from './GroupTile';

function formatStartTime(session) {
  return formatLocalDateTime(session.localStartDateTime, 'time');
}

function findOverlappingSession(session, otherSessions) {
  return otherSessions.find(
    other => other.id !== session.id && other.startAt < session.endAt && session.startAt < other.endAt,
  );
}

/** Returns the keyed pills that apply to `session`. */
function buildPills({ session, ownRsvp, attendedSessions, currentTime }) {
  const overlappingSession = ownRsvp.status !== 'out' && findOverlappingSession(session, attendedSessions);
  return [
    isOnMyWayWindowOpen(session, currentTime) && (
      <PhasePill key="phase" session={session} currentTime={currentTime} />
    ),
    hasPlayersNeededPill(session, currentTime) && (
      <PlayersNeededPill key="playersNeeded" session={session} currentTime={currentTime} />
    ),
    overlappingSession && (
      <Pill
        key="overlap"
        tone="warning"
        icon="alert-outline"
        label={`Overlaps ${formatStartTime(overlappingSession)}`}
      />
    ),
  ].filter(Boolean);
}

/** One session, with the user's status or the buttons to answer. `attendedSessions` are those that they are In for. */
export function ScheduleRow({ session, attendedSessions, currentTime }) {
  const navigation = useNavigation();
  const isCompact = useIsCompactLayout();
  const group = useSelector(state => selectGroup(state, session.groupId));
  const groupName = useSelector(state => selectMembership(state, session.groupId)?.groupName);
  const ownRsvp = useOwnRsvp(session, currentTime);
  // An answered row keeps its height, so that a second tap cannot land on the next session's buttons.
  const [wasUnanswered] = useRecyclingState(ownRsvp.needsAnswer, [session.id]);
  const pills = buildPills({ session, ownRsvp, attendedSessions, currentTime });
  const hasFooter = ownRsvp.needsAnswer || wasUnanswered || pills.length > 0 || isCompact;

  return (
    <>
      <Row>
        <Stack isFlexible>
          <ListRow
            accessibilityHint="Opens the session"
            leading={group && <GroupTile group={group} size={SIZES.touchTarget} />}
            title={joinDetails(formatStartTime(session), groupName)}
            subtitle={forceLeftToRight(
              joinDetails(formatNonLocalTimeZone(session), session.venue.name, formatConfirmedCount(session)),
            )}
            onPress={() =>
              navigation.navigate('Session', { groupId: session.groupId, sessionId: session.id })
            }
          />
        </Stack>
        {!hasFooter && <QuickRsvp session={session} currentTime={currentTime} />}
      </Row>
      {hasFooter && (
        <Row isWrapping style={styles.footer}>
          {pills}
          <Stack style={styles.rsvp}>
            <QuickRsvp session={session} currentTime={currentTime} />
          </Stack>
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  footer: { marginTop: -SPACING.xxs, paddingBottom: SPACING.sm },
  rsvp: { marginLeft: 'auto' },
});
