import { createSelector } from '@reduxjs/toolkit';

import { isPollOpen } from '@courtfolk/functions/domain';

import { createGroupListSlice } from '../groups/createGroupListSlice';

const NO_POLLS = [];

const pollsSlice = createGroupListSlice('polls');

export const openPollsReceived = pollsSlice.actions.listReceived;
export const pollsReducer = pollsSlice.reducer;

const selectAllPolls = createSelector(
  state => state.cache.polls,
  pollsByGroupId => Object.values(pollsByGroupId).flat(),
);

/** Returns the open polls of `groupId`, or else of all groups. Compare results with shallowEqual. */
export function selectOpenPolls(state, currentTime, groupId) {
  const polls = groupId ? (state.cache.polls[groupId] ?? NO_POLLS) : selectAllPolls(state);
  return polls.filter(poll => isPollOpen(poll, currentTime));
}

/** Returns undefined unless the poll was open in the latest result. */
export const selectCachedPoll = (state, pollId) => selectAllPolls(state).find(({ id }) => id === pollId);
