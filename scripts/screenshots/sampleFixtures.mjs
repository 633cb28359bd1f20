// Fixtures in the sample data. All flows share that data, so a flow that uses one must complete no write.
import { getSampleEmail } from '../../dev/sampleData/sampleUsers.mjs';
import { buildGroupDeepLink, buildSessionDeepLink } from '../../functions/domain/index.js';

const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();

/** Indexes into the result of buildSampleSessions. */
const SAMPLE_SESSIONS = {
  startingSoon: { groupKey: 'dinkDynasty', index: 0 },
  full: { groupKey: 'dinkDynasty', index: 2 },
  completed: { groupKey: 'dinkDynasty', index: 3 },
  noCapacity: { groupKey: 'dinkDynasty', index: 1 },
  clubNight: { groupKey: 'dinkDynasty', index: 5 },
  oneSpotLeft: { groupKey: 'elmParkAces', index: 0 },
  takeTurns: { groupKey: 'elmParkAces', index: 3 },
  badminton: { groupKey: 'northsideShuttlers', index: 0 },
  weekly: { groupKey: 'tuesdaySmash', index: 0 },
  cancelled: { groupKey: 'sundayDoubles', index: 0 },
  playing: { groupKey: 'spinDoctors', index: 0 },
};

function buildFixture(userKey, link) {
  return { user: { email: getSampleEmail(userKey) }, link, timeZone };
}

export function selectSampleUser(userKey) {
  return () => buildFixture(userKey);
}

export function selectSampleGroup(groupKey, userKey) {
  return ({ groups }) => buildFixture(userKey, buildGroupDeepLink(groups[groupKey].groupId));
}

export function selectSampleSession(sessionKey, userKey) {
  const { groupKey, index } = SAMPLE_SESSIONS[sessionKey];
  return ({ groups }) => {
    const { groupId, sessionIds } = groups[groupKey];
    return buildFixture(userKey, buildSessionDeepLink(groupId, sessionIds[index]));
  };
}
