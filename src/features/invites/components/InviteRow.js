import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';

import { formatCount, formatInviteCode } from '@courtfolk/functions/domain';

import { Icon } from '../../../components/Icon';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';

export function formatInviteExpiry({ expiresAt }, currentTime) {
  return expiresAt > currentTime ? `Expires in ${formatDistanceStrict(expiresAt, currentTime)}` : 'Expired';
}

export function InviteRow({ invite, currentTime, onPress }) {
  const usesText = invite.uses === 0 ? 'not used yet' : `used ${formatCount(invite.uses, 'time')}`;
  return (
    <ListRow
      accessibilityHint="Opens the code to share or revoke it"
      leading={<IconTile icon="qrcode" />}
      title={formatInviteCode(invite.code)}
      titleVariant="code"
      subtitle={`${formatInviteExpiry(invite, currentTime)} · ${usesText}`}
      trailing={<Icon name="share-variant-outline" size={24} />}
      onPress={onPress}
    />
  );
}
