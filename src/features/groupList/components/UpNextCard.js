import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSelector } from 'react-redux';

import { Pill } from '../../../components/Pill';
import { Row } from '../../../components/Row';
import { SportCard } from '../../../components/SportCard';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { SPACING } from '../../../theme/metrics';
import { selectGroup } from '../../groups/groupsSlice';
import { RsvpControls } from '../../rsvps/components/RsvpControls';
import { PlayersNeededPill } from '../../rsvps/components/SignUpPills';
import {
  formatHeadcount,
  formatNonLocalTimeZone,
  formatSessionStart,
  joinDetails,
} from '../../sessions/sessionFormats';
import { selectUpNextSession } from '../selectUpNextSession';
import { OfflinePrefetch } from './OfflinePrefetch';

/** The user's next session in any group, with its RSVP buttons. */
export function UpNextCard({ currentTime }) {
  const navigation = useNavigation();
  const windowWidth = useWindowDimensions().width;
  // An answered session stays until the screen loses focus, so that a second tap cannot answer the next one.
  const [pinnedSessionId, setPinnedSessionId] = useState(null);
  useEffect(() => navigation.addListener('blur', () => setPinnedSessionId(null)), [navigation]);
  const session = useSelector(state => selectUpNextSession(state, currentTime, pinnedSessionId));
  const group = useSelector(state => selectGroup(state, session?.groupId));
  if (!group) {
    return null;
  }

  const phaseLabel = session.startAt <= currentTime ? 'Playing now' : 'Up next';
  return (
    <SportCard sport={group.sport} courtWidth={windowWidth * 0.52} courtOverflow={0.48}>
      <Touchable
        accessibilityHint="Opens the session"
        onPress={() => navigation.navigate('Session', { groupId: group.id, sessionId: session.id })}
        style={styles.summary}
      >
        <Row gap="xxs" isWrapping>
          <Pill tone="overlay" label={joinDetails(phaseLabel, group.name)} />
          <PlayersNeededPill session={session} currentTime={currentTime} isOnSport />
        </Row>
        <Text variant="title" color="onSport" style={styles.start}>
          {formatSessionStart(session, currentTime, 'date')}
        </Text>
        <Text variant="caption" color="onSportMuted">
          {joinDetails(formatNonLocalTimeZone(session), session.venue.name)}
        </Text>
        <Text variant="caption" color="onSportMuted">
          {formatHeadcount(session)}
        </Text>
      </Touchable>
      <RsvpControls
        key={session.id}
        session={session}
        currentTime={currentTime}
        isOnSport
        onAnswer={() => setPinnedSessionId(session.id)}
      />
      <OfflinePrefetch group={group} session={session} />
    </SportCard>
  );
}

const styles = StyleSheet.create({
  // The padding keeps the text clear of the court.
  summary: { paddingRight: '30%' },
  start: { marginTop: SPACING.md },
});
