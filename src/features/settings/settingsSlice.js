import { createSlice } from '@reduxjs/toolkit';

export const APPEARANCE_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

const settingsSlice = createSlice({
  name: 'settings',
  initialState: { appearance: 'system' },
  reducers: {
    appearanceChanged: (state, { payload: appearance }) => ({ appearance }),
  },
});

export const { appearanceChanged } = settingsSlice.actions;
export const settingsReducer = settingsSlice.reducer;

export const selectAppearance = state => state.device.settings.appearance;
