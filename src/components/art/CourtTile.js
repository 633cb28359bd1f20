import { StyleSheet, View } from 'react-native';

import { SPORT_COLORS } from '../../theme/colors';
import { RADII } from '../../theme/metrics';
import { CourtArt } from './CourtArt';

/** A whole court on a rounded tile of its sport's colour. */
export function CourtTile({ sport, width = 168, style }) {
  const tileStyle = { width, height: width * 0.75, backgroundColor: SPORT_COLORS[sport].background };
  return (
    <View style={[styles.tile, tileStyle, style]}>
      <CourtArt sport={sport} width={width * 0.7} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.sportCard },
});
