import { addDays } from 'date-fns/addDays';
import { nextFriday } from 'date-fns/nextFriday';
import { nextSaturday } from 'date-fns/nextSaturday';
import { nextSunday } from 'date-fns/nextSunday';
import { nextThursday } from 'date-fns/nextThursday';
import { nextTuesday } from 'date-fns/nextTuesday';
import { nextWednesday } from 'date-fns/nextWednesday';
import { parse } from 'date-fns/parse';
import { previousFriday } from 'date-fns/previousFriday';
import { previousSaturday } from 'date-fns/previousSaturday';
import { previousSunday } from 'date-fns/previousSunday';
import { previousThursday } from 'date-fns/previousThursday';
import { previousTuesday } from 'date-fns/previousTuesday';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';

import { DAY_MS, DEFAULT_SERIES_OPEN_DAYS, HOUR_MS, MINUTE_MS } from '../../functions/domain/index.js';
import { buildSampleThread } from './buildSampleThread.mjs';

const SEASON_WEEK_COUNT = 12;
/** Includes two users with the first name Daniel. */
const CLUB_NIGHT_REGULARS = [
  'maya',
  'omar',
  'lena',
  'ben',
  'priya',
  'kenji',
  'sofia',
  'daniel',
  'amara',
  'ravi',
  'grace',
  'dani',
];

const setTimeOfDay = (day, timeOfDay) => parse(timeOfDay, 'HH:mm', day);
const roundToQuarterHour = time => roundToNearestMinutes(time, { nearestTo: 15 });

/** Three weekly series with their past weeks, and two single sessions. */
function buildClubSessions(currentTime) {
  return [
    {
      start: roundToQuarterHour(currentTime + 30 * MINUTE_MS),
      proposer: 'omar',
      venue: 'riverside',
      details: { capacity: 8, note: 'Bring outdoor balls.' },
      rsvps: {
        in: ['maya', 'omar', 'lena', 'ben', 'tomas', 'hannah'],
        maybe: ['sofia', 'daniel'],
        out: ['kenji'],
      },
      subsequentRequests: [
        ...buildSampleThread(currentTime),
        { time: currentTime - 9 * MINUTE_MS, name: 'sendOnMyWay', caller: 'lena', lateMinutes: 0 },
        { time: currentTime - 2 * MINUTE_MS, name: 'sendOnMyWay', caller: 'omar', lateMinutes: 10 },
      ],
    },
    {
      start: setTimeOfDay(nextSaturday(currentTime), '09:00'),
      proposer: 'priya',
      venue: 'oakPark',
      details: { durationMin: 120, weekCount: SEASON_WEEK_COUNT, note: 'Open play. Beginners welcome.' },
      rsvps: {
        in: ['priya', 'ben', 'lena', 'doris', 'yusuf', 'clara', 'felix', 'rosa', 'wendy'],
        maybe: ['amara'],
      },
      subsequentRequests: [
        { time: currentTime - 3 * HOUR_MS, name: 'setRsvp', caller: 'priya', player: 'ravi', status: 'in' },
        { time: currentTime - 2 * HOUR_MS, name: 'addGuest', caller: 'ben', guestName: 'Alex Kim' },
      ],
    },
    {
      start: setTimeOfDay(addDays(nextWednesday(currentTime), 7), '18:30'),
      proposer: 'ben',
      venue: 'riverside',
      details: { capacity: 8, note: 'Ladder night. Games to 11, win by 2.' },
      rsvps: {
        in: ['ben', 'omar', 'lena', 'jack', 'zoe', 'ravi', 'grace', 'tomas', 'priya', 'maya'],
        out: ['sam', 'ellie', 'theo'],
      },
    },
    {
      start: setTimeOfDay(previousSaturday(currentTime), '09:00'),
      proposer: 'priya',
      venue: 'oakPark',
      details: { durationMin: 120 },
      rsvps: { in: ['priya', 'maya', 'amara', 'mei', 'carlos', 'marcus'], out: ['ben'] },
    },
    {
      start: setTimeOfDay(addDays(previousThursday(currentTime), -7), '18:30'),
      proposer: 'maya',
      venue: 'riverside',
      details: { capacity: 8 },
      rsvps: { in: ['maya', 'ben', 'omar', 'lena', 'sofia', 'jack', 'ingrid', 'ravi'] },
    },
    {
      start: setTimeOfDay(nextThursday(currentTime), '18:30'),
      proposer: 'maya',
      venue: 'riverside',
      details: {
        capacity: 12,
        weekCount: SEASON_WEEK_COUNT,
        note: 'Club night. We mix partners after each game.',
      },
      rsvps: {
        in: [...CLUB_NIGHT_REGULARS, 'theo', 'mei', 'sam'],
        maybe: ['ellie', 'carlos'],
        out: ['zoe', 'lukas', 'hannah', 'tariq', 'nadia'],
      },
    },
    {
      start: setTimeOfDay(nextTuesday(currentTime), '18:30'),
      proposer: 'maya',
      venue: 'riverside',
      details: { capacity: 12, weekCount: SEASON_WEEK_COUNT },
      rsvps: {
        in: ['maya', 'tomas', 'hannah', 'daniel', 'dani', 'hugo', 'anika', 'owen', 'marcus'],
        out: ['lena'],
      },
    },
    ...[
      previousTuesday(currentTime),
      previousThursday(currentTime),
      addDays(previousTuesday(currentTime), -7),
    ].map(day => ({
      start: setTimeOfDay(day, '18:30'),
      proposer: 'maya',
      venue: 'riverside',
      details: { capacity: 12 },
      rsvps: { in: CLUB_NIGHT_REGULARS.slice(0, 8) },
    })),
  ];
}

