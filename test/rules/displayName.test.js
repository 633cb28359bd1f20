import { doc, updateDoc } from 'firebase/firestore';

import { setUpRulesEnvironment } from '../support/server/setUpRulesEnvironment.js';

const { isAllowed } = setUpRulesEnvironment();

function canSetName(displayName) {
  return isAllowed('member', firestore => updateDoc(doc(firestore, 'users/member'), { displayName }));
}

test.each([
  ['a zero-width space', '\u200b'],
  ['a Hangul filler', '\u3164'],
  ['a blank Braille pattern', '\u2800'],
  ['only a joiner and a direction mark', '\u200d\u200f'],
  ['a right-to-left override', 'Maya\u202enehC'],
  ['a direction isolate', 'Maya\u2067Chen'],
  ['a line separator', 'Maya\u2028Chen'],
])('a display name with %s is denied', async (description, displayName) => {
  expect(await canSetName(displayName)).toBe(false);
});

test.each(['👩\u200d👩\u200d👧', 'علی\u200cرضا', '❤\ufe0f', 'Zoë 陈'])(
  'the display name %s is allowed',
  async displayName => {
    expect(await canSetName(displayName)).toBe(true);
  },
);
