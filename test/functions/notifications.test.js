import { DEFAULT_NOTIFICATION_SETTINGS } from '@courtfolk/functions/domain';

import { INVITE_CODE, seedDocuments, seedGroups } from '../support/server/seedData.js';
import {
  listEmailedUserIds,
  listNotifications,
  listNotifiedUserIds,
  listPushedUserIds,
} from '../support/server/serverState.js';
import { buildSessionRequest, createTestSession } from '../support/server/sessionFixtures.js';
import { INITIAL_TIME, setUpTestServer } from '../support/server/setUpTestServer.js';
import { findEmailLink } from '../support/server/setUpWebServer.js';

const server = setUpTestServer();
let sessionId;

beforeEach(async () => {
  await seedGroups(server);
  // member3 is waitlisted, and admin1 has no RSVP.
  const rsvps = { member1: 'in', member2: 'in', member3: 'in', member4: 'maybe' };
  sessionId = await createTestSession(server, { capacity: 2, rsvps });
});

function callOnSession(name, userId, fields) {
  return server.call(name, userId, { sessionId, ...fields });
}

function callAsAdmin(name, fields) {
  return server.call(name, 'admin1', { groupId: 'group1', ...fields });
}

// `settingName` is the toggle that stops the push. Without one, the event is always pushed.
// `emailSettingName` is the toggle that stops the email, if that is not urgentEmail.
const EVENTS = [
  {
    type: 'sessionCreated',
    triggerEvent: () => server.call('createSession', 'member1', buildSessionRequest()),
    title: 'New session: Tue, Mar 2, 7:00 PM at Harbour Club',
    recipientIds: ['admin1', 'member2', 'member3', 'member4'],
    emailedIds: ['admin1', 'member2', 'member3', 'member4'],
    emailSettingName: 'sessionEmail',
    settingName: 'newSession',
  },
  {
    type: 'sessionChanged',
    triggerEvent: () => callOnSession('updateSession', 'member1', { localStartDateTime: '2027-03-02T18:00' }),
    title: 'Changed: Tue, Mar 2, 6:00 PM at Harbour Club',
    recipientIds: ['member2', 'member3', 'member4'],
    emailedIds: ['member2', 'member3', 'member4'],
    settingName: 'sessionChanges',
  },
  {
    type: 'sessionCancelled',
    triggerEvent: () => callOnSession('cancelSession', 'member1'),
    title: 'Cancelled: Tue, Mar 2, 7:00 PM',
    recipientIds: ['admin1', 'member2', 'member3', 'member4'],
    emailedIds: ['member2', 'member3', 'member4'],
    settingName: 'sessionChanges',
  },
  {
    type: 'waitlistPromoted',
    triggerEvent: () => callOnSession('setRsvp', 'member2', { status: 'out' }),
    title: "A spot opened up. You're in for Tue, Mar 2, 7:00 PM",
    recipientIds: ['member3'],
    emailedIds: ['member3'],
  },
  {
    type: 'sessionReminder',
    triggerEvent: () => {
      server.setTime('2027-03-02T22:00:00Z');
      return server.functions.runSessionTimers.run();
    },
    title: 'Reminder: Tue, Mar 2, 7:00 PM at Harbour Club',
    recipientIds: ['member1', 'member2', 'member3', 'member4'],
    emailedIds: ['member1', 'member2', 'member3', 'member4'],
    emailSettingName: 'sessionEmail',
    settingName: 'reminders',
  },
  {
    type: 'rsvpReminder',
    triggerEvent: () => callOnSession('sendRsvpReminder', 'member1'),
    title: 'Are you in? Tue, Mar 2, 7:00 PM at Harbour Club',
    recipientIds: ['admin1'],
    emailedIds: ['admin1'],
    emailSettingName: 'sessionEmail',
    settingName: 'reminders',
  },
  {
    type: 'onMyWay',
    triggerEvent: () => {
      server.setTime('2027-03-02T23:30:00Z');
      return callOnSession('sendOnMyWay', 'member2', { lateMinutes: 10 });
    },
    title: 'Name of member2 is running 10 min late',
    recipientIds: ['admin1', 'member1', 'member3', 'member4'],
    settingName: 'onMyWay',
  },
  {
    type: 'joinRequested',
    triggerEvent: () => server.call('redeemInvite', 'nonMember', { code: INVITE_CODE }),
    title: 'Name of nonMember asked to join',
    recipientIds: ['admin1'],
    emailedIds: ['admin1'],
    emailSettingName: 'sessionEmail',
  },
  {
    type: 'joinApproved',
    triggerEvent: () => callAsAdmin('approveMember', { userId: 'pending1' }),
    title: 'Your request to join was approved',
    recipientIds: ['pending1'],
    emailedIds: ['pending1'],
    emailSettingName: 'sessionEmail',
  },
  {
    type: 'joinDeclined',
    triggerEvent: () => callAsAdmin('declineMember', { userId: 'pending1' }),
    title: 'Your request to join was declined',
    recipientIds: ['pending1'],
  },
  {
    type: 'memberRemoved',
    triggerEvent: () => callAsAdmin('removeMember', { userId: 'member4' }),
    title: 'An admin removed you from the group',
    recipientIds: ['member4'],
  },
  {
    type: 'adminPromoted',
    triggerEvent: () => callAsAdmin('setMemberRole', { userId: 'member4', role: 'admin' }),
    title: "You're now an admin",
    recipientIds: ['member4'],
  },
  {
    type: 'groupDeleted',
    triggerEvent: () => callAsAdmin('deleteGroup'),
    title: 'An admin deleted the group',
    recipientIds: ['member1', 'member2', 'member3', 'member4', 'pending1'],
    emailedIds: ['member1', 'member2', 'member3', 'member4'],
  },
];

