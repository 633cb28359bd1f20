import { useSelector } from 'react-redux';

import { useServerMonitor } from '../features/connection/hooks/useServerMonitor';
import { MembershipSync } from '../features/groups/components/MembershipSync';
import { selectMemberships } from '../features/groups/groupsSlice';
import { useOwnMembershipsSubscription } from '../features/groups/hooks/useOwnMembershipsSubscription';
import { useLatestNotificationsSubscription } from '../features/notifications/hooks/useLatestNotificationsSubscription';
import { useProfileSubscription } from '../features/profile/hooks/useProfileSubscription';
import { RsvpQueueSender } from '../features/rsvps/components/RsvpQueueSender';
import { useTermsQuery } from '../features/terms/hooks/useTermsQuery';

/** Runs the listeners and the RSVP queue for as long as `userId` is signed in. Renders nothing visible. */
export function AccountSync({ userId }) {
  const memberships = useSelector(selectMemberships);
  useServerMonitor(userId);
  useProfileSubscription();
  useTermsQuery();
  useOwnMembershipsSubscription();
  useLatestNotificationsSubscription(userId);

  return (
    <>
      <RsvpQueueSender />
      {memberships.map(membership => (
        <MembershipSync key={membership.groupId} membership={membership} />
      ))}
    </>
  );
}
