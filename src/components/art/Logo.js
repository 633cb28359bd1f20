import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { useTheme } from '../../theme/ThemeProvider';

export function Logo({ size }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 64 64">
        <Rect width={64} height={64} rx={16} fill={colors.primary} />
        <Path
          d="M42.3 19.7A16 16 0 1 0 42.3 44.3"
          fill="none"
          stroke={colors.onPrimary}
          strokeWidth={8}
          strokeLinecap="round"
        />
        <Circle cx={46} cy={32} r={5} fill={colors.onPrimary} />
      </Svg>
    </View>
  );
}
