import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import { Avatar } from '../../../components/Avatar';
import { RootHeader } from '../../../components/RootHeader';
import { Touchable } from '../../../components/Touchable';
import { SIZES } from '../../../theme/metrics';
import { selectProfile } from '../../profile/profileSlice';

function getGreeting(currentTime) {
  const hour = new Date(currentTime).getHours();
  if (hour >= 5 && hour < 12) {
    return 'Good morning';
  }
  return hour >= 12 && hour < 17 ? 'Good afternoon' : 'Good evening';
}

export function GroupsHeader({ currentTime }) {
  const navigation = useNavigation();
  const profile = useSelector(selectProfile);
  return (
    <RootHeader
      title="Groups"
      caption={`${getGreeting(currentTime)}, ${profile.displayName.split(' ')[0]}`}
      action={
        <Touchable aria-label="Settings" onPress={() => navigation.navigate('Settings')}>
          <Avatar userId={profile.id} name={profile.displayName} size={SIZES.touchTarget} />
        </Touchable>
      }
    />
  );
}
