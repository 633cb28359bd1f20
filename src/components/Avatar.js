import { StyleSheet, View } from 'react-native';

import { AVATAR_COLORS } from '../theme/colors';
import { RADII } from '../theme/metrics';
import { Icon } from './Icon';
import { Text } from './Text';

const MIN_SIZE_FOR_TWO_INITIALS = 32;

function getInitials(name, size) {
  const initials = name
    .split(' ')
    .map(word => word.match(/[\p{L}\p{N}]/u)?.[0].toUpperCase())
    .filter(Boolean);
  const hasTwoInitials = initials.length > 1 && size >= MIN_SIZE_FOR_TWO_INITIALS;
  return hasTwoInitials ? initials[0] + initials[initials.length - 1] : initials[0];
}

function getAvatarColor(userId) {
  const checksum = Array.from(userId).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return AVATAR_COLORS[checksum % AVATAR_COLORS.length];
}

/** Decorative initials on a colour that is stable for `userId`. Shows a silhouette without a `name`. */
export function Avatar({ userId, name = '', size = 40, style }) {
  const initials = getInitials(name, size);
  const circleStyle = { width: size, height: size, backgroundColor: getAvatarColor(userId) };
  const fontStyle = { fontSize: size * 0.38, lineHeight: size * 0.5 };
  return (
    <View aria-hidden style={[styles.avatar, circleStyle, style]}>
      {initials ? (
        <Text variant="button" color="onPrimary" allowFontScaling={false} numberOfLines={1} style={fontStyle}>
          {initials}
        </Text>
      ) : (
        <Icon name="account" size={size * 0.55} color="onPrimary" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.round },
});
