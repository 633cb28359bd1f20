import { StyleSheet, View } from 'react-native';

import { SPORT_COLORS, SPORTS } from '@courtfolk/functions/domain';

import { TONES } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';
import { Icon } from './Icon';

function Tile({ icon, size, backgroundColor, iconColor }) {
  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius: size * 0.3, backgroundColor }]}>
      <Icon name={icon} size={Math.round(size * 0.55)} color={iconColor} />
    </View>
  );
}

export function IconTile({ icon, tone = 'primary', size = 40 }) {
  const { colors } = useTheme();
  const { background, foreground } = TONES[tone];
  return <Tile icon={icon} size={size} backgroundColor={colors[background]} iconColor={foreground} />;
}

export function SportTile({ sport, size = 52 }) {
  return (
    <Tile
      icon={SPORTS[sport].icon}
      size={size}
      backgroundColor={SPORT_COLORS[sport].court}
      iconColor="onSport"
    />
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
