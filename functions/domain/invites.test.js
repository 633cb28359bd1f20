import fc from 'fast-check';

import { formatInviteCode, formatInviteMessage, INVITE_CODE_ALPHABET, parseInviteCode } from './invites.js';

const PROPERTY_OPTIONS = { seed: 20270301, numRuns: 1000 };

test.each([
  ['the bare code', 'K7QM4XPD'],
  ['lower case', 'k7qm4xpd'],
  ['the displayed form', 'K7QM 4XPD'],
  ['a hyphen', 'k7qm-4xpd'],
  ['an en dash from autocorrect', 'K7QM – 4XPD'],
  ['a space after every character', 'K 7 Q M 4 X P D'],
  ['surrounding white space', '\n  K7QM4XPD\t\r\n'],
  ['a no-break space', 'K7QM\u00a04XPD'],
  ['invisible characters', '\u200eK7QM\u200b4XPD\ufeff'],
  ['full-width characters', 'Ｋ７ＱＭ４ＸＰＤ'],
  ['quotation marks', '“K7QM4XPD”'],
  ['chat emphasis and a full stop', '*K7QM 4XPD*.'],
  ['an https link', 'https://us-central1-example.cloudfunctions.net/invite/K7QM4XPD'],
  ['a link with a trailing slash', 'https://example.com/invite/k7qm4xpd/'],
  ['a link with tracking parameters', 'https://example.com/invite/K7QM4XPD?utm_source=chat#top'],
  ['a link inside a redirect', 'https://example.org/?u=https%3A%2F%2Fexample.com%2Finvite%2FK7QM4XPD&h=1'],
  ['a deep link', 'courtfolk://invite/K7QM4XPD'],
  ['a sentence that labels the code', 'hey, the code is k7qm 4xpd, see you there'],
  ['a sentence with an upper-case code', 'Use K7QM4XPD to join us on Saturday'],
  ['a sentence with a weekday after the label', 'K7QM4XPD is the code. Thursday 7pm'],
  ['a sentence with two short words after the label', 'K7QM4XPD use this code next week'],
  ['a word of four letters before the code', 'HERE K7QM 4XPD'],
  ['an unlabelled lower-case code', 'here you go k7qm 4xpd'],
  ['a sentence with a spaced dash in the code', 'Code K7QM – 4XPD'],
  ['a chat export', '[10/01/2027, 19:02] Maya: Or enter this code: K7QM 4XPD'],
])('parseInviteCode accepts %s', (description, input) => {
  expect(parseInviteCode(input)).toBe('K7QM4XPD');
});

test.each([
  ['an empty string', ''],
  ['seven characters', 'K7QM4XP'],
  ['nine characters', 'K7QM4XPDA'],
  ['a character outside the alphabet', 'K7QM4XP0'],
  ['a truncated link', 'https://example.com/invite/K7QM4'],
  ['a sentence without a code', 'see you on thursday'],
  ['two different codes', 'K7QM4XPD or AAA2BBB3'],
  [
    'a truncated message with an upper-case group name',
    'Join SATURDAY Squash: https://example.com/invite/K7',
  ],
])('parseInviteCode returns null for %s', (description, input) => {
  expect(parseInviteCode(input)).toBeNull();
});

test('parseInviteCode returns a well-formed code or null for any text', () => {
  const fragment = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.constantFrom('invite/', 'code: ', 'K7QM', '4xpd', '%', '-', '\ud800'),
  );

  fc.assert(
    fc.property(fc.string({ unit: fragment }), text => {
      expect(String(parseInviteCode(text))).toMatch(/^(null|[2-9A-HJKMNP-Z]{8})$/);
    }),
    PROPERTY_OPTIONS,
  );
});

test('parseInviteCode finds the code in a shared message, whatever the group is called', () => {
  const inviteCode = fc.string({
    unit: fc.constantFrom(...INVITE_CODE_ALPHABET),
    minLength: 8,
    maxLength: 8,
  });
  const name = fc.oneof(
    fc.string({ unit: 'grapheme' }),
    fc.constantFrom('SATURDAY', 'invite/AAAABBBB', 'code: AAAABBBB'),
  );

  fc.assert(
    fc.property(inviteCode, name, (code, groupName) => {
      const message = formatInviteMessage({
        groupName,
        code,
        inviteUrl: `https://example.com/invite/${code}`,
      });

      expect(parseInviteCode(message)).toBe(code);
    }),
    PROPERTY_OPTIONS,
  );
});

test('formatInviteCode splits the code in half', () => {
  expect(formatInviteCode('K7QM4XPD')).toBe('K7QM 4XPD');
});
