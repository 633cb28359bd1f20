import { createSlice } from '@reduxjs/toolkit';

import { accountChanged } from '../../sharedActions';

export const SCHEDULE_PAGE_DAY_COUNT = 14;

/** How many days Schedule lists, including today. */
const scheduleDayCountSlice = createSlice({
  name: 'scheduleDayCount',
  initialState: SCHEDULE_PAGE_DAY_COUNT,
  reducers: {
    scheduleDayCountChanged: (state, { payload: dayCount }) => dayCount,
  },
  extraReducers: builder => {
    builder.addCase(accountChanged, () => SCHEDULE_PAGE_DAY_COUNT);
  },
});

export const { scheduleDayCountChanged } = scheduleDayCountSlice.actions;
export const scheduleDayCountReducer = scheduleDayCountSlice.reducer;

export const selectScheduleDayCount = state => state.scheduleDayCount;
