import { useEffect } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { ANIMATION_DURATION_MS, SPACING } from '../theme/metrics';
import { createStylesHook } from '../theme/ThemeProvider';
import { forceLeftToRight } from '../utils/text';
import { Banner } from './Banner';
import { Card } from './Card';
import { IconTile } from './IconTile';
import { ListRow } from './ListRow';
import { hideToast, removeAllToasts } from './toasts';

// Clears a tab bar, and a footer with two buttons.
const BOTTOM_OFFSET = 136;
const SLIDE_ANIMATION = { type: 'timing', duration: ANIMATION_DURATION_MS };
const NO_ANIMATION = { type: 'timing', duration: 0 };

/** Returns 0 while the keyboard is closed. */
function useKeyboardHeight() {
  return useKeyboardState(keyboard => (keyboard.isVisible ? keyboard.height : 0));
}

function hideAndRun(callback) {
  hideToast();
  callback();
}

function MessageToast({ icon, message, onRetry }) {
  const styles = useStyles();
  const action = onRetry && { label: 'Retry', onPress: () => hideAndRun(onRetry) };
  return (
    <Banner role="alert" tone="inverse" icon={icon} message={message} action={action} style={styles.toast} />
  );
}

function CardToast({ icon, tone, title, subtitle, onPress }) {
  const styles = useStyles();
  return (
    <Card role="alert" style={[styles.toast, styles.card]}>
      <ListRow
        leading={<IconTile icon={icon} tone={tone} />}
        title={forceLeftToRight(title)}
        subtitle={subtitle}
        hasChevron
        onPress={() => hideAndRun(onPress)}
      />
    </Card>
  );
}

// The library only moves a hidden toast off-screen, where a screen reader would still reach it.
const TOAST_RENDERERS = {
  message: ({ isVisible, props }) => isVisible && <MessageToast {...props} />,
  card: ({ isVisible, props }) => isVisible && <CardToast {...props} />,
};

/** Displays what the functions in toasts.js show. */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const isMotionReduced = useReducedMotion();
  useEffect(() => removeAllToasts, []);

  return (
    <Toast
      type="message"
      position="bottom"
      config={TOAST_RENDERERS}
      animationConfig={isMotionReduced ? NO_ANIMATION : SLIDE_ANIMATION}
      topOffset={insets.top + SPACING.xs}
      // The library's own keyboard avoidance works only on iOS.
      avoidKeyboard={false}
      bottomOffset={Math.max(insets.bottom, keyboardHeight) + BOTTOM_OFFSET}
    />
  );
}

const useStyles = createStylesHook(colors => ({
  toast: { alignSelf: 'stretch', marginHorizontal: SPACING.md, boxShadow: `0 6px 16px ${colors.shadow}` },
  card: { paddingVertical: 0 },
}));
