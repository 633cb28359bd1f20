import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { Avatar } from '../../../components/Avatar';
import { createStylesHook } from '../../../theme/createStylesHook';
import { selectMemberNames } from '../../members/membersSlice';

const MAX_AVATAR_COUNT = 4;

export function AvatarStack({ groupId, userIds }) {
  const styles = useStyles();
  const memberNames = useSelector(state => selectMemberNames(state, groupId));
  return (
    <View style={styles.stack}>
      {userIds.slice(0, MAX_AVATAR_COUNT).map(userId => (
        <Avatar key={userId} userId={userId} name={memberNames?.[userId]} size={30} style={styles.avatar} />
      ))}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  stack: { flexDirection: 'row', minHeight: 30 },
  avatar: { marginLeft: -8, borderWidth: 2, borderColor: colors.surface },
}));
