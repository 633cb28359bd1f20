import { RequestDialog } from '../../../connection/RequestDialog';
import { useServices } from '../../../services/ServicesContext';

export function DeleteGroupDialog({ group, onClose }) {
  const { api } = useServices();
  return (
    <RequestDialog
      icon="trash-can-outline"
      title="Delete this group?"
      message={`${group.name} and all its sessions and venues will be deleted for everyone. You can't undo this.`}
      confirmLabel="Delete group"
      cancelLabel="Keep it"
      sendRequest={() => api.deleteGroup({ groupId: group.id })}
      onClose={onClose}
    />
  );
}
