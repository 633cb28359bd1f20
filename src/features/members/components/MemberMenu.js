import { useState } from 'react';

import { ActionSheet } from '../../../components/ActionSheet';
import { RequestDialog } from '../../../connection/RequestDialog';
import { useServices } from '../../../services/ServicesContext';
import { useGroup } from '../../groups/GroupContext';
import { usePersonActions } from '../../moderation/moderationActions';
import { RoleDialog } from './RoleDialog';

/** An admin's actions on another `member`: a sheet, and then the chosen action's dialog. */
export function MemberMenu({ member, onClose }) {
  const { api } = useServices();
  const { group } = useGroup();
  const [dialogName, setDialogName] = useState(null);
  const personActions = usePersonActions({ userId: member.id, name: member.displayName });
  const isMemberAdmin = member.role === 'admin';

  if (dialogName === 'role') {
    return <RoleDialog member={member} role={isMemberAdmin ? 'member' : 'admin'} onClose={onClose} />;
  }
  if (dialogName === 'remove') {
    return (
      <RequestDialog
        icon="account-remove-outline"
        title="Remove this member?"
        message={`${member.displayName} will lose access to ${group.name} and their spots in upcoming sessions.`}
        confirmLabel="Remove member"
        cancelLabel="Keep them"
        sendRequest={() => api.removeMember({ groupId: group.id, userId: member.id })}
        successMessage={`${member.displayName} was removed.`}
        onClose={onClose}
      />
    );
  }

  const actions = [
    {
      label: isMemberAdmin ? 'Remove admin role' : 'Make admin',
      icon: 'shield-account-outline',
      onPress: () => setDialogName('role'),
    },
    ...personActions,
    {
      label: 'Remove from group',
      icon: 'account-remove-outline',
      isDestructive: true,
      onPress: () => setDialogName('remove'),
    },
  ];
  return <ActionSheet title={member.displayName} actions={actions} onClose={onClose} />;
}
