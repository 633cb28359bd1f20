import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { COURTS, SPORT_COLORS } from '@courtfolk/functions/domain';

import { RADII } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';

const VIEW_BOX_WIDTH = 220;
const VIEW_BOX_HEIGHT = 150;
const NET_OVERHANG = 7;

export function CourtArt({ sport, width, hasBall = true, style }) {
  const { colors } = useTheme();
  const { halfWidth, hasNet, lines } = COURTS[sport];
  const netHalfLength = halfWidth + NET_OVERHANG;
  return (
    <View aria-hidden style={[styles.court, style]}>
      <Svg
        width={width}
        height={(width * VIEW_BOX_HEIGHT) / VIEW_BOX_WIDTH}
        viewBox={`${-VIEW_BOX_WIDTH / 2} ${-VIEW_BOX_HEIGHT / 2} ${VIEW_BOX_WIDTH} ${VIEW_BOX_HEIGHT}`}
      >
        <G stroke={colors.onSport} strokeWidth={1.6}>
          <Rect
            x={-100}
            y={-halfWidth}
            width={200}
            height={2 * halfWidth}
            fill={SPORT_COLORS[sport].court}
            strokeOpacity={0.8}
          />
          <Path d={lines} fill="none" strokeOpacity={0.7} />
          {hasNet && (
            <Path d={`M0 ${-netHalfLength}V${netHalfLength}`} strokeWidth={3.2} strokeLinecap="round" />
          )}
        </G>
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
