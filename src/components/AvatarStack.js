import { View } from 'react-native';

import { createStylesHook } from '../theme/ThemeProvider';
import { Avatar } from './Avatar';
import { Text } from './Text';

const MAX_AVATAR_COUNT = 4;

/** The first few of `players` (`{ id, name }`), overlapping, and the count of the rest. It is decorative. */
export function AvatarStack({ players }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.stack}>
      {players.slice(0, MAX_AVATAR_COUNT).map(({ id, name }) => (
        <Avatar key={id} userId={id} name={name} size={30} style={styles.avatar} />
      ))}
      {players.length > MAX_AVATAR_COUNT && (
        <Text variant="pill" color="textMuted">{` +${players.length - MAX_AVATAR_COUNT}`}</Text>
      )}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  stack: { flexDirection: 'row', alignItems: 'center', minHeight: 30, paddingLeft: 8 },
  avatar: { marginLeft: -8, borderWidth: 2, borderColor: colors.surface },
}));
