import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { useServerMonitor } from '../connection/useServerMonitor';
import { AccountSubscriptionsContext, useFetch, useSubscription } from '../connection/useSubscription';
import { selectAccountStage } from '../features/account/selectAccountStage';
import { useDeletedAccountSignOut } from '../features/auth/hooks/useSignOut';
import { membershipsReceived, selectMemberships } from '../features/groups/groupsSlice';
import { usePushMessages } from '../features/notifications/hooks/usePushMessages';
import { useUnreadCountSync } from '../features/notifications/hooks/useUnreadCountSync';
import { notificationsReceived, selectNotificationLimit } from '../features/notifications/notificationsSlice';
import { profileReceived } from '../features/profile/profileSlice';
import { termsReceived } from '../features/terms/termsSlice';
import { useForegroundEffect } from '../hooks/timeHooks';
import { useServices } from '../services/ServicesContext';
import { MembershipSync } from './MembershipSync';

/** Runs the reads that last as long as `userId` is signed in, and provides their status to `children`. */
export function AccountSync({ userId, children }) {
  const { api } = useServices();
  const dispatch = useDispatch();
  const signOutOfDeletedAccount = useDeletedAccountSignOut();
  const ownMemberships = useSelector(selectMemberships);
  const limitCount = useSelector(selectNotificationLimit);
  const accountStage = useSelector(selectAccountStage);
  useServerMonitor(userId);
  useUnreadCountSync(userId);
  usePushMessages({ canShowBanners: accountStage === 'ready' });

  const profile = useSubscription(api.subscribeToProfile, { userId }, user =>
    user ? dispatch(profileReceived(user)) : signOutOfDeletedAccount(),
  );

  const terms = useFetch(api.fetchCurrentTerms, {}, currentTerms => dispatch(termsReceived(currentTerms)));
  useForegroundEffect(terms.retry);

  // This query discovers the user's groups. MembershipSync then listens to each one.
  const memberships = useSubscription(api.subscribeToOwnMemberships, { userId }, items =>
    dispatch(membershipsReceived(items)),
  );

  const notifications = useSubscription(api.subscribeToNotifications, { userId, limitCount }, items =>
    dispatch(notificationsReceived(items)),
  );

  const [sessionFailures, setSessionFailures] = useState([]);
  const nextSessions = {
    error: sessionFailures[0]?.error ?? null,
    retry: () => sessionFailures.forEach(failure => failure.retry()),
  };

  return (
    <AccountSubscriptionsContext value={{ profile, terms, memberships, notifications, nextSessions }}>
      {children}
      {ownMemberships.map(membership => (
        <MembershipSync
          key={membership.groupId}
          membership={membership}
          setSessionFailures={setSessionFailures}
        />
      ))}
    </AccountSubscriptionsContext>
  );
}
