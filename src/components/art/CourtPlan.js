import { StyleSheet, View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { COURTS, SPORT_COLORS, SPORTS } from '@courtfolk/functions/domain';

import { useTheme } from '../../theme/ThemeProvider';

const NET_OVERHANG = 3;
// Players stand on a court, but behind the ends of a table.
const TABLE_MARGINS = { horizontal: { x: 90, y: 14 }, vertical: { x: 55, y: 12 } };
const COURT_MARGINS = { horizontal: { x: 4, y: 4 }, vertical: { x: 6, y: 6 } };

/** A court seen from above, stretched to fill its parent. `orientation` is 'horizontal' or 'vertical'. */
export function CourtPlan({ sport, orientation }) {
  const { colors } = useTheme();
  const { halfWidth, hasNet, lines } = COURTS[sport];
  const margins = (SPORTS[sport].courtNoun === 'table' ? TABLE_MARGINS : COURT_MARGINS)[orientation];
  const isVertical = orientation === 'vertical';
  const halfExtents = [100 + margins.x, halfWidth + margins.y];
  const [x, y] = isVertical ? halfExtents.reverse() : halfExtents;
  const netHalfLength = halfWidth + NET_OVERHANG;
  const lineProps = { stroke: colors.onSport, strokeWidth: 1.5, vectorEffect: 'non-scaling-stroke' };
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox={`${-x} ${-y} ${2 * x} ${2 * y}`} preserveAspectRatio="none">
        <G transform={`rotate(${isVertical ? -90 : 0})`}>
          <Rect
            x={-100}
            y={-halfWidth}
            width={200}
            height={2 * halfWidth}
            fill={SPORT_COLORS[sport].court}
            strokeOpacity={0.6}
            {...lineProps}
          />
          <Path d={lines} fill="none" strokeOpacity={0.45} {...lineProps} />
          {hasNet && <Path d={`M0 ${-netHalfLength}V${netHalfLength}`} {...lineProps} strokeWidth={3} />}
        </G>
      </Svg>
    </View>
  );
}
