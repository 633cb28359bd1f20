import { createSlice } from '@reduxjs/toolkit';

const termsSlice = createSlice({
  name: 'terms',
  initialState: null,
  reducers: {
    termsReceived: (state, { payload: terms }) => terms,
  },
});

export const { termsReceived } = termsSlice.actions;
export const termsReducer = termsSlice.reducer;

export const selectTerms = state => state.cache.terms;