/** A series whose first session opened less than a day ago, so its requests are pending, and an earlier turn. */
function buildTakeTurnsSessions(currentTime) {
  const opening = [
    setTimeOfDay(currentTime, '18:30'),
    setTimeOfDay(currentTime, '09:00'),
    setTimeOfDay(addDays(currentTime, -1), '18:30'),
  ].find(time => time < currentTime - 2 * HOUR_MS);
  const start = addDays(opening, DEFAULT_SERIES_OPEN_DAYS);
  const previousStart = addDays(start, -14);
  const details = { capacity: 4, allocationMode: 'roundRobin' };
  return [
    {
      start: previousStart,
      proposer: 'sofia',
      venue: 'elmPark',
      details,
      rsvps: { in: ['sofia', 'maya', 'hugo', 'clara', 'omar'] },
      // The first write after `allocateAt` allocates the spots.
      subsequentRequests: [{ time: previousStart - DAY_MS, name: 'setRsvp', caller: 'owen', status: 'out' }],
    },
    {
      start,
      proposedAt: opening - 30 * MINUTE_MS,
      proposer: 'sofia',
      venue: 'elmPark',
      details: { ...details, weekCount: 4, rsvpOpenDaysBefore: DEFAULT_SERIES_OPEN_DAYS },
      rsvps: { in: ['hugo', 'maya', 'sofia', 'owen', 'omar'], maybe: ['clara'] },
    },
  ];
}

/**
 * Returns the sessions of each key of SAMPLE_GROUPS. `start` is a Date in this computer's time zone.
 * `subsequentRequests` are callable requests made after the `rsvps`, in order. `player` is the user key of a
 * request's `userId`, `players` are those of its `playerIds`, and `guestName` is its `name`.
 */
