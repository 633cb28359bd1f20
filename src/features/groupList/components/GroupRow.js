import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { isSessionUpcoming } from '@courtfolk/functions/domain';

import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { Pill } from '../../../components/Pill';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { SPACING } from '../../../theme/metrics';
import { formatGroupSummary } from '../../groups/formatGroupSummary';
import { selectGroup } from '../../groups/groupsSlice';
import { formatRequestCount, selectJoinRequests } from '../../members/joinRequestsSlice';
import { hasPlayersNeededPill, PlayersNeededPill } from '../../rsvps/components/SignUpPills';
import { GroupTile } from '../../schedule/components/GroupTile';
import { selectUnansweredCount } from '../../schedule/scheduleSelectors';
import { formatNonLocalTimeZone, formatSessionStart, joinDetails } from '../../sessions/sessionFormats';
import { selectAreNextSessionsLoaded, selectNextSessions } from '../../sessions/sessionsSlice';

function formatNextSession(session, currentTime) {
  if (!session) {
    return 'Nothing planned yet';
  }
  if (session.startAt <= currentTime) {
    return 'Playing now';
  }
  return joinDetails(
    `Next: ${formatSessionStart(session, currentTime, 'date')}`,
    formatNonLocalTimeZone(session),
  );
}

function ActiveGroupRow({ group, membership, currentTime, onPress }) {
  const requestCount = useSelector(state => selectJoinRequests(state, group.id).length);
  const areSessionsLoaded = useSelector(state => selectAreNextSessionsLoaded(state, group.id));
  const nextSession = useSelector(state => selectNextSessions(state, group.id)).find(session =>
    isSessionUpcoming(session, currentTime),
  );
  const unansweredCount = useSelector(state => selectUnansweredCount(state, currentTime, group.id));
  const hasSessionPill = nextSession !== undefined && hasPlayersNeededPill(nextSession, currentTime);
  const isAdmin = membership.role === 'admin';

  return (
    <ListRow
      leading={<GroupTile group={group} />}
      title={group.name}
      subtitle={formatGroupSummary(group)}
      badge={isAdmin && <Pill label="Admin" />}
      hasChevron={!isAdmin}
      onPress={onPress}
    >
      {areSessionsLoaded && (
        <Text variant="caption" color="textMuted">
          {formatNextSession(nextSession, currentTime)}
        </Text>
      )}
      {(hasSessionPill || unansweredCount + requestCount > 0) && (
        <Row gap="xxs" isWrapping style={styles.pills}>
          {hasSessionPill && <PlayersNeededPill session={nextSession} currentTime={currentTime} />}
          {unansweredCount > 0 && <Pill tone="warning" label={`${unansweredCount} to answer`} />}
          {requestCount > 0 && (
            <Pill
              tone="info"
              label={`${formatRequestCount(requestCount)} ${requestCount === 1 ? 'request' : 'requests'}`}
            />
          )}
        </Row>
      )}
    </ListRow>
  );
}

export function GroupRow({ membership, currentTime }) {
  const navigation = useNavigation();
  const group = useSelector(state => selectGroup(state, membership.groupId));
  const isPending = membership.status === 'pending';

  function openGroup() {
    navigation.navigate('Group', { groupId: membership.groupId });
  }

  if (group && !isPending) {
    return (
      <ActiveGroupRow group={group} membership={membership} currentTime={currentTime} onPress={openGroup} />
    );
  }
  return (
    <ListRow
      leading={
        <IconTile icon={isPending ? 'timer-sand' : 'account-group-outline'} tone="neutral" size={52} />
      }
      title={membership.groupName}
      subtitle={isPending ? 'Waiting for admin approval' : 'Loading…'}
      hasChevron
      onPress={openGroup}
    />
  );
}

const styles = StyleSheet.create({
  pills: { marginTop: SPACING.xxs },
});