async function deliverEvent(triggerEvent) {
  await triggerEvent();
  await server.drainOutbox();
}

function disableSettings(userId, settingNames) {
  const notificationSettings = Object.fromEntries(settingNames.map(name => [name, false]));
  return seedDocuments(server, { [`users/${userId}`]: { notificationSettings } });
}

describe.each(EVENTS)(
  '$type',
  ({ type, triggerEvent, title, recipientIds, emailedIds = [], settingName }) => {
    const [recipientId] = recipientIds;

    test(`has the title "${title}"`, async () => {
      await deliverEvent(triggerEvent);

      expect(await listNotifications(server, recipientId)).toMatchObject([{ type, title }]);
    });

    test(`is delivered only to ${recipientIds.join(', ')}`, async () => {
      await deliverEvent(triggerEvent);

      expect(await listNotifiedUserIds(server)).toEqual(recipientIds);
      expect(listPushedUserIds(server)).toEqual(recipientIds);
      expect(listEmailedUserIds(server)).toEqual(emailedIds);
    });

    test('is pushed with every unrelated toggle off', async () => {
      const unrelatedNames = Object.keys(DEFAULT_NOTIFICATION_SETTINGS).filter(name => name !== settingName);
      await disableSettings(recipientId, unrelatedNames);

      await deliverEvent(triggerEvent);

      expect(listPushedUserIds(server)).toContain(recipientId);
    });
  },
);

test.each(EVENTS.filter(({ settingName }) => settingName))(
  '$type is listed but not pushed with $settingName off',
  async ({ triggerEvent, recipientIds, settingName }) => {
    await disableSettings(recipientIds[0], [settingName]);

    await deliverEvent(triggerEvent);

    expect(await listNotifiedUserIds(server)).toEqual(recipientIds);
    expect(listPushedUserIds(server)).toEqual(recipientIds.slice(1));
  },
);

describe.each(EVENTS.filter(({ emailedIds }) => emailedIds))(
  'the email of $type',
  ({ triggerEvent, emailedIds, settingName, emailSettingName = 'urgentEmail' }) => {
    const kindSettingNames = emailSettingName === 'sessionEmail' && settingName ? [settingName] : [];

    test.each([emailSettingName, ...kindSettingNames])('is not sent with %s off', async name => {
      await disableSettings(emailedIds[0], [name]);

      await deliverEvent(triggerEvent);

      expect(listEmailedUserIds(server)).toEqual(emailedIds.slice(1));
    });

    test('has the unsubscribe link in its one-click headers', async () => {
      await deliverEvent(triggerEvent);

      const [{ to, headers }] = server.mailer.emails;
      expect(headers).toEqual({
        'List-Unsubscribe': `<${findEmailLink(server, to, 'unsubscribe')}>`,
        'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
      });
    });
  },
);

test('the push and the 30-day list entry have the same id, text and link', async () => {
  await deliverEvent(() => callOnSession('cancelSession', 'member1', { cancelReason: 'Courts are wet' }));

  const content = {
    type: 'sessionCancelled',
    groupId: 'group1',
    title: 'Cancelled: Tue, Mar 2, 7:00 PM',
    body: 'Tuesday Smash · Courts are wet',
    deepLinkUrl: `courtfolk://groups/group1/sessions/${sessionId}`,
  };
  const [{ id, ...notification }] = await listNotifications(server, 'member2');
  expect(notification).toEqual({
    ...content,
    createdAt: INITIAL_TIME,
    readAt: null,
    expiresAt: Date.parse('2027-03-31T12:00:00Z'),
  });
  expect(server.pushSender.sends[0].payload).toEqual({ ...content, notificationId: id });
});

test.each([
  [{ localStartDateTime: '2027-03-03T19:00' }, 'Tuesday Smash · Was Tue, Mar 2, 7:00 PM'],
  [{ venueId: 'venue2' }, 'Tuesday Smash · Moved from Harbour Club'],
  [{ durationMin: 120 }, 'Tuesday Smash · Now ends at 9:00 PM'],
])('the edit %j is described as "%s"', async (fields, body) => {
  await deliverEvent(() => callOnSession('updateSession', 'member1', fields));

  expect(await listNotifications(server, 'member2')).toMatchObject([{ body }]);
});

test('a player whose RSVP is "out" is not notified of a change', async () => {
  await callOnSession('setRsvp', 'member4', { status: 'out' });

  await deliverEvent(() => callOnSession('updateSession', 'member1', { venueId: 'venue2' }));

  expect(await listNotifiedUserIds(server)).toEqual(['member2', 'member3']);
});

test.each([
  ['an edit of the note', () => callOnSession('updateSession', 'member1', { note: 'Bring balls' })],
  ['an RSVP that frees no spot', () => callOnSession('setRsvp', 'member4', { status: 'out' })],
  ['leaving the group', () => server.call('leaveGroup', 'member4', { groupId: 'group1' })],
  ['promoting an admin again', () => callAsAdmin('setMemberRole', { userId: 'admin1', role: 'admin' })],
])('%s notifies nobody', async (description, triggerEvent) => {
  await deliverEvent(triggerEvent);

  expect(await listNotifiedUserIds(server)).toEqual([]);
});

test('an admin who raises the capacity is not notified of their own promotion', async () => {
  await callOnSession('setRsvp', 'admin1', { status: 'in' });

  await deliverEvent(() => callOnSession('updateSession', 'admin1', { capacity: 4 }));

  expect(await listNotifiedUserIds(server)).toEqual(['member3']);
});
