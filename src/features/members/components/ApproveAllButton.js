import partition from 'lodash/partition';
import { useState } from 'react';

import { formatCount } from '@courtfolk/functions/domain';

import { TextButton } from '../../../components/Button';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { useApiMutation } from '../../../connection/useApiMutation';
import { useServices } from '../../../services/ServicesContext';
import { useGroup } from '../../groups/GroupContext';

function formatApprovalResult(approvedCount, sentCount) {
  if (approvedCount === 0) {
    return 'Those requests were already answered or withdrawn.';
  }
  return approvedCount === sentCount
    ? `${formatCount(approvedCount, 'request')} approved.`
    : `${approvedCount} of ${sentCount} requests approved. The rest were already answered or withdrawn.`;
}

function ApproveAllDialog({ rows, excludedCount, confirmLabel, onApproved, onClose }) {
  const { api } = useServices();
  const { group } = useGroup();

  async function approveRequests() {
    const userIds = rows.map(({ request }) => request.userId);
    const response = await api.approveMembers({ groupId: group.id, userIds });
    onApproved(rows);
    return response;
  }

  const mutation = useApiMutation(approveRequests, {
    onSuccess: () => onClose(),
    getSuccessMessage: ({ approvedCount }) => formatApprovalResult(approvedCount, rows.length),
  });
  const exclusionText =
    excludedCount > 0 ? ` This leaves out ${formatCount(excludedCount, 'player')} removed earlier.` : '';

  return (
    <ConfirmDialog
      icon="account-multiple-check-outline"
      tone="primary"
      title={`Approve ${formatCount(rows.length, 'request')}?`}
      message={`They'll see the sessions, members and venues of ${group.name}.${exclusionText}`}
      confirmLabel={confirmLabel}
      isLoading={mutation.isPending}
      onConfirm={() => mutation.submit()}
      onClose={onClose}
    />
  );
}

/** Approves the pending `rows`, except those of players removed earlier. It shows for two or more. */
export function ApproveAllButton({ rows, isListFull, onApproved }) {
  // Captured at the tap, so that a request that arrives while the dialog is open is not approved.
  const [selection, setSelection] = useState(null);
  const [excludedRows, includedRows] = partition(
    rows.filter(row => row.outcome === null),
    row => row.request.wasRemoved,
  );
  const label = isListFull ? `Approve these ${includedRows.length}` : 'Approve all';

  return (
    <>
      {includedRows.length > 1 && (
        <TextButton
          label={label}
          onPress={() =>
            setSelection({ rows: includedRows, excludedCount: excludedRows.length, confirmLabel: label })
          }
        />
      )}
      {selection && (
        <ApproveAllDialog {...selection} onApproved={onApproved} onClose={() => setSelection(null)} />
      )}
    </>
  );
}
