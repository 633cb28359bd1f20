import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { SPORT_COLORS } from '../../theme/colors';
import { RADII } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';

const VIEW_BOX_WIDTH = 220;
const VIEW_BOX_HEIGHT = 150;
const NET_OVERHANG = 7;

/** Each court to scale, 200 units long and centred on the origin. */
const COURTS = {
  tennis: {
    halfWidth: 46.2,
    hasNet: true,
    lines: 'M-100 -34.7H100M-100 34.7H100M-53.8 -34.7V34.7M53.8 -34.7V34.7M-53.8 0H53.8',
  },
  pickleball: {
    halfWidth: 45.5,
    hasNet: true,
    lines: 'M-31.8 -45.5V45.5M31.8 -45.5V45.5M-100 0H-31.8M31.8 0H100',
  },
  badminton: {
    halfWidth: 45.5,
    hasNet: true,
    lines:
      'M-100 -38.7H100M-100 38.7H100M-88.7 -45.5V45.5M88.7 -45.5V45.5' +
      'M-29.6 -45.5V45.5M29.6 -45.5V45.5M-100 0H-29.6M29.6 0H100',
  },
  tableTennis: { halfWidth: 55.7, hasNet: true, lines: 'M-100 0H100' },
  squash: {
    halfWidth: 65.6,
    hasNet: false,
    lines: 'M-12.6 -65.6V65.6M-100 0H-12.6M-45.4 -65.6V-32.8H-12.6M-45.4 65.6V32.8H-12.6',
  },
};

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
