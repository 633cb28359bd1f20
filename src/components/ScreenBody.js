import { useRef, useState } from 'react';
import { View } from 'react-native';
import { KeyboardController, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../theme/metrics';
import { createStylesHook } from '../theme/ThemeProvider';
import { ScreenScrollView } from './ScreenScrollView';
import { Stack } from './Stack';
import { RevealContext } from './useReveal';

// Keeps a focused field's error message visible above the footer.
const FOCUSED_FIELD_MARGIN = 56;

/** Scrolling content that avoids the keyboard, and an optional `footer` that stays above it. */
export function ScreenBody({ gap = 'md', footer, contentStyle, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const [isScrolled, setIsScrolled] = useState(false);
  const scrollViewRef = useRef(null);
  const scrollOffsetRef = useRef(0);
  const isOverflowing = contentHeight > viewportHeight + SPACING.md;
  const footerInset = Math.max(insets.bottom - SPACING.sm, 0);
  const spacingStyle = { gap: SPACING[gap], paddingBottom: SPACING.md + (footer ? 0 : insets.bottom) };

  function handleScroll({ nativeEvent: { contentOffset } }) {
    scrollOffsetRef.current = contentOffset.y;
    setIsScrolled(contentOffset.y > 0);
  }

  function scrollToView(view) {
    const scrollView = scrollViewRef.current;
    const keyboardHeight = KeyboardController.isVisible() ? KeyboardController.state().height : 0;
    view.measureLayout(scrollView.getInnerViewRef(), (left, top, width, height) => {
      // For a view taller than the viewport, the bottom wins: a field's error is there.
      const minOffset = top + height + SPACING.md - (viewportHeight - keyboardHeight);
      const offset = Math.max(minOffset, Math.min(top - SPACING.sm, scrollOffsetRef.current), 0);
      if (offset !== scrollOffsetRef.current) {
        scrollView.scrollTo({ y: offset });
      }
    });
  }

  return (
    <>
      {isScrolled && <View style={styles.topDivider} />}
      <ScreenScrollView
        ref={scrollViewRef}
        bottomOffset={footerHeight + FOCUSED_FIELD_MARGIN}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={handleScroll}
        onLayout={event => setViewportHeight(event.nativeEvent.layout.height)}
        onContentSizeChange={(width, height) => setContentHeight(height)}
        contentContainerStyle={[styles.content, spacingStyle, contentStyle]}
      >
        <RevealContext value={scrollToView}>{children}</RevealContext>
      </ScreenScrollView>
      {footer && (
        <KeyboardStickyView offset={{ opened: footerInset }} style={{ paddingBottom: footerInset }}>
          <Stack
            gap="xs"
            style={[styles.footer, isOverflowing && styles.dividedFooter]}
            onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </Stack>
        </KeyboardStickyView>
      )}
    </>
  );
}

const useStyles = createStylesHook(colors => ({
  content: { flexGrow: 1, paddingHorizontal: SPACING.md, paddingTop: SPACING.sm },
  footer: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderTopWidth: 1,
    borderColor: colors.transparent,
    backgroundColor: colors.background,
  },
  // The negative margin keeps the content from moving when the divider appears.
  topDivider: { height: 1, marginTop: -1, backgroundColor: colors.border },
  dividedFooter: { borderColor: colors.border },
}));
