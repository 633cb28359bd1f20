import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { Avatar } from '../../../components/Avatar';
import { Text } from '../../../components/Text';
import { createStylesHook } from '../../../theme/createStylesHook';
import { selectMemberNames } from '../../members/membersSlice';

const MAX_AVATAR_COUNT = 4;

export function AvatarStack({ groupId, userIds }) {
  const styles = useStyles();
  const memberNames = useSelector(state => selectMemberNames(state, groupId));
  return (
    <View aria-hidden style={styles.stack}>
      {userIds.slice(0, MAX_AVATAR_COUNT).map(userId => (
        <Avatar key={userId} userId={userId} name={memberNames?.[userId]} size={30} style={styles.avatar} />
      ))}
      {userIds.length > MAX_AVATAR_COUNT && (
        <Text variant="pill" color="textMuted">{` +${userIds.length - MAX_AVATAR_COUNT}`}</Text>
      )}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  stack: { flexDirection: 'row', alignItems: 'center', minHeight: 30 },
  avatar: { marginLeft: -8, borderWidth: 2, borderColor: colors.surface },
}));
