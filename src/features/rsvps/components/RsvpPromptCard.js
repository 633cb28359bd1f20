import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { getRsvp, isAcceptingRsvps } from '@courtfolk/functions/domain';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { Row } from '../../../components/Row';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useSubscription } from '../../../connection/useSubscription';
import { useServices } from '../../../services/ServicesContext';
import { createStylesHook } from '../../../theme/ThemeProvider';
import { selectUserId } from '../../auth/authSlice';
import { selectMembership } from '../../groups/groupsSlice';
import { formatAbsoluteStart, formatNonLocalTimeZone, joinDetails } from '../../sessions/sessionFormats';
import { selectSession, sessionsReceived } from '../../sessions/sessionsSlice';
import { formatRsvpPrompt } from '../rsvpFormats';
import { rsvpPromptRemoved } from '../rsvpPromptsSlice';

/** Listens to the session of `prompt`. Returns undefined while the cached copy precedes the change. */
function useChangedSession({ sessionId, revision }) {
  const { api } = useServices();
  const dispatch = useDispatch();
  useSubscription(api.subscribeToSession, { sessionId }, latestSession =>
    dispatch(latestSession ? sessionsReceived({ sessions: [latestSession] }) : rsvpPromptRemoved(sessionId)),
  );
  const session = useSelector(state => selectSession(state, sessionId));
  return session?.revision >= revision ? session : undefined;
}

/** Shows `prompt` on Groups, and removes it once the session closes or is answered on another phone. */
export function RsvpPromptCard({ prompt, currentTime, onDismiss }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const { groupId, sessionId } = prompt;
  const userId = useSelector(selectUserId);
  const groupName = useSelector(state => selectMembership(state, groupId)?.groupName);
  const session = useChangedSession(prompt);
  const isObsolete =
    session !== undefined &&
    (!isAcceptingRsvps(session, currentTime) || getRsvp(session, userId).status !== prompt.storedStatus);

  useEffect(() => {
    if (isObsolete) {
      dispatch(rsvpPromptRemoved(sessionId));
    }
  }, [isObsolete, sessionId, dispatch]);

  return (
    <Card style={styles.card}>
      <Row gap="sm">
        <IconTile icon="calendar-alert" tone="warning" />
        <Stack isFlexible>
          <Text variant="bodyStrong">
            {session ? `Now ${formatAbsoluteStart(session)}` : 'A session changed'}
          </Text>
          <Text variant="caption" color="textMuted">
            {joinDetails(session && formatNonLocalTimeZone(session), session?.venue.name, groupName)}
          </Text>
        </Stack>
      </Row>
      <Text variant="caption">{formatRsvpPrompt(prompt)}</Text>
      <Row isWrapping>
        <Button label="Dismiss" variant="secondary" size="small" isFlexible onPress={onDismiss} />
        <Button
          label="Answer again"
          size="small"
          isFlexible
          onPress={() => navigation.navigate('Session', { groupId, sessionId })}
        />
      </Row>
    </Card>
  );
}

const useStyles = createStylesHook(colors => ({
  card: { borderColor: colors.warning },
}));
