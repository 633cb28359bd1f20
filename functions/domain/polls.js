// `poll.days` holds `{ localDate, startTime, userIds }` in date order, with `startTime` in epoch ms and the
// `userIds` in the order they voted. `poll.voterIds` also lists the members for whom no day works.

export function isPollOpen(poll, currentTime) {
  return poll.status === 'open' && currentTime < poll.endAt;
}

export function isPollDayAvailable(day, currentTime) {
  return currentTime < day.startTime;
}

export function getPollDayStart(poll, day) {
  return `${day.localDate}T${poll.localStartTime}`;
}

export function hasEnoughVotes(poll, day) {
  return poll.minPlayerCount !== null && day.userIds.length >= poll.minPlayerCount;
}

/** Returns the dates that the user ticked, or null without a vote. */
export function getPollVote(poll, userId) {
  const tickedDays = poll.days.filter(({ userIds }) => userIds.includes(userId));
  return poll.voterIds.includes(userId) ? tickedDays.map(({ localDate }) => localDate) : null;
}

function setListed(userIds, userId, isListed) {
  return isListed ? [...new Set([...userIds, userId])] : userIds.filter(id => id !== userId);
}

/** Returns `{ days, voterIds }` after the vote. A day that stays ticked keeps its position. Null removes the vote. */
export function applyPollVote(poll, userId, localDates) {
  return {
    days: poll.days.map(day => ({
      ...day,
      userIds: setListed(day.userIds, userId, localDates?.includes(day.localDate)),
    })),
    voterIds: setListed(poll.voterIds, userId, localDates !== null),
  };
}
