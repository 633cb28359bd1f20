import { getPollDayStart } from '@courtfolk/functions/domain';

import { formatLocalDateTime } from '../../utils/dateFormats';
import { formatNonLocalTimeZone, joinDetails } from '../sessions/sessionFormats';

export function formatPollDay(poll, day, formatName = 'date') {
  return formatLocalDateTime(getPollDayStart(poll, day), formatName);
}

/** Returns "6:30 PM", with the court's zone on a phone in another. */
export function formatPollTime(poll) {
  const [day] = poll.days;
  const start = {
    startAt: day.startTime,
    localStartDateTime: getPollDayStart(poll, day),
    timeZone: poll.timeZone,
  };
  return joinDetails(formatPollDay(poll, day, 'time'), formatNonLocalTimeZone(start));
}

/** Says what picking `day` does to its voters. */
export function formatPickOutcome({ capacity }, { userIds: { length: voterCount } }) {
  if (voterCount === 0) {
    return 'Nobody has ticked this day yet.';
  }
  if (voterCount === 1) {
    return 'Only 1 can play so far.';
  }
  return capacity !== null && voterCount > capacity
    ? `The first ${capacity} who ticked it will be In, and ${voterCount - capacity} will wait.`
    : `The ${voterCount} who can play will be In.`;
}
