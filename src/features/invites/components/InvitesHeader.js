import { useSelector } from 'react-redux';

import { RetryBanner } from '../../../components/Banner';
import { TextButton } from '../../../components/Button';
import { CardList } from '../../../components/CardList';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { Note } from '../../../components/Note';
import { SectionHeader } from '../../../components/SectionHeader';
import { selectIsOffline } from '../../../connection/connectionSlice';

function InvitesStatus({ activeInvites, subscription, isCreating, createInvite }) {
  const isOffline = useSelector(selectIsOffline);
  if (activeInvites) {
    return (
      activeInvites.length === 0 && (
        <CardList>
          <ListRow
            leading={<IconTile icon="account-plus-outline" />}
            title="Bring in more players"
            subtitle="No active codes. Each one lasts 7 days."
            hasChevron
            disabled={isCreating}
            onPress={createInvite}
          />
        </CardList>
      )
    );
  }
  if (subscription.error) {
    return <RetryBanner message="Couldn't load invite codes." onRetry={subscription.retry} />;
  }
  return (
    <Note icon="qrcode" message={isOffline ? "Codes will load when you're back online." : 'Loading codes…'} />
  );
}

export function InvitesHeader({ invites }) {
  const createButton = (
    <TextButton label="Create code" isLoading={invites.isCreating} onPress={invites.createInvite} />
  );
  return (
    <>
      <SectionHeader title="Invite codes" action={createButton} />
      <InvitesStatus {...invites} />
    </>
  );
}
