import { StyleSheet, View } from 'react-native';
import Svg, { G } from 'react-native-svg';

import { COURTS, SPORTS } from '@courtfolk/functions/domain';

import { CourtShapes } from './CourtShapes';

const STROKE_PROPS = { strokeWidth: 1.5, vectorEffect: 'non-scaling-stroke' };
const SHAPE_PROPS = {
  netOverhang: 3,
  outlineProps: { ...STROKE_PROPS, strokeOpacity: 0.6 },
  lineProps: { ...STROKE_PROPS, strokeOpacity: 0.45 },
  netProps: { ...STROKE_PROPS, strokeWidth: 3 },
};
// Players stand on a court, but behind the ends of a table.
const TABLE_MARGINS = { horizontal: { x: 90, y: 14 }, vertical: { x: 55, y: 12 } };
const COURT_MARGINS = { horizontal: { x: 4, y: 4 }, vertical: { x: 6, y: 6 } };

/** A court seen from above, stretched to fill its parent. `orientation` is 'horizontal' or 'vertical'. */
export function CourtPlan({ sport, orientation }) {
  const { halfWidth } = COURTS[sport];
  const margins = (SPORTS[sport].courtNoun === 'table' ? TABLE_MARGINS : COURT_MARGINS)[orientation];
  const isVertical = orientation === 'vertical';
  const halfExtents = [100 + margins.x, halfWidth + margins.y];
  const [x, y] = isVertical ? halfExtents.reverse() : halfExtents;
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox={`${-x} ${-y} ${2 * x} ${2 * y}`} preserveAspectRatio="none">
        <G transform={`rotate(${isVertical ? -90 : 0})`}>
          <CourtShapes sport={sport} {...SHAPE_PROPS} />
        </G>
      </Svg>
    </View>
  );
}
