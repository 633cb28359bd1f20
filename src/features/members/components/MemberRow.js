import { Icon } from '../../../components/Icon';
import { Pill } from '../../../components/Pill';
import { formatLocalDateTime } from '../../../utils/dateFormats';
import { convertToPhoneDateTime } from '../../../utils/phoneTime';
import { PlayerRow } from './PlayerRow';

export function MemberRow({ member, actionIcon, onPress }) {
  return (
    <PlayerRow
      userId={member.id}
      displayName={member.displayName}
      subtitle={`Joined ${formatLocalDateTime(convertToPhoneDateTime(member.joinedAt), 'monthYear')}`}
      badge={member.role === 'admin' && <Pill label="Admin" />}
      trailing={onPress && <Icon name={actionIcon} size={24} color="textMuted" />}
      onPress={onPress}
    />
  );
}
