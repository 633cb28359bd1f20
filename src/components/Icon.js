import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Rect } from 'react-native-svg';

import { useTheme } from '../theme/ThemeProvider';

function PickleballIcon({ size, color }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" fill={color}>
      <G transform="rotate(45 12 12)">
        <Rect x={6.4} y={0} width={11.2} height={15} rx={4.4} />
        <Rect x={10.6} y={14} width={2.8} height={9.5} rx={1.2} />
      </G>
      <Circle cx={19} cy={19.5} r={2.8} />
    </Svg>
  );
}

function UnmemoizedIcon({ name, size = 20, color = 'text' }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      {name === 'pickleball' ? (
        <PickleballIcon size={size} color={colors[color]} />
      ) : (
        <MaterialDesignIcons name={name} size={size} color={colors[color]} />
      )}
    </View>
  );
}

/** A decorative Material Design icon, or 'pickleball', which that set lacks. */
export const Icon = memo(UnmemoizedIcon);
