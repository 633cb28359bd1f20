import { buildSession, LAUNCH_TIME, LONDON_START } from '../../../test/support/app/documents';
import { normalizeSpaces } from '../../../test/support/app/queries';
import {
  formatCourtUse,
  formatNonLocalTimeZone,
  formatHeadcount,
  formatSessionStart,
} from './sessionFormats';

test.each([
  [null, '6 in · 2 maybe · 1 out'],
  [8, '6 in / 8 · 2 maybe · 1 out'],
])('formatHeadcount with capacity %s is "%s"', (capacity, expected) => {
  expect(formatHeadcount({ capacity, counts: { in: 6, maybe: 2, out: 1 } })).toBe(expected);
});

test.each([
  ['Yesterday, 11:59 PM', { localStartDateTime: '2027-01-11T23:59' }],
  ['Thu, Dec 31, 2026, 7:00 PM', { localStartDateTime: '2026-12-31T19:00' }],
  ['Fri, Jan 1, 7:00 PM', { localStartDateTime: '2027-01-01T19:00' }],
  ['Today, 11:59 PM', { localStartDateTime: '2027-01-12T23:59' }],
  ['Tomorrow, 12:00 AM', { localStartDateTime: '2027-01-13T00:00' }],
  ['Thu, Jan 14, 12:00 AM', { localStartDateTime: '2027-01-14T00:00' }],
  ['Tue, Jan 12, 11:00 PM', LONDON_START],
])('formatSessionStart gives "%s"', (expected, sessionFields) => {
  expect(normalizeSpaces(formatSessionStart(buildSession(sessionFields), LAUNCH_TIME, 'date'))).toBe(
    expected,
  );
});

test.each([
  ['2027-01-19T19:00', null],
  ['2027-03-16T19:00', 'Lima time'],
])(
  "formatNonLocalTimeZone names Lima only while its clock differs from the phone's (%s)",
  (localStartDateTime, expected) => {
    const startAt = Date.parse(`${localStartDateTime}-05:00`);

    expect(formatNonLocalTimeZone({ timeZone: 'America/Lima', localStartDateTime, startAt })).toBe(expected);
  },
);

test.each([
  ['tennis', 2, 'Singles on 1 court'],
  ['pickleball', 12, 'Doubles on 3 courts'],
  ['badminton', 4, 'Doubles on 1 court'],
  ['tableTennis', 8, 'Doubles on 2 tables'],
  ['squash', 4, 'Singles on 2 courts'],
  ['tennis', 5, null],
  ['tennis', null, null],
])('formatCourtUse(%s, %s) is %j', (sport, capacity, expected) => {
  expect(formatCourtUse(sport, capacity)).toBe(expected);
});
