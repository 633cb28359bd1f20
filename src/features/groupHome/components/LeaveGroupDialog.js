import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { RequestDialog } from '../../../connection/RequestDialog';
import { useServices } from '../../../services/ServicesContext';
import { useGroup } from '../../groups/GroupContext';
import { selectIsLastAdmin } from '../../members/membersSlice';

/** Confirms leaving. For the last admin it offers to promote a member or delete the group instead. */
export function LeaveGroupDialog({ onDelete, onClose }) {
  const { api } = useServices();
  const navigation = useNavigation();
  const { group } = useGroup();
  const isLastAdmin = useSelector(state => selectIsLastAdmin(state, group.id));

  function chooseAdmin() {
    onClose();
    navigation.navigate('ChooseAdmin', { groupId: group.id });
  }

  if (isLastAdmin && group.memberCount === 1) {
    return (
      <ConfirmDialog
        icon="shield-account-outline"
        title="You're the only member"
        message="A group needs an admin, and there's nobody to take over. You can delete it instead."
        confirmLabel="Delete group"
        onConfirm={onDelete}
        onClose={onClose}
      />
    );
  }
  if (isLastAdmin) {
    return (
      <ConfirmDialog
        icon="shield-account-outline"
        tone="primary"
        title="You're the only admin"
        message="A group needs an admin. Make someone else an admin, and then you can leave."
        confirmLabel="Choose an admin"
        onConfirm={chooseAdmin}
        onClose={onClose}
      />
    );
  }
  return (
    <RequestDialog
      icon="exit-to-app"
      title="Leave this group?"
      message={`You'll lose your spots in ${group.name}, and so will any guests of yours. To come back, you'll need an admin's approval.`}
      confirmLabel="Leave group"
      cancelLabel="Stay"
      sendRequest={() => api.leaveGroup({ groupId: group.id })}
      onClose={onClose}
    />
  );
}
