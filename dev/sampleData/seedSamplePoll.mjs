import { DAY_MS, getLocalDate, HOUR_MS } from '../../functions/domain/index.js';
import { convertToLocalDateTime } from '../../functions/src/sessions/timeZoneConversion.js';
import { runAtTime } from './pastRequests.mjs';

const DAY_OFFSETS = [8, 9, 10];
const DAY_INDEXES_BY_USER_KEY = { priya: [1, 2], sofia: [0, 2], grace: [2], theo: [] };

/** Has Ben ask the group, which must be Sunday Doubles, for a day. */
export function seedSamplePoll({ groupId, venueIds }, { userIds, currentTime, timeZone }) {
  const localDates = DAY_OFFSETS.map(offset =>
    getLocalDate(convertToLocalDateTime(currentTime + offset * DAY_MS, timeZone)),
  );
  return runAtTime(currentTime - 4 * HOUR_MS, async backend => {
    const { pollId } = await backend.callCreateFunction('createPoll', userIds.ben, {
      groupId,
      venueId: venueIds.victoriaPark,
      localDates,
      localStartTime: '18:30',
      capacity: 4,
      minPlayerCount: 4,
      shouldCreateProposerRsvp: true,
    });
    for (const [userKey, indexes] of Object.entries(DAY_INDEXES_BY_USER_KEY)) {
      await backend.callFunction('setPollVote', userIds[userKey], {
        pollId,
        localDates: indexes.map(index => localDates[index]),
      });
    }
  });
}
