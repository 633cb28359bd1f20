import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

/** Covers its parent with `color`, opaque up to `solidFraction` and then fading 'right' or 'down'. */
export function FadeOverlay({ color, direction, solidFraction = 0 }) {
  const gradientId = useId();
  const isHorizontal = direction === 'right';
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={isHorizontal ? 1 : 0} y2={isHorizontal ? 0 : 1}>
            <Stop offset={solidFraction} stopColor={color} stopOpacity={1} />
            <Stop offset={1} stopColor={color} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width={1} height={1} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
