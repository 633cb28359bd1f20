import { createContext, useContext } from 'react';

export const GroupContext = createContext(null);

/** Returns `{ group, membership, isAdmin }` on a screen inside GroupGate. */
export function useGroup() {
  return useContext(GroupContext);
}
