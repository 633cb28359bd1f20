import { RequestDialog } from '../../../connection/RequestDialog';
import { useServices } from '../../../services/ServicesContext';

export function WithdrawInviteDialog({ invite, onClose }) {
  const { api } = useServices();
  return (
    <RequestDialog
      icon="email-remove-outline"
      title="Withdraw this invitation?"
      message={`The link for ${invite.email} will stop working.`}
      confirmLabel="Withdraw"
      cancelLabel="Keep it"
      sendRequest={() => api.withdrawEmailInvite({ groupId: invite.groupId, inviteId: invite.id })}
      successMessage="Invitation withdrawn."
      onClose={onClose}
    />
  );
}
