import { useSelector } from 'react-redux';

import { useServerMonitor } from '../connection/useServerMonitor';
import { selectMemberships } from '../features/groups/groupsSlice';
import { useOwnMembershipsSubscription } from '../features/groups/hooks/useOwnMembershipsSubscription';
import { useLatestNotificationsSubscription } from '../features/notifications/hooks/useNotificationList';
import { useProfileSubscription } from '../features/profile/hooks/useProfileSubscription';
import { RsvpQueueSender } from '../features/rsvps/components/RsvpQueueSender';
import { useTermsQuery } from '../features/terms/hooks/useTermsQuery';
import { MembershipSync } from './MembershipSync';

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
