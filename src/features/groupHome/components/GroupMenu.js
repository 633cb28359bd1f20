import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { MenuButton } from '../../../components/MenuButton';
import { DeleteGroupDialog } from '../../groups/components/DeleteGroupDialog';
import { useGroup } from '../../groups/GroupContext';
import { LeaveGroupDialog } from './LeaveGroupDialog';

export function GroupMenu() {
  const navigation = useNavigation();
  const { group, isAdmin } = useGroup();
  const [dialogName, setDialogName] = useState(null);
  const closeDialog = () => setDialogName(null);

  const actions = [
    isAdmin && {
      label: 'Edit group',
      icon: 'pencil-outline',
      onPress: () => navigation.navigate('EditGroup', { groupId: group.id }),
    },
    { label: 'Leave group', icon: 'exit-to-app', onPress: () => setDialogName('leave') },
    isAdmin && {
      label: 'Delete group',
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: () => setDialogName('delete'),
    },
  ];

  return (
    <>
      <MenuButton label="Group options" title={group.name} actions={actions} />
      {dialogName === 'leave' && (
        <LeaveGroupDialog onDelete={() => setDialogName('delete')} onClose={closeDialog} />
      )}
      {dialogName === 'delete' && <DeleteGroupDialog group={group} onClose={closeDialog} />}
    </>
  );
}
