import fc from 'fast-check';

import {
  applyCapacity,
  applyRsvp,
  createEmptyAttendance,
  getPromotedUserIds,
  getRsvp,
  isCapacityAllowed,
  removeRsvp,
  removeRsvpWithoutPromotion,
  RSVP_STATUSES,
} from './rsvps.js';

describe('a full session', () => {
  const session = {
    capacity: 2,
    confirmedUserIds: ['user1', 'user2'],
    waitlistedUserIds: ['user3', 'user4'],
    maybeUserIds: ['user5'],
    outUserIds: [],
    confirmedGuests: [],
    waitlistedGuests: [],
  };

  test.each([
    ['user1', 'in', null],
    ['user4', 'in', 2],
    ['user5', 'maybe', null],
    ['user6', null, null],
  ])('%s has the status %s and the waitlist position %s', (userId, status, waitlistPosition) => {
    expect(getRsvp(session, userId)).toEqual({ status, waitlistPosition });
  });

  test('a new "in" joins the end of the waitlist and is not counted', () => {
    const attendance = applyRsvp(session, { userId: 'user5', status: 'in' });

    expect(attendance.waitlistedUserIds).toEqual(['user3', 'user4', 'user5']);
    expect(attendance.counts).toEqual({ in: 2, maybe: 0, out: 0 });
  });

  test('a freed spot goes to the first waitlisted player', () => {
    const attendance = applyRsvp(session, { userId: 'user1', status: 'out' });

    expect(getPromotedUserIds(session, attendance)).toEqual(['user3']);
  });

  test('repeating "in" keeps the waitlist position', () => {
    expect(applyRsvp(session, { userId: 'user3', status: 'in' }).waitlistedUserIds).toEqual([
      'user3',
      'user4',
    ]);
  });

  test('"out" and then "in" goes last', () => {
    const attendance = applyRsvp(session, { userId: 'user3', status: 'out' });

    expect(applyRsvp(attendance, { userId: 'user3', status: 'in' }).waitlistedUserIds).toEqual([
      'user4',
      'user3',
    ]);
  });

  test('removeRsvpWithoutPromotion leaves the spot free', () => {
    expect(removeRsvpWithoutPromotion(session, 'user1').confirmedUserIds).toEqual(['user2']);
  });

  test.each([
    [1, false],
    [2, true],
    [null, true],
  ])('a capacity of %s is allowed: %s', (capacity, expected) => {
    expect(isCapacityAllowed(session, capacity)).toBe(expected);
  });
});

describe('after each step of a random sequence of RSVPs, capacity changes and removals', () => {
  const userId = fc.integer({ min: 1, max: 9 }).map(index => `user${index}`);
  const step = fc.oneof(
    {
      weight: 6,
      arbitrary: fc.record({
        type: fc.constant('rsvp'),
        userId,
        status: fc.constantFrom('in', 'in', ...RSVP_STATUSES),
      }),
    },
    fc.record({ type: fc.constant('removal'), userId }),
    fc.record({ type: fc.constant('capacity'), capacity: fc.option(fc.integer({ min: 2, max: 6 })) }),
  );

  /** `answers` is an independent model: each user's current `{ userId, status }`, oldest first. */
  function applyStep({ attendance, answers }, { type, ...action }) {
    if (type === 'capacity') {
      const isAllowed = isCapacityAllowed(attendance, action.capacity);
      return { attendance: isAllowed ? applyCapacity(attendance, action.capacity) : attendance, answers };
    }
    const otherAnswers = answers.filter(answer => answer.userId !== action.userId);
    if (type === 'removal') {
      return { attendance: removeRsvp(attendance, action.userId), answers: otherAnswers };
    }
    const isRepeated = answers.some(
      answer => answer.userId === action.userId && answer.status === action.status,
    );
    return {
      attendance: applyRsvp(attendance, action),
      answers: isRepeated ? answers : [...otherAnswers, action],
    };
  }

  /** Calls `checkInvariant(attendance, listUserIds)` after each step. `listUserIds(status)` reads the model. */
  function assertInvariant(checkInvariant) {
    const property = fc.property(fc.array(step, { minLength: 1, maxLength: 60, size: 'max' }), steps => {
      let state = { attendance: createEmptyAttendance(2), answers: [] };
      const listUserIds = status =>
        state.answers.filter(answer => answer.status === status).map(answer => answer.userId);
      for (const nextStep of steps) {
        state = applyStep(state, nextStep);
        checkInvariant(state.attendance, listUserIds);
      }
    });
    fc.assert(property, { seed: 20270301, numRuns: 200 });
  }

  test('the counts match the RSVPs', () => {
    assertInvariant(({ counts, waitlistedUserIds }, listUserIds) => {
      expect(counts).toEqual({
        in: listUserIds('in').length - waitlistedUserIds.length,
        maybe: listUserIds('maybe').length,
        out: listUserIds('out').length,
      });
    });
  });

  test('confirmed players never exceed the capacity', () => {
    assertInvariant(({ capacity, confirmedUserIds }) => {
      expect(confirmedUserIds.length).toBeLessThanOrEqual(capacity ?? Infinity);
    });
  });

  test('nobody waits while a spot is free', () => {
    assertInvariant(({ capacity, confirmedUserIds, waitlistedUserIds }) => {
      expect(waitlistedUserIds.length === 0 || confirmedUserIds.length === capacity).toBe(true);
    });
  });

  test('confirmed and waitlisted players keep the order of their answers', () => {
    assertInvariant(({ confirmedUserIds, waitlistedUserIds }, listUserIds) => {
      expect([...confirmedUserIds, ...waitlistedUserIds]).toEqual(listUserIds('in'));
    });
  });
});
