import { doc, updateDoc } from 'firebase/firestore';

import { setUpRulesEnvironment } from '../support/server/setUpRulesEnvironment.js';

const { isAllowed, listAllowedRoles } = setUpRulesEnvironment();

function buildUpdate(blockedUserIds) {
  return firestore => updateDoc(doc(firestore, 'users/member'), { blockedUserIds });
}

function buildUserIds(count) {
  return Array.from({ length: count }, (value, index) => `user${index}`);
}

test('only the owner can block someone', async () => {
  expect(await listAllowedRoles(buildUpdate(['admin']))).toEqual(['member']);
});

test.each([
  ['200 ids', buildUserIds(200), true],
  ['201 ids', buildUserIds(201), false],
  ['a path', ['users/admin'], false],
  ['a string', 'admin', false],
])('a block list of %s is allowed: %s', async (description, blockedUserIds, isExpectedAllowed) => {
  expect(await isAllowed('member', buildUpdate(blockedUserIds))).toBe(isExpectedAllowed);
});
