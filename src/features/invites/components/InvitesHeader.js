import { useSelector } from 'react-redux';

import { Note } from '../../../components/Note';
import { RetryBanner } from '../../../components/RetryBanner';
import { SectionHeader } from '../../../components/SectionHeader';
import { TextButton } from '../../../components/TextButton';
import { selectIsOffline } from '../../connection/connectionSlice';

function InvitesStatus({ activeInvites, subscription }) {
  const isOffline = useSelector(selectIsOffline);
  if (activeInvites) {
    return (
      activeInvites.length === 0 && <Note icon="qrcode" message="No active codes. Each one lasts 7 days." />
    );
  }
  if (subscription.hasError) {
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
      <InvitesStatus activeInvites={invites.activeInvites} subscription={invites.subscription} />
    </>
  );
}
