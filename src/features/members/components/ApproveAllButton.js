import { useState } from 'react';

import { formatCount } from '@courtfolk/functions/domain';

import { TextButton } from '../../../components/Button';
import { RequestDialog } from '../../../connection/RequestDialog';
import { useServices } from '../../../services/ServicesContext';
import { useGroup } from '../../groups/GroupContext';

export function ApproveAllButton({ requests }) {
  const { api } = useServices();
  const { group } = useGroup();
  // Captured at the tap, so that a request that arrives while the dialog is open is not approved.
  const [userIds, setUserIds] = useState(null);

  return (
    <>
      <TextButton label="Approve all" onPress={() => setUserIds(requests.map(request => request.userId))} />
      {userIds && (
        <RequestDialog
          icon="account-multiple-check-outline"
          tone="primary"
          title={`Approve ${formatCount(userIds.length, 'request')}?`}
          message={`They'll see the sessions, members and venues of ${group.name}.`}
          confirmLabel="Approve all"
          sendRequest={() => api.approveMembers({ groupId: group.id, userIds })}
          successMessage="Requests approved."
          onClose={() => setUserIds(null)}
        />
      )}
    </>
  );
}
