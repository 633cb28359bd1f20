import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

const SUCCESS_DURATION_MS = 4000;
const ATTENTION_DURATION_MS = 7000;

// One toast is visible at a time. A new one replaces it, unless it `isProtected`, in which case it waits.
let visibleToast = null;
let queuedToasts = [];

function showNextToast() {
  visibleToast = null;
  if (queuedToasts.length > 0) {
    displayToast(queuedToasts.shift());
  }
}

function displayToast(toast) {
  if (visibleToast?.isProtected) {
    queuedToasts.push(toast);
    return;
  }
  const { type = 'message', position = 'bottom', visibilityTime = ATTENTION_DURATION_MS, props } = toast;
  visibleToast = toast;
  AccessibilityInfo.announceForAccessibility(props.message ?? props.title);
  Toast.show({ type, position, visibilityTime, props, onHide: showNextToast });
}

export function showToast(message) {
  displayToast({ visibilityTime: SUCCESS_DURATION_MS, props: { message, icon: 'check-circle-outline' } });
}

/** Offers Retry when `onRetry` is given. */
export function showErrorToast(message, onRetry) {
  displayToast({ props: { message, icon: 'alert-circle-outline', onRetry } });
}

/** An error toast that no other toast replaces, for a failure that nothing else reports. */
export function showProtectedErrorToast(message) {
  displayToast({ isProtected: true, props: { message, icon: 'alert-circle-outline' } });
}

/** Shows a tappable card at the top of the screen. `card` is `{ icon, tone, title, subtitle, onPress }`. */
export function showCardToast(card) {
  displayToast({ type: 'card', position: 'top', props: card });
}

export function hideToast() {
  Toast.hide();
}

/** Call it when the request that a Retry would repeat is edited or abandoned. */
export function removeRetryToasts() {
  queuedToasts = queuedToasts.filter(toast => !toast.props.onRetry);
  if (visibleToast?.props.onRetry) {
    hideToast();
  }
}

export function removeAllToasts() {
  queuedToasts = [];
  visibleToast = null;
  hideToast();
}
