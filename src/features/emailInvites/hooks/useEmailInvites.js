import orderBy from 'lodash/orderBy';
import { useState } from 'react';

import { useSubscription } from '../../../connection/useSubscription';
import { useCurrentTime } from '../../../hooks/timeHooks';
import { useServices } from '../../../services/ServicesContext';
import { useGroup } from '../../groups/GroupContext';

const COLLAPSED_INVITE_COUNT = 3;

/** An admin's own unexpired invitations, newest first. `visibleInvites` is the first few until `isExpanded`. */
export function useEmailInvites() {
  const { api } = useServices();
  const { group, membership, isAdmin } = useGroup();
  const currentTime = useCurrentTime();
  const [openInvites, setOpenInvites] = useState([]);
  const [isExpanded, setIsExpanded] = useState(false);
  const subscription = useSubscription(
    api.subscribeToEmailInvites,
    isAdmin ? { groupId: group.id, userId: membership.userId } : null,
    setOpenInvites,
  );
  const invites = orderBy(
    openInvites.filter(invite => invite.expiresAt > currentTime),
    ['sentAt', 'email'],
    ['desc', 'asc'],
  );

  return {
    subscription,
    inviteCount: invites.length,
    visibleInvites: isExpanded ? invites : invites.slice(0, COLLAPSED_INVITE_COUNT),
    isCollapsible: invites.length > COLLAPSED_INVITE_COUNT,
    isExpanded,
    toggleExpanded: () => setIsExpanded(!isExpanded),
  };
}
