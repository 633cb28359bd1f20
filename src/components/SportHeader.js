import { useNavigation } from '@react-navigation/native';
import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPORT_COLORS } from '@courtfolk/functions/domain';

import { RADII, SPACING } from '../theme/metrics';
import { FadeOverlay } from './art/FadeOverlay';
import { CollapsingHeaderContext } from './CollapsingHeaderProvider';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { BarTitle, HeaderCourt } from './sportHeaderParts';
import { Stack } from './Stack';

// Fractions of the collapse. They do not overlap, because scrolling can stop anywhere.
const EXPANDED_FADE_RANGE = [0.25, 0.5];
const COMPACT_FADE_RANGE = [0.5, 0.7];

function Backdrop({ sport, offset, progress }) {
  const backgroundColor = SPORT_COLORS[sport].background;
  const backdropStyle = useAnimatedStyle(() => {
    const radius = RADII.sheet * (1 - progress.get());
    return {
      borderBottomLeftRadius: radius,
      borderBottomRightRadius: radius,
      transform: [{ translateY: -offset.get() }],
    };
  });
  // Cancels the backdrop's translation, so the court stays still.
  const courtStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, styles.clippedLayer, { backgroundColor }, backdropStyle]}>
      <Animated.View style={courtStyle}>
        <HeaderCourt sport={sport} />
      </Animated.View>
      <FadeOverlay color={backgroundColor} direction="right" solidFraction={0.35} />
    </Animated.View>
  );
}

function CompactTitle({ title, subtitle, progress }) {
  const fadeStyle = useAnimatedStyle(() => {
    const opacity = interpolate(progress.get(), COMPACT_FADE_RANGE, [0, 1], 'clamp');
    // `display` keeps a screen reader from reading the title twice.
    return { opacity, display: opacity > 0 ? 'flex' : 'none' };
  });
  return (
    <Animated.View testID="compact-title" style={[styles.compactTitle, fadeStyle]}>
      <BarTitle title={title} subtitle={subtitle} />
    </Animated.View>
  );
}

/**
 * A header in the colour of `sport`. It collapses to its top bar as the SectionList or ScreenBody after it scrolls.
 * Wrap both in a CollapsingHeaderProvider, and render nothing between them: the header overlaps that view.
 *
 * - `actions`: IconButtons at the end of the bar.
 * - `badges`: Pills beside the back button while expanded. They must fit on one line.
 * - `children`: the large title and its details, shown while expanded. They receive no touches.
 * - `compactTitle`, `compactSubtitle`: one line each, shown in the bar while collapsed.
 */
export function SportHeader({ sport, actions, badges, compactTitle, compactSubtitle, children }) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const {
    collapseOffset: offset,
    collapsibleHeight,
    setCollapsibleHeight,
  } = useContext(CollapsingHeaderContext);
  const progress = useDerivedValue(() =>
    collapsibleHeight > 0 ? Math.min(offset.get() / collapsibleHeight, 1) : 0,
  );
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: -offset.get() }] }));
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), EXPANDED_FADE_RANGE, [1, 0], 'clamp'),
  }));

  return (
    <View style={[styles.header, { marginBottom: -collapsibleHeight }]}>
      <Backdrop sport={sport} offset={offset} progress={progress} />
      <Row style={[styles.bar, { paddingTop: insets.top + SPACING.xs }]}>
        <IconButton icon="chevron-left" label="Back" variant="onSport" onPress={() => navigation.goBack()} />
        <View style={styles.barCenter}>
          <Animated.View style={[styles.badges, fadeStyle]}>{badges}</Animated.View>
          <CompactTitle title={compactTitle} subtitle={compactSubtitle} progress={progress} />
        </View>
        {actions}
      </Row>
      <View
        style={styles.clippedLayer}
        onLayout={event => setCollapsibleHeight(event.nativeEvent.layout.height)}
      >
        <Animated.View style={[slideStyle, fadeStyle]}>
          <Stack gap="xxs" style={styles.content}>
            {children}
          </Stack>
        </Animated.View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Touches below the bar reach the scroll view under the header.
  header: { zIndex: 1, pointerEvents: 'box-none' },
  clippedLayer: { overflow: 'hidden', pointerEvents: 'none' },
  bar: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.sm },
  barCenter: { flex: 1, alignSelf: 'stretch', justifyContent: 'center' },
  badges: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  compactTitle: { position: 'absolute', left: SPACING.xxs, right: 0 },
  content: {
    minHeight: 88,
    justifyContent: 'flex-end',
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.lg,
  },
});
