import { useSelector } from 'react-redux';

import { Note } from '../../../components/Note';
import { SectionHeader } from '../../../components/SectionHeader';
import { TextButton } from '../../../components/TextButton';
import { selectIsOffline } from '../../connection/connectionSlice';
import { useGroup } from '../../groups/GroupContext';
import { InviteRow } from '../../invites/components/InviteRow';
import { useCurrentTime } from '../../../utils/useCurrentTime';
import { ApproveAllButton } from '../components/ApproveAllButton';
import { JoinRequestRow } from '../components/JoinRequestRow';
import { selectJoinRequests } from '../joinRequestsSlice';

function InvitesHeader({ invites }) {
  const isOffline = useSelector(selectIsOffline);
  return (
    <>
      <SectionHeader
        title="Invite codes"
        action={
          <TextButton label="Create code" isLoading={invites.isCreating} onPress={invites.createInvite} />
        }
      />
      {invites.activeInvites?.length === 0 && (
        <Note icon="qrcode" message="No active codes. Each one lasts 7 days." />
      )}
      {!invites.activeInvites && (
        <Note
          icon="qrcode"
          message={isOffline ? "Codes will load when you're back online." : 'Loading codes…'}
        />
      )}
    </>
  );
}

/** Returns the join request and invite code sections of the Members tab, which only admins see. */
export function useAdminSections(invites) {
  const { group, isAdmin } = useGroup();
  const currentTime = useCurrentTime();
  const requests = useSelector(state => selectJoinRequests(state, group.id));
  if (!isAdmin) {
    return [];
  }

  const requestsAction = requests.length > 1 && <ApproveAllButton requests={requests} />;
  return [
    requests.length > 0 && {
      key: 'requests',
      header: <SectionHeader title="Requests" count={requests.length} action={requestsAction} />,
      items: requests,
      // The key stops a recycled row from showing another request's spinner.
      renderItem: request => <JoinRequestRow key={request.id} request={request} currentTime={currentTime} />,
    },
    {
      key: 'invites',
      header: <InvitesHeader invites={invites} />,
      items: invites.activeInvites,
      renderItem: invite => (
        <InviteRow invite={invite} currentTime={currentTime} onPress={() => invites.openInvite(invite)} />
      ),
    },
  ];
}
