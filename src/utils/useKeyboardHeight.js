import { useKeyboardState } from 'react-native-keyboard-controller';

/** Returns 0 while the keyboard is closed. */
export function useKeyboardHeight() {
  return useKeyboardState(keyboard => (keyboard.isVisible ? keyboard.height : 0));
}
