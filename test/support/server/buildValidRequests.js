import {
  buildPoll,
  buildRound,
  buildSessionMessage,
  convertToStoredDocuments,
} from '../documentBuilders.mjs';
import { INVITE_CODE, seedDocuments } from './seedData.js';
import { buildSessionRequest } from './sessionFixtures.js';

/** Returns a request with every field of each callable, by name, for the seeded group1 and its `sessionId`. */
export function buildValidRequests(sessionId) {
  const groupId = 'group1';
  const groupFields = {
    name: 'Sunday Doubles',
    sport: 'tennis',
    description: 'Weekly',
    timeZone: 'Europe/London',
  };
  const venueFields = { name: 'North Hall', address: '1 High Street', notes: 'Court 2' };
  const sessionFields = {
    venueId: 'venue1',
    localStartDateTime: '2027-03-09T19:00',
    durationMin: 60,
    capacity: 8,
    note: 'Bring balls',
  };
  return {
    requestSignInCode: { email: 'maya@example.com' },
    verifySignInCode: { email: 'maya@example.com', code: '123456' },
    unregisterDevice: { deviceId: 'member1-device' },
    deleteAccount: {},
    createGroup: { requestId: 'request1', ...groupFields },
    updateGroup: { groupId, ...groupFields },
    deleteGroup: { groupId },
    leaveGroup: { groupId },
    createInvite: { groupId },
    revokeInvite: { code: INVITE_CODE },
    redeemInvite: { code: INVITE_CODE },
    sendEmailInvites: { groupId, emailAddresses: ['doris@example.com'] },
    withdrawEmailInvite: { groupId, inviteId: 'emailInvite1' },
    createCalendarLink: { shouldRotateToken: true },
    approveMember: { groupId, userId: 'pending1' },
    approveMembers: { groupId, userIds: ['pending1'] },
    declineMember: { groupId, userId: 'pending1' },
    removeMember: { groupId, userId: 'member4' },
    setMemberRole: { groupId, userId: 'member4', role: 'admin' },
    createVenue: { requestId: 'request1', groupId, ...venueFields },
    updateVenue: { venueId: 'venue2', ...venueFields },
    deleteVenue: { venueId: 'venue2' },
    createSession: buildSessionRequest({ ...sessionFields, weekCount: 2 }),
    updateSession: { sessionId, ...sessionFields, scope: 'single' },
    cancelSession: { sessionId, cancelReason: 'Rain', scope: 'single' },
    sendRsvpReminder: { sessionId },
    exportSessionCalendar: { sessionId },
    setRsvp: { sessionId, status: 'maybe', deviceId: 'device1', sequenceNumber: 1 },
    addGuest: { requestId: 'request1', sessionId, name: 'Sam', hostUserId: null },
    removeGuest: { sessionId, guestId: 'guest1' },
    sendMessage: { requestId: 'request1', sessionId, text: 'Courts are wet', isAnnouncement: false },
    deleteMessage: { messageId: 'message1' },
    reportContent: { groupId, targetType: 'session', targetId: sessionId, reason: 'Spam' },
    createPoll: {
      requestId: 'request1',
      groupId,
      venueId: 'venue1',
      localDates: ['2027-03-09', '2027-03-10'],
      localStartTime: '19:00',
    },
    setPollVote: { pollId: 'poll1', localDates: ['2027-03-09'] },
    closePoll: { pollId: 'poll1', localDate: '2027-03-09' },
    createRound: { sessionId, roundNumber: 1, playerIds: ['member1', 'member2'], courtCount: 1, teamSize: 1 },
    deleteRound: { roundId: `${sessionId}_1` },
    sendOnMyWay: { sessionId, lateMinutes: 10 },
  };
}

/** Seeds the documents that those requests name, beyond seedGroups. admin1 sent the invitation, member1 the message. */
export function seedRequestTargets(server, sessionId) {
  return seedDocuments(server, {
    'emailInvites/emailInvite1': {
      groupId: 'group1',
      userId: 'admin1',
      email: 'sam@example.com',
      status: 'open',
    },
    [`sessions/${sessionId}`]: { confirmedGuests: [{ id: 'guest1', name: 'Alex', hostUserId: null }] },
    ...convertToStoredDocuments({
      polls: [buildPoll({ proposerId: 'member1', userIdsByDate: { '2027-03-09': [], '2027-03-10': [] } })],
      rounds: [buildRound({ sessionId })],
      sessionMessages: [buildSessionMessage({ sessionId, authorId: 'member1' })],
    }),
  });
}
