// Today's callables and jobs on the documents that version 1 wrote.
import { Timestamp } from 'firebase-admin/firestore';

import { RELEASED_MANIFEST } from '../support/releasedData.js';
import { expectRejection } from '../support/server/callOutcomes.js';
import {
  buildSessionChange,
  expectOnlyChanges,
  RECORDED_AT,
  setUpReleasedServer,
} from '../support/server/setUpReleasedServer.js';

const { groupId, venueId, inviteCode, revokedInviteCode, signInCode } = RELEASED_MANIFEST;
const { maya, ben, priya, omar, noor, sara, liam } = RELEASED_MANIFEST.userIds;
const { completed, cancelled, imminent, week1, week2, week3 } = RELEASED_MANIFEST.sessionIds;

const server = setUpReleasedServer();

describe('RSVPs', () => {
  test('a change to Out promotes the waitlisted player', async () => {
    await server.call('setRsvp', ben, {
      sessionId: imminent,
      status: 'out',
      deviceId: 'device-ben',
      sequenceNumber: 20,
    });

    await expectOnlyChanges(server, {
      ...buildSessionChange(imminent, {
        confirmedUserIds: [priya, omar],
        waitlistedUserIds: [],
        outUserIds: [ben],
        counts: { in: 2, maybe: 1, out: 1 },
      }),
      [`rsvps/${imminent}_${ben}`]: { status: 'out', sequenceNumber: 20, updatedAt: RECORDED_AT },
      [`rsvps/${imminent}_${omar}`]: { waitlisted: false },
      [`onMyWay/${imminent}_${ben}`]: null,
    });
  });

  test('a new "in" joins the end of the waitlist', async () => {
    await server.call('setRsvp', maya, { sessionId: week1, status: 'in' });

    await expectOnlyChanges(server, buildSessionChange(week1, { waitlistedUserIds: [omar, maya] }));
  });

  test('a request with an older sequence number changes nothing', async () => {
    await server.call('setRsvp', ben, {
      sessionId: week1,
      status: 'out',
      deviceId: 'device-ben',
      sequenceNumber: 1,
    });

    await expectOnlyChanges(server, {});
  });

  test.each([
    ['session-ended', completed],
    ['session-cancelled', cancelled],
  ])('a closed session rejects an RSVP with %s', async (errorCode, sessionId) => {
    await expectRejection(server.call('setRsvp', omar, { sessionId, status: 'maybe' }), errorCode);
  });

  test('the interval between RSVP reminders still applies', async () => {
    await expectRejection(
      server.call('sendRsvpReminder', maya, { sessionId: week1 }),
      'rsvp-reminder-cooldown',
    );
  });
});

describe('sessions', () => {
  test('an edit of the following weeks reaches the rest of the series', async () => {
    await server.call('updateSession', ben, { sessionId: week2, scope: 'following', note: 'Bring balls' });

    await expectOnlyChanges(server, {
      ...buildSessionChange(week2, { note: 'Bring balls', calendarSequence: 1 }),
      ...buildSessionChange(week3, { note: 'Bring balls', calendarSequence: 2 }),
    });
  });

  test('a higher capacity promotes the waitlisted player', async () => {
    await server.call('updateSession', ben, { sessionId: week1, capacity: 3 });

    await expectOnlyChanges(server, {
      ...buildSessionChange(week1, {
        capacity: 3,
        confirmedUserIds: [ben, priya, omar],
        waitlistedUserIds: [],
        counts: { in: 3, maybe: 0, out: 0 },
        calendarSequence: 1,
      }),
      [`rsvps/${week1}_${omar}`]: { waitlisted: false },
    });
  });

  test('a cancellation keeps the RSVPs', async () => {
    await server.call('cancelSession', ben, { sessionId: week1, cancelReason: 'Snow' });

    await expectOnlyChanges(
      server,
      buildSessionChange(week1, {
        status: 'cancelled',
        cancelReason: 'Snow',
        remindAt: null,
        calendarSequence: 1,
      }),
    );
  });

  test('a repeated createSession request returns the recorded series', async () => {
    const request = {
      requestId: 'request11',
      groupId,
      venueId,
      localStartDateTime: '2027-01-14T18:30',
      weekCount: 3,
    };

    expect(await server.call('createSession', ben, request)).toMatchObject({
      sessionIds: [week1, week2, week3],
    });
  });

  test('a calendar export continues the sequence of the same UID', async () => {
    const { base64Content } = await server.call('exportSessionCalendar', omar, { sessionId: week3 });

    expect(Buffer.from(base64Content, 'base64').toString().split(/\r?\n/)).toEqual(
      expect.arrayContaining([`UID:courtfolk-session-${week3}`, 'SEQUENCE:1', 'DTSTART:20270129T000000Z']),
    );
  });

  test('a due reminder is enqueued', async () => {
    server.setTime('2027-01-14T16:30-05:00');

    await server.functions.runSessionTimers.run();

    expect(await server.listDocuments('outbox')).toContainEqual(
      expect.objectContaining({ type: 'sessionReminder', sessionId: week1 }),
    );
  });

  test('an ended session is completed', async () => {
    server.setTime('2027-01-12T13:30-05:00');

    await server.functions.runSessionTimers.run();

    await expectOnlyChanges(server, {
      [`sessions/${imminent}`]: { status: 'completed', revision: 6, updatedAt: expect.any(Timestamp) },
    });
  });
});

describe('memberships', () => {
  test('a pending request can be approved', async () => {
    await server.call('approveMember', ben, { groupId, userId: noor });

    await expectOnlyChanges(server, {
      [`memberships/${groupId}_${noor}`]: { status: 'active', joinedAt: RECORDED_AT },
      [`groups/${groupId}`]: { memberCount: 6 },
    });
  });

  test('a removed member has no access', async () => {
    await expectRejection(
      server.call('setRsvp', liam, { sessionId: week1, status: 'in' }),
      'not-group-member',
    );
  });

  test('an invite can be redeemed', async () => {
    await server.call('redeemInvite', sara, { code: inviteCode });

    await expectOnlyChanges(server, {
      [`invites/${inviteCode}`]: { uses: 9 },
      [`users/${sara}`]: { lastMembershipAddedAt: RECORDED_AT },
    });
  });

  test('a revoked invite is rejected', async () => {
    await expectRejection(server.call('redeemInvite', sara, { code: revokedInviteCode }), 'invite-revoked');
  });

  test('a failed code is added to the recorded attempts', async () => {
    await expectRejection(server.call('redeemInvite', noor, { code: 'AAAABBBB' }), 'invite-not-found');

    expect(await server.readDocument(`rateLimits/invite_${noor}`)).toMatchObject({
      attemptTimes: ['2027-01-12T11:55-05:00', '2027-01-12T12:00-05:00'].map(Date.parse),
    });
  });
});

describe('sign-in', () => {
  function verifyCode() {
    return server.call('verifySignInCode', null, { email: 'omar@example.com', code: signInCode });
  }

  test('an unused code signs in to the existing account', async () => {
    const { token } = await verifyCode();

    expect(JSON.parse(Buffer.from(token.split('.')[1], 'base64url')).uid).toBe(omar);
  });

  test('keeps the profile and its notification settings', async () => {
    await verifyCode();

    await expectOnlyChanges(server, {});
  });
});
