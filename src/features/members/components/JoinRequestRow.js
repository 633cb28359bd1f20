import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { Pill } from '../../../components/Pill';
import { Row } from '../../../components/Row';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useApiMutation } from '../../../connection/useApiMutation';
import { useServices } from '../../../services/ServicesContext';
import { SPACING } from '../../../theme/metrics';
import { formatTimeAgo } from '../../../utils/dateFormats';

const PILL_PROPS_BY_OUTCOME = {
  approved: { tone: 'success', icon: 'check', label: 'Approved' },
  declined: { tone: 'neutral', icon: 'close', label: 'Declined' },
  closed: { tone: 'neutral', label: 'No longer waiting' },
};

/** `row` comes from useJoinRequestRows. `onAnswered(outcome)` runs even if the row was recycled meanwhile. */
export function JoinRequestRow({ row: { request, outcome }, currentTime, onAnswered }) {
  const { api } = useServices();
  const { groupId, userId, displayName, requestedAt, wasRemoved } = request;
  const approveMutation = useApiMutation(
    () => api.approveMember({ groupId, userId }).then(() => onAnswered('approved')),
    { getSuccessMessage: () => `${displayName} is in the group.` },
  );
  const declineMutation = useApiMutation(
    () => api.declineMember({ groupId, userId }).then(() => onAnswered('declined')),
    { getSuccessMessage: () => `You declined ${displayName}'s request.` },
  );
  // The snapshot can precede the response, which says what the outcome was.
  const hasOutcome = outcome !== null && !approveMutation.isPending && !declineMutation.isPending;

  return (
    <Row justify="flex-end" isWrapping style={styles.row}>
      <Row gap="sm" style={styles.requester}>
        <Avatar userId={userId} name={displayName} />
        <Stack style={styles.texts}>
          <Text variant="bodyStrong">{displayName}</Text>
          <Text variant="caption" color="textMuted">
            {formatTimeAgo(requestedAt, currentTime)}
          </Text>
          {wasRemoved && (
            <Text variant="caption" color="warning">
              Removed earlier
            </Text>
          )}
        </Stack>
      </Row>
      <View>
        {/* The hidden buttons keep their size, so the row's height does not change. */}
        <Row aria-hidden={hasOutcome} style={hasOutcome && styles.hidden}>
          <Button
            label="Decline"
            aria-label={`Decline ${displayName}`}
            variant="secondary"
            size="small"
            isLoading={declineMutation.isPending}
            isDisabled={hasOutcome || approveMutation.isPending}
            onPress={() => declineMutation.submit()}
          />
          <Button
            label="Approve"
            aria-label={`Approve ${displayName}`}
            size="small"
            isLoading={approveMutation.isPending}
            isDisabled={hasOutcome || declineMutation.isPending}
            onPress={() => approveMutation.submit()}
          />
        </Row>
        {hasOutcome && (
          <Row justify="flex-end" style={StyleSheet.absoluteFill}>
            <Pill {...PILL_PROPS_BY_OUTCOME[outcome]} />
          </Row>
        )}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.sm },
  // On a narrow phone the buttons wrap onto their own line.
  requester: { flexGrow: 1, flexBasis: 140 },
  texts: { flexShrink: 1 },
  hidden: { opacity: 0 },
});
