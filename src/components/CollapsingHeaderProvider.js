import { createContext, useMemo, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';

/**
 * `collapsibleHeight` is the height that the SportHeader can lose, and `collapseOffset` is a shared value with
 * the part of it that is lost now. The context is null outside a CollapsingHeaderProvider.
 */
export const CollapsingHeaderContext = createContext(null);

/** Makes the SportHeader among `children` collapse as their focused SectionList or ScreenBody scrolls. */
export function CollapsingHeaderProvider({ children }) {
  const collapseOffset = useSharedValue(0);
  const [collapsibleHeight, setCollapsibleHeight] = useState(0);
  const header = useMemo(
    () => ({ collapseOffset, collapsibleHeight, setCollapsibleHeight }),
    [collapseOffset, collapsibleHeight],
  );
  return <CollapsingHeaderContext value={header}>{children}</CollapsingHeaderContext>;
}