export function buildSampleSessions(currentTime) {
  return {
    dinkDynasty: buildClubSessions(currentTime),
    tuesdaySmash: [
      {
        start: setTimeOfDay(nextTuesday(currentTime), '19:00'),
        proposedAt: currentTime - DAY_MS,
        proposer: 'lena',
        venue: 'harbourClub',
        details: { durationMin: 60, capacity: 4, weekCount: 4, note: 'Non-marking shoes, please.' },
        rsvps: { in: ['lena', 'jack'], maybe: ['ingrid'] },
      },
      {
        start: setTimeOfDay(previousTuesday(currentTime), '19:00'),
        proposer: 'lena',
        venue: 'harbourClub',
        details: { durationMin: 60, capacity: 4 },
        rsvps: { in: ['lena', 'maya', 'kenji', 'omar'] },
      },
    ],
    sundayDoubles: [
      {
        start: setTimeOfDay(nextSunday(currentTime), '10:00'),
        proposer: 'ben',
        venue: 'victoriaPark',
        details: { capacity: 4 },
        rsvps: { in: ['ben', 'maya', 'grace'] },
        subsequentRequests: [
          {
            time: currentTime - 2 * DAY_MS,
            name: 'cancelSession',
            caller: 'ben',
            cancelReason: 'The courts are being resurfaced',
          },
        ],
      },
      {
        start: setTimeOfDay(addDays(nextSunday(currentTime), 7), '10:00'),
        proposer: 'ben',
        venue: 'victoriaPark',
        details: { durationMin: 120, capacity: 4, note: "I'll bring new balls." },
        rsvps: { in: ['ben', 'priya', 'theo', 'sofia', 'maya', 'daniel'], out: ['grace'] },
        subsequentRequests: [{ time: currentTime - HOUR_MS, name: 'setRsvp', caller: 'theo', status: 'out' }],
      },
      {
        start: setTimeOfDay(previousSunday(currentTime), '10:00'),
        proposer: 'ben',
        venue: 'victoriaPark',
        details: { capacity: 4 },
        rsvps: { in: ['ben', 'hannah', 'marcus', 'ellie'], out: ['maya'] },
      },
    ],
    elmParkAces: [
      {
        start: setTimeOfDay(nextSunday(currentTime), '15:00'),
        proposer: 'sofia',
        venue: 'elmPark',
        details: { durationMin: 120, capacity: 4, minPlayerCount: 4 },
        rsvps: { in: ['sofia', 'hugo', 'clara'], maybe: ['omar'], out: ['owen'] },
      },
      {
        start: setTimeOfDay(nextFriday(currentTime), '12:30'),
        proposer: 'owen',
        venue: 'elmPark',
        details: { durationMin: 60, capacity: 2 },
        rsvps: { in: ['owen', 'maya'] },
      },
      ...buildTakeTurnsSessions(currentTime),
    ],
    northsideShuttlers: [
      {
        start: setTimeOfDay(nextFriday(currentTime), '19:30'),
        proposer: 'priya',
        venue: 'northsideHall',
        details: { durationMin: 120, capacity: 12, note: 'Feather shuttles provided.' },
        rsvps: { in: ['priya', 'ravi', 'mei', 'fatima', 'lukas'], maybe: ['zoe'] },
      },
      {
        start: setTimeOfDay(previousFriday(currentTime), '19:30'),
        proposer: 'priya',
        venue: 'northsideHall',
        details: { durationMin: 120, capacity: 12 },
        rsvps: { in: ['priya', 'ravi', 'daniel', 'amara', 'sam', 'zoe'] },
      },
    ],
    spinDoctors: [
      {
        start: roundToQuarterHour(currentTime - 25 * MINUTE_MS),
        proposer: 'kenji',
        venue: 'oldLibrary',
        details: { capacity: 8, note: 'Spare bats available.' },
        rsvps: { in: ['kenji', 'mei', 'lukas', 'sam'], out: ['maya'] },
        subsequentRequests: [1, 2].map(roundNumber => ({
          time: currentTime - (20 - 8 * roundNumber) * MINUTE_MS,
          name: 'createRound',
          caller: 'kenji',
          players: ['kenji', 'mei', 'lukas', 'sam'],
          roundNumber,
          courtCount: 1,
          teamSize: 1,
        })),
      },
    ],
  };
}
