import { createContext, useContext, useRef } from 'react';

/** ScreenBody's `view => void`, which scrolls a descendant clear of the header, the footer and the keyboard. */
export const RevealContext = createContext(null);

/** Returns a `ref` for a view, and `revealView`, which scrolls to it. Outside a ScreenBody it does nothing. */
export function useReveal() {
  const scrollToView = useContext(RevealContext);
  const ref = useRef(null);
  return { ref, revealView: () => ref.current && scrollToView?.(ref.current) };
}
