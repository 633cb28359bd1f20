import { convertToInstant, convertToLocalDateTime } from './timeZoneConversion.js';

test.each([
  ['2027-01-19T19:00', 'America/New_York', '2027-01-20T00:00Z'],
  ['2027-07-19T19:00', 'America/New_York', '2027-07-19T23:00Z'],
  ['2027-03-14T01:59', 'America/New_York', '2027-03-14T06:59Z'],
  ['2027-03-14T03:00', 'America/New_York', '2027-03-14T07:00Z'],
  ['2027-01-19T19:00', 'America/St_Johns', '2027-01-19T22:30Z'],
  ['2027-01-19T19:00', 'Asia/Kathmandu', '2027-01-19T13:15Z'],
  ['2027-01-19T07:00', 'Pacific/Kiritimati', '2027-01-18T17:00Z'],
  ['2027-01-19T19:00', 'UTC', '2027-01-19T19:00Z'],
])('%s in %s is %s, in both directions', (localDateTime, timeZone, isoTime) => {
  expect(convertToInstant(localDateTime, timeZone)).toBe(Date.parse(isoTime));
  expect(convertToLocalDateTime(Date.parse(isoTime), timeZone)).toBe(localDateTime);
});

test.each([
  ['2027-11-07T01:30', 'America/New_York', '2027-11-07T05:30Z'],
  ['2027-10-31T02:30', 'Europe/Berlin', '2027-10-31T00:30Z'],
  ['2027-04-04T01:45', 'Australia/Lord_Howe', '2027-04-03T14:45Z'],
])('%s occurs twice in %s and means the first, %s', (localDateTime, timeZone, isoTime) => {
  expect(convertToInstant(localDateTime, timeZone)).toBe(Date.parse(isoTime));
});

test.each([
  ['2027-03-14T02:00', 'America/New_York'],
  ['2027-03-28T01:59', 'Europe/London'],
  ['2027-10-03T02:15', 'Australia/Lord_Howe'],
])('%s does not exist in %s', (localDateTime, timeZone) => {
  expect(convertToInstant(localDateTime, timeZone)).toBeNull();
});
