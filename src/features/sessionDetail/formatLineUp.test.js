import { buildGroup, buildSession, LONDON_START } from '../../../test/support/app/documents';
import { normalizeSpaces } from '../../../test/support/app/queries';
import { formatLineUp } from './formatLineUp';

const SESSION_URL = 'https://example.com/web/session/group1/session1';

function formatLines(sessionFields) {
  const memberNames = { maya: 'Maya Chen', ben: 'Ben Okafor', priya: 'Priya Nair', omar: 'عمر حداد' };
  const text = formatLineUp({
    session: buildSession(sessionFields),
    group: buildGroup(),
    memberNames,
    webBaseUrl: 'https://example.com/web',
  });
  return normalizeSpaces(text).split('\n');
}

test('says when, where, who is in and how many spots are left', () => {
  const lines = formatLines({
    capacity: 3,
    confirmedUserIds: ['ben', 'maya'],
    maybeUserIds: ['priya', 'omar'],
  });

  expect(lines).toEqual([
    'Tuesday Smash · Squash',
    'Thu, Jan 14, 6:30 PM to 8:00 PM',
    'Harbour Club · 12 Quay Street',
    '',
    'In (2):',
    '1. Ben Okafor',
    '2. Maya Chen',
    '',
    'Maybe: Priya Nair, عمر حداد',
    '1 spot left.',
    SESSION_URL,
  ]);
});

test('lists the waitlist of a full session', () => {
  const lines = formatLines({ capacity: 2, confirmedUserIds: ['ben', 'maya'], waitlistedUserIds: ['priya'] });

  expect(lines.slice(-3)).toEqual(['Waitlist: Priya Nair', 'Full. You can join the waitlist.', SESSION_URL]);
});

test('describes a session without answers or a capacity', () => {
  expect(formatLines().slice(-4)).toEqual(['Nobody is in yet.', '', 'Room for everyone.', SESSION_URL]);
});

test("names the court's zone on a phone in another zone", () => {
  expect(formatLines(LONDON_START)[1]).toBe('Tue, Jan 12, 11:00 PM to 12:30 AM · London time');
});

test('lists a player without a membership as "Former member"', () => {
  expect(formatLines({ confirmedUserIds: ['deletedUser'] })).toContain('1. Former member');
});
