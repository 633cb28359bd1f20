import { nanoid } from '@reduxjs/toolkit';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { DAY_MS } from '@courtfolk/functions/domain';

import { useApiMutation } from '../../../connection/useApiMutation';
import { useSubscription } from '../../../connection/useSubscription';
import { useCurrentTime } from '../../../hooks/timeHooks';
import { useServices } from '../../../services/ServicesContext';
import { useGroup } from '../../groups/GroupContext';
import { invitesReceived, selectInvites } from '../invitesSlice';

// A code is shared again only if its recipients still have this long to use it.
const MIN_REMAINING_LIFETIME_MS = 2 * DAY_MS;

/** An admin's `activeInvites` (newest first, undefined until loaded), and the one that the invite sheet shows. */
export function useInvites() {
  const { api } = useServices();
  const { group, isAdmin } = useGroup();
  const currentTime = useCurrentTime();
  const dispatch = useDispatch();
  const unrevokedInvites = useSelector(state => selectInvites(state, group.id));
  const [openedInvite, setOpenedInvite] = useState(null);
  const subscription = useSubscription(
    api.subscribeToInvites,
    isAdmin ? { groupId: group.id } : null,
    items => dispatch(invitesReceived({ groupId: group.id, items })),
  );
  const creation = useApiMutation(api.createInvite, { onSuccess: invite => setOpenedInvite(invite) });
  const activeInvites = unrevokedInvites?.filter(invite => invite.expiresAt > currentTime);

  function createInvite() {
    creation.submit({ groupId: group.id, requestId: nanoid() });
  }

  function openLatestInvite() {
    const latestInvite = activeInvites?.find(
      invite => invite.expiresAt - currentTime > MIN_REMAINING_LIFETIME_MS,
    );
    if (latestInvite) {
      setOpenedInvite(latestInvite);
    } else {
      createInvite();
    }
  }

  return {
    activeInvites,
    subscription,
    openedInvite: isAdmin ? openedInvite : null,
    isCreating: creation.isPending,
    createInvite,
    openInvite: setOpenedInvite,
    openLatestInvite,
    closeInvite: () => setOpenedInvite(null),
  };
}
