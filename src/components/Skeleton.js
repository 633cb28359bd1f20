import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { RADII, SPACING } from '../theme/metrics';
import { createStylesHook } from '../theme/ThemeProvider';
import { Card } from './Card';
import { CardList } from './CardList';
import { Row } from './Row';
import { Stack } from './Stack';

const PULSE_TIMING = { duration: 800 };
const PLACEHOLDER_KEYS = ['first', 'second', 'third'];

function Block({ width, height }) {
  const styles = useStyles();
  return <View style={[styles.block, { width, height }]} />;
}

function RowPlaceholder({ style }) {
  return (
    <Row gap="sm" style={style}>
      <Block width={48} height={48} />
      <Stack gap="xs" isFlexible>
        <Block width="65%" height={16} />
        <Block width="40%" height={12} />
      </Stack>
    </Row>
  );
}

/** A pulsing placeholder. `shape` is 'cards' (separate cards) or 'rows' (rows in one card). */
export function Skeleton({ shape }) {
  const styles = useStyles();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, PULSE_TIMING), -1, true));
  }, [opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" style={[styles.skeleton, pulseStyle]}>
      {shape === 'rows' ? (
        <CardList>
          {PLACEHOLDER_KEYS.map(key => (
            <RowPlaceholder key={key} style={styles.row} />
          ))}
        </CardList>
      ) : (
        PLACEHOLDER_KEYS.map(key => (
          <Card key={key}>
            <RowPlaceholder />
            <Block width="100%" height={6} />
            <Block width="55%" height={14} />
          </Card>
        ))
      )}
    </Animated.View>
  );
}

const useStyles = createStylesHook(colors => ({
  skeleton: { gap: SPACING.sm },
  row: { paddingVertical: SPACING.sm },
  block: { borderRadius: RADII.chip, backgroundColor: colors.surfaceMuted },
}));
