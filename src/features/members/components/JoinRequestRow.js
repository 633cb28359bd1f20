import { StyleSheet } from 'react-native';

import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/Row';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useApiMutation } from '../../../connection/useApiMutation';
import { useServices } from '../../../services/ServicesContext';
import { SPACING } from '../../../theme/metrics';
import { formatTimeAgo } from '../../../utils/dateFormats';

export function JoinRequestRow({ request: { groupId, userId, displayName, requestedAt }, currentTime }) {
  const { api } = useServices();
  const approveMutation = useApiMutation(api.approveMember, {
    getSuccessMessage: () => `${displayName} is in the group.`,
  });
  const declineMutation = useApiMutation(api.declineMember, { getSuccessMessage: () => 'Request declined.' });

  return (
    <Row justify="flex-end" isWrapping style={styles.row}>
      <Row gap="sm" style={styles.requester}>
        <Avatar userId={userId} name={displayName} />
        <Stack style={styles.texts}>
          <Text variant="bodyStrong">{displayName}</Text>
          <Text variant="caption" color="textMuted">
            {formatTimeAgo(requestedAt, currentTime)}
          </Text>
        </Stack>
      </Row>
      <Row>
        <Button
          label="Decline"
          aria-label={`Decline ${displayName}`}
          variant="secondary"
          size="small"
          isLoading={declineMutation.isPending}
          isDisabled={approveMutation.isPending}
          onPress={() => declineMutation.submit({ groupId, userId })}
        />
        <Button
          label="Approve"
          aria-label={`Approve ${displayName}`}
          size="small"
          isLoading={approveMutation.isPending}
          isDisabled={declineMutation.isPending}
          onPress={() => approveMutation.submit({ groupId, userId })}
        />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.sm },
  // On a narrow phone the buttons wrap onto their own line.
  requester: { flexGrow: 1, flexBasis: 140 },
  texts: { flexShrink: 1 },
});
