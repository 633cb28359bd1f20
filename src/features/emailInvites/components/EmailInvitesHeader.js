import { useNavigation } from '@react-navigation/native';

import { RetryBanner } from '../../../components/Banner';
import { TextButton } from '../../../components/Button';
import { Note } from '../../../components/Note';
import { SectionHeader } from '../../../components/SectionHeader';
import { useGroup } from '../../groups/GroupContext';

/** `emailInvites` is a useEmailInvites result. */
export function EmailInvitesHeader({ emailInvites: { inviteCount, subscription } }) {
  const navigation = useNavigation();
  const { group } = useGroup();
  const inviteButton = (
    <TextButton
      label="Invite by email"
      onPress={() => navigation.navigate('InviteByEmail', { groupId: group.id })}
    />
  );
  return (
    <>
      <SectionHeader
        title="Invitations"
        count={inviteCount > 0 ? inviteCount : undefined}
        action={inviteButton}
      />
      {subscription.error && (
        <RetryBanner message="Couldn't load your invitations." onRetry={subscription.retry} />
      )}
      {!subscription.error && inviteCount === 0 && (
        <Note icon="email-outline" message="Players can join and answer by email, without the app." />
      )}
    </>
  );
}
