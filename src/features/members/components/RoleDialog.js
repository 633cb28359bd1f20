import { RequestDialog } from '../../../connection/RequestDialog';
import { useServices } from '../../../services/ServicesContext';
import { useGroup } from '../../groups/GroupContext';

function getDialogTexts(role, displayName) {
  if (role === 'admin') {
    return {
      tone: 'primary',
      title: 'Make them an admin?',
      message: `${displayName} will be able to invite, approve and remove members, and change any session.`,
      confirmLabel: 'Make admin',
      successMessage: `${displayName} is now an admin.`,
    };
  }
  return {
    title: 'Remove their admin role?',
    message: `${displayName} will stay in the group as a member.`,
    confirmLabel: 'Remove admin role',
    successMessage: `${displayName} is no longer an admin.`,
  };
}

/** Confirms giving `member` the new `role`. */
export function RoleDialog({ member, role, ...dialogProps }) {
  const { api } = useServices();
  const { group } = useGroup();
  return (
    <RequestDialog
      icon="shield-account-outline"
      sendRequest={() => api.setMemberRole({ groupId: group.id, userId: member.id, role })}
      {...getDialogTexts(role, member.displayName)}
      {...dialogProps}
    />
  );
}
