import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  FadeIn,
  SlideInDown,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { ANIMATION_DURATION_MS, RADII, SIZES, SPACING } from '../theme/metrics';
import { createStylesHook } from '../theme/ThemeProvider';
import { Heading } from './Heading';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Row } from './Row';
import { Stack } from './Stack';

const CLOSE_DISTANCE = 80;

/** Returns a pan gesture that calls `onClose` after a drag of CLOSE_DISTANCE, and the style that follows it. */
function useDragToClose(onClose) {
  const dragDistance = useSharedValue(0);
  const gesture = usePanGesture({
    onUpdate: ({ translationY }) => {
      'worklet';
      dragDistance.set(Math.max(translationY, 0));
    },
    onDeactivate: ({ canceled }) => {
      'worklet';
      if (!canceled && dragDistance.get() > CLOSE_DISTANCE) {
        scheduleOnRN(onClose);
      }
      dragDistance.set(withTiming(0, { duration: ANIMATION_DURATION_MS }));
    },
  });
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragDistance.get() }] }));
  return { gesture, dragStyle };
}

function Panel({ title, subtitle, onClose, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { gesture, dragStyle } = useDragToClose(onClose);
  return (
    <Animated.View style={[styles.panel, dragStyle]}>
      {/* Only the handle is draggable, because a drag on the content must turn a picker wheel. */}
      <GestureDetector gesture={gesture}>
        <View testID="sheetHandle" collapsable={false} style={styles.handle}>
          <View style={styles.handleBar} />
        </View>
      </GestureDetector>
      <ScrollView alwaysBounceVertical={false} style={styles.scrollView}>
        <Stack gap="md" style={[styles.content, { paddingBottom: insets.bottom + SPACING.md }]}>
          <Row style={styles.header}>
            <Heading variant="title" title={title} subtitle={subtitle} isFlexible style={styles.heading} />
            <IconButton icon="close" label="Close" onPress={onClose} />
          </Row>
          {children}
        </Stack>
      </ScrollView>
    </Animated.View>
  );
}

/**
 * A bottom sheet as tall as its content. Mount it to open it, and unmount it in `onClose`.
 * Flexbox alone positions it. @gorhom/bottom-sheet starts off-screen and depends on an animated reaction, which
 * Android can miss: https://github.com/gorhom/react-native-bottom-sheet/issues/2721
 */
export function Sheet(panelProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Overlay label={panelProps.title} onClose={panelProps.onClose}>
      <View style={[styles.container, { paddingTop: insets.top }]}>
        <Animated.View entering={FadeIn.duration(ANIMATION_DURATION_MS)} style={StyleSheet.absoluteFill}>
          <Pressable accessible={false} tabIndex={-1} onPress={panelProps.onClose} style={styles.backdrop} />
        </Animated.View>
        <Animated.View entering={SlideInDown.duration(ANIMATION_DURATION_MS)} style={styles.slide}>
          <Panel {...panelProps} />
        </Animated.View>
      </View>
    </Overlay>
  );
}

const useStyles = createStylesHook(colors => ({
  container: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden' },
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  slide: { flexShrink: 1 },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.surface,
  },
  handle: { alignItems: 'center', paddingVertical: SPACING.sm },
  handleBar: { width: 40, height: 4, borderRadius: RADII.round, backgroundColor: colors.border },
  scrollView: { flexGrow: 0 },
  header: { alignItems: 'flex-start' },
  heading: { minHeight: SIZES.touchTarget, justifyContent: 'center' },
  content: { paddingHorizontal: SPACING.lg },
}));
