import { canRemoveGuest, isAcceptingRsvps, isAllocationPending } from '@courtfolk/functions/domain';

import { Avatar } from '../../../components/Avatar';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { CardList } from '../../../components/CardList';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import { useApiMutation } from '../../../connection/useApiMutation';
import { useServices } from '../../../services/ServicesContext';
import { useGroup } from '../../groups/GroupContext';
import { formatGuestRemovalEffect } from '../attendanceFormats';

function describeGuestStatus(session, guest) {
  if (!session.waitlistedGuests.includes(guest)) {
    return { title: 'In' };
  }
  return isAllocationPending(session)
    ? { title: 'Asked to play', subtitle: 'Members get the spots first.' }
    : { title: 'On the waitlist', subtitle: 'Waiting members get a freed spot first.' };
}

/** The status and host of `player`, who has a `guest`. The host or an organiser can remove them. */
export function GuestSheet({ session, player, getPlayer, currentTime, onClose }) {
  const { api } = useServices();
  const { membership } = useGroup();
  const { guest, badge } = player;
  const canRemove = isAcceptingRsvps(session, currentTime) && canRemoveGuest(session, guest, membership);
  const effect = canRemove && formatGuestRemovalEffect(session, guest, getPlayer);
  const removal = useApiMutation(api.removeGuest, {
    getSuccessMessage: () => `${guest.name} was taken off.`,
    onSuccess: onClose,
  });

  return (
    <Sheet title={guest.name} subtitle={badge.description} onClose={onClose}>
      <CardList>
        <ListRow
          leading={<Avatar userId={guest.id} name={guest.name} size={48} />}
          {...describeGuestStatus(session, guest)}
        />
      </CardList>
      {effect && <Banner tone="info" icon="swap-vertical" message={effect} />}
      {canRemove && (
        <Button
          label="Remove guest"
          icon="account-remove-outline"
          variant="destructive"
          isLoading={removal.isPending}
          onPress={() => removal.submit({ sessionId: session.id, guestId: guest.id })}
        />
      )}
    </Sheet>
  );
}
