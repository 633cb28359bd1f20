import { createSlice, nanoid } from '@reduxjs/toolkit';

import { accountChanged } from '../../sharedActions';

/** The rejections of requestSignInCode after which an earlier code can still be valid. */
export const CODE_LIMIT_ERROR_CODES = ['sign-in-code-cooldown', 'sign-in-code-email-limit'];

/**
 * Returns the params of the code screen. `limitErrorCode` is null if a code was sent. The server accepts a
 * used code again only with the same `verifyRequestId`, which a retry after a failed sign-in depends on.
 */
export function createPendingSignIn(email, limitErrorCode = null) {
  return { email, limitErrorCode, requestedAt: Date.now(), verifyRequestId: nanoid() };
}

// Stored, because the system can close the app while the user reads the email.
const pendingSignInSlice = createSlice({
  name: 'pendingSignIn',
  initialState: null,
  reducers: {
    pendingSignInChanged: (state, { payload: pendingSignIn }) => pendingSignIn,
  },
  extraReducers: builder => {
    builder.addCase(accountChanged, () => null);
  },
});

export const { pendingSignInChanged } = pendingSignInSlice.actions;
export const pendingSignInReducer = pendingSignInSlice.reducer;

export const selectPendingSignIn = state => state.device.pendingSignIn;
