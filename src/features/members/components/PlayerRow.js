import { useSelector } from 'react-redux';

import { Avatar } from '../../../components/Avatar';
import { ListRow } from '../../../components/ListRow';
import { forceLeftToRight } from '../../../utils/text';
import { selectUserId } from '../../auth/authSlice';
import { FORMER_MEMBER_NAME } from '../membersSlice';

/** A ListRow with a player's avatar and name. `displayName` is undefined for a former member. */
export function PlayerRow({ userId, displayName, ...rowProps }) {
  const isCurrentUser = useSelector(selectUserId) === userId;
  const name = displayName ?? FORMER_MEMBER_NAME;
  return (
    <ListRow
      leading={<Avatar userId={userId} name={displayName} />}
      title={isCurrentUser ? forceLeftToRight(`${name} (you)`) : name}
      {...rowProps}
    />
  );
}
