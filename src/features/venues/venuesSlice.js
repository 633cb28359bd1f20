import { createGroupListSlice } from '../groups/createGroupListSlice';

const venuesSlice = createGroupListSlice('venues');

export const venuesReceived = venuesSlice.actions.listReceived;
export const venuesReducer = venuesSlice.reducer;

/** Returns undefined until loaded. */
export const selectVenues = (state, groupId) => state.cache.venues[groupId];
