import { useWatch } from 'react-hook-form';
import { useSelector } from 'react-redux';

import { Avatar } from '../../../components/Avatar';
import { selectUserId } from '../../auth/authSlice';

export function ProfileAvatarPreview({ control }) {
  const userId = useSelector(selectUserId);
  const displayName = useWatch({ control, name: 'displayName' });
  return <Avatar userId={userId} name={displayName} size={84} />;
}
