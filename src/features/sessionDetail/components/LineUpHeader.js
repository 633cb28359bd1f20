import { useNavigation } from '@react-navigation/native';

import {
  canManageSession,
  getGuestErrorCode,
  isAcceptingRsvps,
  isAnswerAllowed,
} from '@courtfolk/functions/domain';

import { TextButton } from '../../../components/Button';
import { Row } from '../../../components/Row';
import { SectionHeader } from '../../../components/SectionHeader';
import { useGroup } from '../../groups/GroupContext';

/** The "In" heading. `onAddGuest(hostUserId)` receives null from an organiser, whose guests need no host. */
export function LineUpHeader({ session, currentTime, onAddGuest }) {
  const navigation = useNavigation();
  const { group, membership } = useGroup();
  const canManage = canManageSession(session, membership);
  const hostUserId = canManage ? null : membership.userId;
  const canAddGuest =
    isAnswerAllowed(session, { status: 'in', membership, currentTime }) &&
    getGuestErrorCode(session, { group, membership, hostUserId }) === null;

  const actions = isAcceptingRsvps(session, currentTime) && (
    <Row gap="md" isWrapping>
      {canAddGuest && (
        <TextButton
          label={canManage ? 'Add a guest' : 'Bring a guest'}
          onPress={() => onAddGuest(hostUserId)}
        />
      )}
      {canManage && (
        <TextButton
          label="Add player"
          onPress={() => navigation.navigate('AddPlayer', { groupId: group.id, sessionId: session.id })}
        />
      )}
    </Row>
  );
  return <SectionHeader title="In" count={session.counts.in} action={actions} />;
}
