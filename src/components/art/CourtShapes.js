import { G, Path, Rect } from 'react-native-svg';

import { COURTS, SPORT_COLORS } from '@courtfolk/functions/domain';

import { useTheme } from '../../theme/ThemeProvider';

/** The surface, lines and net of a court, for an Svg. The `…Props` style the strokes of each. */
export function CourtShapes({ sport, netOverhang, outlineProps, lineProps, netProps }) {
  const { colors } = useTheme();
  const { halfWidth, hasNet, lines } = COURTS[sport];
  const netHalfLength = halfWidth + netOverhang;
  return (
    <G stroke={colors.onSport}>
      <Rect
        x={-100}
        y={-halfWidth}
        width={200}
        height={2 * halfWidth}
        fill={SPORT_COLORS[sport].court}
        {...outlineProps}
      />
      <Path d={lines} fill="none" {...lineProps} />
      {hasNet && <Path d={`M0 ${-netHalfLength}V${netHalfLength}`} {...netProps} />}
    </G>
  );
}
