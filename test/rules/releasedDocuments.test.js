// Today's rules on the documents that version 1 wrote.
import { doc, getDocFromServer, Timestamp, updateDoc } from 'firebase/firestore';

import { DEFAULT_NOTIFICATION_SETTINGS } from '@courtfolk/functions/domain';

import { parseReleasedDocuments, RELEASED_MANIFEST } from '../support/releasedData.js';
import { setUpRulesEnvironment } from '../support/server/setUpRulesEnvironment.js';

const { groupId, venueId, userIds, sessionIds } = RELEASED_MANIFEST;
const DOCUMENTS = parseReleasedDocuments((seconds, nanoseconds) => new Timestamp(seconds, nanoseconds));

const { isAllowed, seedDocuments } = setUpRulesEnvironment();

// The client `member` gets the recorded profile and membership of Omar.
beforeEach(async () => {
  await seedDocuments({ 'users/member': null });
  await seedDocuments({
    ...DOCUMENTS,
    'users/member': DOCUMENTS[`users/${userIds.omar}`],
    [`memberships/${groupId}_member`]: {
      ...DOCUMENTS[`memberships/${groupId}_${userIds.omar}`],
      userId: 'member',
    },
  });
});

test.each([
  ['group', `groups/${groupId}`],
  ['membership', `memberships/${groupId}_${userIds.ben}`],
  ['venue', `venues/${venueId}`],
  ['session', `sessions/${sessionIds.week1}`],
  ['RSVP', `rsvps/${sessionIds.week1}_${userIds.ben}`],
  ['"On my way" record', `onMyWay/${sessionIds.imminent}_${userIds.ben}`],
])('a member can read a recorded %s', async (description, path) => {
  expect(await isAllowed('member', firestore => getDocFromServer(doc(firestore, path)))).toBe(true);
});

test.each([
  { displayName: 'Omar H.', sports: ['tennis'] },
  { termsVersionAccepted: 2 },
  { 'notificationSettings.urgentEmail': true },
  ...Object.keys(DEFAULT_NOTIFICATION_SETTINGS).map(name => ({ [`notificationSettings.${name}`]: false })),
])('the owner of a recorded profile can set %j', async fields => {
  expect(await isAllowed('member', firestore => updateDoc(doc(firestore, 'users/member'), fields))).toBe(
    true,
  );
});
