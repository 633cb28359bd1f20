import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { SPORT_COLORS } from '@courtfolk/functions/domain';

import { RADII } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { CourtShapes } from './CourtShapes';

const VIEW_BOX_WIDTH = 220;
const VIEW_BOX_HEIGHT = 150;
const SHAPE_PROPS = {
  netOverhang: 7,
  outlineProps: { strokeWidth: 1.6, strokeOpacity: 0.8 },
  lineProps: { strokeWidth: 1.6, strokeOpacity: 0.7 },
  netProps: { strokeWidth: 3.2, strokeLinecap: 'round' },
};

export function CourtArt({ sport, width, hasBall = true, style }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.court, style]}>
      <Svg
        width={width}
        height={(width * VIEW_BOX_HEIGHT) / VIEW_BOX_WIDTH}
        viewBox={`${-VIEW_BOX_WIDTH / 2} ${-VIEW_BOX_HEIGHT / 2} ${VIEW_BOX_WIDTH} ${VIEW_BOX_HEIGHT}`}
      >
        <CourtShapes sport={sport} {...SHAPE_PROPS} />
        {hasBall && <Circle cx={-42} cy={17} r={6} fill={colors.primary} />}
      </Svg>
    </View>
  );
}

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
  court: { transform: [{ rotate: '-24deg' }], pointerEvents: 'none' },
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.sportCard },
});
