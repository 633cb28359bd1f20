import { useSelector } from 'react-redux';

import { SectionHeader } from '../../../components/SectionHeader';
import { useCurrentTime } from '../../../utils/useCurrentTime';
import { useGroup } from '../../groups/GroupContext';
import { InviteRow } from '../../invites/components/InviteRow';
import { InvitesHeader } from '../../invites/components/InvitesHeader';
import { ApproveAllButton } from '../components/ApproveAllButton';
import { JoinRequestRow } from '../components/JoinRequestRow';
import { selectJoinRequests } from '../joinRequestsSlice';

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
