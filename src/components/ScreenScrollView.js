import { useIsFocused } from '@react-navigation/native';
import { useContext, useEffect, useImperativeHandle } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import {
  clamp,
  useAnimatedReaction,
  useAnimatedRef,
  useScrollOffset,
  withTiming,
} from 'react-native-reanimated';

import { ANIMATION_DURATION_MS } from '../theme/metrics';
import { CollapsingHeaderContext } from './CollapsingHeaderProvider';

/** The header overlaps this view's top padding, so collapsing it changes no layout and cannot move the content. */
function HeaderLinkedScrollView({ ref, contentContainerStyle, ...scrollViewProps }) {
  const { collapseOffset, collapsibleHeight } = useContext(CollapsingHeaderContext);
  const isFocused = useIsFocused();
  const scrollViewRef = useAnimatedRef();
  const scrollOffset = useScrollOffset(scrollViewRef);
  useImperativeHandle(ref, () => scrollViewRef.current, [scrollViewRef]);

  useAnimatedReaction(
    () => scrollOffset.get(),
    (offset, previousOffset) => {
      if (isFocused && previousOffset !== null && offset !== previousOffset) {
        collapseOffset.set(clamp(offset, 0, collapsibleHeight));
      }
    },
  );

  // Each tab has its own scroll offset. `withTiming` skips the transition when motion is reduced.
  useEffect(() => {
    if (isFocused) {
      const targetOffset = clamp(scrollOffset.get(), 0, collapsibleHeight);
      collapseOffset.set(withTiming(targetOffset, { duration: ANIMATION_DURATION_MS }));
    }
  }, [isFocused, scrollOffset, collapseOffset, collapsibleHeight]);

  const { paddingTop = 0 } = StyleSheet.flatten(contentContainerStyle);
  return (
    <KeyboardAwareScrollView
      {...scrollViewProps}
      ref={scrollViewRef}
      contentContainerStyle={[contentContainerStyle, { paddingTop: paddingTop + collapsibleHeight }]}
      scrollIndicatorInsets={{ top: collapsibleHeight }}
    />
  );
}

/** A KeyboardAwareScrollView that collapses the SportHeader of its CollapsingHeaderProvider, if it has one. */
export function ScreenScrollView(scrollViewProps) {
  const ScrollView = useContext(CollapsingHeaderContext) ? HeaderLinkedScrollView : KeyboardAwareScrollView;
  return <ScrollView {...scrollViewProps} />;
}
