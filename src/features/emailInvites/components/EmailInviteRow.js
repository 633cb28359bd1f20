import { IconButton } from '../../../components/IconButton';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { formatInviteExpiry } from '../../invites/components/InviteRow';

export function EmailInviteRow({ invite, currentTime, onWithdraw }) {
  return (
    <ListRow
      title={invite.email}
      subtitle={formatInviteExpiry(invite, currentTime)}
      leading={<IconTile icon="email-outline" />}
      trailing={
        <IconButton icon="close" label={`Withdraw the invitation to ${invite.email}`} onPress={onWithdraw} />
      }
    />
  );
}
