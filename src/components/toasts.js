import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

const SUCCESS_DURATION_MS = 4000;
const ATTENTION_DURATION_MS = 7000;

export function showToast(message) {
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({
    type: 'message',
    visibilityTime: SUCCESS_DURATION_MS,
    props: { message, icon: 'check-circle-outline' },
  });
}

/** Offers Retry when `onRetry` is given. */
export function showErrorToast(message, onRetry) {
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({
    type: 'message',
    visibilityTime: ATTENTION_DURATION_MS,
    props: { message, icon: 'alert-circle-outline', onRetry },
  });
}

/** Shows a tappable card at the top of the screen. `card` is `{ icon, tone, title, subtitle, onPress }`. */
export function showCardToast(card) {
  AccessibilityInfo.announceForAccessibility(card.title);
  Toast.show({ type: 'card', position: 'top', visibilityTime: ATTENTION_DURATION_MS, props: card });
}

export function hideToast() {
  Toast.hide();
}
