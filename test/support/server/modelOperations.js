import fc from 'fast-check';

import { INVITE_CODE } from './seedData.js';

/** Each is invited at `<name>@example.com`. */
export const INVITEE_NAMES = ['invitee1', 'invitee2'];

const groupId = 'group1';
const userId = fc.constantFrom('admin1', 'member1', 'member2', 'member3', 'member4', 'pending1');
const adminId = fc.constantFrom('admin1', 'member1');

function defineOperation(weight, name, callerId, fields) {
  return {
    weight,
    arbitrary: fc.record({
      name: fc.constant(name),
      callerId,
      data: fc.record(fields, { noNullPrototype: true }),
    }),
  };
}

/**
 * Returns a generator of `{ name, callerId, data }` calls on group1 and its `sessionIds`. `name` is a callable,
 * `runSessionTimers` four minutes later, or `answerPage` or `joinPage` for the form of that page.
 */
export function generateOperation(sessionIds) {
  const sessionId = fc.constantFrom(...sessionIds);
  const group = { groupId: fc.constant(groupId) };
  const scope = fc.constantFrom('single', 'following');
  return fc.oneof(
    defineOperation(24, 'setRsvp', userId, {
      sessionId,
      status: fc.constantFrom('in', 'in', 'in', 'maybe', 'out'),
      baseRevision: fc.constantFrom(undefined, undefined, 3),
    }),
    defineOperation(6, 'answerPage', userId, { sessionId, status: fc.constantFrom('in', 'out') }),
    defineOperation(2, 'joinPage', fc.constantFrom(...INVITEE_NAMES), {}),
    defineOperation(4, 'updateSession', adminId, {
      sessionId,
      scope,
      capacity: fc.constantFrom(2, 3, 4, null),
    }),
    defineOperation(2, 'updateSession', adminId, {
      sessionId,
      localStartDateTime: fc.constantFrom('2027-03-01T07:45', '2027-03-20T19:00'),
    }),
    defineOperation(5, 'setRsvp', adminId, { sessionId, userId, status: fc.constantFrom('in', 'out') }),
    defineOperation(8, 'addGuest', adminId, {
      requestId: fc.uuid(),
      sessionId,
      name: fc.constant('Sam'),
      hostUserId: fc.option(userId),
    }),
    defineOperation(2, 'sendMessage', adminId, {
      requestId: fc.uuid(),
      sessionId,
      text: fc.constant('Wet'),
      isAnnouncement: fc.boolean(),
    }),
    defineOperation(5, 'updateSession', adminId, {
      sessionId,
      allocationMode: fc.constantFrom('roundRobin', 'roundRobin', 'fifo'),
      rsvpOpenDaysBefore: fc.constant(14),
      minPlayerCount: fc.constantFrom(2, null),
    }),
    defineOperation(4, 'runSessionTimers', adminId, {}),
    defineOperation(1, 'cancelSession', adminId, { sessionId }),
    defineOperation(2, 'sendOnMyWay', userId, { sessionId, lateMinutes: fc.constant(5) }),
    defineOperation(2, 'leaveGroup', userId, group),
    defineOperation(2, 'removeMember', adminId, { ...group, userId }),
    defineOperation(2, 'setMemberRole', adminId, {
      ...group,
      userId,
      role: fc.constantFrom('admin', 'member'),
    }),
    defineOperation(3, 'redeemInvite', userId, { code: fc.constant(INVITE_CODE) }),
    defineOperation(3, 'approveMember', adminId, { ...group, userId }),
    defineOperation(1, 'deleteAccount', userId, {}),
  );
}
