import { deleteField, doc, updateDoc } from 'firebase/firestore';

import { setUpRulesEnvironment } from '../support/server/setUpRulesEnvironment.js';

const { isAllowed, seedDocuments } = setUpRulesEnvironment();

beforeEach(() => seedDocuments({ 'users/member': { notificationSettings: { onMyWay: deleteField() } } }));

test.each(['reminders', 'onMyWay'])('a user whose document lacks onMyWay can set %s', async settingName => {
  const setToggle = firestore =>
    updateDoc(doc(firestore, 'users/member'), { [`notificationSettings.${settingName}`]: false });

  expect(await isAllowed('member', setToggle)).toBe(true);
});
