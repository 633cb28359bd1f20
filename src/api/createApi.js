import { onAuthStateChanged, signInWithCustomToken, signOut } from 'firebase/auth';
import { disableNetwork, enableNetwork } from 'firebase/firestore';

import { createFetches } from './createFetches';
import { createSubscriptions } from './createSubscriptions';
import { createCallables, createDocumentWrites } from './createWrites';

/** Returns every server operation that the app uses. Values in and out are plain JSON. */
export function createApi({ auth, firestore, functions }) {
  return {
    ...createCallables(functions),
    ...createSubscriptions(firestore),
    ...createFetches(firestore),
    ...createDocumentWrites(firestore),

    subscribeToUserId: onUserId => onAuthStateChanged(auth, user => onUserId(user?.uid ?? null)),
    signInWithToken: token => signInWithCustomToken(auth, token),
    signOut: () => signOut(auth),

    /**
     * Firestore gets no connectivity events on React Native, and would back off for up to 60 s. It runs the
     * two calls in order; awaiting the first would let a read run between them and fail.
     */
    restartConnection: () => Promise.all([disableNetwork(firestore), enableNetwork(firestore)]),
  };
}
