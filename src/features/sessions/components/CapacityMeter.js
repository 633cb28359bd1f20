import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { Row } from '../../../components/Row';
import { ANIMATION_DURATION_MS, RADII } from '../../../theme/metrics';
import { createStylesHook } from '../../../theme/ThemeProvider';

const MAX_SEGMENT_COUNT = 16;

function Segment({ fillFraction }) {
  const styles = useStyles();
  const fillStyle = useAnimatedStyle(() => ({
    transform: [{ scaleX: withTiming(fillFraction, { duration: ANIMATION_DURATION_MS }) }],
  }));
  return (
    <View style={styles.segment}>
      <Animated.View style={[styles.fill, fillStyle]} />
    </View>
  );
}

/** One segment per spot, or one bar above MAX_SEGMENT_COUNT. Renders nothing without a capacity. */
export function CapacityMeter({ session: { capacity, counts } }) {
  if (capacity === null) {
    return null;
  }
  const fillFractions =
    capacity > MAX_SEGMENT_COUNT
      ? [counts.in / capacity]
      : Array.from({ length: capacity }, (value, index) => (index < counts.in ? 1 : 0));
  return (
    <Row aria-hidden gap="xxs" testID="capacity-meter">
      {fillFractions.map((fillFraction, index) => (
        <Segment key={index} fillFraction={fillFraction} />
      ))}
    </Row>
  );
}

const useStyles = createStylesHook(colors => ({
  segment: {
    flex: 1,
    height: 6,
    borderRadius: RADII.round,
    overflow: 'hidden',
    backgroundColor: colors.border,
  },
  fill: { flex: 1, transformOrigin: 'left', backgroundColor: colors.success },
}));
